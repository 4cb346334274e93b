// Numbers that people left at the kiosk for staff. A member's is `missed`, and any other `unknown`.
import { clubDate } from '../../domain/calendar.js';
import { LIMITS } from '../../domain/limits.js';
import { HttpError } from '../http/http-error.js';
import { lockClub, lockMemberByPhone } from '../members/lock.js';
import { clubToday, timestamp } from '../time.js';
import { datesOfDay } from '../visits/midnight.js';
import { isRecent, openWith, REQUEST_LIFE, updateRequest } from './requests.js';

const exists = async (query) => Boolean(await query.select('id').executeTakeFirst());

/** Whether a member has a visit on `date`, or staff have already been asked to record one. */
async function isTakenCareOf(trx, member, date) {
  const visit = trx
    .selectFrom('visits')
    .where('memberId', '=', member.id)
    .where('localDate', 'in', datesOfDay(date, clubToday(member)));
  const asked = trx
    .selectFrom('requests')
    .where(openWith(member.clubId, { memberId: member.id, kind: 'missed', date }));
  return (await exists(visit)) || exists(asked);
}

async function refuseIfFull(trx, clubId) {
  const { count } = await trx
    .selectFrom('requests')
    .select(({ fn }) => fn.countAll().as('count'))
    .where(openWith(clubId))
    .where(isRecent)
    .where('kind', 'in', ['missed', 'unknown'])
    .executeTakeFirst();
  if (Number(count) >= LIMITS.leftNumbersPerClub) throw new HttpError('requests_full');
}

/** Keeps a number for staff. Nothing about the outcome tells the kiosk whose number it is. */
export async function leaveNumber(trx, clubId, { id, phoneE164, leftAt }) {
  const { timeZone } = await lockClub(trx, clubId);
  const requests = trx.selectFrom('requests');
  const time = Math.min(leftAt, Date.now());
  if (time < Date.now() - REQUEST_LIFE) return;
  if (await exists(requests.where((eb) => eb.and({ clubId, id })))) return;
  await refuseIfFull(trx, clubId);

  const date = clubDate(time, timeZone);
  const member = await lockMemberByPhone(trx, clubId, phoneE164);
  const who = member ? { kind: 'missed', memberId: member.id } : { kind: 'unknown', phoneE164 };
  const isNeedless = member
    ? await isTakenCareOf(trx, member, date)
    : await exists(requests.where(openWith(clubId, { phoneE164, date })));
  // A needless one is stored as ended, so that its repeat cannot open it later.
  const ended = isNeedless && { endedAt: timestamp(), phoneE164: null };
  await trx
    .insertInto('requests')
    .values({ clubId, id, at: new Date(time).toISOString(), date, ...who, ...ended })
    .execute();
}

/** Once a member has a number, the `unknown` requests that hold it are theirs. */
export async function claimLeftNumbers(trx, { id: clubId, timeZone }, members) {
  const unknown = await trx
    .selectFrom('requests')
    .select(['id', 'date', 'phoneE164'])
    .where(openWith(clubId, { kind: 'unknown' }))
    .execute();
  for (const { id, date, phoneE164 } of unknown) {
    const member = members.find((each) => each.phoneE164 === phoneE164);
    if (!member) continue;
    const ended = (await isTakenCareOf(trx, { ...member, timeZone }, date)) && {
      endedAt: timestamp(),
    };
    await updateRequest(trx, clubId, id, {
      kind: 'missed',
      memberId: member.id,
      phoneE164: null,
      ...ended,
    });
  }
}
