// Spending a visit and giving it back. The caller holds the member's lock.
import { changeBalance } from '../balances/balance.js';
import { batchedInsert } from '../db/batched-statement.js';
import { statement } from '../db/statement.js';
import { endMissedRequest } from '../requests/requests.js';
import { timestamp } from '../time.js';

const RECORDED_BY = { kiosk: 'kiosk', renewal: 'payment', staff: 'staff' };

const addVisit = batchedInsert(
  'visits',
  ['id', 'clubId', 'memberId', 'localDate', 'signedInAt', 'source', 'status', 'holders'],
  { alsoUpdate: endMissedRequest },
);

/** Adds the visit `{ id, localDate, source }` and spends one for it. Resolves to `{ visit, member }`. */
export async function recordVisit(trx, member, fields) {
  const now = timestamp();
  const visit = {
    clubId: member.clubId,
    memberId: member.id,
    signedInAt: now,
    signedOutAt: null,
    status: 'open',
    ...fields,
  };
  await addVisit(trx, { holders: 1, endedAt: now, ...visit });
  const entry = {
    kind: 'visit',
    by: RECORDED_BY[visit.source],
    change: -1,
    visitId: visit.id,
    visitDate: visit.localDate,
  };
  return { visit, member: await changeBalance(trx, member, entry) };
}

/** Deletes a visit and adds one to the balance, unless it is gone already. Resolves to the member. */
export async function giveVisitBack(trx, member, visitId, by) {
  const visit = await trx
    .deleteFrom('visits')
    .where('id', '=', visitId)
    .returning('localDate')
    .executeTakeFirst();
  if (!visit) return member;
  return changeBalance(trx, member, {
    kind: 'undo',
    by,
    change: 1,
    visitId,
    visitDate: visit.localDate,
  });
}

const changeHolders = statement((db, $) =>
  db
    .updateTable('visits')
    .set((eb) => ({ holders: eb('holders', '+', $.change) }))
    .where('id', '=', $.id)
    .returning(['holders', 'status']),
);

/** Counts one more reason why a visit stands. Only a withdrawal releases one. */
export const holdVisit = (trx, id) => changeHolders(trx, { id, change: 1 });

/** Takes one holder off a visit, and gives the visit back if that was its last. */
export async function releaseVisit(trx, member, id) {
  const [visit] = await changeHolders(trx, { id, change: -1 });
  // Signing out proves that the member was there.
  if (visit?.holders === 0 && visit.status !== 'closed')
    await giveVisitBack(trx, member, id, 'kiosk');
}
