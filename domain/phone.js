import { Metadata } from 'libphonenumber-js/core';
import {
  AsYouType,
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/mobile';
import mobilePlans from 'libphonenumber-js/mobile/metadata';
import { LIMITS } from './limits.js';

/** Direction marks and zero-width characters, which ride along when a number is pasted. */
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Countries where one mobile has several spellings, by calling code. Each gives the current one. */
const CURRENT_SPELLING = {
  // Mexico dropped these prefixes in 2019; people and address books still use them.
  52: (digits) => digits.replace(/^(?:1|01|04[45])(?=\d{10}$)/, ''),
  // Argentine mobiles take a 9 from abroad, and nobody dials it at home.
  54: (digits) => (/^9?[1-3]\d{9}$/.test(digits) ? `9${digits.slice(-10)}` : ''),
  // Brazilian mobiles gained a ninth digit after the area code.
  55: (digits) => digits.replace(/^(\d\d)(?=[6-9]\d{7}$)/, '$19'),
};

const lengthsByCallingCode = new Map();

/** Countries that share a calling code are pooled, so the answer never depends on the club's. */
function mobileLengths(callingCode) {
  if (!lengthsByCallingCode.has(callingCode)) {
    const metadata = new Metadata(mobilePlans);
    const lengths = getCountries()
      .filter((region) => getCountryCallingCode(region) === callingCode)
      .flatMap((region) => {
        metadata.selectNumberingPlan(region);
        const plan = metadata.numberingPlan;
        return (plan.type('MOBILE') ?? plan).possibleLengths();
      });
    lengthsByCallingCode.set(callingCode, lengths);
  }
  return lengthsByCallingCode.get(callingCode);
}

/**
 * Turns text as typed or pasted into the stored E.164 number, or null if it is not a whole mobile
 * number. It goes by length, not by known ranges, which would refuse newly issued numbers.
 * Without a region the text must start with +.
 */
export function readPhone(text, region) {
  if (text.length > LIMITS.phoneTextLength) return null;
  const parsed = parsePhoneNumberFromString(
    text.replace(INVISIBLE, '').replace(/\s/g, ' '),
    region ?? undefined,
  );
  if (!parsed) return null;
  const { countryCallingCode: code, nationalNumber } = parsed;
  const digits = CURRENT_SPELLING[code]?.(nationalNumber) ?? nationalNumber;
  if (!mobileLengths(code).includes(digits.length)) return null;
  const stored = `+${code}${digits}`;
  // Digits that still start with a trunk prefix would be read differently the next time.
  return stored === text || parsePhoneNumberFromString(stored)?.number === stored ? stored : null;
}

/** The country of a stored number; for a range that no country claims, its calling code's main one. */
export function regionOfPhone(phoneE164) {
  const parsed = parsePhoneNumberFromString(phoneE164);
  return (
    parsed.country ??
    new Metadata(mobilePlans).getCountryCodeForCallingCode(parsed.countryCallingCode)
  );
}

export const isRegion = (region) => isSupportedCountry(region);

export const allRegions = () => getCountries();

/** A number being typed, with its country's punctuation. */
export const formatTypedPhone = (typed, region) => new AsYouType(region ?? undefined).input(typed);

/** A stored number as people in `region` write it. `readPhone` reads it back unchanged. */
export function formatStoredPhone(phoneE164, region) {
  const parsed = parsePhoneNumberFromString(phoneE164);
  const spellings = [parsed.formatNational(), parsed.formatInternational()];
  return spellings.find((text) => readPhone(text, region) === phoneE164) ?? phoneE164;
}
