import { object, phoneField, storedPhone, uuidField } from '../http/fields.js';
import { checkInAnswer, noContent, responses } from '../http/records.js';
import { withdrawAttempt } from './attempts.js';
import { checkIn } from './check-in.js';

export async function checkInRoutes(app, { database }) {
  app.post('/kiosk/checkin', {
    schema: {
      summary: 'Check a member in',
      body: object({ phoneE164: phoneField, attemptId: uuidField }, ['phoneE164']),
      response: responses({ 200: checkInAnswer }, 'attempt_mismatch', 'attempt_withdrawn'),
    },
    async handler({ caller: { club }, body }) {
      const phoneE164 = storedPhone(body.phoneE164, club.region);
      return database.write((trx) => checkIn(trx, club, { phoneE164, attemptId: body.attemptId }));
    },
  });

  app.delete('/kiosk/checkin/:attemptId', {
    schema: {
      summary: 'Withdraw a check-in whose answer the member never saw',
      params: object({ attemptId: uuidField }, ['attemptId']),
      response: responses({ 204: noContent }),
    },
    async handler({ caller, params }, reply) {
      await database.write((trx) => withdrawAttempt(trx, caller.club.id, params.attemptId));
      reply.code(204);
    },
  });
}
