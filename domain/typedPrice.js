import { LIMITS } from './limits.js';
import { minorDigits } from './money.js';
import { cleanName } from './names.js';

const SYMBOL = /^[A-Z]{0,3}[$€£¥₹₩₪₫₱₦₺₽฿]|[$€£¥₹₩₪₫₱₦₺₽฿円]$/;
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

/**
 * Reads a price as people type or paste it. Gives `{priceMinor}`, or a `problem`: 'unreadable',
 * 'ambiguous', 'tooPrecise', 'noDecimals' or 'tooHigh'.
 */
export function readPrice(text, currency) {
  const digits = minorDigits(currency);
  const plain = cleanName(text).normalize('NFKC').toUpperCase();
  const amount = plain.replace(currency, '').trim().replace(SYMBOL, '').trim();

  let parts = splitAmount(amount);
  if (digits > 0 && EITHER_WAY.test(amount)) {
    if (digits < 3 || amount.includes(',')) return { problem: 'ambiguous' };
    parts = amount.split('.');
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
