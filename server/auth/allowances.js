// How many codes and guesses a caller has left. A caller is `{ phoneE164, address, isKnown }`. No limit
// depends on whether the number has a club, so no refusal tells that.
import { sql } from 'kysely';
import { HttpError } from '../http/http-error.js';
import { DAY, HOUR, MINUTE, timestamp } from '../time.js';

const SPANS = { hour: HOUR, day: DAY };

const OWN = ['phoneE164', 'address'];

/**
 * Each limit is `[most, span, the columns that the counted rows share with the caller]`. An address that one
 * of the number's devices uses is `known`, and nobody else can touch its allowance. One `other` address gets
 * only a part of what all of them share.
 */
const LIMITS = {
  codes: {
    known: [
      [5, 'hour', OWN],
      [20, 'day', OWN],
    ],
    other: [
      [5, 'hour', OWN],
      [6, 'day', OWN],
      [30, 'hour', ['address']],
      [50, 'day', ['address']],
      [20, 'day', ['phoneE164']],
      [200, 'day', []],
    ],
  },
  guesses: {
    known: [[100, 'day', OWN]],
    other: [
      [30, 'day', OWN],
      [100, 'day', ['phoneE164']],
    ],
  },
};

/** A `where` for the rows of the last `span`. Those made while the clock was ahead do not count. */
export const madeWithin = (span) => (eb) =>
  eb('createdAt', '>', timestamp(-span)).and('createdAt', '<', timestamp(MINUTE));

export async function callerFor(trx, phoneE164, address) {
  const device = await trx
    .selectFrom('devices')
    .innerJoin('operators', 'operators.id', 'devices.operatorId')
    .select('devices.id')
    .where((eb) => eb.and({ phoneE164, address, removedAt: null }))
    .executeTakeFirst();
  return { phoneE164, address, isKnown: device ? 1 : 0 };
}

/** Throws if the caller may add no row to `table`: 'codes' or 'guesses'. */
export async function refuseOverLimits(trx, table, caller) {
  for (const [most, wait, columns] of LIMITS[table][caller.isKnown ? 'known' : 'other']) {
    let rows = trx
      .selectFrom(table)
      .where('isKnown', '=', sql.lit(caller.isKnown))
      .where(madeWithin(SPANS[wait]));
    for (const column of columns) rows = rows.where(column, '=', caller[column]);
    // Codes that the gateway refused do not count against a number, or an outage would lock its owner out.
    if (table === 'codes' && String(columns) !== 'address')
      rows = rows.where('status', '!=', 'failed');
    const { count } = await rows.select(({ fn }) => fn.countAll().as('count')).executeTakeFirst();
    if (Number(count) >= most) {
      throw new HttpError(
        'rate_limited',
        `Too many ${table} in the last ${wait}. Try later, or from the club's own network.`,
        { wait },
      );
    }
  }
}
