import { sql } from 'kysely';
import { renewedBalance } from '../../domain/membership.js';
import { statement } from '../db/statement.js';
import { readPage } from '../http/paging.js';
import { clubToday } from '../time.js';
import { statusOn } from '../visits/midnight.js';

const NEWEST_FIRST = { columns: ['serial'], direction: 'desc', keyPattern: /^\d{1,9}$/ };

function entryFrom({ memberId, serial, visitId, saleId, ...row }, today) {
  const entry = { ...row, id: `${memberId}.${serial}` };
  if (visitId) {
    // A visit that was undone has no row, and so no status.
    const { localDate, signedInAt, signedOutAt, source } = row;
    const visit = row.status && { signedInAt, signedOutAt, source, status: statusOn(row, today) };
    return { ...entry, visitId, visitDate: localDate ?? row.visitDate, visit };
  }
  return {
    ...entry,
    visitDate: undefined,
    ...(saleId && { saleId, sale: { ...row, visitId: row.saleVisitId } }),
  };
}

/** A page of a member's entries, each with its visit or its sale as that stands now. */
export async function memberHistory(db, club, memberId, page) {
  const query = db
    .selectFrom('entries')
    .leftJoin('visits', 'visits.id', 'entries.visitId')
    .leftJoin('sales', 'sales.id', 'entries.saleId')
    .leftJoin('visits as made', 'made.id', 'sales.visitId')
    .selectAll('entries')
    .select([
      'visits.localDate',
      'visits.signedInAt',
      'visits.signedOutAt',
      'visits.source',
      'visits.status',
    ])
    .select([
      'sales.method',
      'sales.amountMinor',
      'sales.currency',
      'sales.undoneAt',
      'made.id as saleVisitId',
    ])
    .where('entries.memberId', '=', memberId);
  const { rows, nextCursor } = await readPage(query, NEWEST_FIRST, page);
  const today = clubToday(club);
  return { entries: rows.map((row) => entryFrom(row, today)), nextCursor };
}

/** The expiry date that a member's entries give when the sales that were undone are left out. */
export async function standingExpiry(trx, memberId) {
  const entries = await trx
    .selectFrom('entries')
    .leftJoin('sales', 'sales.id', 'entries.saleId')
    .select([
      'kind',
      'change',
      'expiresOn',
      'saleId',
      'visits',
      'validityDays',
      'localDate',
      'undoneAt',
    ])
    .where('entries.memberId', '=', memberId)
    .orderBy('serial')
    .execute();

  let balance = { visitsRemaining: 0, expiresOn: null };
  entries.forEach((entry, place) => {
    if (entry.saleId) {
      if (!entry.undoneAt) balance = renewedBalance(balance, entry, entry.localDate);
      return;
    }
    balance.visitsRemaining += entry.change;
    // Every entry records the expiry, but only one that changed it has a say.
    if (entry.expiresOn !== entries[place - 1]?.expiresOn) balance.expiresOn = entry.expiresOn;
  });
  return balance.expiresOn;
}

/** A club's undo entries. Their indexes are partial, and are used only if the kind is a literal. */
export const undoEntries = (db, clubId) =>
  db.selectFrom('entries').where('entries.clubId', '=', clubId).where('kind', '=', sql.lit('undo'));

/** The visits of `date` that a kiosk withdrew, newest first. */
export const takenBackOn = statement((db, $) =>
  undoEntries(db, $.clubId)
    .innerJoin('members', 'members.id', 'entries.memberId')
    .select(['visitId as id', 'at', 'memberId', 'firstName', 'lastName'])
    .where('visitDate', '=', $.date)
    .where('by', '=', 'kiosk')
    .orderBy('at', 'desc'),
);
