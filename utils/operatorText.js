import { OPERATOR_LOCALE, t } from '../locales/operator';
import { clubTimeText, dateText } from './dateText';

export const fullName = ({ firstName, lastName }) =>
  [firstName, lastName].filter(Boolean).join(' ') || t('home.formerMember');

export const longDate = (date) => dateText(date, OPERATOR_LOCALE);

/** A visit's line in a list: its times on the club's clock, and a tag while it is open. */
export function visitRow({ status, source, signedInAt, signedOutAt }, timeZone) {
  const time = (instant) => instant && clubTimeText('time', instant, timeZone, OPERATOR_LOCALE);
  const times = t(`visit.${status}`, { from: time(signedInAt), to: time(signedOutAt) });
  return {
    detail: source === 'renewal' ? t('visit.renewed', { times }) : times,
    tag: status === 'open' && { text: t('visit.here'), tone: 'brand' },
  };
}

/** Why a call failed. The server's refusals are written for people, so they are shown as they are. */
export function failureText({ kind, code, message }) {
  if (kind === 'unreachable') return t('failure.unreachable');
  return kind === 'refused' || code === 'sms_failed' ? message : t('failure.trouble');
}
