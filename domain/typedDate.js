import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { cleanInput, foldText } from './names.js';

/** In English, Spanish and Portuguese. Three letters of any are enough. */
const MONTHS = [
  'january enero janeiro',
  'february febrero fevereiro',
  'march marzo marco',
  'april abril',
  'may mayo maio',
  'june junio junho',
  'july julio julho',
  'august agosto',
  'september septiembre setiembre setembro',
  'october octubre outubro',
  'november noviembre novembro',
  'december diciembre dezembro',
].map((names) => ` ${names}`);

const TIME_OF_DAY = /(t|,? )\d\d?:\d\d.*$/;

export const isCalendarDate = (text) =>
  /^[12]\d{3}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

const monthOf = (word) => MONTHS.findIndex((names) => names.includes(` ${word}`)) + 1;

function dateFrom(year, month, day) {
  const pad = (part) => String(part).padStart(2, '0');
  const date = `${year.length === 2 ? '20' : ''}${year}-${pad(month)}-${pad(day)}`;
  return isCalendarDate(date) ? date : null;
}

/**
 * What a date in any usual spelling means if its month comes first, and if its day does: `{ mdy, dmy }`.
 * They are the same for a date that leaves no doubt, and null where there is no such day.
 */
export function readingsOf(text) {
  const plain = foldText(cleanInput(text))
    .replace(TIME_OF_DAY, '')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  const numbers = plain.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  // The last one counts, since Spanish shortens Tuesday to "mar".
  const month = plain
    .match(/[a-z]{3,}/g)
    ?.map(monthOf)
    .findLast(Boolean);
  const only = (date) => ({ mdy: date, dmy: date });

  if (numbers.length === 2 && month) {
    return only(
      first.length === 4 ? dateFrom(first, month, second) : dateFrom(second, month, first),
    );
  }
  if (numbers.length !== 3) return only(null);
  if (first.length === 4) return only(dateFrom(first, second, third));
  return { mdy: dateFrom(third, first, second), dmy: dateFrom(third, second, first) };
}

/** A typed date as YYYY-MM-DD, or null. `order`, 'mdy' or 'dmy', decides one that reads both ways. */
export function readDate(text, order) {
  const readings = readingsOf(text);
  return readings[order] ?? readings.mdy ?? readings.dmy;
}
