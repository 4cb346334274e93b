import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { deferred } from '../components/common/deferred';
import { EchoShield } from '../components/frame/EchoShield';
import { FootNotes, IdlePill } from '../components/frame/FootNotes';
import { TIMING } from '../constants/timing';
import { useLook } from '../hooks/useLook';
import { useSide } from '../hooks/useSide';
import { useTimeout } from '../hooks/useTimeout';
import { lockKiosk } from '../services/kioskLock';
import { KioskNavigator } from './KioskNavigator';

const NAVIGATORS = {
  kiosk: KioskNavigator,
  operator: deferred(() => import('./OperatorNavigator'), 'OperatorNavigator'),
  signedOut: deferred(() => import('./SignedOutNavigator'), 'SignedOutNavigator'),
};

const DOCUMENT_TITLE = { enabled: false };

function navigationTheme(dark, { brand, page, panel, ink, hairline }) {
  const base = dark ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: brand,
      background: page,
      card: panel,
      text: ink,
      border: hairline,
    },
  };
}

/** Stored state picks the one navigator that is mounted; no screen navigates between them. */
export function RootNavigator() {
  const { side, isKioskDevice } = useSide();
  const { dark, palette } = useLook();
  const theme = useMemo(() => navigationTheme(dark, palette), [dark, palette]);
  const Navigator = NAVIGATORS[side];

  // Fetched ahead, since the PIN must open it with no network.
  useTimeout(TIMING.startUpLead, NAVIGATORS.operator.preload);

  return (
    <>
      <NavigationContainer key={side} theme={theme} documentTitle={DOCUMENT_TITLE}>
        <Navigator />
      </NavigationContainer>
      {side === 'operator' && (
        <FootNotes>
          {isKioskDevice && (
            <IdlePill
              textKey="relock.warning"
              timeoutMs={TIMING.unlockedIdle}
              warningMs={TIMING.unlockedWarning}
              onIdle={lockKiosk}
            />
          )}
        </FootNotes>
      )}
      {/* The PIN's last key acts on touch-down, so its finger lifts over the operator's screen. */}
      {side === 'operator' && <EchoShield />}
      <StatusBar style="auto" hidden={side === 'kiosk'} />
    </>
  );
}
