import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { deferred } from '../../components/common/deferred';
import { EchoShield } from '../../components/frame/EchoShield';
import { FootNotes, IdlePill } from '../../components/frame/FootNotes';
import { TIMING } from '../../constants/timing';
import { useKiosk } from '../../hooks/kiosk/useKiosk';
import { LanguageContext } from '../../hooks/useTexts';
import { useTimeout } from '../../hooks/useTimeout';
import { AlreadyHere } from './AlreadyHere';
import { Entrance } from './Entrance';
import { Goodbye } from './Goodbye';
import { Greeting } from './Greeting';
import { NumberEntry } from './NumberEntry';
import { PinPrompt } from './PinPrompt';
import { Roster } from './Roster';
import { StaffNeeded } from './StaffNeeded';

const Renewal = deferred(() => import('./Renewal'), 'Renewal');
const OperatorSignIn = deferred(() => import('../operator/OperatorSignIn'), 'OperatorSignIn');

function StaffSignIn({ flow }) {
  return (
    <LanguageContext value="en">
      <OperatorSignIn onBack={flow.goHome} />
    </LanguageContext>
  );
}

const SCREENS = {
  welcome: Entrance,
  pad: NumberEntry,
  greeting: Greeting,
  already: AlreadyHere,
  renewal: Renewal,
  roster: Roster,
  goodbye: Goodbye,
  pin: PinPrompt,
  staffSignIn: StaffSignIn,
  signedOut: StaffNeeded,
};

/** These leave by themselves, or have only a language to lose, so they show no countdown. */
const UNWARNED = ['welcome', 'greeting', 'already', 'goodbye'];

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });

/** The kiosk's one route. Only one screen is ever mounted, so none keeps the last member's data. */
export function Kiosk() {
  const { flow, screen, language, idleTimeoutMs } = useKiosk();
  const Screen = SCREENS[screen];

  // Fetched ahead, since they may be needed when there is no network.
  useTimeout(TIMING.startUpLead, () => {
    Renewal.preload();
    OperatorSignIn.preload();
  });

  return (
    <LanguageContext value={language}>
      <View lang={language} accessibilityLanguage={language} style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <Screen key={flow.turn} flow={flow} />
        </SafeAreaView>
        <FootNotes>
          {(flow.screen !== 'welcome' || flow.language) && (
            <IdlePill
              key={flow.turn}
              textKey="stillThere"
              timeoutMs={idleTimeoutMs}
              warningMs={UNWARNED.includes(flow.screen) ? 0 : TIMING.idleWarning}
              onIdle={flow.goHome}
            />
          )}
        </FootNotes>
        <EchoShield key={flow.turn} />
      </View>
    </LanguageContext>
  );
}
