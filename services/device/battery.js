import { BatteryState, getPowerStateAsync } from 'expo-battery';

/** `{ batteryPercent, pluggedIn }`, without whatever the platform does not tell. */
export async function readBattery() {
  const { batteryLevel = -1, batteryState = BatteryState.UNKNOWN } =
    await getPowerStateAsync().catch(() => ({}));
  return {
    ...(batteryLevel >= 0 && { batteryPercent: Math.round(100 * batteryLevel) }),
    // A tablet that rests at its charge limit is not charging, but it is plugged in.
    ...(batteryState !== BatteryState.UNKNOWN && {
      pluggedIn: batteryState !== BatteryState.UNPLUGGED,
    }),
  };
}
