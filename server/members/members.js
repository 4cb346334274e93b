import { LIMITS } from '../../domain/limits.js';
import { cleanName } from '../../domain/names.js';
import { clubToday } from '../clubs/clubs.js';
import { isDuplicate } from '../db/failures.js';
import { locking } from '../db/statement.js';
import { HttpError, orNotFound } from '../http/http-error.js';
import { newId, newSecret } from '../ids.js';
import { forgetMemberRenewals } from '../renewals/renewals.js';
import { timestamp } from '../time.js';
import { removeOpenVisit } from '../visits/visits.js';
import { lockMember, requireMember } from './lock.js';
import { nameKeyOf } from './search.js';

const selectMember = (db, id) =>
  db.selectFrom('members').selectAll().where('id', '=', id).executeTakeFirst();

const ofClub = (member, clubId) => requireMember(member?.clubId === clubId && member);

export const findMember = async (db, clubId, id) => ofClub(await selectMember(db, id), clubId);

function withCleanNames(member) {
  const names = {
    firstName: cleanName(member.firstName),
    lastName: cleanName(member.lastName ?? ''),
  };
  return { ...member, ...names, nameKey: nameKeyOf(names) };
}

/** The database's own constraint decides, so two saves at once cannot both take a number. */
async function refusingTakenNumber(query) {
  try {
    return await query.execute();
  } catch (error) {
    throw isDuplicate(error) ? new HttpError('phone_taken') : error;
  }
}

/** Locks the club's row, so that its member count is changed by one transaction at a time. */
const lockClub = (trx, id) =>
  locking(trx, trx.selectFrom('clubs'))
    .select('memberCount')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

const countMembers = (trx, clubId, change) =>
  trx
    .updateTable('clubs')
    .set((eb) => ({ memberCount: eb('memberCount', '+', change) }))
    .where('id', '=', clubId)
    .execute();

/** An id that the club already has gives that member back, unchanged. */
export async function addMember(trx, clubId, { id = newId(), ...fields }) {
  const { memberCount } = await lockClub(trx, clubId);
  const known = await selectMember(trx, id);
  if (known) return ofClub(known, clubId);
  if (memberCount >= LIMITS.membersPerClub) throw new HttpError('club_full');

  const now = timestamp();
  const member = withCleanNames({
    id,
    clubId,
    visitsRemaining: 0,
    expiresOn: null,
    weeklyGoal: null,
    ...fields,
    salt: newSecret(12),
    createdAt: now,
    updatedAt: now,
  });
  await refusingTakenNumber(trx.insertInto('members').values(member));
  await countMembers(trx, clubId, 1);
  return member;
}

const differs = (member, fields) => Object.keys(fields).some((key) => fields[key] !== member[key]);

export async function editMember(trx, clubId, id, { expected = {}, ...changes }) {
  const member = requireMember(await lockMember(trx, clubId, id));
  const edited = withCleanNames({ ...member, ...changes });
  // Before `expected`, which the first copy of a repeated save has itself made stale.
  if (!differs(member, edited)) return member;
  if (differs(member, expected)) throw new HttpError('balance_changed', undefined, { member });

  const { id: key, ...row } = { ...edited, updatedAt: timestamp() };
  await refusingTakenNumber(trx.updateTable('members').set(row).where('id', '=', key));
  return { id, ...row };
}

export async function deleteMember(trx, club, id) {
  await lockClub(trx, club.id);
  const member = orNotFound(await lockMember(trx, club.id, id));
  if (member.deletedAt) return;

  await removeOpenVisit(trx, id, clubToday(club));
  await forgetMemberRenewals(trx, id);
  await trx
    .updateTable('members')
    .set({
      firstName: null,
      lastName: null,
      nameKey: null,
      phoneE164: null,
      salt: null,
      deletedAt: timestamp(),
    })
    .where('id', '=', id)
    .execute();
  await countMembers(trx, club.id, -1);
}
