import { sql } from 'kysely';
import { getCountryCallingCode } from 'libphonenumber-js/mobile';
import { shiftDate } from '../../domain/calendar.js';
import { LIMITS } from '../../domain/limits.js';
import { NOTICE_AT_DAYS, NOTICE_AT_VISITS } from '../../domain/membership.js';
import { cleanInput } from '../../domain/names.js';
import { readPhone } from '../../domain/phone.js';
import { readPage } from '../http/paging.js';
import { clubToday } from '../time.js';
import { PUNCTUATION, searchable } from './name-key.js';

const MOST_WORDS = 8;
const BY_NAME = { columns: ['nameKey', 'id'], direction: 'asc' };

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

/** Each part of a word such as "o'brien" or "smith,". A word of punctuation alone matches nobody. */
function nameMatches(eb, word) {
  const parts = word.split(PUNCTUATION, MOST_WORDS).filter(Boolean);
  return eb.and((parts.length > 0 ? parts : [word]).map((part) => contains('nameKey', part)));
}

const isRunningOut = (eb, visits, date) =>
  eb('visitsRemaining', '<=', visits).or(
    eb('expiresOn', 'is not', null).and('expiresOn', '<=', date),
  );

const mustRenew = (eb, today) => isRunningOut(eb, 0, shiftDate(today, -1));

export const FILTERS = {
  needs_renewal: mustRenew,
  renew_soon: (eb, today) =>
    eb.and([
      isRunningOut(eb, NOTICE_AT_VISITS, shiftDate(today, NOTICE_AT_DAYS)),
      eb.not(mustRenew(eb, today)),
    ]),
  away: (eb, today) =>
    eb.not(
      eb.exists(
        eb
          .selectFrom('visits')
          .select('memberId')
          .whereRef('memberId', '=', 'members.id')
          .where('localDate', '>', shiftDate(today, -LIMITS.awayDays)),
      ),
    ),
};

export async function searchMembers(db, club, { search = '', filter, ...page }) {
  const text = cleanInput(searchable(search));
  let query = db
    .selectFrom('members')
    .selectAll()
    .where('clubId', '=', club.id)
    .where('nameKey', 'is not', null);
  if (filter) query = query.where((eb) => FILTERS[filter](eb, clubToday(club)));
  if (text) {
    const wordMatches = (eb, word) =>
      eb.or([nameMatches(eb, word), ...numberMatches(eb, word, club.region)]);
    const words = text.split(/ ?, ?| /, MOST_WORDS);
    query = query.where((eb) =>
      /\p{L}/u.test(text) || words.length === 1
        ? eb.and(words.map((word) => wordMatches(eb, word)))
        : wordMatches(eb, text),
    );
  }
  const { rows, nextCursor } = await readPage(query, BY_NAME, page);
  return { members: rows, nextCursor };
}
