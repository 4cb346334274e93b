import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '../limits.js';
import { CURRENCIES } from '../money.js';
import { priceAsTyped, readPrice } from '../typedPrice.js';

/** [text, currency, minor units or the problem] */
const CASES = [
  ['19.99', 'USD', 1999],
  ['19,99', 'EUR', 1999],
  ['19,9', 'EUR', 1990],
  ['45', 'USD', 4500],
  ['45.', 'USD', 4500],
  ['.5', 'USD', 50],
  ['0', 'USD', 0],
  [' $19.99 ', 'USD', 1999],
  ['usd 19.99', 'USD', 1999],
  ['R$ 1.234,56', 'BRL', 123456],
  ['1\u202f234,56\u00a0€', 'EUR', 123456],
  ['1,234.56', 'USD', 123456],
  ["1'234.50", 'CHF', 123450],
  ['1 500', 'MXN', 150000],
  ['1.500.000', 'COP', 150000000],
  ['1,50,000', 'INR', 15000000],
  ['4500', 'JPY', 4500],
  ['￥４，５００', 'JPY', 4500],
  ['4500.00', 'JPY', 4500],
  ['15.000', 'CLP', 15000],
  ['1.250', 'KWD', 1250],
  ['1,250', 'KWD', 'ambiguous'],
  ['1,500', 'USD', 'ambiguous'],
  ['19.999', 'USD', 'ambiguous'],
  ['0.125', 'USD', 'tooPrecise'],
  ['19.99', 'JPY', 'noDecimals'],
  ['99999999999', 'USD', 'tooHigh'],
  ...['', '.', '$', 'free', '-5', '1e3', '19 99', '1,2,3', '1.234.56', '5 EUR', '5k'].map(
    (text) => [text, 'USD', 'unreadable'],
  ),
];

test('a price is read as people write it, or refused with the reason', () => {
  for (const [text, currency, result] of CASES) {
    const expected = typeof result === 'number' ? { priceMinor: result } : { problem: result };
    assert.deepEqual(readPrice(text, currency), expected, `${text} in ${currency}`);
  }
});

test('every stored price reads back unchanged from its field', () => {
  const { min, max } = LIMITS.priceMinor;
  const prices = fc.oneof(fc.integer({ min, max }), fc.nat(1e6));
  fc.assert(
    fc.property(prices, fc.constantFrom(...CURRENCIES), (priceMinor, { code }) =>
      assert.deepEqual(readPrice(priceAsTyped(priceMinor, code), code), { priceMinor }),
    ),
    { numRuns: 5000 },
  );
});
