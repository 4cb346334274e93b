import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { shiftDate } from '../../domain/calendar.js';
import { LIMITS } from '../../domain/limits.js';
import { needsRenewal } from '../../domain/membership.js';
import { undoEntries } from '../balances/history.js';
import { writeOnce } from '../balances/receipts.js';
import { HttpError, invalidInput, orNotFound } from '../http/http-error.js';
import { lockWithMember } from '../members/lock.js';
import { answerRequest } from '../requests/requests.js';
import { clubToday } from '../time.js';
import { datesOfDay, withStatusOn } from './midnight.js';
import { giveVisitBack, holdVisit, recordVisit } from './spending.js';

function refuseDateOutOfRange(date, today) {
  if (date <= today && date >= shiftDate(today, -LIMITS.backdatedDays)) return;
  throw invalidInput({ date: `must be today or up to ${LIMITS.backdatedDays} days back` });
}

/** Records a visit for today or an earlier `date`. A member who has one that day gets that one. */
export const addStaffVisit = (trx, clubId, memberId, { id: givenId, date, requestId }) =>
  writeOnce(trx, { clubId, memberId, action: 'visit', id: givenId }, async (member, id) => {
    const today = clubToday(member);
    const localDate = date ?? today;
    refuseDateOutOfRange(localDate, today);
    if (requestId) await answerRequest(trx, member, requestId);

    const visits = trx.selectFrom('visits').selectAll();
    const visit = await visits
      .where('memberId', '=', memberId)
      .where('localDate', 'in', datesOfDay(localDate, today))
      .orderBy('localDate')
      .executeTakeFirst();
    if (visit) {
      await holdVisit(trx, visit.id);
      return { visit: withStatusOn(visit, today), member };
    }

    if (needsRenewal(member, localDate)) throw new HttpError('needs_renewal');
    const other = await visits.where('id', '=', id).executeTakeFirst();
    if (other) throw new HttpError(other.clubId === clubId ? 'id_reused' : 'not_found');
    // Nobody knows the time of an earlier day's visit, so it is put at noon.
    const earlier = localDate < today && {
      status: 'autoClosed',
      signedInAt: fromZonedTime(`${localDate}T12:00`, member.timeZone).toISOString(),
    };
    return recordVisit(trx, member, { id, localDate, source: 'staff', ...earlier });
  });

export async function undoVisit(trx, clubId, id) {
  const locked = await lockWithMember(trx, 'visits', clubId, id);
  if (locked?.row) await giveVisitBack(trx, locked.member, locked.row.id, 'staff');
  if (locked) return;

  // A repeat succeeds, so a missing visit is an error only if the club never gave it back.
  const undone = undoEntries(trx, clubId).select('serial').where('visitId', '=', id.toLowerCase());
  orNotFound(await undone.executeTakeFirst());
}
