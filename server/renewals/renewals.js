import { sql } from 'kysely';
import { needsRenewal } from '../../domain/membership.js';
import { findClub } from '../clubs/clubs.js';
import { statement } from '../db/statement.js';
import { HttpError, orNotFound } from '../http/http-error.js';
import { newId, newSecret } from '../ids.js';
import { lockMember, requireMember } from '../members/lock.js';
import { requestRenewal } from '../requests/requests.js';
import { clubToday, MINUTE, timestamp } from '../time.js';
import { withNames } from '../visits/arrival.js';

const LINK_LIFE = 15 * MINUTE;
const REUSED_WITH = 5 * MINUTE;
const PENDING = sql.lit('pending');

/**
 * A link's status as of now. The stored one can lag, as a job marks links expired only once a
 * minute.
 */
export const renewalStatus = ({ status, expiresAt }) =>
  status === 'pending' && expiresAt <= timestamp() ? 'expired' : status;

const expireLinksOf = (trx, memberId) =>
  trx
    .updateTable('renewals')
    .set({ status: 'expired' })
    .where('memberId', '=', memberId)
    .where('status', '=', 'pending')
    .execute();

export async function startRenewal(trx, clubId, memberId) {
  const member = requireMember(await lockMember(trx, clubId, memberId));
  const club = await findClub(trx, clubId);
  if (!needsRenewal(member, clubToday(club))) throw new HttpError('not_needed');
  await requestRenewal(trx, member);

  const { name: packageName, priceMinor: amountMinor, ...others } = club.package;
  const terms = { packageName, amountMinor, ...others };
  const current = await trx
    .selectFrom('renewals')
    .selectAll()
    .where((eb) => eb.and({ memberId, status: 'pending', ...terms }))
    .where('expiresAt', '>=', timestamp(REUSED_WITH))
    .executeTakeFirst();
  if (current) return current;

  // With two links that can be paid, a member could be charged twice.
  await expireLinksOf(trx, memberId);
  const now = Date.now();
  const renewal = {
    id: newId(),
    clubId,
    memberId,
    // Short enough for a coarse QR code, which scans from further away.
    secret: newSecret(18),
    ...terms,
    status: 'pending',
    createdAt: new Date(now).toISOString(),
    expiresAt: new Date(now + LINK_LIFE).toISOString(),
  };
  await trx.insertInto('renewals').values(renewal).execute();
  return renewal;
}

const withMember = (db) =>
  db
    .selectFrom('renewals')
    .innerJoin('members', 'members.id', 'renewals.memberId')
    .selectAll('renewals');

const selectProgress = statement((db, $) =>
  withMember(db)
    .select(['members.firstName', 'members.lastName'])
    .where('renewals.id', '=', $.id)
    .where('renewals.clubId', '=', $.clubId),
);

export async function renewalProgress(db, clubId, id) {
  const renewal = orNotFound((await selectProgress(db, { clubId, id }))[0]);
  const greeting = renewal.answer && withNames(JSON.parse(renewal.answer), renewal);
  return {
    id,
    status: renewalStatus(renewal),
    welcome: greeting,
    ...(renewal.credited && { credited: true }),
  };
}

export const findCheckout = (db, secret) =>
  withMember(db)
    .innerJoin('clubs', 'clubs.id', 'renewals.clubId')
    .select([
      'clubs.name as clubName',
      'clubs.region',
      'clubs.timeZone',
      'clubs.payInstructions',
      'clubs.accent',
      'clubs.logoTag',
      'members.deletedAt as memberDeletedAt',
    ])
    .where('renewals.secret', '=', secret)
    .executeTakeFirst();

export async function forgetMemberRenewals(trx, memberId) {
  await expireLinksOf(trx, memberId);
  await trx
    .updateTable('renewals')
    .set({ answer: null })
    .where('memberId', '=', memberId)
    .execute();
}

export const expireOldRenewals = (trx, now) =>
  trx
    .updateTable('renewals')
    .set({ status: 'expired' })
    .where('status', '=', PENDING)
    .where('expiresAt', '<=', timestamp(0, now))
    .execute();
