import { HttpError, orNotFound } from '../../server/http/http-error.js';
import { accountOfCaller, clubRoutes, publicRoutes } from './accounts';
import { memberRoutes } from './members';
import { applyPayment, renewalRoutes } from './renewals';
import { closeEarlierDays, visitRoutes } from './visits';

const CLUB_ROUTES = { ...clubRoutes, ...memberRoutes, ...visitRoutes, ...renewalRoutes };
const ID = /[\da-f-]{36}/;

/**
 * The backend in memory, for the tests of screens. It trusts its input and has no limits.
 * `__tests__/client/standIn.test.js` holds it to the real server's answers.
 */
export function newStandIn() {
  const memory = {
    accounts: {},
    codesSent: 0,
    codes: new Map(),
    devices: new Map(),
    tokens: new Map(),
  };

  function handle(route, request) {
    if (publicRoutes[route]) return publicRoutes[route](memory, request);
    const account = accountOfCaller(memory, request.headers?.authorization);
    if (!account.club && route !== 'PUT /club') throw new HttpError('no_club');
    closeEarlierDays(account);
    return orNotFound(CLUB_ROUTES[route])(account, request);
  }

  function replyTo(request) {
    const [path, search] = request.url.split('?');
    const route = `${request.method} ${path.replace(ID, ':id')}`;
    const query = Object.fromEntries(new URLSearchParams(search));
    try {
      const data = handle(route, { ...request, query, id: path.match(ID)?.[0] });
      return { status: !data ? 204 : route === 'POST /members' ? 201 : 200, data };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return { status: error.statusCode, data: error.body };
    }
  }

  const copy = (value) => JSON.parse(JSON.stringify(value));

  return {
    answer: async (request) => ({ headers: {}, ...copy(replyTo(copy(request))) }),

    /** The code in the last text message to this number. */
    codeFor: async (phoneE164) => memory.codes.get(phoneE164).code,

    /** The card processor's event for a renewal. */
    async pay(id, type = 'payment.succeeded') {
      const owns = ({ renewals }) => renewals.some((renewal) => renewal.id === id);
      applyPayment(Object.values(memory.accounts).find(owns), id, type);
    },
  };
}
