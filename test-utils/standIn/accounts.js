import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../domain/limits.js';
import { regionOfPhone } from '../../domain/phone.js';
import { hashPin } from '../../domain/pin.js';
import { HttpError } from '../../server/http/http-error.js';
import { HOUR, timestamp } from '../../server/time.js';

function newAccount(phoneE164) {
  const ids = { id: randomUUID(), authSubject: randomUUID(), clubId: null };
  const operator = { ...ids, phoneE164, createdAt: timestamp() };
  return { operator, club: null, members: [], visits: [], attempts: new Map(), renewals: [] };
}

function issueToken({ tokens }, refreshToken) {
  const token = randomUUID();
  tokens.set(token, { refreshToken, expiresAt: timestamp(HOUR) });
  return token;
}

export function accountOfCaller({ tokens, devices }, authorization = '') {
  const { refreshToken, expiresAt } = tokens.get(authorization.replace('Bearer ', '')) ?? {};
  if (!devices.has(refreshToken) || expiresAt <= timestamp()) throw new HttpError('unauthorized');
  return devices.get(refreshToken);
}

/** These take no token, and are given the whole of the stand-in's memory. */
export const publicRoutes = {
  'GET /health': () => ({ now: timestamp() }),

  'POST /auth/code'(memory, { data }) {
    memory.codesSent += 1;
    memory.codes.set(data.phoneE164, { code: `${482_900 + memory.codesSent}`, misses: 0 });
  },

  'POST /auth/verify'(memory, { data: { phoneE164, code } }) {
    const sent = memory.codes.get(phoneE164) ?? { misses: 0 };
    if (sent.code !== code) sent.misses += 1;
    if (sent.misses >= LIMITS.codeTries) throw new HttpError('too_many_attempts');
    if (sent.code !== code) throw new HttpError('code_incorrect');
    memory.codes.delete(phoneE164);
    const account = (memory.accounts[phoneE164] ??= newAccount(phoneE164));
    const refreshToken = randomUUID();
    memory.devices.set(refreshToken, account);
    const { operator, club } = account;
    return { token: issueToken(memory, refreshToken), refreshToken, operator, club };
  },

  'POST /auth/refresh'(memory, { data: { refreshToken } }) {
    if (!memory.devices.has(refreshToken)) throw new HttpError('session_expired');
    return { token: issueToken(memory, refreshToken) };
  },

  'POST /auth/signout': ({ devices }, { data }) => void devices.delete(data.refreshToken),
};

export const clubRoutes = {
  'GET /club': ({ club }) => club,

  'PUT /club'(account, { data: { kioskPin, ...fields } }) {
    account.club ??= {
      id: (account.operator.clubId = randomUUID()),
      region: regionOfPhone(account.operator.phoneE164),
      defaultWeeklyGoal: LIMITS.weeklyGoal.default,
      idleTimeoutSec: LIMITS.idleTimeoutSec.default,
      kioskPinHash: null,
      createdAt: timestamp(),
    };
    const pin = kioskPin && { kioskPinHash: hashPin(kioskPin, randomUUID()) };
    return Object.assign(account.club, fields, pin);
  },
};
