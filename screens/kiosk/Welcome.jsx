import { ScreenSaver } from '../../components/welcome/ScreenSaver';
import { WelcomeView } from '../../components/welcome/WelcomeView';
import { useWelcome } from '../../hooks/kiosk/useWelcome';

/** The welcome screen, where the kiosk waits. */
export function Welcome({ flow }) {
  const { minute, ...welcome } = useWelcome();
  return (
    <ScreenSaver resting={welcome.resting} minute={minute}>
      <WelcomeView {...welcome} onOpen={flow.open} onChooseLanguage={flow.chooseLanguage} />
    </ScreenSaver>
  );
}
