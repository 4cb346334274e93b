import { renewedBalance } from '../../domain/membership.js';
import { changeBalance } from '../balances/balance.js';
import { standingExpiry } from '../balances/history.js';
import { writeOnce } from '../balances/receipts.js';
import { findClub } from '../clubs/clubs.js';
import { statement } from '../db/statement.js';
import { HttpError, orNotFound } from '../http/http-error.js';
import { lockWithMember, requireMember } from '../members/lock.js';
import { endPendingLink, updateRenewal } from '../renewals/pending-link.js';
import { answerRequest, releaseRequestsOfSale } from '../requests/requests.js';
import { clubToday, timestamp } from '../time.js';
import { greetingFor, readArrival } from '../visits/arrival.js';
import { giveVisitBack, holdVisit, recordVisit } from '../visits/spending.js';

const updateSale = (trx, id, changes) =>
  trx.updateTable('sales').set(changes).where('id', '=', id).execute();

/**
 * Credits a package to a locked member, and resolves to `{ sale, member }`. With `checkIn` it also
 * signs them in, and their pending link becomes paid, so a kiosk that shows its code greets them.
 */
export async function recordSale(
  trx,
  member,
  { id, method, visits, validityDays, amountMinor, currency, checkIn },
) {
  const [at, today] = [timestamp(), clubToday(member)];
  const isOnline = method === 'online';
  const sale = {
    id,
    clubId: member.clubId,
    memberId: member.id,
    at,
    localDate: today,
    method,
    visits,
    validityDays,
    amountMinor,
    currency,
    visitId: null,
  };
  // This comes first, because crediting the member would expire the link.
  const linkId = checkIn && (await endPendingLink(trx, member.id, { status: 'paid', paidAt: at }));

  let credited = await changeBalance(trx, member, {
    kind: 'sale',
    by: isOnline ? 'payment' : 'staff',
    change: visits,
    expiresOn: renewedBalance(member, sale, today).expiresOn,
    saleId: id,
  });
  if (checkIn) {
    const arrival = await readArrival(trx, await findClub(trx, member.clubId), credited);
    const greeting = greetingFor(arrival);
    if (arrival.visitId) {
      await holdVisit(trx, arrival.visitId);
    } else {
      const visit = {
        id: greeting.visitId,
        localDate: arrival.today,
        source: isOnline ? 'renewal' : 'staff',
      };
      credited = (await recordVisit(trx, credited, visit)).member;
      sale.visitId = visit.id;
    }
    if (linkId)
      await updateRenewal(trx, linkId, {
        visitId: greeting.visitId,
        answer: JSON.stringify(greeting),
      });
  }
  await trx.insertInto('sales').values(sale).execute();
  return { sale, member: credited };
}

/** A sale by staff. Whatever `terms` leaves out is the club's package's. */
export const sellAtDesk = (trx, clubId, memberId, { id: givenId, requestId, ...terms }) =>
  writeOnce(trx, { clubId, memberId, action: 'sale', id: givenId }, async (member, id) => {
    if (requestId) await answerRequest(trx, member, requestId, id);
    const { package: usual } = await findClub(trx, clubId);
    return recordSale(trx, member, { ...usual, amountMinor: usual.priceMinor, ...terms, id });
  });

/** Takes a sale's visits off again. With `withVisit`, the visit that it made is undone first. */
export async function undoSale(trx, clubId, id, { withVisit }) {
  const { row: sale, member: locked } = orNotFound(await lockWithMember(trx, 'sales', clubId, id));
  if (sale.undoneAt) return;
  let member = requireMember(locked);
  if (withVisit && sale.visitId) member = await giveVisitBack(trx, member, sale.visitId, 'staff');
  if (member.visitsRemaining < sale.visits) throw new HttpError('visits_spent');

  await updateSale(trx, sale.id, { undoneAt: timestamp() });
  member = await changeBalance(trx, member, {
    kind: 'undo',
    by: 'staff',
    change: -sale.visits,
    expiresOn: await standingExpiry(trx, member.id),
    saleId: sale.id,
  });
  await releaseRequestsOfSale(trx, member, sale.id);
}

const selectTakings = statement((db, $) =>
  db
    .selectFrom('sales')
    .select(({ fn }) => [
      'method',
      'currency',
      fn.countAll().as('count'),
      fn.sum('amountMinor').as('amountMinor'),
    ])
    .where('clubId', '=', $.clubId)
    .where('localDate', '=', $.date)
    .where('undoneAt', 'is', null)
    .groupBy(['method', 'currency'])
    .orderBy('method')
    .orderBy('currency'),
);

/** A day's sales, added up by method and currency. PostgreSQL gives the totals as text. */
export async function takingsOn(db, clubId, date) {
  const rows = await selectTakings(db, { clubId, date });
  return rows.map((row) => ({
    ...row,
    count: Number(row.count),
    amountMinor: Number(row.amountMinor),
  }));
}
