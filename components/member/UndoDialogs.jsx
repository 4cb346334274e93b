import { useState } from 'react';
import { useConfirmedChange } from '../../hooks/operator/useChange';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { deleteSale } from '../../services/api/saleCalls';
import { deleteVisit } from '../../services/api/visitCalls';
import { showDone } from '../../services/toasts';
import { amountText, longDate } from '../../utils/operatorText';
import { Checkbox } from '../operator/Checkbox';
import { ConfirmDialog } from '../operator/ConfirmDialog';

function useUndo(undo, doneText, onClose) {
  const confirmation = useConfirmedChange(undo, () => {
    showDone(doneText);
    onClose();
  });
  return { ...confirmation, onCancel: onClose };
}

export function UndoVisitDialog({ name, visitId, date, onClose }) {
  const t = useOperatorTexts();
  return (
    <ConfirmDialog
      title={t('undoing.visitTitle', { name })}
      text={t('undoing.visitText', { date: longDate(t, date) })}
      confirm={t('undoing.confirmVisit')}
      {...useUndo(() => deleteVisit(visitId), t('history.visitUndone'), onClose)}
    />
  );
}

/** `sale` has its amount, and the `visitId` that it made if that still stands. */
export function UndoSaleDialog({ name, saleId, sale, onKeep, onClose }) {
  const t = useOperatorTexts();
  const [withVisit, setWithVisit] = useState(Boolean(sale.visitId));
  return (
    <ConfirmDialog
      title={t('undoing.saleTitle', { name })}
      text={t('undoing.saleText', { price: amountText(t, sale) })}
      confirm={t('undoing.confirmSale')}
      other={onKeep && { label: t('undoing.keepSale'), onPress: onKeep }}
      {...useUndo(() => deleteSale(saleId, withVisit), t('history.saleUndone'), onClose)}
    >
      {sale.visitId && (
        <Checkbox label={t('undoing.withVisit')} checked={withVisit} onChange={setWithVisit} />
      )}
    </ConfirmDialog>
  );
}
