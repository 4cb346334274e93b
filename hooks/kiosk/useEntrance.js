import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { TIMING } from '../../constants/timing';
import { selectClub } from '../../redux/slices/club';
import { trueNow } from '../../services/clock';
import { applyWaitingUpdate } from '../../services/device/appUpdate';
import { clubTimeText } from '../../utils/dateText';
import { useIdleCountdown } from '../useIdleCountdown';
import { useTexts } from '../useTexts';
import { useTicking } from '../useTicking';

const MINUTE_MS = 60_000;

/** The welcome screen's club and clock, and whether it has been left alone. */
export function useEntrance() {
  const t = useTexts();
  const club = useSelector(selectClub);
  const minute = useTicking(() => Math.floor(trueNow() / MINUTE_MS));
  const resting = useIdleCountdown({ timeoutMs: TIMING.restAfter }) === 0;

  useEffect(() => {
    if (resting) applyWaitingUpdate();
  }, [resting, minute]);

  const write = (style) => clubTimeText(style, minute * MINUTE_MS, club.timeZone, t('locale'));
  const clock = club && `${write('day')} · ${write('time')}`;
  return {
    clubName: club?.name ?? t('welcome.unnamedClub'),
    clock: clock && clock[0].toUpperCase() + clock.slice(1),
    resting,
    minute,
  };
}
