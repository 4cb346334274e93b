import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '../../domain/limits.js';
import {
  digits,
  object,
  orNull,
  phoneField,
  plainText,
  storedPhone,
  uuidField,
} from '../http/fields.js';
import { HttpError } from '../http/http-error.js';
import { languageOf } from '../http/language.js';
import {
  clubRecord,
  noContent,
  oneOf,
  operatorRecord,
  record,
  responses,
  text,
} from '../http/reply-shapes.js';
import { SECOND } from '../time.js';
import { codeMessage, issueCode, markUnsent } from './codes.js';
import { addressOf } from './guard.js';
import { refreshDevice, signInDevice, signOutDevice } from './sessions.js';

/** Less than the app waits for a reply. */
const GATEWAY_PATIENCE = 8 * SECOND;

const config = { access: 'public' };
const refreshBody = object({ refreshToken: plainText(200) }, ['refreshToken']);

export async function authRoutes(app, { database, sendSms, config: { sms } }) {
  async function sendCode(issued, request) {
    try {
      await sendSms({ to: issued.phoneE164, text: codeMessage(issued.code, languageOf(request)) });
      return true;
    } catch (error) {
      request.log.error({ err: error }, 'The SMS gateway did not accept a message.');
      if (error.name !== 'TimeoutError') await markUnsent(database, issued);
      return false;
    }
  }

  app.get('/auth/options', {
    config,
    schema: {
      summary: 'Ask where security codes go',
      response: responses({ 200: record({ codesGoTo: oneOf('sms', 'terminal') }) }),
    },
    handler: async () => ({ codesGoTo: sms ? 'sms' : 'terminal' }),
  });

  app.post('/auth/code', {
    config,
    schema: {
      summary: 'Send a security code by SMS, in the language of Accept-Language',
      body: object({ phoneE164: phoneField }, ['phoneE164']),
      response: responses({ 204: noContent }, 'rate_limited', 'sms_failed'),
    },
    async handler(request, reply) {
      const to = storedPhone(request.body.phoneE164);
      const issued = await issueCode(database, to, addressOf(request));
      if (issued.waitSeconds) reply.header('retry-after', issued.waitSeconds);
      else {
        const sending = sendCode(issued, request);
        // A slow gateway may still deliver, so the call goes on and its code stays good.
        const isSent = await Promise.race([sending, sleep(GATEWAY_PATIENCE, null, { ref: false })]);
        if (!isSent) throw new HttpError('sms_failed', undefined, { mayArrive: isSent === null });
      }
      reply.code(204);
    },
  });

  app.post('/auth/verify', {
    config,
    schema: {
      summary: 'Trade the code for tokens',
      body: object(
        { phoneE164: phoneField, code: digits(LIMITS.codeDigits), attemptId: uuidField },
        ['phoneE164', 'code'],
      ),
      response: responses(
        {
          200: record({
            token: text,
            refreshToken: text,
            operator: operatorRecord,
            club: orNull(clubRecord),
          }),
        },
        'code_incorrect',
        'too_many_attempts',
      ),
    },
    handler: async (request) =>
      signInDevice(database, {
        ...request.body,
        phoneE164: storedPhone(request.body.phoneE164),
        address: addressOf(request),
      }),
  });

  app.post('/auth/refresh', {
    config,
    schema: {
      summary: 'Get a new token for this device',
      body: refreshBody,
      response: responses({ 200: record({ token: text }) }, 'session_expired'),
    },
    handler: async ({ body }) => ({ token: await refreshDevice(database, body.refreshToken) }),
  });

  app.post('/auth/signout', {
    config,
    schema: {
      summary: "End this device's session",
      body: refreshBody,
      response: responses({ 204: noContent }),
    },
    async handler({ body }, reply) {
      await signOutDevice(database, body.refreshToken);
      reply.code(204);
    },
  });
}
