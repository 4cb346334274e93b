import iso4217 from 'currency-codes/data.js';

/** Metals, funds and test codes belong to no country, which ISO 4217 marks with ZZ. */
export const CURRENCIES = iso4217
  .filter(({ countries }) => !countries.some((country) => /^zz/i.test(country)))
  .map(({ code, digits }) => ({ code, digits }))
  // The Caribbean guilder of 2025 is newer than the library's list.
  .concat({ code: 'XCG', digits: 2 })
  .sort((a, b) => (a.code < b.code ? -1 : 1));

/** The ways to pay at the desk. A paid checkout link's is `online`. */
export const DESK_METHODS = ['cash', 'card', 'transfer', 'other'];

const byCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export const isCurrency = (code) => byCode.has(code);

/** From ISO 4217, not from Intl, whose answer differs between devices for some currencies. */
export const minorDigits = (currency) => byCode.get(currency).digits;

export function formatPrice(priceMinor, currency, locale) {
  const digits = minorDigits(currency);
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(priceMinor / 10 ** digits);
}
