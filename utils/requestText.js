import { daysBetween } from '../domain/calendar.js';
import { formatPrice } from '../domain/money.js';
import { formatStoredPhone } from '../domain/phone.js';
import { dateText } from './dateText';
import { amountText, fullName, timeText, visitCountText } from './operatorText';

const DAYS_NAMED_BY_WEEKDAY = 6;

/** A request as the sentence that staff read on Home. */
export function requestText(t, request, club, today) {
  const { kind, at, date, member } = request;
  const name = member ? fullName(t, member) : t('requests.formerMember');
  if (kind === 'unknown')
    return t('requests.unknown', { phone: formatStoredPhone(request.phoneE164, club.region) });
  if (kind === 'renewal') {
    const { visits, priceMinor, currency } = club.package;
    return t('requests.renewal', {
      name,
      visits: visitCountText(t, visits),
      price: formatPrice(priceMinor, currency, t.locale),
    });
  }
  if (kind === 'payment') {
    return t(member && request.saleId ? 'requests.paidTwice' : 'requests.refundDue', {
      name,
      price: amountText(t, request),
    });
  }
  const day = dateText(
    date,
    t.locale,
    daysBetween(date, today) <= DAYS_NAMED_BY_WEEKDAY ? 'weekday' : 'monthDay',
  );
  return t(date === today ? 'requests.missedToday' : 'requests.missed', {
    name,
    day,
    time: timeText(t, at, club.timeZone),
  });
}
