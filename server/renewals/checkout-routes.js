import formBody from '@fastify/formbody';
import Negotiator from 'negotiator';
import { LANGUAGES } from '../../locales/translators.js';
import { httpErrorFor } from '../http/error-handler.js';
import { idField, object } from '../http/fields.js';
import { orNotFound } from '../http/http-error.js';
import { fillTemplate } from '../template.js';
import { CHECKOUT_POLICY, renderCheckout } from './checkout-page.js';
import { receivePayment } from './payments.js';
import { findCheckout, renewalStatus } from './renewals.js';

const TEST_CARD = '4242424242424242';

export const checkoutUrl = (app, { secret }) => `${app.publicUrl()}/checkout/${secret}`;

function stateOf(renewal) {
  if (!renewal.paidAt) return renewalStatus(renewal);
  if (renewal.memberDeletedAt) return 'paidNoMember';
  return renewal.status === 'paid' ? 'paid' : 'paidLate';
}

function sendPage(request, reply, view) {
  const language = new Negotiator(request).language(LANGUAGES) ?? 'en';
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CHECKOUT_POLICY)
    .header('vary', 'accept-language')
    .send(renderCheckout({ language, ...view }));
}

/** The page that a member's phone opens from the QR code. */
export async function checkoutRoutes(app, { database, config: { payments } }) {
  const route = {
    config: { access: 'public' },
    schema: { hide: true, params: object({ secret: idField }, ['secret']) },
  };
  const find = async ({ params }) => orNotFound(await findCheckout(database.db, params.secret));

  function viewOf(renewal) {
    const { id: renewalId, clubId, amountMinor, currency } = renewal;
    const slots = {
      renewalId,
      clubId,
      amountMinor,
      currency,
      returnUrl: checkoutUrl(app, renewal),
    };
    const processorUrl = payments.url && fillTemplate(payments.url, slots, encodeURIComponent);
    return { renewal, state: stateOf(renewal), processorUrl, testCards: payments.testCards };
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

  if (!payments.testCards) return;
  await app.register(formBody);
  app.post('/checkout/:secret', route, async (request, reply) => {
    const renewal = await find(request);
    if (stateOf(renewal) === 'pending') {
      const card = request.body?.cardNumber;
      if (typeof card !== 'string' || card.replace(/[\s-]/g, '') !== TEST_CARD) {
        return sendPage(request, reply, { ...viewOf(renewal), declined: true });
      }
      const { id: renewalId, amountMinor, currency } = renewal;
      const event = { type: 'payment.succeeded', data: { renewalId, amountMinor, currency } };
      await receivePayment(database, event, request.log);
    }
    return reply.redirect(`/checkout/${renewal.secret}`, 303);
  });
}
