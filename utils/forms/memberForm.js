import { object } from 'yup';
import { dateOrderOf } from '../../domain/countryHabits.js';
import { LIMITS } from '../../domain/limits.js';
import { hasExpired } from '../../domain/membership.js';
import { formatStoredPhone } from '../../domain/phone.js';
import { readDate } from '../../domain/typedDate.js';
import { longDate } from '../operatorText';
import { countWithin, mobileNumber, optionalDate, optionalName, requiredName } from './rules';

/** Renewals can lift a balance above the most that may be typed, which must not block a save. */
export const memberSchema = (t, region, balance = 0) =>
  object({
    firstName: requiredName(t),
    lastName: optionalName(t),
    phoneE164: mobileNumber(t, region),
    visitsRemaining: countWithin(t, {
      ...LIMITS.visitsRemaining,
      max: Math.max(LIMITS.visitsRemaining.max, balance),
    }),
    expiresOn: optionalDate(t, region),
    weeklyGoal: countWithin(t, LIMITS.weeklyGoal, { optional: true }),
  });

export const memberTexts = (member, region) => ({
  firstName: member.firstName ?? '',
  lastName: member.lastName ?? '',
  phoneE164: member.phoneE164 ? formatStoredPhone(member.phoneE164, region) : '',
  visitsRemaining: String(member.visitsRemaining ?? 0),
  expiresOn: member.expiresOn ?? '',
  weeklyGoal: String(member.weeklyGoal ?? ''),
  language: member.language ?? null,
});

export const typedExpiry = (text, region) => readDate(text, dateOrderOf(region));

/** The typed expiry date in words, so that a slip is seen before it is saved. */
export function expiryHint(t, date, today) {
  if (!date) return t('member.noExpiryHint');
  return t(hasExpired(date, today) ? 'member.expiredOn' : 'member.goodThrough', {
    date: longDate(t, date),
  });
}
