import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { HttpError } from '../http/http-error.js';
import { MINUTE } from '../time.js';
import { findCaller } from './devices.js';

const LEAST_PER_ADDRESS = 1200;

/** An IPv6 customer holds a whole /64, so that is what counts as one address. */
export const addressOf = (request) => normalizeIP(request.ip ?? '', 64);

/**
 * Guards every route of `app`. A route needs a token and a club unless its `config.access` is
 * `public` or `operator` (a token only), so a new route is closed by default.
 */
export async function guardRoutes(app, { database, config }) {
  const perAddress = Math.max(config.rateLimit, LEAST_PER_ADDRESS);
  await app.register(rateLimit, { global: false });
  const countCall = app.createRateLimit({
    timeWindow: MINUTE,
    cache: 50_000,
    max: (request) => (request.caller ? config.rateLimit : perAddress),
    keyGenerator: (request) => request.caller?.deviceId ?? addressOf(request),
  });

  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access = 'club' } = request.routeOptions.config;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
    if (token && access !== 'public') request.caller = await findCaller(database.db, token);

    const { isExceeded, ttlInSeconds } = await countCall(request);
    if (isExceeded) {
      reply.header('retry-after', ttlInSeconds);
      throw new HttpError('rate_limited');
    }
    if (access !== 'public' && !request.caller) throw new HttpError('unauthorized');
    if (access === 'club' && !request.caller.club) throw new HttpError('no_club');
  });
}
