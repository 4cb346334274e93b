import { useSelector } from 'react-redux';
import { needsRenewal } from '../../domain/membership.js';
import { selectClub } from '../../redux/slices/club';
import { deleteSale, postSale } from '../../services/api/saleCalls';
import { postStaffVisit } from '../../services/api/visitCalls';
import { newId } from '../../services/device/ids';
import { showDone } from '../../services/toasts';
import { saleDoneText } from '../../utils/operatorText';
import { useChange } from './useChange';
import { useClubToday } from './useClubToday';
import { useOperatorTexts } from './useOperatorTexts';

/** Sells the package on a `renewal` request's row for cash, and checks the member in if they are here. */
export function useMarkPaid({ id: requestId, member, date }) {
  const t = useOperatorTexts();
  const today = useClubToday();
  const { visits, validityDays, priceMinor: amountMinor } = useSelector(selectClub).package;
  const undoing = useChange(({ id }) => deleteSale(id, true), {
    onSuccess: () => showDone(t('history.saleUndone')),
  });
  return useChange(
    () =>
      postSale(member.id, {
        id: newId(),
        method: 'cash',
        visits,
        validityDays,
        amountMinor,
        checkIn: date >= today,
        requestId,
      }),
    { onSuccess: (sold) => showDone(saleDoneText(t, sold), () => undoing.mutate(sold.sale)) },
  );
}

/** Records the visit of every `missed` request whose member has a visit to spend. */
export function useRecordAll(requests) {
  const t = useOperatorTexts();
  const recordable = requests.filter(
    ({ kind, member, date }) => kind === 'missed' && !needsRenewal(member, date),
  );
  const recording = useChange(async () => {
    let count = 0;
    for (const { id: requestId, member, date } of [...recordable].reverse()) {
      try {
        await postStaffVisit(member.id, { id: newId(), date, requestId });
        count += 1;
      } catch (failure) {
        // One that is refused has been answered elsewhere, or stays on the list. The rest go on.
        if (failure.kind !== 'refused') throw failure;
      }
    }
    showDone(t('requests.recordedAll', { count }));
  });
  return { count: recordable.length, busy: recording.isPending, record: () => recording.mutate() };
}
