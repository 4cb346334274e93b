import { LIMITS } from '../../domain/limits.js';
import { DESK_METHODS } from '../../domain/money.js';
import {
  booleanField,
  byId,
  choiceField,
  flagField,
  idField,
  object,
  uuidField,
  wholeNumber,
} from '../http/fields.js';
import { memberRecord, noContent, record, responses, saleRecord } from '../http/reply-shapes.js';
import { sellAtDesk, undoSale } from './sales.js';

const saleFields = object(
  {
    id: uuidField,
    method: choiceField(DESK_METHODS),
    visits: wholeNumber(LIMITS.packageVisits),
    validityDays: wholeNumber(LIMITS.validityDays),
    amountMinor: wholeNumber(LIMITS.priceMinor),
    checkIn: booleanField,
    requestId: idField,
  },
  ['id', 'method'],
);

export async function saleRoutes(app, { database }) {
  app.post('/members/:id/sales', {
    schema: {
      summary: 'Sell a package at the desk',
      params: byId,
      body: saleFields,
      response: responses(
        { 201: record({ sale: saleRecord, member: memberRecord }) },
        'not_found',
        'id_reused',
        'request_ended',
      ),
    },
    async handler({ caller, params, body }, reply) {
      reply.code(201);
      return database.write((trx) => sellAtDesk(trx, caller.club.id, params.id, body));
    },
  });

  app.delete('/sales/:id', {
    schema: {
      summary: 'Undo a sale',
      params: byId,
      querystring: object({ withVisit: flagField }),
      response: responses({ 204: noContent }, 'not_found', 'visits_spent'),
    },
    async handler({ caller, params, query }, reply) {
      const withVisit = query.withVisit === 'true';
      await database.write((trx) => undoSale(trx, caller.club.id, params.id, { withVisit }));
      reply.code(204);
    },
  });
}
