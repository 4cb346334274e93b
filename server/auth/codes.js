import { randomInt } from 'node:crypto';
import { LIMITS } from '../../domain/limits.js';
import { smsTexts } from '../../locales/sms/index.js';
import { HttpError } from '../http/http-error.js';
import { digest, newSecret } from '../ids.js';
import { DAY, MINUTE, SECOND, timestamp } from '../time.js';
import { callerFor, madeWithin, refuseOverLimits } from './allowances.js';

const RESEND_PAUSE = 30 * SECOND;

const hashCode = (...parts) => digest(parts.join(' '));

export const codeMessage = (code, language) =>
  smsTexts(language)('securityCode', { code, minutes: LIMITS.codeMinutes });

/** A number's codes that were sent and have not expired, newest first. */
const freshCodes = (trx, phoneE164) =>
  trx
    .selectFrom('codes')
    .selectAll()
    .where('phoneE164', '=', phoneE164)
    .where('status', '!=', 'failed')
    .where(madeWithin(LIMITS.codeMinutes * MINUTE))
    .orderBy('serial', 'desc')
    .execute();

const updateCode = (trx, { phoneE164, serial }, changes) =>
  trx
    .updateTable('codes')
    .set(changes)
    .where((eb) => eb.and({ phoneE164, serial }))
    .execute();

/** Stores a new `code` and resolves to it. While this address's last one is fresh it resolves to `waitSeconds` instead. */
export function issueCode(database, phoneE164, address) {
  return database.write(async (trx) => {
    // Two requests at once could both pass the limits. Those count rows across numbers and
    // addresses, so a named lock is used instead of a row lock.
    await database.advisoryLock(trx, 'codes');
    const own = (await freshCodes(trx, phoneE164)).find((each) => each.address === address);
    const isUsable = own?.status === 'sent' && (await triesLeft(trx, own, address)) > 0;
    const waitMs = isUsable ? Date.parse(own.createdAt) + RESEND_PAUSE - Date.now() : 0;
    if (waitMs > 0) return { waitSeconds: Math.ceil(waitMs / SECOND) };

    const caller = await callerFor(trx, phoneE164, address);
    await refuseOverLimits(trx, 'codes', caller);
    const { last } = await trx
      .selectFrom('codes')
      .select(({ fn }) => fn.max('serial').as('last'))
      .where('phoneE164', '=', phoneE164)
      .executeTakeFirst();
    const serial = last + 1;
    const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
    const codeHash = hashCode(phoneE164, code);
    await trx
      .insertInto('codes')
      .values({ ...caller, serial, codeHash, status: 'sent', createdAt: timestamp() })
      .execute();
    return { phoneE164, serial, code };
  });
}

export const markUnsent = (database, issued) =>
  database.write((trx) => updateCode(trx, issued, { status: 'failed' }));

/** Each address has its own tries at a code, so a stranger's guesses do not lock it. */
async function triesLeft(trx, { phoneE164, serial, createdAt }, address) {
  const guesses = await trx
    .selectFrom('guesses')
    .select('serial')
    .where((eb) => eb.and({ phoneE164, serial, address }))
    .where('createdAt', '>=', timestamp(-MINUTE, Date.parse(createdAt)))
    .execute();
  return LIMITS.codeTries - guesses.length;
}

/**
 * Marks a correct code as used by the new device `deviceId`. A repeat with the same `attemptId` is correct
 * too, and gives the device that it `replaces`. A wrong guess gives a `refusal`, which is not thrown because
 * that would roll its count back.
 */
export async function spendCode(
  trx,
  { advisoryLock },
  { phoneE164, code, attemptId, address },
  deviceId,
) {
  await advisoryLock(trx, 'codes');
  // A phone can change networks between asking and typing.
  const fresh = await freshCodes(trx, phoneE164);
  const meant = fresh.find((each) => each.address === address) ?? fresh[0];
  const incorrect = new HttpError(
    'code_incorrect',
    undefined,
    meant?.status === 'sent' ? {} : { needsNewCode: true },
  );
  if (!meant) throw incorrect;
  const left = await triesLeft(trx, meant, address);
  if (left <= 0) throw new HttpError('too_many_attempts');
  const caller = await callerFor(trx, phoneE164, address);
  await refuseOverLimits(trx, 'guesses', caller);

  const usedHash = hashCode(phoneE164, code, attemptId?.toLowerCase() ?? newSecret());
  if (meant.codeHash === (meant.status === 'used' ? usedHash : hashCode(phoneE164, code))) {
    await updateCode(trx, meant, { status: 'used', codeHash: usedHash, deviceId });
    return { replaces: meant.deviceId };
  }
  await trx
    .insertInto('guesses')
    .values({ ...caller, serial: meant.serial, createdAt: timestamp() })
    .execute();
  return { refusal: left > 1 ? incorrect : new HttpError('too_many_attempts') };
}

export async function forgetOldCodes(trx, now) {
  for (const table of ['codes', 'guesses']) {
    await trx.deleteFrom(table).where('createdAt', '<', timestamp(-DAY, now)).execute();
  }
}
