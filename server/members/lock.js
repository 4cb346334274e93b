import { statement } from '../db/statement.js';
import { orNotFound } from '../http/refusal.js';

export const livingMember = (member) => orNotFound(member?.deletedAt === null && member);

// SQLite has no FOR UPDATE; an update that changes nothing locks the row on both engines. Whatever
// touches a balance takes this lock before any visit, attempt or renewal row, so none deadlock.
function lockBy(column) {
  const lock = statement((db, $) =>
    db
      .updateTable('members')
      .set((eb) => ({ visitsRemaining: eb.ref('visitsRemaining') }))
      .where('clubId', '=', $.clubId)
      .where(column, '=', $.value)
      .returningAll(),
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
