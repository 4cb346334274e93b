// Sets up clubs through the HTTP API. All the people and numbers here are made up.
import { randomUUID } from 'node:crypto';
import { fromZonedTime } from 'date-fns-tz';

export const OPERATOR_PHONE = '+12015550100';
export const PIN = '0042';
export const CLUB = {
  name: 'Sunrise Nutrition',
  timeZone: 'America/New_York',
  defaultWeeklyGoal: 3,
  package: { name: '10 visits', visits: 10, validityDays: 30, priceMinor: 4500, currency: 'USD' },
};

/** An API client signed in as an operator. It resolves to the reply's body, or throws with it. */
export async function operatorApi(server, phoneE164 = OPERATOR_PHONE) {
  let session = {};

  async function send(method, route, body) {
    const headers = {
      ...(session.token && { authorization: `Bearer ${session.token}` }),
      ...(body && { 'content-type': 'application/json' }),
    };
    const sent = Buffer.isBuffer(body) ? body : JSON.stringify(body);
    const reply = await fetch(server.url + route, { method, headers, body: sent });
    const answer = reply.status === 204 ? null : await reply.json();
    if (reply.ok) return answer;
    const error = new Error(`${method} ${route}: ${reply.status} ${JSON.stringify(answer)}`);
    throw Object.assign(error, { status: reply.status, body: answer });
  }

  // Tests move the server's clock past the hour that a token lasts.
  const call = (method) => async (route, body) => {
    try {
      return await send(method, route, body);
    } catch (error) {
      if (error.status !== 401) throw error;
      const { refreshToken } = session;
      Object.assign(session, await send('POST', '/auth/refresh', { refreshToken }));
      return send(method, route, body);
    }
  };

  await send('POST', '/auth/code', { phoneE164 });
  session = await send('POST', '/auth/verify', {
    phoneE164,
    code: await server.codeFor(phoneE164),
  });
  const [get, post, put, remove] = ['GET', 'POST', 'PUT', 'DELETE'].map(call);
  return { session, get, post, put, delete: remove };
}

/** Runs `task` with the server's clock at a time of day on the club's clock, like `2027-01-04T12:00`. */
async function backThen(server, api, localTime, task) {
  const { timeZone } = await api.get('/club');
  const present = server.now();
  await server.setClock(fromZonedTime(localTime, timeZone));
  const result = await task();
  await server.setClock(present);
  return result;
}

/** Records a visit at noon on each of `dates`, earliest first. */
export async function addPastVisits(server, api, phoneE164, dates) {
  const checkIn = () => api.post('/kiosk/checkin', { phoneE164, attemptId: randomUUID() });
  for (const date of dates) {
    const { outcome } = await backThen(server, api, `${date}T12:00`, checkIn);
    if (outcome !== 'ok') throw new Error(`The visit on ${date} was answered ${outcome}`);
  }
}

/**
 * Creates a club, with any `logo`, and its members. A member takes the API's fields, and also `visits` (past dates)
 * and `checkedIn`. `visitsRemaining`, 5 unless given, is the balance after those.
 */
export async function seedClub(
  server,
  { club: { logo, ...club } = {}, members = [], operator = OPERATOR_PHONE } = {},
) {
  const api = await operatorApi(server, operator);
  const saved = { api, club: await api.put('/club', { ...CLUB, ...club }), members: [] };
  if (logo) await api.put('/club/logo', logo);

  for (const { visits = [], checkedIn = false, visitsRemaining = 5, ...fields } of members) {
    const toSpend = visits.length + Number(checkedIn);
    const { expiresOn = null } = fields;
    const join = () =>
      api.post('/members', {
        ...fields,
        expiresOn: null,
        visitsRemaining: visitsRemaining + toSpend,
      });
    const { id, phoneE164 } = await (visits.length
      ? backThen(server, api, `${visits[0]}T11:55`, join)
      : join());
    await addPastVisits(server, api, phoneE164, visits);
    if (checkedIn) await api.post('/kiosk/checkin', { phoneE164 });
    saved.members.push(await api.put(`/members/${id}`, { expiresOn }));
  }
  return saved;
}
