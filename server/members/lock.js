import { batchedRead } from '../db/batched-statement.js';
import { locking } from '../db/statement.js';
import { orNotFound } from '../http/http-error.js';

export const requireMember = (member) => orNotFound(member?.deletedAt === null && member);

// Two transactions that lock the same rows in different orders would deadlock. So each one locks
// the member's row before any visit, attempt or renewal row.
function lockBy(column) {
  const lock = batchedRead((db, $) =>
    locking(db, db.selectFrom('members'))
      .selectAll()
      // The zone is read here, as it may have changed since the request's token was checked.
      .select((eb) =>
        eb
          .selectFrom('clubs')
          .select('timeZone')
          .whereRef('clubs.id', '=', 'members.clubId')
          .as('timeZone'),
      )
      .where('clubId', '=', $.clubId)
      .where(column, '=', $.value),
  );
  return async (trx, clubId, value) => (await lock(trx, { clubId, value }))[0];
}

/** Gives the member with their club's `timeZone`. It also finds a deleted one, with `deletedAt`. */
export const lockMember = lockBy('id');

export const lockMemberByPhone = lockBy('phoneE164');

/**
 * Locks the member that a row of `table` belongs to, and gives `{ member, row }`, or null if the club
 * has no such row. The row is read again under the lock, so it is current, or undefined if it is gone.
 */
export async function lockWithMember(trx, table, clubId, id) {
  const query = trx
    .selectFrom(table)
    .selectAll()
    .where('clubId', '=', clubId)
    .where('id', '=', id.toLowerCase());
  const found = await query.executeTakeFirst();
  if (!found) return null;
  const member = await lockMember(trx, clubId, found.memberId);
  return { member, row: await query.executeTakeFirst() };
}

/** Locks the club's row, before any member's, for whatever counts its members or left numbers. */
export const lockClub = (trx, id) =>
  locking(trx, trx.selectFrom('clubs'))
    .select(['id', 'memberCount', 'timeZone'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
