import { byId, idField, object, orNull } from '../http/fields.js';
import {
  checkInAnswer,
  instant,
  oneOf,
  packageRecord,
  record,
  responses,
  text,
} from '../http/reply-shapes.js';
import { checkoutUrl } from './checkout-routes.js';
import { renewalProgress, startRenewal } from './renewals.js';

export async function renewalRoutes(app, { database, config: { payments } }) {
  app.post('/renewals', {
    schema: {
      summary: 'Get a checkout link for a member',
      body: object({ memberId: idField }, ['memberId']),
      response: responses(
        {
          200: record({
            id: text,
            checkoutUrl: text,
            expiresAt: instant,
            package: packageRecord,
            payAtDesk: { type: 'boolean' },
          }),
        },
        'not_found',
        'not_needed',
      ),
    },
    async handler({ caller, body }) {
      const renewal = await database.write((trx) =>
        startRenewal(trx, caller.club.id, body.memberId),
      );
      const terms = { ...renewal, name: renewal.packageName, priceMinor: renewal.amountMinor };
      return {
        ...renewal,
        checkoutUrl: checkoutUrl(app, renewal),
        package: terms,
        payAtDesk: payments.atDesk,
      };
    },
  });

  app.get('/renewals/:id', {
    schema: {
      summary: 'Read the state of a renewal',
      params: byId,
      response: responses(
        {
          200: object(
            {
              id: text,
              status: oneOf('pending', 'paid', 'failed', 'expired'),
              welcome: orNull(checkInAnswer),
              credited: { type: 'boolean' },
            },
            ['id', 'status', 'welcome'],
          ),
        },
        'not_found',
      ),
    },
    handler: ({ caller, params }) => renewalProgress(database.db, caller.club.id, params.id),
  });
}
