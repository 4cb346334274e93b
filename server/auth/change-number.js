import { readPhone } from '../../domain/phone.js';
import { findClub } from '../clubs/clubs.js';
import { locking } from '../db/statement.js';
import { SetupError } from '../setup-error.js';

function fullNumber(text) {
  const phoneE164 = readPhone(text);
  if (!phoneE164)
    throw new SetupError(
      `"${text}" is not a full mobile number. Start it with + and the country code.`,
    );
  return phoneE164;
}

const lockOperator = (trx, phoneE164) =>
  locking(trx, trx.selectFrom('operators'))
    .selectAll()
    .where('phoneE164', '=', phoneE164)
    .executeTakeFirst();

/** Moves a club to its owner's new number, and resolves to a line that says so. Its devices stay signed in. */
export async function changeNumber(trx, oldText, newText) {
  const [from, to] = [oldText, newText].map(fullNumber);
  const owner = await lockOperator(trx, from);
  if (!owner?.clubId) throw new SetupError(`No club has the number ${from}.`);
  const taken = await lockOperator(trx, to);
  if (taken?.clubId) throw new SetupError(`${to} already has a club.`);

  // The owner has probably tried the new number already, and got as far as Club setup.
  if (taken) {
    await trx.deleteFrom('devices').where('operatorId', '=', taken.id).execute();
    await trx.deleteFrom('operators').where('id', '=', taken.id).execute();
  }
  await trx.updateTable('operators').set({ phoneE164: to }).where('id', '=', owner.id).execute();
  return `${(await findClub(trx, owner.clubId)).name} now signs in with ${to}.`;
}
