import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';

export const WEBHOOK_SECRET = `whsec_${Buffer.from('a secret for tests alone').toString('base64')}`;

export const PACKAGE = {
  name: '10-visit pass',
  visits: 10,
  validityDays: 30,
  priceMinor: 4500,
  currency: 'USD',
};

export const CLUB = { name: 'Sunrise Nutrition', timeZone: 'America/Chicago', package: PACKAGE };

let lastNumber = 0;

/** A made-up number that this process has not used yet. No area code starts with 555. */
export const newNumber = () => `+1555${2_000_000 + (lastNumber += 1)}`;

/** Gives the body of a reply that must have this status. */
export function expectStatus(reply, status) {
  assert.equal(reply.status, status, JSON.stringify(reply.body));
  return reply.body;
}

export function expectError(reply, status, error) {
  assert.deepEqual([reply.status, reply.body?.error], [status, error]);
  return reply.body;
}

/** Calls `server.url`, which may change between calls. A body of text or bytes is sent as it is. */
export function clientOf(server, token) {
  async function send(method, path, body, headers = {}) {
    const response = await fetch(new URL(path, server.url), {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }
  return {
    send,
    get: (path, headers) => send('GET', path, undefined, headers),
    post: (path, body, headers) => send('POST', path, body, headers),
    put: (path, body) => send('PUT', path, body),
    delete: (path) => send('DELETE', path),
  };
}

export function signedHeaders(text, { secret = WEBHOOK_SECRET, at = new Date() } = {}) {
  const id = `msg_${randomUUID()}`;
  return {
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(at / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, at, text),
  };
}

/** Sends a signed payment event for the sample package's price. */
export function sendPayment(
  server,
  renewalId,
  { type = 'payment.succeeded', signing, ...data } = {},
) {
  const { priceMinor: amountMinor, currency } = PACKAGE;
  const text = JSON.stringify({ type, data: { renewalId, amountMinor, currency, ...data } });
  return clientOf(server).post('/payments/events', text, signedHeaders(text, signing));
}

/** A signed-in device: the raw calls, and the common ones with their success checked. */
export function deviceOf(server, session) {
  const api = clientOf(server, session.token);
  const read = async (path) => expectStatus(await api.get(path), 200);
  return {
    ...session,
    ...api,
    read,
    async addMember(fields) {
      const member = {
        firstName: 'Ana',
        lastName: 'Martins',
        phoneE164: newNumber(),
        visitsRemaining: 5,
      };
      return expectStatus(await api.post('/members', { ...member, ...fields }), 201);
    },
    checkIn: async ({ phoneE164 }, attemptId) =>
      expectStatus(await api.post('/kiosk/checkin', { phoneE164, attemptId }), 200),
    withdraw: async (attemptId) =>
      expectStatus(await api.delete(`/kiosk/checkin/${attemptId}`), 204),
    startRenewal: async ({ id }) =>
      expectStatus(await api.post('/renewals', { memberId: id }), 200),
    addVisit: async (member, fields) =>
      expectStatus(
        await api.post(`/members/${member.id}/visits`, { id: randomUUID(), ...fields }),
        201,
      ),
    sell: async (member, fields) =>
      expectStatus(
        await api.post(`/members/${member.id}/sales`, {
          id: randomUUID(),
          method: 'cash',
          ...fields,
        }),
        201,
      ),
    leaveNumber: async ({ phoneE164 }, fields) =>
      expectStatus(
        await api.post('/kiosk/requests', {
          id: randomUUID(),
          phoneE164,
          at: new Date().toISOString(),
          ...fields,
        }),
        204,
      ),
    importFile: (fileName, file, query) =>
      api.post(`/members/import?${new URLSearchParams({ fileName, ...query })}`, file, {
        'content-type': 'application/octet-stream',
      }),
    requests: async () => (await read('/requests')).requests,
    devices: async () => (await read('/devices')).devices,
    invite: async (fields) =>
      expectStatus(await api.post('/devices/invites', { name: 'Door tablet', ...fields }), 201),
    remove: async (path) => expectStatus(await api.delete(path), 204),
    edit: async ({ id }, fields) => expectStatus(await api.put(`/members/${id}`, fields), 200),
    visitsOf: async ({ id }) => (await read(`/members/${id}/visits?limit=200`)).visits,
    history: async ({ id }) => (await read(`/members/${id}/history?limit=200`)).entries,
    /** `[balance, number of visits]` */
    async account({ id }) {
      return [(await read(`/members/${id}`)).visitsRemaining, (await this.visitsOf({ id })).length];
    },
  };
}

export async function signIn(server, phoneE164 = newNumber()) {
  const api = clientOf(server);
  expectStatus(await api.post('/auth/code', { phoneE164 }), 204);
  const code = await server.codeFor(phoneE164);
  return deviceOf(server, expectStatus(await api.post('/auth/verify', { phoneE164, code }), 200));
}

/** A new operator's device, with their club set up. */
export async function openClub(server, fields) {
  const device = await signIn(server);
  const club = expectStatus(await device.put('/club', { ...CLUB, ...fields }), 200);
  return { ...device, club };
}

/** A staff device that the `owner`'s device has invited. */
export async function pairDevice(server, owner, fields) {
  const { code } = await owner.invite(fields);
  return deviceOf(server, expectStatus(await clientOf(server).post('/auth/pair', { code }), 200));
}

export const wrongCode = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
