import { balanceOf } from '../../domain/membership.js';
import { HttpError, orNotFound } from '../http/http-error.js';
import { lockMember, requireMember } from '../members/lock.js';

/**
 * Locks a member and runs `work(member, id)`, unless a write with this `id` has run before. `work`
 * resolves to `{ member, … }`, and a repeat gets that first result again, even after an undo. Of
 * the member only the balance is remembered, so deleting them leaves no name or number here.
 */
export async function writeOnce(trx, { clubId, memberId, action, id: givenId }, work) {
  const id = givenId.toLowerCase();
  const member = requireMember(await lockMember(trx, clubId, memberId));
  const isNew = await trx
    .insertInto('receipts')
    .values({ id, clubId, memberId, action })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

  if (!isNew) {
    const first = await trx
      .selectFrom('receipts')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    orNotFound(first.clubId === clubId);
    if (first.memberId !== memberId || first.action !== action) throw new HttpError('id_reused');
    const result = JSON.parse(first.result);
    return { ...result, member: { ...member, ...result.member } };
  }

  const result = await work(member, id);
  const remembered = {
    ...result,
    member: { ...balanceOf(result.member), updatedAt: result.member.updatedAt },
  };
  await trx
    .updateTable('receipts')
    .set({ result: JSON.stringify(remembered) })
    .where('id', '=', id)
    .execute();
  return result;
}
