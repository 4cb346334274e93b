import { pairingUrl } from '../../domain/pairing.js';
import { addressOf, rateKeyOf } from '../auth/guard.js';
import { booleanField, idField, nameField, object, plainText } from '../http/fields.js';
import { HttpError } from '../http/http-error.js';
import { clubRecord, flag, instant, record, responses, text } from '../http/reply-shapes.js';
import { MINUTE } from '../time.js';
import { createInvite, pairDevice } from './pairing.js';

const WRONG_CODES_A_MINUTE = 20;

export async function pairingRoutes(app, { database }) {
  const countWrongCodes = app.createRateLimit({
    max: WRONG_CODES_A_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: rateKeyOf,
  });

  app.post('/devices/invites', {
    config: { access: 'clubOwner' },
    schema: {
      summary: 'Make a code that pairs one device',
      body: object({ name: nameField, kiosk: booleanField }, ['name']),
      response: responses(
        { 201: record({ code: text, url: text, expiresAt: instant }) },
        'forbidden',
      ),
    },
    async handler({ caller, body }, reply) {
      const invite = await database.write((trx) => createInvite(trx, caller, body));
      reply.code(201);
      return { ...invite, url: pairingUrl(app.publicUrl(), invite.code) };
    },
  });

  app.post('/auth/pair', {
    config: { access: 'public' },
    schema: {
      summary: "Trade a pairing code for a staff device's tokens",
      body: object({ code: plainText(200), clubId: idField }, ['code']),
      response: responses(
        { 200: record({ token: text, refreshToken: text, club: clubRecord, kiosk: flag }) },
        'code_incorrect',
        'not_this_club',
        'rate_limited',
      ),
    },
    async handler(request) {
      const { isExceeded } = await countWrongCodes(request, { increment: false });
      if (isExceeded) throw new HttpError('rate_limited');
      try {
        return await database.write((trx) => pairDevice(trx, request.body, addressOf(request)));
      } catch (error) {
        if (error.body?.error === 'code_incorrect') await countWrongCodes(request);
        throw error;
      }
    },
  });
}
