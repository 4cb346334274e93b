import { useSelector } from 'react-redux';
import { TIMING } from '../../constants/timing';
import { typedNumber } from '../../domain/kioskFlow.js';
import { formatTypedPhone, readPhone } from '../../domain/phone.js';
import { selectClub } from '../../redux/slices/club';
import { selectOnline } from '../../redux/slices/connection';
import { useDelayedFlag } from '../useDelayedFlag';
import { useTexts } from '../useTexts';

/**
 * The pad's number and notice. While offline the notice shows before the member types, but Submit
 * still works, because the server may be back.
 */
export function useNumberEntry(flow) {
  const t = useTexts();
  const region = useSelector(selectClub)?.region;
  const online = useSelector(selectOnline);
  const { notice, busy } = flow;
  const typed = typedNumber(flow);
  const problem = notice ?? (online || busy ? null : 'offline');
  // The server can be back a moment after a check-in failed. The member must still get to read why.
  const hasBeenRead = useDelayedFlag(notice === 'offline', TIMING.notice);
  return {
    number: formatTypedPhone(typed, region),
    notice: problem && !(online && hasBeenRead) && t(`notice.${problem}`),
    canLeaveNumber: Boolean(problem && readPhone(typed, region)),
  };
}
