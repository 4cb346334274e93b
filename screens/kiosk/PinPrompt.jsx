import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { PinPad } from '../../components/pad/PinPad';
import { usePinPrompt } from '../../hooks/kiosk/usePinPrompt';
import { useTexts } from '../../hooks/useTexts';
import { selectIsOwner } from '../../redux/slices/connection';

export function PinPrompt({ flow }) {
  const t = useTexts();
  const isOwner = useSelector(selectIsOwner);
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
          onPress={() => flow.open(isOwner ? 'forgotPin' : 'askOwner')}
        />
      }
    />
  );
}
