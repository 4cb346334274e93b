// How each country writes numbers and dates. Intl answers only for a language, and a club's staff may
// read another than their country's.

/** From the Unicode CLDR, by each country's main language. */
const DECIMAL_COMMA = `
  AD AL AM AO AR AT AW AX AZ BA BE BF BG BI BJ BL BN BO BR BY CD CF CG CI CL CM CO CR CV CY CZ DE
  DJ DK DZ EC EE ES FI FO FR GA GE GF GL GN GP GQ GR GW HR HU ID IS IT KG KZ LA LB LT LU LV LY MA
  MC MD ME MF MK MQ MR MU MZ NA NC NL NO PF PL PM PT RE RO RS RU RW SC SE SI SJ SK SM SN SR ST TG
  TJ TL TM TN TR UA UY UZ VA VE VN WF XK YT ZA`;

const MONTH_FIRST = 'AS CA FM GU MH MP PH PR US VI';

export const decimalMarkOf = (region) => (DECIMAL_COMMA.includes(region) ? ',' : '.');

export const dateOrderOf = (region) => (MONTH_FIRST.includes(region) ? 'mdy' : 'dmy');
