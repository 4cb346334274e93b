import { sql } from 'kysely';
import { clubDate } from '../../domain/calendar.js';

const CLUBS_PER_COMMIT = 2500;

/** A literal, so that both engines use the index of open visits. */
export const OPEN = sql.lit('open');

/** Readers go by this, so a visit ends at midnight whether or not the sweep has run. */
export const statusOn = ({ status, localDate }, today) =>
  status === 'open' && localDate < today ? 'autoClosed' : status;

export const closeEarlierDays = (trx, clubIds, today) =>
  trx
    .updateTable('visits')
    .set({ status: 'autoClosed' })
    .where('status', '=', OPEN)
    .where('localDate', '<', today)
    .where('clubId', 'in', clubIds)
    .execute();

/** In parts, so that no statement runs long; in large ones, as clubs' visits share pages. */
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
      await closeEarlierDays(trx, clubs, today);
      return (await clubs.execute()).at(-1)?.id;
    });
  }
}

/** Gives a function that stores `autoClosed` in each zone whose date has changed since it last ran. */
export function midnightSweeper(database) {
  const sweptOn = new Map();
  return async function sweepMidnight() {
    const zones = await database.db.selectFrom('clubs').select('timeZone').distinct().execute();
    for (const { timeZone } of zones) {
      const today = clubDate(Date.now(), timeZone);
      if (sweptOn.get(timeZone) === today) continue;
      await sweepZone(database, timeZone, today);
      sweptOn.set(timeZone, today);
    }
  };
}
