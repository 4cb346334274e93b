// The kinds of field. Each takes the text as typed, and casts it to what the server stores.
import { number, string } from 'yup';
import { dateOrderOf } from '../../domain/countryHabits.js';
import { LIMITS } from '../../domain/limits.js';
import { cleanInput, cleanName } from '../../domain/names.js';
import { readPhone } from '../../domain/phone.js';
import { readCount } from '../../domain/typedCount.js';
import { isCalendarDate, readDate } from '../../domain/typedDate.js';

export const optionalName = (t, max = LIMITS.nameLength) =>
  string()
    .transform(cleanName)
    .test('length', t('invalid.tooLong', { max }), (name = '') => [...name].length <= max);

export const requiredName = (t) => optionalName(t).required(t('invalid.required'));

/** Empty is null, and is refused unless `optional`. */
export function countWithin(t, { min, max }, { optional } = {}) {
  const message = t('invalid.wholeNumber', { min, max });
  const rule = number()
    .transform((_, typed) => (cleanInput(typed) === '' ? null : readCount(typed)))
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

export const optionalDate = (t, region) =>
  string()
    .nullable()
    .transform((text) =>
      cleanInput(text) === '' ? null : (readDate(text, dateOrderOf(region)) ?? text),
    )
    .test('date', t('invalid.date'), (date) => !date || isCalendarDate(date));

/** The fields of `after` that differ from `before`. */
export const changedFields = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([name, value]) => value !== before[name]));
