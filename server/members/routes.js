import { LIMITS } from '../../domain/limits.js';
import { memberHistory } from '../balances/history.js';
import {
  byId,
  choiceField,
  dateField,
  flagField,
  formatted,
  languageField,
  nameField,
  object,
  orNull,
  phoneField,
  plainText,
  storedPhone,
  uuidField,
  wholeNumber,
} from '../http/fields.js';
import { pageFields, readPageQuery } from '../http/paging.js';
import {
  entryRecord,
  listOf,
  memberRecord,
  noContent,
  record,
  responses,
  text,
  visitRecord,
} from '../http/reply-shapes.js';
import { memberVisits } from '../visits/visits.js';
import { addMember, deleteMember, editMember, findMember } from './members.js';
import { FILTERS, searchMembers } from './search.js';

const memberFields = {
  firstName: nameField,
  lastName: orNull(formatted('optional-name', `a name of up to ${LIMITS.nameLength} characters`)),
  phoneE164: phoneField,
  visitsRemaining: wholeNumber(LIMITS.visitsRemaining),
  expiresOn: orNull(dateField),
  weeklyGoal: orNull(wholeNumber(LIMITS.weeklyGoal)),
  language: languageField,
};

// Renewals can lift a balance above the most that may be typed.
const expected = object({
  visitsRemaining: wholeNumber({ min: 0, max: 2 ** 31 - 1 }),
  expiresOn: memberFields.expiresOn,
});

const withStoredPhone = (body, { region }) =>
  'phoneE164' in body ? { ...body, phoneE164: storedPhone(body.phoneE164, region) } : body;

export async function memberRoutes(app, { database }) {
  app.get('/members', {
    preValidation: readPageQuery,
    schema: {
      summary: 'List or search members, by name',
      querystring: object({
        search: plainText(2 * LIMITS.nameLength + 1),
        filter: choiceField(Object.keys(FILTERS)),
        ...pageFields,
      }),
      response: responses({
        200: record({ members: listOf(memberRecord), nextCursor: orNull(text) }),
      }),
    },
    handler: ({ caller, query }) => searchMembers(database.db, caller.club, query),
  });

  app.post('/members', {
    schema: {
      summary: 'Add a member',
      body: object({ id: uuidField, ...memberFields }, ['firstName', 'phoneE164']),
      response: responses({ 201: memberRecord }, 'phone_taken', 'club_full'),
    },
    async handler({ caller: { club }, body }, reply) {
      const fields = withStoredPhone(body, club);
      reply.code(201);
      return database.write((trx) => addMember(trx, club.id, fields));
    },
  });

  app.get('/members/:id', {
    schema: {
      summary: 'Read a member',
      params: byId,
      response: responses({ 200: memberRecord }, 'not_found'),
    },
    handler: ({ caller, params }) => findMember(database.db, caller.club.id, params.id),
  });

  /** A route that gives a page of one member's `name`, read by `readPageOf`. */
  const memberPages = ({ summary, name, row, filters, readPageOf }) => ({
    preValidation: readPageQuery,
    schema: {
      summary,
      params: byId,
      querystring: object({ ...filters, ...pageFields }),
      response: responses(
        { 200: record({ [name]: listOf(row), nextCursor: orNull(text) }) },
        'not_found',
      ),
    },
    async handler({ caller: { club }, params, query }) {
      const member = await findMember(database.db, club.id, params.id);
      return readPageOf(database.db, club, member.id, query);
    },
  });

  app.get(
    '/members/:id/visits',
    memberPages({
      summary: "List a member's visits, newest first",
      name: 'visits',
      row: visitRecord,
      filters: { beforeHistory: flagField },
      readPageOf: memberVisits,
    }),
  );

  app.get(
    '/members/:id/history',
    memberPages({
      summary: "List the changes to a member's balance, newest first",
      name: 'entries',
      row: entryRecord,
      readPageOf: memberHistory,
    }),
  );

  app.put('/members/:id', {
    schema: {
      summary: 'Change some fields of a member',
      params: byId,
      body: object({ ...memberFields, expected, changeId: uuidField }),
      response: responses(
        { 200: memberRecord },
        'not_found',
        'phone_taken',
        'balance_changed',
        'id_reused',
      ),
    },
    async handler({ caller: { club }, params, body }) {
      const changes = withStoredPhone(body, club);
      return database.write((trx) => editMember(trx, club.id, params.id, changes));
    },
  });

  app.delete('/members/:id', {
    config: { access: 'clubOwner' },
    schema: {
      summary: 'Delete a member and their open visit',
      params: byId,
      response: responses({ 204: noContent }, 'forbidden', 'not_found'),
    },
    async handler({ caller, params }, reply) {
      await database.write((trx) => deleteMember(trx, caller.club, params.id));
      await database.dropErased();
      reply.code(204);
    },
  });
}
