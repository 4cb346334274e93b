import { sql } from 'kysely';
import { clubDate, shiftDate } from '../../domain/calendar.js';

const CLUBS_PER_COMMIT = 2500;

/** The index of open visits is partial, and the engines use it only if the status is a literal. */
export const OPEN = sql.lit('open');

/**
 * A visit's status as of `today`. The stored one can lag, as a job closes visits after midnight.
 */
export const statusOn = ({ status, localDate }, today) =>
  status === 'open' && localDate < today ? 'autoClosed' : status;

export const withStatusOn = (visit, today) => ({ ...visit, status: statusOn(visit, today) });

/**
 * The dates that today's visits can have. The club's date goes back when the server's clock steps
 * back across midnight, or the club moves to a zone further west. A visit made just before that is
 * dated tomorrow, and it must still count, or its member would leave the list and be charged again.
 */
export const datesOfToday = (today) => [today, shiftDate(today, 1)];

/** The first and last date of the visits that belong to `date`. */
export const datesOfDay = (date, today) => (date === today ? datesOfToday(today) : [date, date]);

export const closeEarlierDays = (trx, clubIds, today) =>
  trx
    .updateTable('visits')
    .set({ status: 'autoClosed' })
    .where('status', '=', OPEN)
    .where('localDate', '<', today)
    .where('clubId', 'in', clubIds)
    .execute();

/**
 * Closes a zone's old visits in batches of clubs, so that no transaction holds the database for
 * long. Batches are large because each one rewrites pages that the clubs share.
 */
async function sweepZone(database, timeZone, today) {
  for (let after = ''; after !== undefined;) {
    after = await database.write(async (trx) => {
      const clubs = trx
        .selectFrom('clubs')
        .select('id')
        .where('timeZone', '=', timeZone)
        .where('id', '>', after)
        .orderBy('id')
        .limit(CLUBS_PER_COMMIT);
      await closeEarlierDays(trx, clubs, shiftDate(today, -1));
      return (await clubs.execute()).at(-1)?.id;
    });
  }
}

/**
 * Gives a function that stores `autoClosed` in each zone whose date has changed since it last ran.
 * It leaves yesterday's visits for a day, so that a clock that steps back finds them still open.
 */
export function midnightSweeper(database) {
  const sweptOn = new Map();
  return async function sweepMidnight(now = Date.now()) {
    const zones = await database.db.selectFrom('clubs').select('timeZone').distinct().execute();
    for (const { timeZone } of zones) {
      const today = clubDate(now, timeZone);
      if (sweptOn.get(timeZone) === today) continue;
      await sweepZone(database, timeZone, today);
      sweptOn.set(timeZone, today);
    }
  };
}
