import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { clubWallClock } from '../../domain/calendar.js';
import { decimalMarkOf } from '../../domain/countryHabits.js';
import { minorDigits } from '../../domain/money.js';

const ROWS_PER_QUERY = 1000;

function formatsFor({ timeZone }, t) {
  const wallClock = (instant) => clubWallClock(Date.parse(instant), timeZone).toISOString();
  const words = t('words');
  return {
    date: (instant) => instant && wallClock(instant).slice(0, 10),
    time: (instant) => instant && wallClock(instant).slice(11, 16),
    word: (word) => words[word],
    amount: (minor, currency) => minor / 10 ** minorDigits(currency),
    // A spreadsheet would take +12015550123 for a quantity, and round it. It leaves (+1) 201 555 0123 alone.
    phone: (phoneE164) =>
      phoneE164 &&
      parsePhoneNumberFromString(phoneE164)
        .formatInternational()
        .replace(/^\+\d+/, '($&)'),
  };
}

function csvOptions(region) {
  // Where the comma is the decimal mark, spreadsheets expect semicolons between cells.
  const mark = decimalMarkOf(region);
  return {
    delimiter: mark === ',' ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[,;]/,
    cast: {
      // A cell with options of its own is slow to write, so only one with a sign or a fraction has them.
      number: (number) =>
        Number.isInteger(number) && number >= 0
          ? String(number)
          : {
              value: String(number).replace('.', mark),
              escape_formulas: false,
              quoted_match: null,
            },
    },
  };
}

/**
 * A stream of one of TABLES as CSV. It holds one query's rows at a time, however large the club is.
 * A failure destroys the stream, which Fastify logs, and the download breaks off.
 */
export function csvStream(db, club, { rowsAfter, cells }, t) {
  const [as, options] = [formatsFor(club, t), csvOptions(club.region)];
  async function* chunks() {
    const headings = Object.keys(cells({}, as)).map((heading) => t(`headings.${heading}`));
    yield stringify([headings], { ...options, bom: true });
    for (let last = {}; last; await nextTurn()) {
      const rows = await rowsAfter(db, club.id, last).limit(ROWS_PER_QUERY).execute();
      yield stringify(
        rows.map((row) => Object.values(cells(row, as))),
        options,
      );
      last = rows[ROWS_PER_QUERY - 1];
    }
  }
  return Readable.from(chunks(), { objectMode: false });
}
