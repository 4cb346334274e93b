import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { lazyScreen } from '../components/common/lazyScreen';
import { DoubleTapGuard } from '../components/layout/DoubleTapGuard';
import { IdlePill, StatusPills } from '../components/layout/StatusPills';
import { TIMING } from '../constants/timing';
import { useSide } from '../hooks/useSide';
import { useTheme } from '../hooks/useTheme';
import { useTimeout } from '../hooks/useTimeout';
import { lockKiosk } from '../services/kioskLock';
import { KioskNavigator } from './KioskNavigator';

const NAVIGATORS = {
  kiosk: KioskNavigator,
  operator: lazyScreen(() => import('./OperatorNavigator'), 'OperatorNavigator'),
  signIn: lazyScreen(() => import('./SignInNavigator'), 'SignInNavigator'),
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

  // Fetched ahead, since the PIN must open it with no network.
  useTimeout(TIMING.preloadDelay, NAVIGATORS.operator.preload);

  return (
    <>
      <NavigationContainer key={side} theme={theme} documentTitle={DOCUMENT_TITLE}>
        <Navigator />
      </NavigationContainer>
      {side === 'operator' && (
        <StatusPills>
          {isKioskDevice && (
            <IdlePill
              textKey="relock.warning"
              timeoutMs={TIMING.unlockedIdle}
              warningMs={TIMING.unlockedWarning}
              onIdle={lockKiosk}
            />
          )}
        </StatusPills>
      )}
      {side === 'operator' && <DoubleTapGuard />}
      <StatusBar style="auto" hidden={side === 'kiosk'} />
    </>
  );
}
