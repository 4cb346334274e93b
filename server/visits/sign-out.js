import { clubDate } from '../../domain/calendar.js';
import { locking, statement } from '../db/statement.js';
import { orNotFound } from '../http/http-error.js';
import { clubToday } from '../time.js';
import { statusOn } from './midnight.js';

const selectForUpdate = statement((db, $) =>
  locking(db, db.selectFrom('visits'))
    .selectAll()
    .where('id', '=', $.id)
    .where('clubId', '=', $.clubId),
);

const lockVisit = async (trx, club, id) =>
  orNotFound((await selectForUpdate(trx, { id, clubId: club.id }))[0]);

const updateVisit = (trx, id, changes) =>
  trx.updateTable('visits').set(changes).where('id', '=', id).execute();

const storedTime = (ms) => (ms === undefined ? undefined : new Date(ms).toISOString());

/**
 * Closes a visit at `tappedAt`, in ms, or now. A tap from the visit's own day counts even if it
 * arrives after midnight. The time is the tablet's, so it is kept between the visit's start and now.
 */
export async function closeVisit(trx, club, id, tappedAt) {
  const visit = await lockVisit(trx, club, id);
  const status = statusOn(visit, clubToday(club));
  const at = Math.min(tappedAt ?? Infinity, Date.now());
  const wasStillIn =
    status === 'open' ||
    (status === 'autoClosed' && at > 0 && clubDate(at, club.timeZone) === visit.localDate);
  if (!wasStillIn || storedTime(tappedAt) === visit.undoneTapAt) return { id, status };

  const signedOutAt = storedTime(Math.max(Date.parse(visit.signedInAt), at));
  await updateVisit(trx, id, { status: 'closed', signedOutAt });
  return { id, status: 'closed' };
}

/**
 * Opens today's closed visit again. `tappedAt` names the sign-out being undone, which may still be
 * on its way here, and must then close nothing.
 */
export async function reopenVisit(trx, club, id, tappedAt) {
  const visit = await lockVisit(trx, club, id);
  const today = clubToday(club);
  const undoneTapAt = storedTime(tappedAt);
  const isRepeat = undoneTapAt === visit.undoneTapAt;
  if (isRepeat || visit.localDate < today || visit.status === 'autoClosed') {
    return { id, status: statusOn(visit, today) };
  }
  // A sign-out keeps the visit from being withdrawn, and undoing it does not change that.
  const holders = visit.holders + (visit.status === 'closed' ? 1 : 0);
  await updateVisit(trx, id, { status: 'open', signedOutAt: null, holders, undoneTapAt });
  return { id, status: 'open' };
}
