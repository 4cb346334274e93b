import { Button } from '../../components/common/Button';
import { PinPad } from '../../components/pad/PinPad';
import { usePinPrompt } from '../../hooks/kiosk/usePinPrompt';
import { useTexts } from '../../hooks/useTexts';

export function PinPrompt({ flow }) {
  const t = useTexts();
  const { tryPin, notice, mustWait } = usePinPrompt();
  return (
    <PinPad
      title={t('pin.enter')}
      notice={notice}
      disabled={mustWait}
      onComplete={tryPin}
      onBack={flow.goBack}
      action={
        <Button
          pill
          variant="bare"
          label={t('pin.forgot')}
          onPress={() => flow.open('forgotPin')}
        />
      }
    />
  );
}
