import { Webhook } from 'standardwebhooks';
import { LIMITS } from '../../domain/limits.js';
import { idField, object, orNull, wholeNumber } from '../http/fields.js';
import { HttpError, invalidInput } from '../http/http-error.js';
import { noContent, responses } from '../http/reply-shapes.js';
import { receivePayment } from './payments.js';

const eventBody = object(
  {
    type: {
      type: 'string',
      enum: ['payment.succeeded', 'payment.failed'],
      description: 'payment.succeeded or payment.failed',
    },
    data: object(
      {
        renewalId: idField,
        amountMinor: wholeNumber(LIMITS.priceMinor),
        currency: { type: 'string', pattern: '^[A-Za-z]{3}$', description: 'an ISO 4217 code' },
        paymentId: orNull(idField),
      },
      ['renewalId', 'amountMinor', 'currency'],
    ),
  },
  ['type', 'data'],
);

function verifiedEvent(webhook, { body, headers }) {
  if (!webhook || !Buffer.isBuffer(body)) throw new HttpError('bad_signature');
  try {
    return webhook.verify(body, headers) ?? {};
  } catch (error) {
    throw error instanceof SyntaxError
      ? invalidInput({ body: 'must be JSON' })
      : new HttpError('bad_signature');
  }
}

export async function paymentEventRoute(app, { database, config }) {
  const webhook = config.payments.secret && new Webhook(config.payments.secret);

  // The signature is over the bytes as sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, body, done) => done(null, body));

  app.post('/payments/events', {
    config: { access: 'public' },
    schema: {
      summary: 'Report a payment',
      description: 'Signed as Standard Webhooks specifies, with PAYMENT_WEBHOOK_SECRET.',
      body: eventBody,
      response: responses({ 204: noContent }, 'bad_signature', 'not_found', 'amount_mismatch'),
    },
    async preValidation(request) {
      request.body = verifiedEvent(webhook, request);
    },
    async handler({ body, log }, reply) {
      await receivePayment(database, body, log);
      reply.code(204);
    },
  });
}
