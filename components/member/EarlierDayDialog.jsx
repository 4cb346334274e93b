import { shiftDate } from '../../domain/calendar.js';
import { LIMITS } from '../../domain/limits.js';
import { useClubToday } from '../../hooks/operator/useClubToday';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { dayText } from '../../utils/operatorText';
import { Button } from '../common/Button';
import { Dialog } from '../operator/Dialog';
import { RowList } from '../operator/RowList';

/** Lists the earlier days that a visit can be recorded on, and calls `onPick(date)`. */
export function EarlierDayDialog({ onPick, onClose }) {
  const t = useOperatorTexts();
  const today = useClubToday();
  const rows = Array.from({ length: LIMITS.backdatedDays }, (_, ago) => ({
    value: shiftDate(today, -1 - ago),
  }));
  const rowOf = ({ value: date }) => ({
    title: dayText(t, date, today),
    onPress() {
      onClose();
      onPick(date);
    },
  });
  return (
    <Dialog tall title={t('checkIn.chooseDay')} onClose={onClose}>
      <RowList list={{ rows }} rowOf={rowOf} />
      <Button variant="plain" label={t('cancel')} onPress={onClose} />
    </Dialog>
  );
}
