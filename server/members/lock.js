import { locking, statement } from '../db/statement.js';
import { orNotFound } from '../http/http-error.js';

export const requireMember = (member) => orNotFound(member?.deletedAt === null && member);

// Two transactions that lock the same rows in different orders would deadlock. So each one locks
// the member's row before any visit, attempt or renewal row.
function lockBy(column) {
  const lock = statement((db, $) =>
    locking(db, db.selectFrom('members'))
      .selectAll()
      .where('clubId', '=', $.clubId)
      .where(column, '=', $.value),
  );
  return async (trx, clubId, value) => (await lock(trx, { clubId, value }))[0];
}

/** Also finds what is left of a deleted member, which has `deletedAt`. */
export const lockMember = lockBy('id');

export const lockMemberByPhone = lockBy('phoneE164');

/** Writes the balance of a member whose row this transaction has locked. */
export const saveBalance = statement((db, $) =>
  db
    .updateTable('members')
    .set({ visitsRemaining: $.visitsRemaining, expiresOn: $.expiresOn, updatedAt: $.updatedAt })
    .where('id', '=', $.id),
);
