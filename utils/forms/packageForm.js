// The terms of a package, which the club's form and a sale's form share.
import { string } from 'yup';
import { LIMITS } from '../../domain/limits.js';
import { minorDigits } from '../../domain/money.js';
import { priceAsTyped, readPrice } from '../../domain/typedPrice.js';
import { countWithin } from './rules';

const EXAMPLE_PRICE_MINOR = 1999;

function checkPrice(t, text, { parent: { currency, region }, createError }) {
  const { problem } = readPrice(text, currency, region);
  if (!problem) return true;
  const example = priceAsTyped(EXAMPLE_PRICE_MINOR, currency);
  const digits = minorDigits(currency);
  return createError({ message: t(`invalid.price.${problem}`, { currency, digits, example }) });
}

export const termsFields = (t) => ({
  visits: countWithin(t, LIMITS.packageVisits),
  validityDays: countWithin(t, LIMITS.validityDays),
  price: string().test((text = '', context) => checkPrice(t, text, context)),
  currency: string().required(t('invalid.required')),
});

export const termsTexts = ({ visits, validityDays, priceMinor, currency }) => ({
  visits: String(visits),
  validityDays: String(validityDays),
  price: priceAsTyped(priceMinor, currency),
  currency,
});
