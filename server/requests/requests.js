// A request is something that the door asks of staff. It never changes a balance by itself.
import { LIMITS } from '../../domain/limits.js';
import { needsRenewal } from '../../domain/membership.js';
import { locking } from '../db/statement.js';
import { HttpError, invalidInput, orNotFound } from '../http/http-error.js';
import { newId } from '../ids.js';
import { clubToday, DAY, timestamp } from '../time.js';

/** A visit can be recorded this far back, so a request is kept as long. A `payment` never ages. */
export const REQUEST_LIFE = LIMITS.backdatedDays * DAY;

/** A `where` for a club's open requests whose columns have these values. */
export const openWith = (clubId, columns) => (eb) =>
  eb.and([
    eb('requests.clubId', '=', clubId),
    eb('endedAt', 'is', null),
    ...(columns ? [eb.and(columns)] : []),
  ]);

export const isRecent = (eb) => eb('kind', '=', 'payment').or('at', '>=', timestamp(-REQUEST_LIFE));

const ending = (db, endedAt) => db.updateTable('requests').set({ endedAt, phoneE164: null });

/** Ends the open requests whose columns have these values, and erases their numbers. */
export const endRequests = (trx, clubId, columns) =>
  ending(trx, timestamp()).where(openWith(clubId, columns)).execute();

/** The same for a member's `missed` request of one day, as part of the statement that adds their visit. */
export const endMissedRequest = (db, $) =>
  ending(db, $.endedAt).where(
    openWith($.clubId, { memberId: $.memberId, kind: 'missed', date: $.localDate }),
  );

const aboutMember = (member) => ({
  clubId: member.clubId,
  memberId: member.id,
  at: timestamp(),
  date: clubToday(member),
});

const insertRequest = (trx, member, fields) =>
  trx
    .insertInto('requests')
    .values({ id: newId(), ...aboutMember(member), ...fields })
    .execute();

const openRenewalOf = (trx, member) =>
  trx
    .selectFrom('requests')
    .select('id')
    .where(openWith(member.clubId, { memberId: member.id, kind: 'renewal' }))
    .executeTakeFirst();

export const updateRequest = (trx, clubId, id, changes) =>
  trx
    .updateTable('requests')
    .set(changes)
    .where('clubId', '=', clubId)
    .where('id', '=', id)
    .execute();

/** Tells staff that a locked member needs to renew. A member has one such request at a time. */
export async function requestRenewal(trx, member) {
  const open = await openRenewalOf(trx, member);
  if (open) await updateRequest(trx, member.clubId, open.id, aboutMember(member));
  else await insertRequest(trx, member, { kind: 'renewal' });
}

/** Tells staff of a payment that they may have to give back. `saleId` is its sale, if it was credited. */
export const reportPayment = (trx, member, { amountMinor, currency }, saleId = null) =>
  insertRequest(trx, member, { kind: 'payment', amountMinor, currency, saleId });

const lockRequest = async (trx, clubId, id) =>
  orNotFound(
    await locking(trx, trx.selectFrom('requests'))
      .selectAll()
      .where('clubId', '=', clubId)
      .where('id', '=', id.toLowerCase())
      .executeTakeFirst(),
  );

export async function dismissRequest(trx, clubId, id) {
  const request = await lockRequest(trx, clubId, id);
  await endRequests(trx, clubId, { id: request.id });
}

/**
 * Notes that a visit, or the sale `saleId`, answers a request. It throws if the request has been
 * answered already, so two devices that tap it make one visit or one sale.
 */
export async function answerRequest(trx, member, requestId, saleId) {
  const { clubId } = member;
  const request = await lockRequest(trx, clubId, requestId);
  if (request.endedAt || (saleId && request.saleId)) throw new HttpError('request_ended');
  if (request.kind === 'payment' || (request.memberId ?? member.id) !== member.id) {
    throw invalidInput({ requestId: "must be a request for this member's renewal or visit" });
  }
  if (saleId) await updateRequest(trx, clubId, request.id, { saleId });
  // A sale does not end a `missed` request: its visit has still to be recorded.
  if (!saleId || request.kind !== 'missed') await endRequests(trx, clubId, { id: request.id });
}

/** Once a sale is undone, a `payment` request about it ends, and one that it answered waits again. */
export async function releaseRequestsOfSale(trx, member, saleId) {
  await endRequests(trx, member.clubId, { kind: 'payment', saleId });
  const answered = (kind) =>
    trx.updateTable('requests').where((eb) => eb.and({ clubId: member.clubId, kind, saleId }));
  await answered('missed').set({ saleId: null }).execute();
  if (needsRenewal(member, clubToday(member)) && !(await openRenewalOf(trx, member))) {
    await answered('renewal').set({ saleId: null, endedAt: null }).execute();
  }
}

export async function listRequests(db, clubId) {
  const rows = await db
    .selectFrom('requests')
    .leftJoin('members', 'members.id', 'requests.memberId')
    .selectAll('members')
    .select([
      'requests.id as requestId',
      'requests.phoneE164 as leftNumber',
      'kind',
      'at',
      'date',
      'amountMinor',
      'currency',
      'saleId',
    ])
    .where(openWith(clubId))
    .where(isRecent)
    .orderBy('at', 'desc')
    .orderBy('requests.id', 'desc')
    .execute();
  const requests = rows.map(
    ({ requestId, leftNumber, kind, at, date, amountMinor, currency, saleId, ...member }) => ({
      id: requestId,
      kind,
      at,
      date,
      phoneE164: member.phoneE164 ?? leftNumber,
      member: member.phoneE164 && member,
      ...(kind === 'payment' && { amountMinor, currency, saleId }),
    }),
  );
  return { requests };
}

export const forgetOldRequests = (trx, now) =>
  trx
    .deleteFrom('requests')
    .where('at', '<', timestamp(-REQUEST_LIFE, now))
    .where((eb) => eb('kind', '!=', 'payment').or('endedAt', 'is not', null))
    .execute();
