import {
  atField,
  byId,
  object,
  orNull,
  phoneField,
  storedPhone,
  timeFrom,
  uuidField,
} from '../http/fields.js';
import {
  count,
  date,
  instant,
  listOf,
  memberRecord,
  noContent,
  oneOf,
  record,
  responses,
  text,
} from '../http/reply-shapes.js';
import { leaveNumber } from './left-numbers.js';
import { dismissRequest, listRequests } from './requests.js';

const requestRecord = object(
  {
    id: text,
    kind: oneOf('renewal', 'missed', 'unknown', 'payment'),
    at: instant,
    date,
    phoneE164: orNull(text),
    member: orNull(memberRecord),
    amountMinor: count,
    currency: text,
    saleId: orNull(text),
  },
  ['id', 'kind', 'at', 'date', 'phoneE164', 'member'],
);

export async function requestRoutes(app, { database }) {
  app.get('/requests', {
    schema: {
      summary: 'List what the door asks of staff, newest first',
      response: responses({ 200: record({ requests: listOf(requestRecord) }) }),
    },
    handler: ({ caller }) => listRequests(database.db, caller.club.id),
  });

  app.post('/kiosk/requests', {
    schema: {
      summary: 'Leave a number for staff',
      body: record({ id: uuidField, phoneE164: phoneField, at: atField }),
      response: responses({ 204: noContent }, 'requests_full'),
    },
    async handler({ caller: { club }, body }, reply) {
      const left = {
        id: body.id.toLowerCase(),
        phoneE164: storedPhone(body.phoneE164, club.region),
        leftAt: timeFrom(body),
      };
      await database.write((trx) => leaveNumber(trx, club.id, left));
      reply.code(204);
    },
  });

  app.delete('/requests/:id', {
    schema: {
      summary: 'Dismiss a request',
      params: byId,
      response: responses({ 204: noContent }, 'not_found'),
    },
    async handler({ caller, params }, reply) {
      await database.write((trx) => dismissRequest(trx, caller.club.id, params.id));
      await database.dropErased();
      reply.code(204);
    },
  });
}
