import { locking, statement } from '../db/statement.js';
import { orNotFound } from '../http/refusal.js';

export const livingMember = (member) => orNotFound(member?.deletedAt === null && member);

// Whatever touches a balance takes this lock before any visit, attempt or renewal row, so that no
// two transactions wait for each other.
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
