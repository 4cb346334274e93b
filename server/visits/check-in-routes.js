import { LIMITS } from '../../domain/limits.js';
import { languageField, object, phoneField, storedPhone, uuidField } from '../http/fields.js';
import { checkInAnswer, listOf, noContent, responses } from '../http/reply-shapes.js';
import { withdrawAttempt } from './attempts.js';
import { checkIn } from './check-in.js';

const checkInFields = object(
  {
    phoneE164: phoneField,
    attemptId: uuidField,
    withdraws: {
      ...listOf(uuidField),
      maxItems: LIMITS.withdrawalsPerCheckIn,
      description: `a list of up to ${LIMITS.withdrawalsPerCheckIn} attempt ids`,
    },
    language: languageField,
  },
  ['phoneE164'],
);

export async function checkInRoutes(app, { database }) {
  const withdraw = (club, id) =>
    database.write((trx) => withdrawAttempt(trx, club.id, id.toLowerCase()));

  app.post('/kiosk/checkin', {
    schema: {
      summary: 'Check a member in',
      body: checkInFields,
      response: responses({ 200: checkInAnswer }, 'attempt_mismatch', 'attempt_withdrawn'),
    },
    async handler({ caller: { club }, body }) {
      const phoneE164 = storedPhone(body.phoneE164, club.region);
      // Each is a write of its own, because transactions that lock several members can deadlock.
      await Promise.all((body.withdraws ?? []).map((id) => withdraw(club, id)));
      const attempt = {
        phoneE164,
        attemptId: body.attemptId?.toLowerCase(),
        language: body.language,
      };
      const touches = [`${club.id} ${phoneE164}`, attempt.attemptId].filter(Boolean);
      return database.write((trx) => checkIn(trx, club, attempt), touches);
    },
  });

  app.delete('/kiosk/checkin/:attemptId', {
    schema: {
      summary: 'Withdraw a check-in whose answer the member never saw',
      params: object({ attemptId: uuidField }, ['attemptId']),
      response: responses({ 204: noContent }),
    },
    async handler({ caller, params }, reply) {
      await withdraw(caller.club, params.attemptId);
      reply.code(204);
    },
  });
}
