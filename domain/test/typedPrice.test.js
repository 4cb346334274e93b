import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '../limits.js';
import { CURRENCIES } from '../money.js';
import { priceAsTyped, readPrice } from '../typedPrice.js';

/** [text, currency, minor units or the problem, the club's country if it is not the currency's] */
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
  ['1,500', 'USD', 150000],
  ['1,200', 'MXN', 120000],
  ['1.200', 'MXN', 'ambiguous'],
  ['50.000', 'COP', 5000000],
  ['1.200', 'EUR', 120000, 'ES'],
  ['1.200', 'EUR', 'ambiguous', 'IE'],
  ['S/ 150', 'PEN', 15000],
  ['S/. 150', 'PEN', 15000],
  ['Q150', 'GTQ', 15000],
  ['₡15000', 'CRC', 1500000],
  ['Bs. 80', 'BOB', 8000],
  ['$.50', 'USD', 50],
  ['Cg 25', 'XCG', 2500],
  ['19.999', 'USD', 'ambiguous'],
  ['0.125', 'USD', 'tooPrecise'],
  ['19.99', 'JPY', 'noDecimals'],
  ['99999999999', 'USD', 'tooHigh'],
  ...['', '.', '$', 'free', '-5', '1e3', '19 99', '1,2,3', '1.234.56', '5 EUR', '5k'].map(
    (text) => [text, 'USD', 'unreadable'],
  ),
];

test('a price is read as people write it, or refused with the reason', () => {
  for (const [text, currency, result, region] of CASES) {
    const expected = typeof result === 'number' ? { priceMinor: result } : { problem: result };
    assert.deepEqual(readPrice(text, currency, region), expected, `${text} in ${currency}`);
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
