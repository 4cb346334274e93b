import { postStaffVisit } from '../../services/api/visitCalls';
import { newId } from '../../services/device/ids';
import { showDone } from '../../services/toasts';
import { useChange } from './useChange';
import { useOperatorTexts } from './useOperatorTexts';

/**
 * Records a member's visit on a date. If they have no visit to spend on it, `offerSale` is called
 * instead, with the props of the SaleDialog that goes on to record it.
 */
export function useStaffVisit(offerSale) {
  const t = useOperatorTexts();
  const recording = useChange(async ({ member, date, requestId }) => {
    const id = newId();
    try {
      const { visit, member: after } = await postStaffVisit(member.id, { id, date, requestId });
      const outcome =
        visit.id !== id ? 'already' : visit.status === 'open' ? 'done' : 'doneEarlier';
      showDone(t(`checkIn.${outcome}`, { name: after.firstName, count: after.visitsRemaining }));
    } catch (failure) {
      if (failure.code !== 'needs_renewal') throw failure;
      offerSale({ member, visitDate: date, requestId });
    }
  });
  return { record: recording.mutate, busy: recording.isPending };
}
