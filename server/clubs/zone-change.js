import { clubDate, shiftDate } from '../../domain/calendar.js';
import { lockMember } from '../members/lock.js';
import { openWith, updateRequest } from '../requests/requests.js';
import { clubToday, DAY, HOUR, timestamp } from '../time.js';
import { closeEarlierDays } from '../visits/midnight.js';

const REDATED_SPAN = 2 * DAY;

/** A visit of today that is younger than this stays today's, even if the new zone has a midnight since. */
const SAME_DAY_SPAN = 12 * HOUR;

const setDate = (trx, table, id, localDate) =>
  trx.updateTable(table).set({ localDate }).where('id', '=', id).execute();

/** Gives a visit another date, unless its member has a visit on that date already. */
async function moveVisit(trx, { id, memberId }, localDate) {
  const taken = trx
    .selectFrom('visits')
    .select('id')
    .where('memberId', '=', memberId)
    .where('localDate', '=', localDate);
  if (!(await taken.executeTakeFirst())) await setDate(trx, 'visits', id, localDate);
}

/**
 * Re-dates the last two days' visits and sales, and the open requests, for a club that moves to `timeZone`. Without this,
 * members who are in would be charged again today, or be refused tomorrow.
 */
export async function redateForZone(trx, club, timeZone) {
  const [oldToday, newToday] = [clubToday(club), clubToday({ timeZone })];
  const dateInNewZone = ({ at, localDate }) =>
    localDate >= oldToday && at > timestamp(-SAME_DAY_SPAN)
      ? newToday
      : clubDate(Date.parse(at), timeZone);
  const recent = (table, timeColumn) =>
    trx
      .selectFrom(table)
      .select(['id', 'memberId', 'localDate', `${timeColumn} as at`])
      .where('clubId', '=', club.id)
      .where('localDate', '>=', shiftDate(oldToday, -3))
      .where(timeColumn, '>=', timestamp(-REDATED_SPAN))
      .orderBy('localDate')
      .execute();

  const visits = await recent('visits', 'signedInAt');
  // In this order, each visit leaves its date before the member's next one needs it.
  const moving = [
    ...visits.filter((visit) => dateInNewZone(visit) < visit.localDate),
    ...visits.filter((visit) => dateInNewZone(visit) > visit.localDate).reverse(),
  ];
  for (const { memberId } of moving) await lockMember(trx, club.id, memberId);
  // A move west can turn the date back, which must not reopen what midnight has closed.
  await closeEarlierDays(trx, [club.id], oldToday);
  for (const visit of moving) await moveVisit(trx, visit, dateInNewZone(visit));
  for (const sale of await recent('sales', 'at'))
    await setDate(trx, 'sales', sale.id, dateInNewZone(sale));

  const requests = trx.selectFrom('requests').select(['id', 'at', 'date as localDate']);
  for (const request of await requests.where(openWith(club.id)).execute()) {
    await updateRequest(trx, club.id, request.id, { date: dateInNewZone(request) });
  }
}
