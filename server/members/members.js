import { LIMITS } from '../../domain/limits.js';
import { cleanName } from '../../domain/names.js';
import { changeBalance, insertWithOpening } from '../balances/balance.js';
import { writeOnce } from '../balances/receipts.js';
import { isDuplicate } from '../db/failures.js';
import { HttpError, orNotFound } from '../http/http-error.js';
import { newId, newSecret } from '../ids.js';
import { forgetMemberRenewals } from '../renewals/renewals.js';
import { claimLeftNumbers } from '../requests/left-numbers.js';
import { endRequests } from '../requests/requests.js';
import { clubToday, timestamp } from '../time.js';
import { removeOpenVisit } from '../visits/visits.js';
import { lockClub, lockMember, requireMember } from './lock.js';
import { nameKeyOf } from './name-key.js';

const selectMember = (db, ...ids) =>
  db.selectFrom('members').selectAll().where('id', 'in', ids).executeTakeFirst();

const ofClub = (member, clubId) => requireMember(member?.clubId === clubId && member);

export const findMember = async (db, clubId, id) => ofClub(await selectMember(db, id), clubId);

function nameColumns({ firstName, lastName }) {
  const names = { firstName: cleanName(firstName), lastName: cleanName(lastName ?? '') };
  return { ...names, nameKey: nameKeyOf(names) };
}

/** The database's own constraint decides, so two saves at once cannot both take a number. */
function refuseTakenNumber(error) {
  throw isDuplicate(error) ? new HttpError('phone_taken') : error;
}

const countMembers = (trx, clubId, change) =>
  trx
    .updateTable('clubs')
    .set((eb) => ({ memberCount: eb('memberCount', '+', change) }))
    .where('id', '=', clubId)
    .execute();

const BLANK_MEMBER = { visitsRemaining: 0, expiresOn: null, weeklyGoal: null, language: null };

/** Adds people, each with clean names and their `nameKey`, to a club that this transaction has locked, and resolves to their rows. */
export async function insertMembers(trx, club, people, by) {
  if (club.memberCount + people.length > LIMITS.membersPerClub) throw new HttpError('club_full');
  const now = timestamp();
  const members = people.map((fields) => ({
    id: newId(),
    clubId: club.id,
    ...BLANK_MEMBER,
    ...fields,
    salt: newSecret(12),
    createdAt: now,
    updatedAt: now,
  }));
  await insertWithOpening(trx, members, by).catch(refuseTakenNumber);
  await countMembers(trx, club.id, members.length);
  await claimLeftNumbers(trx, club, members);
  return members;
}

/** An id that the club already has, in either letter case, gives that member back unchanged. */
export async function addMember(trx, clubId, { id = newId(), ...fields }) {
  const club = await lockClub(trx, clubId);
  const known = await selectMember(trx, id, id.toLowerCase(), id.toUpperCase());
  if (known) return ofClub(known, clubId);
  return (await insertMembers(trx, club, [{ id, ...fields, ...nameColumns(fields) }], 'staff'))[0];
}

const differs = (member, fields) => Object.keys(fields).some((key) => fields[key] !== member[key]);

async function applyEdit(trx, member, { expected = {}, ...changes }) {
  if (differs(member, expected)) throw new HttpError('balance_changed', undefined, { member });
  const {
    visitsRemaining = member.visitsRemaining,
    expiresOn = member.expiresOn,
    ...others
  } = changes;
  const details = { ...others, ...nameColumns({ ...member, ...others }) };

  let edited = member;
  if (differs(member, details)) {
    const row = { ...details, updatedAt: timestamp() };
    await trx
      .updateTable('members')
      .set(row)
      .where('id', '=', member.id)
      .execute()
      .catch(refuseTakenNumber);
    edited = { ...member, ...row };
    if (edited.phoneE164 !== member.phoneE164) {
      await claimLeftNumbers(trx, { id: member.clubId, timeZone: member.timeZone }, [edited]);
    }
  }
  if (!differs(member, { visitsRemaining, expiresOn })) return edited;
  const change = visitsRemaining - member.visitsRemaining;
  return changeBalance(trx, edited, { kind: 'edit', by: 'staff', change, expiresOn });
}

export async function editMember(trx, clubId, memberId, { changeId, expected, ...changes }) {
  // A number that is being left at the kiosk just now must not stay `unknown`.
  if (changes.phoneE164) await lockClub(trx, clubId);
  const edit = (member) => applyEdit(trx, member, { expected, ...changes });
  if (changeId) {
    const receipt = { clubId, memberId, action: 'edit', id: changeId };
    return (await writeOnce(trx, receipt, async (member) => ({ member: await edit(member) })))
      .member;
  }
  // With no id, a save that would change nothing is taken for a repeat, whose first copy has made
  // `expected` stale.
  const member = requireMember(await lockMember(trx, clubId, memberId));
  const wanted = { ...member, ...changes };
  return differs(member, { ...wanted, ...nameColumns(wanted) }) ? edit(member) : member;
}

export async function deleteMember(trx, club, id) {
  await lockClub(trx, club.id);
  const member = orNotFound(await lockMember(trx, club.id, id));
  if (member.deletedAt) return;

  await removeOpenVisit(trx, id, clubToday(club));
  await forgetMemberRenewals(trx, id);
  for (const kind of ['renewal', 'missed']) await endRequests(trx, club.id, { memberId: id, kind });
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
