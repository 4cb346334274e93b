import { StyleSheet } from 'react-native';
import { InLanguage } from '../../components/layout/InLanguage';
import { KioskScreen } from '../../components/layout/KioskScreen';
import { IdlePill, StatusPills } from '../../components/layout/StatusPills';
import { TIMING } from '../../constants/timing';
import { useKiosk } from '../../hooks/kiosk/useKiosk';
import { AlreadyCheckedIn } from './AlreadyCheckedIn';
import { AskOwner } from './AskOwner';
import { Goodbye } from './Goodbye';
import { Greeting } from './Greeting';
import { GreetingRehearsal } from './GreetingRehearsal';
import { NumberEntry } from './NumberEntry';
import { NumberLeft } from './NumberLeft';
import { Roster } from './Roster';
import { StaffNeeded } from './StaffNeeded';
import { Welcome } from './Welcome';

function StaffSignIn({ flow, lazyScreens: { OperatorSignIn, PairingCode } }) {
  const SignIn = flow.screen === 'pairing' ? PairingCode : OperatorSignIn;
  return <SignIn onBack={flow.goHome} pinWasForgotten={flow.screen === 'forgotPin'} />;
}

const SCREENS = {
  welcome: Welcome,
  pad: NumberEntry,
  greeting: Greeting,
  already: AlreadyCheckedIn,
  renewal: ({ flow, lazyScreens: { Renewal } }) => <Renewal flow={flow} />,
  roster: Roster,
  goodbye: Goodbye,
  thanks: NumberLeft,
  pin: ({ flow, lazyScreens: { PinPrompt } }) => <PinPrompt flow={flow} />,
  forgotPin: StaffSignIn,
  askOwner: AskOwner,
  staffSignIn: StaffSignIn,
  pairing: StaffSignIn,
  staffNeeded: StaffNeeded,
};

/**
 * These screens show no idle countdown. Results leave by themselves, and welcome only resets its
 * language.
 */
const WITHOUT_COUNTDOWN = ['welcome', 'greeting', 'already', 'goodbye', 'thanks'];

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden', userSelect: 'none' } });

/** The kiosk's one route. Only one screen is ever mounted, so none keeps the last member's data. */
export function Kiosk({ lazyScreens }) {
  const { flow, screen, language, idleTimeoutMs } = useKiosk();
  const Screen = SCREENS[screen];

  return (
    <>
      <InLanguage language={language} style={styles.fill}>
        <KioskScreen key={flow.screenKey}>
          <Screen flow={flow} lazyScreens={lazyScreens} />
        </KioskScreen>
        <StatusPills forStaff={Screen === StaffSignIn} showsOffline={Screen !== Welcome}>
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
      </InLanguage>
      <GreetingRehearsal />
    </>
  );
}
