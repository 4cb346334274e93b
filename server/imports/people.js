import { LIMITS } from '../../domain/limits.js';
import { readingsOf } from '../../domain/typedDate.js';
import { HttpError } from '../http/http-error.js';
import { nameKeyOf } from '../members/name-key.js';
import {
  expiryIn,
  goalIn,
  hasLostDigits,
  languageIn,
  nameIn,
  phoneIn,
  splitName,
  visitsIn,
} from './cells.js';
import { marksMobile } from './headings.js';

/** The order that a column's own dates prove. It throws if some read both ways and the others do not settle it. */
function provenOrder(cells) {
  const dates = [...new Set(cells)].map((example) => ({ example, ...readingsOf(example) }));
  const proven = ['mdy', 'dmy'].filter((order) =>
    dates.some((date) => date[order] && !(date.mdy && date.dmy)),
  );
  const { example } = dates.find(({ mdy, dmy }) => mdy && dmy && mdy !== dmy) ?? {};
  if (proven.length === 1 || !example) return proven[0];
  const message = `"${example}" could have its month or its day first. Give dateOrder as mdy or dmy.`;
  throw new HttpError('date_order_needed', message, { example });
}

function namesIn(textOf) {
  const [first, last, whole] = ['firstName', 'lastName', 'name'].map((field) =>
    nameIn(textOf(field)),
  );
  const [firstName = '', lastName = ''] = (
    whole && !last ? splitName(whole) : [first, last]
  ).filter(Boolean);
  return first && first === whole ? { firstName: first, lastName: last } : { firstName, lastName };
}

/** Reads each row as `{ row, names }`, with its other `fields`, or with a `reason` and the `value` at fault if it must be skipped. */
export function readPeople({ columns, rows }, { region, dateOrder }) {
  const placesOf = {};
  columns.forEach(({ field }, place) => (placesOf[field] ??= []).push(place));
  const textIn = (cells, field) =>
    placesOf[field]
      ?.map((place) => cells[place])
      .join(' ')
      .trim() ?? '';
  const order = dateOrder ?? provenOrder(rows.map(({ cells }) => textIn(cells, 'expiresOn')));

  // "Phone 2 - Label" says what kind of number "Phone 2 - Value" is.
  const digitsOf = ({ heading }) => heading.replace(/\D/g, '');
  const phoneColumns = (placesOf.phoneE164 ?? []).map((place) => ({
    place,
    labelPlace: columns.findIndex(
      (column) => column.kind === 'phoneLabel' && digitsOf(column) === digitsOf(columns[place]),
    ),
  }));

  /** The row's numbers, with those marked as mobiles first. */
  function numbersIn(cells) {
    const isMobile = ({ place, labelPlace }) =>
      marksMobile(cells[labelPlace] ?? columns[place].heading);
    return phoneColumns
      .toSorted((a, b) => isMobile(b) - isMobile(a))
      .map(({ place }) => cells[place])
      .filter(Boolean);
  }

  return rows.map(({ row, cells }) => {
    const textOf = (field) => textIn(cells, field);
    const names = namesIn(textOf);
    const skip = (reason, value) => ({ row, reason, names, value });

    const numbers = numbersIn(cells);
    let phoneE164;
    for (const number of numbers) {
      if (hasLostDigits(number)) return skip('phone_digits_lost', number);
      phoneE164 = phoneIn(number, region);
      if (phoneE164) break;
    }
    if (!phoneE164) return skip('no_phone', numbers[0]);
    if (!names.firstName) return skip('no_name', numbers[0]);
    if (Object.values(names).some((name) => [...name].length > LIMITS.nameLength))
      return skip('name_too_long');

    const visitsRemaining = visitsIn(textOf('visitsRemaining'));
    if (visitsRemaining === undefined) return skip('bad_balance', textOf('visitsRemaining'));
    const expiresOn = expiryIn(textOf('expiresOn'), order);
    if (expiresOn === undefined) return skip('bad_date', textOf('expiresOn'));
    const weeklyGoal = goalIn(textOf('weeklyGoal'));
    if (weeklyGoal === undefined) return skip('bad_goal', textOf('weeklyGoal'));
    const language = languageIn(textOf('language'));
    return {
      row,
      names,
      fields: {
        nameKey: nameKeyOf(names),
        phoneE164,
        visitsRemaining,
        expiresOn,
        weeklyGoal,
        language,
      },
    };
  });
}
