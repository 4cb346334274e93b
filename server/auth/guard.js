import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { markSeen } from '../devices/devices.js';
import { HttpError } from '../http/http-error.js';
import { MINUTE } from '../time.js';
import { findCaller } from './sessions.js';

const LEAST_PER_ADDRESS = 1200;

/** An IPv6 customer holds a whole /64, so that is what counts as one address. */
export const addressOf = (request) => normalizeIP(request.ip ?? '', 64);

/** The key changes with the clock. Otherwise a clock that is set back would stretch one count over hours. */
export const rateKeyOf = (request) =>
  `${request.caller?.deviceId ?? addressOf(request)} ${Math.floor(Date.now() / (10 * MINUTE))}`;

/**
 * What a route requires, by its `config.access`. The default is `club`, so a new route is closed
 * until it says otherwise.
 */
const ACCESS_LEVELS = {
  public: {},
  owner: { needsToken: true, needsOwner: true },
  club: { needsToken: true, needsClub: true },
  clubOwner: { needsToken: true, needsClub: true, needsOwner: true },
};

function requirementsOf({ url, config: { access = 'club' } = {} }) {
  if (Object.hasOwn(ACCESS_LEVELS, access)) return ACCESS_LEVELS[access];
  const known = Object.keys(ACCESS_LEVELS).join(', ');
  throw new Error(`${url} has the unknown access level "${access}". Use one of: ${known}.`);
}

/** Checks the token, the rate limit and the access level on every route of `app`. */
export async function guardRoutes(app, { database, config }) {
  // A misspelt level stops the server as it starts, instead of failing at the first call.
  app.addHook('onRoute', requirementsOf);

  const perAddress = Math.max(config.rateLimit, LEAST_PER_ADDRESS);
  await app.register(rateLimit, { global: false });
  const countCall = app.createRateLimit({
    timeWindow: MINUTE,
    cache: 50_000,
    max: (request) => (request.caller ? config.rateLimit : perAddress),
    keyGenerator: rateKeyOf,
  });

  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { needsToken, needsClub, needsOwner } = requirementsOf(request.routeOptions);
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
    if (token && needsToken) request.caller = await findCaller(database.db, token);

    const { isExceeded, ttlInSeconds } = await countCall(request);
    if (isExceeded) {
      reply.header('retry-after', ttlInSeconds);
      throw new HttpError('rate_limited');
    }
    if (needsToken && !request.caller) throw new HttpError('unauthorized');
    if (needsClub && !request.caller.club) throw new HttpError('no_club');
    if (needsOwner && request.caller.role !== 'owner') throw new HttpError('forbidden');
    if (needsToken) await markSeen(database, request.caller, addressOf(request));
  });
}
