import { findClub } from '../clubs/clubs.js';
import { batchedRead } from '../db/batched-statement.js';
import { locking } from '../db/statement.js';
import { updateDevice } from '../devices/devices.js';
import { HttpError } from '../http/http-error.js';
import { digest, newId, newSecret } from '../ids.js';
import { DAY, HOUR, timestamp } from '../time.js';
import { spendCode } from './codes.js';

const TOKEN_LIFE = HOUR;
const REFRESH_LIFE = 180 * DAY;

export async function ensureOperator(trx, phoneE164) {
  await trx
    .insertInto('operators')
    .values({ id: newId(), authSubject: newId(), phoneE164, createdAt: timestamp() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return trx
    .selectFrom('operators')
    .selectAll()
    .where('phoneE164', '=', phoneE164)
    .executeTakeFirstOrThrow();
}

async function issueToken(trx, deviceId) {
  const token = newSecret();
  await trx
    .insertInto('tokens')
    .values({ tokenHash: digest(token), deviceId, expiresAt: timestamp(TOKEN_LIFE) })
    .execute();
  return token;
}

/** Adds a device for `fields.operatorId`, and resolves to its two tokens. */
export async function startSession(trx, { id = newId(), ...fields }) {
  const refreshToken = newSecret();
  await trx
    .insertInto('devices')
    .values({
      id,
      ...fields,
      refreshHash: digest(refreshToken),
      lastSeenAt: timestamp(),
      expiresAt: timestamp(REFRESH_LIFE),
    })
    .execute();
  return { token: await issueToken(trx, id), refreshToken };
}

/** A removed device keeps its row, so that it is always told that it was removed. */
const endSession = (trx, column, value) =>
  trx.deleteFrom('devices').where(column, '=', value).where('removedAt', 'is', null).execute();

/** Trades a security code for a new device's pair of tokens. */
export async function signInDevice(database, given) {
  const { refusal, ...session } = await database.write(async (trx) => {
    const id = newId();
    const { refusal, replaces } = await spendCode(trx, database, given, id);
    if (refusal) return { refusal };
    if (replaces) await endSession(trx, 'id', replaces);
    const operator = await ensureOperator(trx, given.phoneE164);
    const club = operator.clubId && (await findClub(trx, operator.clubId));
    return {
      ...(await startSession(trx, { id, operatorId: operator.id, address: given.address })),
      operator,
      club,
    };
  });
  if (refusal) throw refusal;
  return session;
}

/**
 * Issues a new access token. Earlier ones stay valid until they expire, or two tabs of one device
 * would keep signing each other out.
 */
export function refreshDevice(database, refreshToken) {
  return database.write(async (trx) => {
    const device = await locking(trx, trx.selectFrom('devices'))
      .selectAll()
      .where('refreshHash', '=', digest(refreshToken))
      .executeTakeFirst();
    if (device?.removedAt) throw new HttpError('session_expired', undefined, { removed: true });
    if (!device || device.expiresAt <= timestamp()) throw new HttpError('session_expired');
    // A clock that is behind must not shorten the session.
    const expiresAt = timestamp(REFRESH_LIFE);
    if (expiresAt > device.expiresAt) await updateDevice(trx, device.id, { expiresAt });
    return issueToken(trx, device.id);
  });
}

export const signOutDevice = (database, refreshToken) =>
  database.write((trx) => endSession(trx, 'refreshHash', digest(refreshToken)));

const selectCaller = batchedRead((db, $) =>
  db
    .selectFrom('tokens')
    .innerJoin('devices', 'devices.id', 'tokens.deviceId')
    .innerJoin('operators', 'operators.id', 'devices.operatorId')
    .leftJoin('clubs', 'clubs.id', 'operators.clubId')
    .select(['tokens.deviceId', 'devices.operatorId', 'operators.clubId'])
    .select(['devices.role', 'devices.lastSeenAt'])
    .select(['clubs.timeZone', 'clubs.region', 'clubs.defaultWeeklyGoal'])
    .where('tokens.tokenHash', '=', $.tokenHash)
    .where('tokens.expiresAt', '>', $.now),
);

/** Who holds this token, with the few club settings that most calls need; null if nobody. */
export async function findCaller(db, token) {
  const [row] = await selectCaller(db, { tokenHash: digest(token), now: timestamp() });
  if (!row) return null;
  const { clubId, timeZone, region, defaultWeeklyGoal, ...device } = row;
  const club = clubId && { id: clubId, timeZone, region, defaultWeeklyGoal };
  return { ...device, club };
}

/** Expired devices are kept. If it is the server's clock that is wrong, they work again once it is right. */
export const forgetExpiredTokens = (trx, now) =>
  trx.deleteFrom('tokens').where('expiresAt', '<', timestamp(0, now)).execute();
