import { object } from 'yup';
import { LIMITS } from '../../domain/limits.js';
import { formatStoredPhone } from '../../domain/phone.js';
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
    expiresOn: optionalDate(t),
    weeklyGoal: countWithin(t, LIMITS.weeklyGoal, { optional: true }),
  });

export const memberTexts = (member, region) => ({
  firstName: member?.firstName ?? '',
  lastName: member?.lastName ?? '',
  phoneE164: member ? formatStoredPhone(member.phoneE164, region) : '',
  visitsRemaining: String(member?.visitsRemaining ?? 0),
  expiresOn: member?.expiresOn ?? '',
  weeklyGoal: String(member?.weeklyGoal ?? ''),
});
