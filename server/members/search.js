import { sql } from 'kysely';
import { getCountryCallingCode } from 'libphonenumber-js/mobile';
import { cleanName, foldText } from '../../domain/names.js';
import { readPhone } from '../../domain/phone.js';
import { readPage } from '../http/paging.js';

// Folding can multiply a name's length, and PostgreSQL limits an index entry to about 2,700 bytes.
const KEY_CHARACTERS = 500;
const MOST_WORDS = 8;
const BY_NAME = { columns: ['nameKey', 'id'], direction: 'asc' };

/** What members are sorted and searched by. Two spaces put "Ana Zapata" before "Ana Maria Abad". */
export const nameKeyOf = ({ firstName, lastName }) =>
  [...foldText(`${firstName}  ${lastName}`)].slice(0, KEY_CHARACTERS).join('');

const contains = (column, part) =>
  sql`${sql.ref(column)} like ${`%${part.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** A whole number in any spelling, or a run of its digits with or without the trunk zero. */
function numberMatches(eb, text, region) {
  if (!/^[\d\s+().\p{Pd}/]+$/u.test(text) || !/\d/.test(text)) return [];
  const typed = text.replace(/\(0\)/, '').replace(/\D/g, '') || '0';
  const part = /^0{1,2}[1-9]\d{3}/.test(typed) ? typed.replace(/^0+/, '') : typed;
  const matches = [contains('phoneE164', typed)];
  if (part !== typed) matches.push(contains('phoneE164', part));
  else if (/^0[1-9]/.test(typed)) {
    // Stored numbers have no trunk zero. A few digits without it would match nearly anyone, so they
    // are matched only at the start of the number.
    matches.push(contains('phoneE164', `+${getCountryCallingCode(region)}${typed.slice(1)}`));
  }
  const whole = readPhone(text, region);
  return whole ? [...matches, eb('phoneE164', '=', whole)] : matches;
}

export async function searchMembers(db, club, { search = '', ...page }) {
  const text = foldText(cleanName(search));
  let query = db
    .selectFrom('members')
    .selectAll()
    .where('clubId', '=', club.id)
    .where('nameKey', 'is not', null);
  if (text) {
    const wordMatches = (eb, word) =>
      eb.or([contains('nameKey', word), ...numberMatches(eb, word, club.region)]);
    const words = text.split(' ', MOST_WORDS);
    query = query.where((eb) =>
      /\p{L}/u.test(text) || words.length === 1
        ? eb.and(words.map((word) => wordMatches(eb, word)))
        : wordMatches(eb, text),
    );
  }
  const { rows, nextCursor } = await readPage(query, BY_NAME, page);
  return { members: rows, nextCursor };
}
