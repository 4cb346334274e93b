import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { LIMITS } from '../../domain/limits.js';
import { smsTexts } from '../../locales/sms/index.js';
import { HttpError } from '../http/http-error.js';
import { digest, newSecret } from '../ids.js';
import { DAY, HOUR, MINUTE, SECOND, timestamp } from '../time.js';

const RESEND_PAUSE = 30 * SECOND;
const MOST_MISSES = LIMITS.codeTries;
const HOURLY_PER_NUMBER = 5;
const HOURLY_PER_ADDRESS = 30;
const DAILY_WITHOUT_CLUB = 200;

const hashCode = (...parts) => digest(parts.join(' '));

export const codeMessage = (code, language) =>
  smsTexts(language)('securityCode', { code, minutes: LIMITS.codeMinutes });

const codesOf = (trx, phoneE164) =>
  trx.selectFrom('codes').where('phoneE164', '=', phoneE164).orderBy('serial', 'desc').selectAll();

const updateCode = (trx, { phoneE164, serial }, changes) =>
  trx
    .updateTable('codes')
    .set(changes)
    .where('phoneE164', '=', phoneE164)
    .where('serial', '=', serial)
    .execute();

async function refuseOverLimits(trx, { phoneE164, address, hasClub }) {
  const since = (span) => trx.selectFrom('codes').where('createdAt', '>', timestamp(-span));
  // Codes that the gateway failed to send do not count towards the limits, or an outage would lock
  // the operator out. They do count once someone has guessed at them.
  const counts = (eb) => eb('status', '!=', 'failed').or('misses', '>', 0);
  const limits = [
    [
      since(HOUR).where('phoneE164', '=', phoneE164).where(counts),
      HOURLY_PER_NUMBER,
      'hour',
      'Too many codes were sent to this number. Try again in an hour.',
    ],
    [
      since(HOUR).where('address', '=', address),
      HOURLY_PER_ADDRESS,
      'hour',
      'Too many codes were asked for from this network. Try again in an hour.',
    ],
  ];
  if (!hasClub) {
    limits.push([
      since(DAY).where('hasClub', '=', sql.lit(0)).where(counts),
      DAILY_WITHOUT_CLUB,
      'day',
      'Too many new numbers asked for a code today. Try again tomorrow.',
    ]);
  }
  for (const [codes, most, wait, message] of limits) {
    const { count } = await codes.select(({ fn }) => fn.countAll().as('count')).executeTakeFirst();
    if (Number(count) >= most) throw new HttpError('rate_limited', message, { wait });
  }
}

/** Stores a new `code` and resolves to it. While the last one is fresh it resolves to `waitSeconds` instead. */
export function issueCode(database, phoneE164, address) {
  return database.write(async (trx) => {
    // Two requests at once could both pass the limits. Those count rows across numbers and
    // addresses, so a named lock is used instead of a row lock.
    await database.advisoryLock(trx, 'codes');
    const last = await codesOf(trx, phoneE164).limit(1).executeTakeFirst();
    const usable = last?.status === 'sent' && last.misses < MOST_MISSES;
    const waitMs = usable ? Date.parse(last.createdAt) + RESEND_PAUSE - Date.now() : 0;
    if (waitMs > 0) return { waitSeconds: Math.ceil(waitMs / SECOND) };

    const operator = await trx
      .selectFrom('operators')
      .select('clubId')
      .where('phoneE164', '=', phoneE164)
      .executeTakeFirst();
    const row = { phoneE164, address, hasClub: operator?.clubId ? 1 : 0 };
    await refuseOverLimits(trx, row);

    const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
    const serial = (last?.serial ?? 0) + 1;
    const codeHash = hashCode(phoneE164, code);
    await trx
      .insertInto('codes')
      .values({ ...row, serial, codeHash, status: 'sent', createdAt: timestamp() })
      .execute();
    return { phoneE164, serial, code };
  });
}

export const markUnsent = (database, issued) =>
  database.write((trx) => updateCode(trx, issued, { status: 'failed' }));

/**
 * Marks a correct code as used by the new device `deviceId`. A repeat with the same `attemptId` is correct
 * too, and gives the device that it `replaces`. A wrong code gives a `refusal`, which is not thrown because
 * that would roll back the count of wrong guesses.
 */
export async function spendCode(trx, { advisoryLock }, { phoneE164, code, attemptId }, deviceId) {
  await advisoryLock(trx, 'codes');
  const last = await codesOf(trx, phoneE164)
    .where('status', '!=', 'failed')
    .limit(1)
    .executeTakeFirst();
  const refused = (name, details) => ({ refusal: new HttpError(name, undefined, details) });
  if (last?.misses >= MOST_MISSES) return refused('too_many_attempts');

  const isFresh = last?.createdAt > timestamp(-LIMITS.codeMinutes * MINUTE);
  const usedHash = hashCode(phoneE164, code, attemptId?.toLowerCase() ?? newSecret());
  if (
    isFresh &&
    last.codeHash === (last.status === 'used' ? usedHash : hashCode(phoneE164, code))
  ) {
    await updateCode(trx, last, { status: 'used', codeHash: usedHash, deviceId });
    return { replaces: last.deviceId };
  }
  if (!isFresh || last.status === 'used') return refused('code_incorrect', { needsNewCode: true });
  await updateCode(trx, last, { misses: last.misses + 1 });
  return refused(last.misses + 1 < MOST_MISSES ? 'code_incorrect' : 'too_many_attempts');
}

export const forgetOldCodes = (trx) =>
  trx.deleteFrom('codes').where('createdAt', '<', timestamp(-DAY)).execute();
