import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { IdlePill, StatusPills } from '../components/layout/StatusPills';
import { TIMING } from '../constants/timing';
import { usePairingLink } from '../hooks/usePairingLink';
import { useSide } from '../hooks/useSide';
import { useTimeout } from '../hooks/useTimeout';
import { lockKiosk } from '../services/kioskLock';
import { KioskNavigator } from './KioskNavigator';
import { LAZY_SCREENS, preloadScreens } from './lazyScreens';

const NAVIGATORS = {
  kiosk: KioskNavigator,
  operator: LAZY_SCREENS.OperatorNavigator,
  signIn: LAZY_SCREENS.SignInNavigator,
};

/** Stored state picks the one navigator that is mounted; no screen navigates between them. */
export function RootNavigator() {
  const { side, isKioskDevice } = useSide();
  const Navigator = NAVIGATORS[side];
  const pairing = usePairingLink();

  // Fetched ahead, since the PIN must open the operator's side with no network.
  useTimeout(TIMING.preloadDelay, preloadScreens);

  return (
    <>
      <Navigator />
      {side === 'operator' && (
        <StatusPills forStaff>
          {isKioskDevice && (
            <IdlePill
              textKey="forStaff.relock"
              timeoutMs={TIMING.unlockedIdle}
              warningMs={TIMING.unlockedWarning}
              onIdle={lockKiosk}
            />
          )}
        </StatusPills>
      )}
      {pairing && (
        <View style={{ position: 'absolute' }}>
          <LAZY_SCREENS.PairingDialog key={pairing.link.code} {...pairing} />
        </View>
      )}
      <StatusBar style="auto" hidden={side === 'kiosk'} />
    </>
  );
}
