import { Button } from '../../components/common/Button';
import { PinPad } from '../../components/pad/PinPad';
import { usePinPrompt } from '../../hooks/kiosk/usePinPrompt';
import { useTexts } from '../../hooks/useTexts';

export function PinPrompt({ flow }) {
  const t = useTexts();
  const { tryPin, notice } = usePinPrompt();
  return (
    <PinPad
      title={t('pin.enter')}
      notice={notice}
      onComplete={tryPin}
      onBack={flow.goHome}
      action={
        <Button
          pill
          variant="bare"
          label={t('pin.forgot')}
          onPress={() => flow.open('staffSignIn')}
        />
      }
    />
  );
}
