// The kinds of field. Each takes the text as typed, and casts it to what the server stores.
import { number, string } from 'yup';
import { isCalendarDate } from '../../domain/calendar.js';
import { LIMITS } from '../../domain/limits.js';
import { cleanName } from '../../domain/names.js';
import { readPhone } from '../../domain/phone.js';

/** Without the spaces, invisible marks and full-width digits that come with a paste. */
export const cleanInput = (text) => cleanName(text).normalize('NFKC');

export const optionalName = (t, max = LIMITS.nameLength) =>
  string()
    .transform(cleanName)
    .test('length', t('invalid.tooLong', { max }), (name = '') => [...name].length <= max);

export const requiredName = (t) => optionalName(t).required(t('invalid.required'));

/** Empty is null, and is refused unless `optional`. */
export function countWithin(t, { min, max }, { optional } = {}) {
  const message = t('invalid.wholeNumber', { min, max });
  const rule = number()
    .transform((_, typed) => {
      const text = cleanInput(typed);
      if (text === '') return null;
      return /^(\d+|[1-9],\d{3})$/.test(text) ? Number(text.replace(',', '')) : NaN;
    })
    .typeError(message)
    .min(min, message)
    .max(max, message);
  return optional ? rule.nullable() : rule.required(message);
}

export function mobileNumber(t, region) {
  const message = region ? t('invalid.phone') : `${t('invalid.phone')}. ${t('signIn.noCountry')}`;
  return string()
    .transform((text) => readPhone(text, region) ?? '')
    .required(message);
}

/** Year first, as any other order means different days in different countries. */
export function readDate(text) {
  const [, year, month = '', day = ''] =
    cleanInput(text).match(/^(\d{4})[-–/. ](\d\d?)[-–/. ](\d\d?)$/) ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

export const optionalDate = (t) =>
  string()
    .nullable()
    .transform((text) => (cleanInput(text) === '' ? null : (readDate(text) ?? text)))
    .test('date', t('invalid.date'), (date) => !date || isCalendarDate(date));

/** The fields of `after` that differ from `before`. */
export const changedFields = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([name, value]) => value !== before[name]));
