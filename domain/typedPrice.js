import symbolOf from 'currency-symbol-map';
import { decimalMarkOf } from './countryHabits.js';
import { LIMITS } from './limits.js';
import { minorDigits } from './money.js';
import { cleanInput } from './names.js';
import { isRegion } from './phone.js';

/** A currency sign, perhaps with a country's letters: $, US$, ₡. */
const SIGN = /^[A-Z]{0,3}[\p{Sc}円]$/u;
/** Symbols in use that the library lacks. */
const OTHER_SYMBOLS = { BOB: 'Bs', INR: 'Rs', VES: 'Bs', XCG: 'Cg' };
const UNGROUPED = /^\d*$/;
/** Thousands, or India's lakhs, with the same separator throughout. */
const GROUPED = /^[1-9]\d{0,2}([., '’])(?:\d{2,3}\1)*\d{3}$/;
/** "1,500" and "1.500" are each fifteen hundred in some countries and one and a half in others. */
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The whole part and the decimals, or null if the separators fit no country's way of writing. */
function splitAmount(amount) {
  if (GROUPED.test(amount)) return [amount, ''];
  const [, whole = amount, mark, decimals = ''] = amount.match(/^(.*)([.,])(\d*)$/) ?? [];
  const isValid = UNGROUPED.test(whole) || (GROUPED.test(whole) && !whole.includes(mark));
  return isValid && /\d/.test(amount) ? [whole, decimals] : null;
}

/** The figures of a price, or '' if what stands around them is not this currency's code or symbol. */
function figuresOf(text, currency) {
  const [, before = '', figures = '', after = ''] =
    /^([^\d.,]+(?:(?<!\p{Sc})\. ?)?)?([\d., '’]*[\d.,])(\D*)$/u.exec(cleanInput(text)) ?? [];
  const bare = (symbol = '') => symbol.toUpperCase().replace(/[./ ]/g, '');
  const known = ['', currency, symbolOf(currency), OTHER_SYMBOLS[currency]].map(bare);
  return [before, after].map(bare).every((mark) => known.includes(mark) || SIGN.test(mark))
    ? figures
    : '';
}

/**
 * Reads a price as people in `region` type or paste it. Gives `{priceMinor}`, or a `problem`: 'unreadable',
 * 'ambiguous', 'tooPrecise', 'noDecimals' or 'tooHigh'.
 */
export function readPrice(text, currency, region) {
  const digits = minorDigits(currency);
  const amount = figuresOf(text, currency);

  let parts = splitAmount(amount);
  if (digits > 0 && EITHER_WAY.test(amount)) {
    // A currency's code starts with its country's.
    const homes = [region, currency.slice(0, 2)].filter(isRegion);
    const isThousands = homes.some((home) => !amount.includes(decimalMarkOf(home)));
    if (digits >= 3 && amount.includes('.')) parts = amount.split('.');
    else if (digits >= 3 || !isThousands) return { problem: 'ambiguous' };
  }
  if (!parts) return { problem: 'unreadable' };

  const decimals = parts[1].replace(/0+$/, '');
  if (decimals.length > digits) return { problem: digits ? 'tooPrecise' : 'noDecimals' };
  const priceMinor = Number(parts[0].replace(/\D/g, '') + decimals.padEnd(digits, '0'));
  return priceMinor > LIMITS.priceMinor.max ? { problem: 'tooHigh' } : { priceMinor };
}

/** A stored price as the text of a field. `readPrice` reads it back unchanged. */
export const priceAsTyped = (priceMinor, currency) =>
  (priceMinor / 10 ** minorDigits(currency)).toFixed(minorDigits(currency));
