import { timestamp } from '../time.js';

/** Applies `changes` to the member's link that can still be paid, and resolves to its id, if any. */
export async function endPendingLink(trx, memberId, changes) {
  const ended = await trx
    .updateTable('renewals')
    .set(changes)
    .where('memberId', '=', memberId)
    .where('status', '=', 'pending')
    .where('expiresAt', '>', timestamp())
    .returning('id')
    .executeTakeFirst();
  return ended?.id;
}

export const updateRenewal = (trx, id, changes) =>
  trx.updateTable('renewals').set(changes).where('id', '=', id).execute();
