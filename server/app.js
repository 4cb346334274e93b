import Fastify from 'fastify';
import { LIMITS } from '../domain/limits.js';
import { guardRoutes } from './auth/guard.js';
import { authRoutes } from './auth/routes.js';
import { smsSender } from './auth/sms.js';
import { logoRoutes } from './clubs/logo-routes.js';
import { clubRoutes } from './clubs/routes.js';
import { openDatabase } from './db/open.js';
import { pairingRoutes } from './devices/pairing-routes.js';
import { deviceRoutes } from './devices/routes.js';
import { exportRoutes } from './exports/routes.js';
import { acceptJsonBodies } from './http/bodies.js';
import { sendError } from './http/error-handler.js';
import { VALIDATION } from './http/fields.js';
import { healthRoute } from './http/health.js';
import { HttpError } from './http/http-error.js';
import { LOG_OPTIONS } from './http/logging.js';
import { watchForProxy } from './http/proxy.js';
import { errorRecord } from './http/reply-shapes.js';
import { secureResponses } from './http/security.js';
import { serveWebApp } from './http/web-app.js';
import { importRoute } from './imports/routes.js';
import { lanUrls } from './lan.js';
import { memberRoutes } from './members/routes.js';
import { checkoutRoutes } from './renewals/checkout-routes.js';
import { paymentEventRoute } from './renewals/event-route.js';
import { renewalRoutes } from './renewals/routes.js';
import { requestRoutes } from './requests/routes.js';
import { saleRoutes } from './sales/routes.js';
import { SECOND } from './time.js';
import { checkInRoutes } from './visits/check-in-routes.js';
import { visitRoutes } from './visits/routes.js';

const ROUTES = [
  healthRoute,
  authRoutes,
  pairingRoutes,
  deviceRoutes,
  clubRoutes,
  logoRoutes,
  memberRoutes,
  importRoute,
  exportRoutes,
  visitRoutes,
  checkInRoutes,
  saleRoutes,
  requestRoutes,
  renewalRoutes,
  paymentEventRoute,
  checkoutRoutes,
];

export function listeningUrl(app) {
  const { address, family, port } = app.server.address();
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/**
 * Opens the database and resolves to a Fastify app that is not listening yet; `app.close()` closes
 * both. Options:
 * - `webRoot`: the folder of the built web app;
 * - `sendSms({ to, text })`: stands in for the gateway, and rejects to report a failure;
 * - `logger`: false for none, or pino options such as `{ stream }`;
 * - `prepare(app)`: runs before any route is added.
 */
export async function buildApp(config, options = {}) {
  const { webRoot = config.webRoot, sendSms = smsSender(config.sms), logger, prepare } = options;
  const database = await openDatabase(config);
  const app = Fastify({
    logger: logger !== false && { ...LOG_OPTIONS, ...logger },
    // Fastify would create a logger for each request. Successful calls log nothing, so all share
    // one.
    childLoggerFactory: (shared) => shared,
    trustProxy: config.trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 30 * SECOND,
    ajv: VALIDATION,
    frameworkErrors: sendError,
    // A call that is already on an open connection is answered during a shutdown.
    return503OnClosing: false,
  });
  app.addHook('onClose', database.close);
  app.decorate('database', database);
  app.decorate(
    'publicUrl',
    () => config.publicUrl ?? ((config.lan && lanUrls(app)[0]) || listeningUrl(app)),
  );
  app.addSchema(errorRecord);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new HttpError('not_found'), request, reply));
  acceptJsonBodies(app);
  watchForProxy(app, config);
  await prepare?.(app);
  await secureResponses(app, config);

  await app.register(async (api) => {
    const context = { database, config, sendSms };
    await guardRoutes(api, context);
    for (const routes of ROUTES) await api.register(routes, context);
  });
  await app.register(serveWebApp, { webRoot });
  return app;
}
