import formBody from '@fastify/formbody';
import { findLogo, sendLogo } from '../clubs/logo.js';
import { httpErrorFor } from '../http/error-handler.js';
import { idField, object } from '../http/fields.js';
import { orNotFound } from '../http/http-error.js';
import { languageOf } from '../http/language.js';
import { fillTemplate } from '../template.js';
import { MINUTE, timestamp } from '../time.js';
import { checkoutPolicy, renderCheckout } from './checkout-page.js';
import { payByTestCard } from './payments.js';
import { findCheckout, renewalStatus } from './renewals.js';

const TEST_CARD = '4242424242424242';

/** After this the page stops saying "you are signed in", so it cannot be shown as a pass later. */
const JUST_PAID_FOR = 15 * MINUTE;

export const checkoutUrl = (app, { secret }) => `${app.publicUrl()}/checkout/${secret}`;

function stateOf(renewal) {
  if (!renewal.paidAt) return renewal.credited ? 'credited' : renewalStatus(renewal);
  if (renewal.memberDeletedAt) return 'paidNoMember';
  if (renewal.paidAt <= timestamp(-JUST_PAID_FOR)) return 'paidEarlier';
  return renewal.status === 'paid' ? 'paid' : 'paidLate';
}

function sendPage(request, reply, view) {
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', checkoutPolicy(view))
    .header('vary', 'accept-language')
    .send(renderCheckout({ language: languageOf(request), ...view }));
}

/** The page that a member's phone opens from the QR code. */
export async function checkoutRoutes(app, { database, config: { payments } }) {
  const route = {
    config: { access: 'public' },
    schema: { hide: true, params: object({ secret: idField }, ['secret']) },
  };
  const find = async ({ params }) => orNotFound(await findCheckout(database.db, params.secret));

  const viewOf = (renewal) => ({
    renewal,
    state: stateOf(renewal),
    hasProcessor: Boolean(payments.url),
    testCards: payments.testCards,
  });

  function processorUrl(renewal) {
    const { id: renewalId, clubId, amountMinor, currency } = renewal;
    const slots = {
      renewalId,
      clubId,
      amountMinor,
      currency,
      returnUrl: checkoutUrl(app, renewal),
    };
    return fillTemplate(payments.url, slots, encodeURIComponent);
  }

  app.setErrorHandler((error, request, reply) => {
    const { statusCode } = httpErrorFor(error, request);
    sendPage(request, reply.code(statusCode), {
      state: statusCode === 404 ? 'unknown' : 'trouble',
    });
  });

  app.get('/checkout/:secret', route, async (request, reply) =>
    sendPage(request, reply, viewOf(await find(request))),
  );

  app.get('/checkout/:secret/logo', route, async (request, reply) =>
    sendLogo(reply, await findLogo(database.db, (await find(request)).clubId)),
  );

  // The page may have been open for a long time, so the link is checked again at the tap.
  app.get('/checkout/:secret/pay', route, async (request, reply) => {
    const renewal = await find(request);
    const isPayable = payments.url && stateOf(renewal) === 'pending';
    return reply.redirect(isPayable ? processorUrl(renewal) : `/checkout/${renewal.secret}`, 303);
  });

  if (!payments.testCards) return;
  await app.register(formBody);
  app.post('/checkout/:secret', route, async (request, reply) => {
    const renewal = await find(request);
    if (stateOf(renewal) === 'pending') {
      const card = request.body?.cardNumber;
      if (typeof card !== 'string' || card.replace(/[\s-]/g, '') !== TEST_CARD) {
        return sendPage(request, reply, { ...viewOf(renewal), declined: true });
      }
      await database.write((trx) => payByTestCard(trx, renewal));
    }
    return reply.redirect(`/checkout/${renewal.secret}`, 303);
  });
}
