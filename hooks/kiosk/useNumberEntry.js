import { startTransition, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { TIMING } from '../../constants/timing';
import { typedNumber } from '../../domain/kioskFlow.js';
import { formatTypedPhone, readPhone } from '../../domain/phone.js';
import { selectClub } from '../../redux/slices/club';
import { selectOnline } from '../../redux/slices/connection';
import { useDelayedFlag } from '../useDelayedFlag';
import { useTexts } from '../useTexts';
import { useFlowValue } from './useKioskFlow';

export function useTypedNumber(flow) {
  const region = useSelector(selectClub)?.region;
  return formatTypedPhone(useFlowValue(flow, typedNumber), region);
}

/** Whether a number is being sent. `useFlowValue` would draw that before the request has left. */
export function useIsBusy({ subscribe, getState }) {
  const [isBusy, setBusy] = useState(false);
  useEffect(
    () => subscribe(() => startTransition(() => setBusy(getState().busy))),
    [subscribe, getState],
  );
  return isBusy;
}

/**
 * The pad's notice. While offline it shows before the member types, but Submit still works, because
 * the server may be back.
 */
export function usePadNotice(flow) {
  const t = useTexts();
  const region = useSelector(selectClub)?.region;
  const online = useSelector(selectOnline);
  const notice = useFlowValue(flow, (state) => state.notice);
  const problem = useFlowValue(flow, ({ busy }) => notice ?? (online || busy ? null : 'offline'));
  // The server can be back a moment after a check-in failed. The member must still get to read why.
  const hasBeenRead = useDelayedFlag(notice === 'offline', TIMING.notice);
  return {
    notice: problem && !(online && hasBeenRead) && t(`notice.${problem}`),
    canLeaveNumber: useFlowValue(flow, (state) =>
      Boolean(problem && readPhone(typedNumber(state), region)),
    ),
  };
}
