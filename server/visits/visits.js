import { clubDate, dayEndsAt } from '../../domain/calendar.js';
import { initialOf, sortRoster } from '../../domain/names.js';
import { takenBackOn } from '../balances/history.js';
import { statement } from '../db/statement.js';
import { readPage } from '../http/paging.js';
import { digest } from '../ids.js';
import { takingsOn } from '../sales/sales.js';
import { clubToday } from '../time.js';
import { datesOfDay, datesOfToday, OPEN, withStatusOn } from './midnight.js';

const NEWEST_FIRST = { columns: ['localDate'], direction: 'desc' };

const visitsOfDay = (db, $) =>
  db
    .selectFrom('visits')
    .innerJoin('members', 'members.id', 'visits.memberId')
    .select(['members.firstName', 'members.lastName'])
    .where('visits.clubId', '=', $.clubId)
    .where('visits.localDate', '>=', $.first)
    .where('visits.localDate', '<=', $.last);

const selectOpen = statement((db, $) =>
  visitsOfDay(db, $)
    .select('visits.id')
    .where('visits.status', '=', OPEN)
    .orderBy('visits.signedInAt')
    .orderBy('visits.id'),
);

const selectDay = statement((db, $) =>
  visitsOfDay(db, $)
    .selectAll('visits')
    .orderBy('visits.signedInAt', 'desc')
    .orderBy('visits.id', 'desc'),
);

export async function roster(db, club) {
  const now = Date.now();
  const date = clubDate(now, club.timeZone);
  const [first, last] = datesOfToday(date);
  const rows = await selectOpen(db, { clubId: club.id, first, last });
  const visits = rows.map(({ id, firstName, lastName }) => ({
    id,
    firstName,
    lastInitial: initialOf(lastName),
  }));
  return {
    date,
    dayEndsAt: dayEndsAt(now, club.timeZone).toISOString(),
    visits: sortRoster(visits),
  };
}

/** Changes whenever the list does. */
export const rosterTag = (list) => digest(JSON.stringify(list));

/** Both counts come from the one list, so they cannot disagree with it. */
export async function clubDay(db, club, date = clubToday(club)) {
  const today = clubToday(club);
  const [first, last] = datesOfDay(date, today);
  const rows = await selectDay(db, { clubId: club.id, first, last });
  const visits = rows.map((visit) => withStatusOn(visit, today));
  const openCount = visits.filter(({ status }) => status === 'open').length;
  const sales = await takingsOn(db, club.id, date);
  const takenBack = await takenBackOn(db, { clubId: club.id, date });
  return { date, count: visits.length, openCount, visits, sales, takenBack };
}

/** A page of a member's visits. With `beforeHistory`, only those from before histories were kept. */
export async function memberVisits(db, club, memberId, { beforeHistory, ...page }) {
  const today = clubToday(club);
  const recorded = db
    .selectFrom('entries')
    .select('visitId')
    .where('memberId', '=', memberId)
    .where('kind', '=', 'visit');
  const query = db
    .selectFrom('visits')
    .selectAll()
    .where('memberId', '=', memberId)
    .$if(beforeHistory === 'true', (visits) => visits.where('id', 'not in', recorded));
  const { rows, nextCursor } = await readPage(query, NEWEST_FIRST, page);
  return { visits: rows.map((visit) => withStatusOn(visit, today)), nextCursor };
}

export const removeOpenVisit = (trx, memberId, today) =>
  trx
    .deleteFrom('visits')
    .where('memberId', '=', memberId)
    .where('localDate', '>=', today)
    .where('status', '=', OPEN)
    .execute();
