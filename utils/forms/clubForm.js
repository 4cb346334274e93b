import { object, string } from 'yup';
import { isTimeZone } from '../../domain/calendar.js';
import { LIMITS } from '../../domain/limits.js';
import { formatPrice } from '../../domain/money.js';
import { cleanInput } from '../../domain/names.js';
import { readPrice } from '../../domain/typedPrice.js';
import { termsFields, termsTexts } from './packageForm';
import { changedFields, countWithin, requiredName } from './rules';

/** The zone that the club has already is taken even if this device does not know it. */
export const clubSchema = (t, presentZone) =>
  object({
    name: requiredName(t),
    timeZone: string().test(
      'known',
      t('invalid.timeZone'),
      (zone) => zone === presentZone || isTimeZone(zone),
    ),
    region: string().required(t('invalid.required')),
    defaultWeeklyGoal: countWithin(t, LIMITS.weeklyGoal),
    packageName: requiredName(t),
    ...termsFields(t),
    payInstructions: string()
      .trim()
      .max(
        LIMITS.payInstructionsLength,
        t('invalid.tooLong', { max: LIMITS.payInstructionsLength }),
      ),
    idleTimeoutSec: countWithin(t, LIMITS.idleTimeoutSec),
    kioskPin: string()
      .transform(cleanInput)
      .matches(new RegExp(`^\\d{${LIMITS.pinDigits}}$`), {
        message: t('invalid.pin', { digits: LIMITS.pinDigits }),
        excludeEmptyString: true,
      }),
  });

export const blankClubTexts = ({ timeZone, region, currency }) => ({
  name: '',
  timeZone,
  region,
  defaultWeeklyGoal: String(LIMITS.weeklyGoal.default),
  packageName: '',
  visits: '',
  validityDays: '',
  price: '',
  currency,
  payInstructions: '',
  idleTimeoutSec: String(LIMITS.idleTimeoutSec.default),
  kioskPin: '',
});

export const clubTexts = ({ package: terms, ...club }) => ({
  name: club.name,
  timeZone: club.timeZone,
  region: club.region,
  defaultWeeklyGoal: String(club.defaultWeeklyGoal),
  packageName: terms.name,
  ...termsTexts(terms),
  payInstructions: club.payInstructions ?? '',
  idleTimeoutSec: String(club.idleTimeoutSec),
  kioskPin: '',
});

/** A checked form as the server's fields. */
export function clubFrom({
  packageName,
  visits,
  validityDays,
  price,
  currency,
  kioskPin,
  ...club
}) {
  const { priceMinor } = readPrice(price, currency, club.region);
  return {
    ...club,
    ...(kioskPin && { kioskPin }),
    package: { name: packageName, visits, validityDays, priceMinor, currency },
  };
}

/** The edited terms of a package. An amount means nothing without its currency, so they go together. */
export function changedTerms(before, after) {
  const changes = changedFields(before, after);
  const { priceMinor, currency } = after;
  const isRepriced = 'priceMinor' in changes || 'currency' in changes;
  return isRepriced ? { ...changes, priceMinor, currency } : changes;
}

/** The typed price as the kiosk will show it, so that a misreading is seen before it is saved. */
export function priceHint(t, { price, currency, region }) {
  const { problem, priceMinor } = readPrice(price, currency, region);
  if (problem) return undefined;
  return t('club.priceHint', { price: formatPrice(priceMinor, currency, t.locale) });
}
