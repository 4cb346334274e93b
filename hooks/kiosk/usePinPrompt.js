import { useState } from 'react';
import { feelOutcome } from '../../services/device/feedback';
import { pinWaitLeftMs, unlockWithPin } from '../../services/kioskLock';
import { useTexts } from '../useTexts';
import { useTicking } from '../useTicking';

const minutesAndSeconds = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export function usePinPrompt() {
  const t = useTexts();
  const [refusals, setRefusals] = useState(0);
  const waitSeconds = useTicking(() => Math.ceil(pinWaitLeftMs() / 1000));

  function tryPin(pin) {
    if (unlockWithPin(pin)) return;
    setRefusals(refusals + 1);
    feelOutcome('warning');
  }

  const wait = waitSeconds > 0 && t('pin.wait', { time: minutesAndSeconds(waitSeconds) });
  return { tryPin, notice: wait || (refusals > 0 && t('pin.wrong')) };
}
