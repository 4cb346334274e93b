import {
  atField,
  byId,
  dateField,
  idField,
  object,
  orNull,
  timeFrom,
  uuidField,
} from '../http/fields.js';
import {
  count,
  date,
  fieldsOf,
  instant,
  listOf,
  memberRecord,
  noContent,
  record,
  responses,
  saleRecord,
  text,
  visitRecord,
} from '../http/reply-shapes.js';
import { closeVisit, reopenVisit } from './sign-out.js';
import { addStaffVisit, undoVisit } from './staff-visits.js';
import { clubDay, roster, rosterTag } from './visits.js';

const names = { firstName: orNull(text), lastName: orNull(text) };

export async function visitRoutes(app, { database }) {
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
      const list = await roster(database.db, caller.club);
      const tag = rosterTag(list);
      reply.header('etag', `"${tag}"`);
      // A proxy that compresses may weaken the tag or add to it.
      if (headers['if-none-match']?.includes(tag)) return reply.code(304).send();
      return list;
    },
  });

  app.get('/visits/today', {
    schema: {
      summary: "List a day's visits, newest first, and its takings",
      querystring: object({ date: dateField }),
      description: 'The names are null for a member who has since been deleted.',
      response: responses({
        200: record({
          date,
          count,
          openCount: count,
          visits: listOf(record({ ...visitRecord.properties, ...names })),
          takenBack: listOf(record({ id: text, at: instant, memberId: text, ...names })),
          sales: listOf(
            record({ ...fieldsOf(saleRecord, 'method', 'currency'), count, amountMinor: count }),
          ),
        }),
      }),
    },
    handler: ({ caller, query }) => clubDay(database.db, caller.club, query.date),
  });

  app.post('/members/:id/visits', {
    schema: {
      summary: 'Record a visit for a member, today or on an earlier day',
      params: byId,
      body: object({ id: uuidField, date: dateField, requestId: idField }, ['id']),
      response: responses(
        { 201: record({ visit: visitRecord, member: memberRecord }) },
        'not_found',
        'needs_renewal',
        'id_reused',
        'request_ended',
      ),
    },
    async handler({ caller, params, body }, reply) {
      reply.code(201);
      return database.write((trx) => addStaffVisit(trx, caller.club.id, params.id, body));
    },
  });

  app.delete('/visits/:id', {
    schema: {
      summary: 'Undo a visit, and give it back',
      params: byId,
      response: responses({ 204: noContent }, 'not_found'),
    },
    async handler({ caller, params }, reply) {
      await database.write((trx) => undoVisit(trx, caller.club.id, params.id));
      reply.code(204);
    },
  });

  for (const [action, summary, change] of [
    ['close', 'Sign a member out', closeVisit],
    ['reopen', 'Undo a sign-out', reopenVisit],
  ]) {
    app.post(`/visits/:id/${action}`, {
      schema: {
        summary,
        params: byId,
        body: object({ at: atField }),
        response: responses({ 200: record(fieldsOf(visitRecord, 'id', 'status')) }, 'not_found'),
      },
      async handler({ caller, params, body }) {
        const tappedAt = timeFrom(body);
        return database.write((trx) => change(trx, caller.club, params.id, tappedAt));
      },
    });
  }
}
