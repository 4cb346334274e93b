import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';
import { isTimeZone } from '../../domain/calendar.js';
import { isCurrency } from '../../domain/money.js';
import { isRegion } from '../../domain/phone.js';

/** The country that the device is set to, or null. */
export function deviceRegion() {
  const { regionCode } = getLocales()[0] ?? {};
  return regionCode && isRegion(regionCode) ? regionCode : null;
}

export function deviceTimeZone() {
  const { timeZone } = getCalendars()[0] ?? {};
  return timeZone && isTimeZone(timeZone) ? timeZone : 'UTC';
}

/**
 * The device's currency. Browsers do not report one, so it falls back to that of the device's
 * country, then to that of `otherwiseRegion`.
 */
export const deviceCurrency = (otherwiseRegion) =>
  [getLocales()[0]?.currencyCode, countryToCurrency[deviceRegion() ?? otherwiseRegion], 'USD'].find(
    isCurrency,
  );
