import { useState } from 'react';
import { useSelector } from 'react-redux';
import { object } from 'yup';
import { renewedBalance } from '../../domain/membership.js';
import { readPrice } from '../../domain/typedPrice.js';
import { selectClub } from '../../redux/slices/club';
import { postSale } from '../../services/api/saleCalls';
import { postStaffVisit } from '../../services/api/visitCalls';
import { newId } from '../../services/device/ids';
import { showDone } from '../../services/toasts';
import { termsFields, termsTexts } from '../../utils/forms/packageForm';
import { longDate, saleDoneText } from '../../utils/operatorText';
import { useRefresh } from './useChange';
import { useClubToday } from './useClubToday';
import { useLastVisit } from './useMemberRecord';
import { useOperatorTexts } from './useOperatorTexts';
import { useValidatedForm } from './useValidatedForm';

/**
 * Sells `member` a package. With a `visitDate` it starts out set to record that day's visit too.
 * Its ids last as long as the form, so confirming again after a lost reply sells nothing twice.
 */
export function useSaleForm({ member, visitDate, requestId, onClose }) {
  const t = useOperatorTexts();
  const refresh = useRefresh();
  const today = useClubToday();
  const { package: usual, region } = useSelector(selectClub);
  const [texts] = useState({ ...termsTexts(usual), region });
  const [ids] = useState(() => ({ sale: newId(), visit: newId() }));
  const [method, setMethod] = useState('cash');
  const [withVisit, setWithVisit] = useState(Boolean(visitDate));
  const isForToday = !visitDate || visitDate >= today;
  const hasVisitedToday = useLastVisit(member.id)?.localDate >= today;
  const canRecordVisit = !(isForToday && hasVisitedToday);

  const schema = object(termsFields(t));
  const form = useValidatedForm({ texts, schema, send: (terms) => sell(terms).finally(refresh) });

  async function sell({ visits, validityDays, price, currency }) {
    const terms = {
      visits,
      validityDays,
      amountMinor: readPrice(price, currency, region).priceMinor,
    };
    const sold = await postSale(member.id, {
      id: ids.sale,
      method,
      ...terms,
      checkIn: withVisit && isForToday,
      requestId,
    });
    if (withVisit && !isForToday)
      await postStaffVisit(member.id, { id: ids.visit, date: visitDate });
    showDone(saleDoneText(t, sold));
    onClose();
  }

  function resultText() {
    const { visitsRemaining, expiresOn } = renewedBalance(member, schema.cast(form.values), today);
    const left = visitsRemaining - (withVisit && canRecordVisit ? 1 : 0);
    return t('sale.result', {
      visits: t('standing.visitsLeft', { count: left }),
      date: longDate(t, expiresOn),
    });
  }

  return {
    form,
    method,
    setMethod,
    result: schema.isValidSync(form.values) && resultText(),
    visitChoice: canRecordVisit && {
      label: isForToday
        ? t('sale.checkIn')
        : t('sale.recordVisit', { date: longDate(t, visitDate) }),
      checked: withVisit,
      onChange: setWithVisit,
    },
  };
}
