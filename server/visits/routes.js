import {
  byId,
  formatted,
  object,
  orNull,
  phoneField,
  storedPhone,
  uuidField,
} from '../http/fields.js';
import { invalidInput } from '../http/http-error.js';
import {
  checkInAnswer,
  count,
  date,
  instant,
  listOf,
  noContent,
  record,
  responses,
  text,
  visitRecord,
} from '../http/records.js';
import { digest } from '../ids.js';
import { withdrawAttempt } from './attempts.js';
import { checkIn } from './check-in.js';
import { closeVisit, roster, todaysVisits } from './visits.js';

const atField = formatted('date-time', 'an ISO 8601 time, such as 2027-01-06T15:04:05Z');

function readTime(at) {
  const time = Date.parse(at);
  if (Number.isNaN(time)) throw invalidInput({ at: `must be ${atField.description}` });
  return time;
}

export async function visitRoutes(app, { database }) {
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

  app.get('/visits/open', {
    schema: {
      summary: 'List who is checked in',
      response: responses({
        200: record({
          date,
          dayEndsAt: instant,
          visits: listOf(record({ id: text, firstName: text, lastInitial: text })),
        }),
        304: { ...noContent, description: 'The list still has the ETag in If-None-Match' },
      }),
    },
    async handler({ caller, headers }, reply) {
      const json = reply.serialize(await roster(database.db, caller.club));
      const tag = digest(json);
      reply.header('etag', `"${tag}"`);
      // A proxy that compresses may weaken the tag or add to it.
      if (headers['if-none-match']?.includes(tag)) return reply.code(304).send();
      return reply.type('application/json').send(json);
    },
  });

  app.get('/visits/today', {
    schema: {
      summary: "List today's visits, newest first",
      description: 'The names are null for a member who has since been deleted.',
      response: responses({
        200: record({
          date,
          count,
          openCount: count,
          visits: listOf(
            record({ ...visitRecord.properties, firstName: orNull(text), lastName: orNull(text) }),
          ),
        }),
      }),
    },
    handler: ({ caller }) => todaysVisits(database.db, caller.club),
  });

  app.post('/visits/:id/close', {
    schema: {
      summary: 'Sign a member out',
      params: byId,
      body: object({ at: atField }),
      response: responses(
        { 200: record({ id: text, status: visitRecord.properties.status }) },
        'not_found',
      ),
    },
    async handler({ caller, params, body }) {
      const tappedAt = body.at && readTime(body.at);
      return database.write((trx) => closeVisit(trx, caller.club, params.id, tappedAt));
    },
  });
}
