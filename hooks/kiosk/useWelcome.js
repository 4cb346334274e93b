import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { TIMING } from '../../constants/timing';
import { selectClub, selectLook } from '../../redux/slices/club';
import { selectOnline } from '../../redux/slices/connection';
import { selectLogo } from '../../redux/slices/logo';
import { applyWaitingUpdate } from '../../services/device/appUpdate';
import { useIdleCountdown } from '../useIdleCountdown';
import { useMinute } from '../useMinute';

/** What the welcome screen shows of the club, and whether it has been left alone. */
export function useWelcome() {
  const minute = useMinute().number;
  const resting = useIdleCountdown({ timeoutMs: TIMING.screenSaverDelay }) === 0;

  useEffect(() => {
    if (resting) applyWaitingUpdate();
  }, [resting, minute]);

  return {
    clubName: useSelector(selectClub)?.name,
    logo: useSelector(selectLogo),
    notice: useSelector(selectLook).notice,
    offline: !useSelector(selectOnline),
    resting,
    minute,
  };
}
