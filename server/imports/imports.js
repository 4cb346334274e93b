import { lockClub } from '../members/lock.js';
import { insertMembers } from '../members/members.js';

/** However a name is split between first and last, it is the same name. */
const sameName = (key, otherKey) => key.replaceAll(' ', '') === otherKey.replaceAll(' ', '');

/** Sorts a file's people into the `members` to add and the rows `skipped`. */
export async function planImport(db, clubId, people) {
  const known = await db
    .selectFrom('members')
    .select(['phoneE164', 'nameKey'])
    .where('clubId', '=', clubId)
    .execute();
  const nameKeys = new Map(known.map(({ phoneE164, nameKey }) => [phoneE164, nameKey]));
  const plan = { members: [], skipped: [] };
  for (const { names, fields, ...place } of people) {
    const holder = nameKeys.get(fields?.phoneE164);
    if (fields && holder === undefined) {
      nameKeys.set(fields.phoneE164, fields.nameKey);
      plan.members.push({ ...names, ...fields });
    } else {
      const reason =
        place.reason ?? (sameName(holder, fields.nameKey) ? 'duplicate' : 'phone_taken');
      plan.skipped.push({ ...place, ...names, reason });
    }
  }
  return plan;
}

export async function importPeople(trx, clubId, people) {
  const club = await lockClub(trx, clubId);
  const plan = await planImport(trx, clubId, people);
  if (plan.members.length > 0) await insertMembers(trx, club, plan.members, 'import');
  return plan;
}
