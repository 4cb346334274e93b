import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useReducer } from 'react';
import { View } from 'react-native';
import { DoubleTapGuard } from '../components/layout/DoubleTapGuard';
import { IdlePill, StatusPills } from '../components/layout/StatusPills';
import { TIMING } from '../constants/timing';
import { usePairingLink } from '../hooks/usePairingLink';
import { useSide } from '../hooks/useSide';
import { useTheme } from '../hooks/useTheme';
import { useTimeout } from '../hooks/useTimeout';
import { lockKiosk } from '../services/kioskLock';
import { KioskNavigator } from './KioskNavigator';
import { LAZY_SCREENS, preloadScreens } from './lazyScreens';

const NAVIGATORS = {
  kiosk: KioskNavigator,
  operator: LAZY_SCREENS.OperatorNavigator,
  signIn: LAZY_SCREENS.SignInNavigator,
};

const DOCUMENT_TITLE = { enabled: false };

function navigationTheme(dark, { brand, page, panel, text, border }) {
  const base = dark ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: brand,
      background: page,
      card: panel,
      text: text,
      border: border,
    },
  };
}

/** Stored state picks the one navigator that is mounted; no screen navigates between them. */
export function RootNavigator() {
  const { side, isKioskDevice } = useSide();
  const { dark, palette } = useTheme();
  const theme = useMemo(() => navigationTheme(dark, palette), [dark, palette]);
  const Navigator = NAVIGATORS[side];

  const [screenChanges, countScreenChange] = useReducer((count) => count + 1, 0);
  const pairing = usePairingLink();

  // Fetched ahead, since the PIN must open the operator's side with no network.
  useTimeout(TIMING.preloadDelay, preloadScreens);

  return (
    <>
      <NavigationContainer
        key={side}
        theme={theme}
        documentTitle={DOCUMENT_TITLE}
        onStateChange={countScreenChange}
      >
        <Navigator />
      </NavigationContainer>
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
      {side === 'operator' && <DoubleTapGuard key={screenChanges} />}
      {pairing && (
        <View style={{ position: 'absolute' }}>
          <LAZY_SCREENS.PairingDialog key={pairing.link.code} {...pairing} />
        </View>
      )}
      <StatusBar style="auto" hidden={side === 'kiosk'} />
    </>
  );
}
