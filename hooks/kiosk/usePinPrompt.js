import { useState } from 'react';
import { outcomeHaptic } from '../../services/device/feedback';
import { pinWaitLeftMs, unlockWithPin } from '../../services/kioskLock';
import { useClockValue } from '../useClockValue';
import { useTexts } from '../useTexts';

const minutesAndSeconds = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export function usePinPrompt() {
  const t = useTexts();
  const [wrongTries, setWrongTries] = useState(0);
  const waitSeconds = useClockValue(() => Math.ceil(pinWaitLeftMs() / 1000));

  function tryPin(pin) {
    if (unlockWithPin(pin)) return;
    setWrongTries(wrongTries + 1);
    outcomeHaptic('warning');
  }

  const wait = waitSeconds > 0 && t('pin.wait', { time: minutesAndSeconds(waitSeconds) });
  return { tryPin, notice: wait || (wrongTries > 0 && t('pin.wrong')) };
}
