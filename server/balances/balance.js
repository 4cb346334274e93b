// The only code that writes a member's visits and expiry, and the only code that writes history.
import { needsRenewal } from '../../domain/membership.js';
import { batchedInsert } from '../db/batched-statement.js';
import { insertRows } from '../db/statement.js';
import { endPendingLink } from '../renewals/pending-link.js';
import { endRequests } from '../requests/requests.js';
import { clubToday, timestamp } from '../time.js';

const ENTRY_COLUMNS = [
  'memberId',
  'serial',
  'clubId',
  'at',
  'kind',
  'by',
  'change',
  'visitsLeft',
  'expiresOn',
  'visitId',
  'visitDate',
  'saleId',
];

const updateMember = (db, $) =>
  db
    .updateTable('members')
    .set({
      visitsRemaining: $.visitsLeft,
      expiresOn: $.expiresOn,
      entryCount: $.serial,
      updatedAt: $.at,
    })
    .where('id', '=', $.memberId);

const applyEntry = batchedInsert('entries', ENTRY_COLUMNS, { alsoUpdate: updateMember });

/** Inserts new members' rows, each with its `opening` entry. */
export async function insertWithOpening(trx, members, by) {
  await insertRows(
    trx,
    'members',
    members.map((member) => ({ ...member, entryCount: 1 })),
  );
  const entries = members.map(({ id, clubId, createdAt, visitsRemaining, expiresOn }) => ({
    memberId: id,
    serial: 1,
    clubId,
    at: createdAt,
    kind: 'opening',
    by,
    change: visitsRemaining,
    visitsLeft: visitsRemaining,
    expiresOn,
  }));
  await insertRows(trx, 'entries', entries);
}

/**
 * Adds `change` to the visits of a member whose row this transaction has locked, sets `expiresOn`
 * if it is given, and writes the entry. The other fields say why: `kind`, `by`, and `visitId` with
 * `visitDate`, or `saleId`. It resolves to the member as they are afterwards.
 */
export async function changeBalance(trx, member, { change, expiresOn = member.expiresOn, ...why }) {
  const { kind, by, visitId = null, visitDate = null, saleId = null } = why;
  const after = {
    ...member,
    visitsRemaining: member.visitsRemaining + change,
    expiresOn,
    entryCount: member.entryCount + 1,
    updatedAt: timestamp(),
  };
  const entry = {
    memberId: member.id,
    serial: after.entryCount,
    clubId: member.clubId,
    at: after.updatedAt,
    kind,
    by,
    change,
    visitsLeft: after.visitsRemaining,
    expiresOn,
    visitId,
    visitDate,
    saleId,
  };
  await applyEntry(trx, entry);

  // However the need for renewal ended, the member's link must not take their money any more.
  const today = clubToday(member);
  if (needsRenewal(member, today) && !needsRenewal(after, today)) {
    await endPendingLink(trx, member.id, { status: 'expired', credited: 1 });
    await endRequests(trx, member.clubId, { memberId: member.id, kind: 'renewal' });
  }
  return after;
}
