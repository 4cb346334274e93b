// A made-up club with made-up members, set up through the API of either server.
import { CLUB, newNumber } from '../server/test/support/client.js';

export const PIN = '0042';

/** Signs an operator in on a device of their own, from which a test arranges and inspects. */
export async function signInOperator(server, operatorPhone = newNumber()) {
  const post = (url, data) => server.answer({ method: 'POST', url, data });
  await post('/auth/code', { phoneE164: operatorPhone });
  const code = await server.codeFor(operatorPhone);
  const session = (await post('/auth/verify', { phoneE164: operatorPhone, code })).data;

  async function call(method, url, data, headers) {
    const authorization = `Bearer ${session.token}`;
    const reply = await server.answer({
      method,
      url,
      data,
      headers: { ...headers, authorization },
    });
    if (reply.status !== 401) return reply;
    const renewed = await post('/auth/refresh', { refreshToken: session.refreshToken });
    if (renewed.status !== 200) return reply;
    session.token = renewed.data.token;
    return call(method, url, data, headers);
  }

  /** The body of a call that must succeed. */
  async function ask(...request) {
    const { status, data } = await call(...request);
    if (status >= 300) throw new Error(`${request[0]} ${request[1]}: ${JSON.stringify(data)}`);
    return data;
  }

  const visitsOf = async ({ id }) => (await ask('GET', `/members/${id}/visits`)).visits;

  return {
    server,
    operatorPhone,
    session,
    call,
    ask,
    visitsOf,
    addMember: (fields) =>
      ask('POST', '/members', {
        firstName: 'Ana',
        lastName: 'Martins',
        phoneE164: newNumber(),
        visitsRemaining: 5,
        ...fields,
      }),
    checkIn: ({ phoneE164 }, attemptId) => ask('POST', '/kiosk/checkin', { phoneE164, attemptId }),
    accountOf: async (member) => ({
      balance: (await ask('GET', `/members/${member.id}`)).visitsRemaining,
      visits: (await visitsOf(member)).length,
    }),
  };
}

/** The same, with the club set up and its PIN chosen. */
export async function openSampleClub(server, fields) {
  const operator = await signInOperator(server);
  const settings = await operator.ask('PUT', '/club', { ...CLUB, kioskPin: PIN, ...fields });
  return { ...operator, settings };
}
