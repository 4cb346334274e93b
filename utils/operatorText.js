import { shiftDate } from '../domain/calendar.js';
import { LIMITS } from '../domain/limits.js';
import { hasExpired } from '../domain/membership.js';
import { formatPrice } from '../domain/money.js';
import { clubTimeText, dateText, isSameYear } from './dateText';

export const fullName = (t, { firstName, lastName }) =>
  [firstName, lastName].filter(Boolean).join(' ') || t('home.formerMember');

export const longDate = (t, date) => dateText(date, t.locale);

export const visitCountText = (t, count) => t('member.visitCount', { count });

export const timeText = (t, instant, timeZone) => clubTimeText('time', instant, timeZone, t.locale);

export const amountText = (t, { amountMinor, currency }) =>
  formatPrice(amountMinor, currency, t.locale);

/** "Today", "Yesterday" or "Tue, Jan 5", with the year if it is another. */
export function dayText(t, date, today) {
  if (date === today) return t('today');
  if (date === shiftDate(today, -1)) return t('yesterday');
  return dateText(date, t.locale, isSameYear(date, today) ? 'shortDay' : 'shortDate');
}

export function expiryText(t, expiresOn, today) {
  if (!expiresOn) return t('member.noExpiry');
  return t(hasExpired(expiresOn, today) ? 'standing.expired' : 'standing.expires', {
    date: longDate(t, expiresOn),
  });
}

export const saleDoneText = (t, { sale, member }) =>
  t('sale.done', {
    visits: visitCountText(t, sale.visits),
    name: member.firstName,
    price: amountText(t, sale),
  });

/** A visit's line in a list: its times on the club's clock, and a tag while it is open. */
export function visitRow(t, { status, source, signedInAt, signedOutAt }, timeZone) {
  // An earlier day's visit that staff recorded has no real time.
  if (source === 'staff' && status === 'autoClosed') return { detail: t('visit.byStaff') };
  const time = (instant) => instant && timeText(t, instant, timeZone);
  const times = t(`visit.${status}`, { from: time(signedInAt), to: time(signedOutAt) });
  return {
    detail: source === 'renewal' ? t('visit.renewed', { times }) : times,
    tag: status === 'open' && { text: t('visit.here'), tone: 'brand' },
  };
}

/** Why a call failed. The server's own messages are in English, so none is shown. */
export function failureText(t, { kind, code, reply }) {
  if (kind === 'unreachable') return t('failure.unreachable');
  if (code === 'rate_limited') return t(`failure.tooMany.${reply.wait ?? 'minute'}`);
  return t(`failure.codes.${code}`, { defaultValue: t('failure.trouble') });
}

const TEXT_FOR_PAIRING = {
  code_incorrect: 'pairing.incorrect',
  not_this_club: 'pairing.notThisClub',
};

export const pairingFailureText = (t, failure) =>
  failure.code in TEXT_FOR_PAIRING
    ? t(TEXT_FOR_PAIRING[failure.code], { minutes: LIMITS.pairingMinutes })
    : failureText(t, failure);
