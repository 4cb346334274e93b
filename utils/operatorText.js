import { clubTimeText, dateText } from './dateText';

export const fullName = (t, { firstName, lastName }) =>
  [firstName, lastName].filter(Boolean).join(' ') || t('home.formerMember');

export const longDate = (t, date) => dateText(date, t.locale);

/** A visit's line in a list: its times on the club's clock, and a tag while it is open. */
export function visitRow(t, { status, source, signedInAt, signedOutAt }, timeZone) {
  const time = (instant) => instant && clubTimeText('time', instant, timeZone, t.locale);
  const times = t(`visit.${status}`, { from: time(signedInAt), to: time(signedOutAt) });
  return {
    detail: source === 'renewal' ? t('visit.renewed', { times }) : times,
    tag: status === 'open' && { text: t('visit.here'), tone: 'brand' },
  };
}

/** Why a call failed. The server's refusals are written for people, so they are shown as they are. */
export function failureText(t, { kind, code, message }) {
  if (kind === 'unreachable') return t('failure.unreachable');
  return kind === 'refused' || code === 'sms_failed' ? message : t('failure.trouble');
}
