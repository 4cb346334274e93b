import { StyleSheet, View } from 'react-native';
import { lazyScreen } from '../../components/common/lazyScreen';
import { KioskScreen } from '../../components/layout/KioskScreen';
import { IdlePill, StatusPills } from '../../components/layout/StatusPills';
import { TIMING } from '../../constants/timing';
import { useKiosk } from '../../hooks/kiosk/useKiosk';
import { LanguageContext } from '../../hooks/useTexts';
import { useTimeout } from '../../hooks/useTimeout';
import { AlreadyCheckedIn } from './AlreadyCheckedIn';
import { Goodbye } from './Goodbye';
import { Greeting } from './Greeting';
import { NumberEntry } from './NumberEntry';
import { NumberLeft } from './NumberLeft';
import { PinPrompt } from './PinPrompt';
import { Roster } from './Roster';
import { StaffNeeded } from './StaffNeeded';
import { Welcome } from './Welcome';

const Renewal = lazyScreen(() => import('./Renewal'), 'Renewal');
const OperatorSignIn = lazyScreen(() => import('../operator/OperatorSignIn'), 'OperatorSignIn');

function StaffSignIn({ flow }) {
  return (
    <LanguageContext value="en">
      <OperatorSignIn onBack={flow.goHome} pinWasForgotten={flow.screen === 'forgotPin'} />
    </LanguageContext>
  );
}

const SCREENS = {
  welcome: Welcome,
  pad: NumberEntry,
  greeting: Greeting,
  already: AlreadyCheckedIn,
  renewal: Renewal,
  roster: Roster,
  goodbye: Goodbye,
  thanks: NumberLeft,
  pin: PinPrompt,
  forgotPin: StaffSignIn,
  staffSignIn: StaffSignIn,
  staffNeeded: StaffNeeded,
};

/**
 * These screens show no idle countdown. Results leave by themselves, and welcome only resets its
 * language.
 */
const WITHOUT_COUNTDOWN = ['welcome', 'greeting', 'already', 'goodbye', 'thanks'];

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden', userSelect: 'none' } });

/** The kiosk's one route. Only one screen is ever mounted, so none keeps the last member's data. */
export function Kiosk() {
  const { flow, screen, language, idleTimeoutMs } = useKiosk();
  const Screen = SCREENS[screen];

  // Fetched ahead, since they may be needed when there is no network.
  useTimeout(TIMING.preloadDelay, () => {
    Renewal.preload();
    OperatorSignIn.preload();
  });

  return (
    <LanguageContext value={language}>
      <View lang={language} accessibilityLanguage={language} style={styles.fill}>
        <KioskScreen key={flow.screenKey}>
          <Screen flow={flow} />
        </KioskScreen>
        <StatusPills>
          {(flow.screen !== 'welcome' || flow.language) && (
            <IdlePill
              key={flow.screenKey}
              textKey="stillThere"
              timeoutMs={idleTimeoutMs}
              warningMs={WITHOUT_COUNTDOWN.includes(flow.screen) ? 0 : TIMING.idleWarning}
              onIdle={flow.goHome}
            />
          )}
        </StatusPills>
      </View>
    </LanguageContext>
  );
}
