import { useEffect } from 'react';
import { TIMING } from '../../constants/timing';
import { ignoreApiError } from '../../services/background';
import { refreshClub } from '../../services/clubSettings';
import { outcomeHaptic } from '../../services/device/feedback';
import { pinWaitLeftMs, unlockIfPinWasChangedTo, unlockWithPin } from '../../services/pinCheck';
import { useBriefFlag } from '../useBriefFlag';
import { useClockValue } from '../useClockValue';
import { useTexts } from '../useTexts';
import { useUnmountSignal } from '../useUnmountSignal';

const minutesAndSeconds = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export function usePinPrompt() {
  const t = useTexts();
  const untilLeft = useUnmountSignal();
  const [wasWrong, showWrong] = useBriefFlag(TIMING.notice);
  const waitSeconds = useClockValue(() => Math.ceil(pinWaitLeftMs() / 1000));

  // The PIN may just have been changed on another device.
  useEffect(() => void refreshClub().catch(ignoreApiError), []);

  function tryPin(pin) {
    if (pinWaitLeftMs() > 0 || unlockWithPin(pin)) return;
    showWrong();
    outcomeHaptic('warning');
    unlockIfPinWasChangedTo(pin, untilLeft()).catch(ignoreApiError);
  }

  const mustWait = waitSeconds > 0;
  const notice = mustWait
    ? t('pin.wait', { time: minutesAndSeconds(waitSeconds) })
    : wasWrong && t('pin.wrong');
  return { tryPin, notice, mustWait };
}
