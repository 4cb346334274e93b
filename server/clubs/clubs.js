import { utcOffsetAt } from '../../domain/calendar.js';
import { LIMITS } from '../../domain/limits.js';
import { cleanName } from '../../domain/names.js';
import { regionOfPhone } from '../../domain/phone.js';
import { hashPin } from '../../domain/pin.js';
import { locking } from '../db/statement.js';
import { invalidInput } from '../http/http-error.js';
import { newId, newSecret } from '../ids.js';
import { timestamp } from '../time.js';
import { redateForZone } from './zone-change.js';

export async function findClub(db, id) {
  const row = await db
    .selectFrom('clubs')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...row,
    sound: Boolean(row.sound),
    utcOffset: utcOffsetAt(Date.now(), row.timeZone),
    package: {
      name: row.packageName,
      visits: row.packageVisits,
      validityDays: row.packageValidityDays,
      priceMinor: row.packagePriceMinor,
      currency: row.packageCurrency,
    },
  };
}

function columnsFrom({ name, kioskPin, payInstructions, notice, sound, package: terms, ...plain }) {
  return {
    ...plain,
    ...(name && { name: cleanName(name) }),
    ...(kioskPin && { kioskPinHash: hashPin(kioskPin, newSecret(12)) }),
    ...(payInstructions !== undefined && { payInstructions: payInstructions?.trim() ?? '' }),
    ...(notice !== undefined && { notice: cleanName(notice ?? '') }),
    ...(sound !== undefined && { sound: Number(sound) }),
    ...(terms && {
      packageName: cleanName(terms.name),
      packageVisits: terms.visits,
      packageValidityDays: terms.validityDays,
      packagePriceMinor: terms.priceMinor,
      packageCurrency: terms.currency,
    }),
  };
}

async function createClub(trx, operator, fields) {
  const missing = ['name', 'timeZone', 'package'].filter((field) => !fields[field]);
  if (missing.length > 0) {
    throw invalidInput(Object.fromEntries(missing.map((field) => [field, 'is required'])));
  }
  const id = newId();
  await trx
    .insertInto('clubs')
    .values({
      id,
      region: regionOfPhone(operator.phoneE164),
      defaultWeeklyGoal: LIMITS.weeklyGoal.default,
      idleTimeoutSec: LIMITS.idleTimeoutSec.default,
      createdAt: timestamp(),
      ...columnsFrom(fields),
    })
    .execute();
  await trx.updateTable('operators').set({ clubId: id }).where('id', '=', operator.id).execute();
  return id;
}

async function updateClub(trx, id, fields) {
  if (Object.keys(fields).length === 0) return id;
  const before = await findClub(trx, id);
  await trx.updateTable('clubs').set(columnsFrom(fields)).where('id', '=', id).execute();
  const { timeZone = before.timeZone } = fields;
  if (timeZone !== before.timeZone) await redateForZone(trx, before, timeZone);
  return id;
}

/** Sets up the operator's club or changes it. Two first calls at once still make one club. */
export async function saveClub(trx, operatorId, { onlyIfNew, ...fields }) {
  const operator = await locking(trx, trx.selectFrom('operators'))
    .selectAll()
    .where('id', '=', operatorId)
    .executeTakeFirstOrThrow();
  const id = operator.clubId
    ? await updateClub(trx, operator.clubId, onlyIfNew ? {} : fields)
    : await createClub(trx, operator, fields);
  return findClub(trx, id);
}
