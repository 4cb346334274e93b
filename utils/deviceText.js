/** A device that has been silent for less than this is in use, or only restarting. */
const QUIET_MINUTES = 5;
const HOUR = 60;
const DAY = 24 * HOUR;

export const deviceName = (t, { name, kiosk }) =>
  name || t(kiosk ? 'devices.unnamedKiosk' : 'devices.unnamed');

function lastSeenText(t, { silentMinutes }) {
  if (silentMinutes === null) return t('devices.neverSeen');
  if (silentMinutes < QUIET_MINUTES) return t('devices.seenNow');
  const [unit, length] = [
    ['days', DAY],
    ['hours', HOUR],
    ['minutes', 1],
  ].find(([, minutes]) => silentMinutes >= minutes);
  return t(`devices.lastSeen.${unit}`, { count: Math.floor(silentMinutes / length) });
}

/** All that is known of a device, as one line. */
export const deviceDetail = (t, device) =>
  [
    t(`devices.roles.${device.role}`),
    device.kiosk && t('devices.inKioskMode'),
    lastSeenText(t, device),
    device.batteryPercent !== undefined && t('devices.battery', { percent: device.batteryPercent }),
    device.pluggedIn === false && t('devices.unplugged'),
    device.unsent > 0 && t('devices.unsent', { count: device.unsent }),
    device.appVersion && t('devices.version', { version: device.appVersion }),
  ]
    .filter(Boolean)
    .join(' · ');

/** What is wrong with a kiosk, or null. A phone may be silent or unplugged for as long as it likes. */
export function deviceWarning(t, device) {
  if (!device.kiosk) return null;
  const problem =
    device.silentMinutes >= QUIET_MINUTES
      ? lastSeenText(t, device)
      : device.pluggedIn === false && t('devices.unplugged');
  return problem ? t('devices.warning', { name: deviceName(t, device), problem }) : null;
}
