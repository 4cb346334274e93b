import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { TIMING } from '../../constants/timing';
import { selectClub, selectTimeZone } from '../../redux/slices/club';
import { serverNow } from '../../services/clock';
import { applyWaitingUpdate } from '../../services/device/appUpdate';
import { clubTimeText } from '../../utils/dateText';
import { useClockValue } from '../useClockValue';
import { useIdleCountdown } from '../useIdleCountdown';
import { useTexts } from '../useTexts';

const MINUTE_MS = 60_000;

/** The welcome screen's club and clock, and whether it has been left alone. */
export function useWelcome() {
  const t = useTexts();
  const club = useSelector(selectClub);
  const timeZone = useSelector(selectTimeZone);
  const minute = useClockValue(() => Math.floor(serverNow() / MINUTE_MS));
  const resting = useIdleCountdown({ timeoutMs: TIMING.screenSaverDelay }) === 0;

  useEffect(() => {
    if (resting) applyWaitingUpdate();
  }, [resting, minute]);

  const write = (style) => clubTimeText(style, minute * MINUTE_MS, timeZone, t.locale);
  const clock = club && `${write('day')} · ${write('time')}`;
  return {
    clubName: club?.name ?? t('welcome.unnamedClub'),
    clock: clock && clock[0].toUpperCase() + clock.slice(1),
    resting,
    minute,
  };
}
