import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../../domain/limits.js';
import { CLUB, newNumber, openClub, PACKAGE, pairDevice } from './client.js';
import { sampleLogo } from './images.js';
import { holdClock, startServer } from './in-process.js';

/**
 * A server with one busy club, and a valid call for every API route, aimed at that club's records.
 * A route that is missing here fails the tests that walk them all.
 */
export async function everyRoute(t, store) {
  holdClock(t);
  const declared = new Map();
  const prepare = (app) =>
    app.addHook('onRoute', ({ method, url, schema, config }) => {
      if (!schema.hide && method !== 'HEAD') declared.set(`${method} ${url}`, config?.access);
    });
  const env = { ...store, RATE_LIMIT: '1000000', TEST_CARDS: 'true' };
  const server = await startServer(t, env, { prepare });
  const club = await openClub(server, { name: 'Private Club' });
  const member = await club.addMember({ firstName: 'Private', visitsRemaining: 1 });
  const attemptId = randomUUID();
  const { visitId } = await club.checkIn(member, attemptId);
  const renewal = await club.startRenewal(member);

  const [{ id: requestId }] = await club.requests();
  const { sale } = await club.sell(await club.addMember({ firstName: 'Private' }));

  await club.put('/club/logo', sampleLogo(9, 9));
  const tablet = await pairDevice(server, club, { name: 'Private' });
  const { id: deviceId } = (await club.devices()).at(-1);

  const { id, phoneE164 } = member;
  const { refreshToken } = club;
  const person = {
    firstName: 'Bea',
    lastName: 'Torres',
    phoneE164: newNumber(),
    weeklyGoal: 2,
    language: 'pt',
  };
  const balance = { visitsRemaining: 0, expiresOn: '2027-03-01' };
  const settings = {
    region: 'US',
    defaultWeeklyGoal: 4,
    idleTimeoutSec: 20,
    kioskPin: '1234',
    payInstructions: 'Zelle',
    accent: 'pink',
    theme: 'dark',
    language: 'es',
    sound: true,
    notice: 'Closed Monday',
  };
  const payment = {
    renewalId: renewal.id,
    amountMinor: PACKAGE.priceMinor,
    currency: 'USD',
    paymentId: 'p',
  };
  const calls = {
    'GET /health': {},
    'POST /auth/code': { body: { phoneE164 } },
    'POST /auth/verify': { body: { phoneE164, code: '123456', attemptId } },
    'POST /auth/refresh': { body: { refreshToken } },
    'POST /auth/signout': { body: { refreshToken } },
    'GET /auth/options': {},
    'POST /auth/pair': { body: { code: '0000-0000', clubId: club.club.id } },
    'POST /devices/invites': { body: { name: 'Door tablet', kiosk: true } },
    'POST /heartbeat': {
      body: { kiosk: true, appVersion: '1', unsent: 1, batteryPercent: 50, pluggedIn: true },
    },
    'GET /devices': {},
    'PUT /devices/:id': { id: deviceId, body: { name: 'Back door' } },
    'DELETE /devices/:id': { id: deviceId },
    'GET /club': {},
    'PUT /club': { body: { ...CLUB, ...settings } },
    'GET /club/logo': { query: { json: true } },
    'PUT /club/logo': { file: sampleLogo(), mostBytes: LIMITS.logoBytes },
    'DELETE /club/logo': {},
    'GET /members': { query: { search: 'Private', filter: 'away', limit: 5, cursor: '' } },
    'POST /members/import': {
      file: Buffer.from(`Cy,${newNumber()}`),
      mostBytes: LIMITS.importBytes,
      query: { fileName: 'a.csv' },
    },
    'GET /export/members.csv': {},
    'GET /export/visits.csv': {},
    'GET /export/history.csv': {},
    'POST /members': { body: { id, ...person, ...balance } },
    'GET /members/:id': { id },
    'GET /members/:id/visits': { id, query: { limit: 5, cursor: '', beforeHistory: true } },
    'GET /members/:id/history': { id, query: { limit: 5, cursor: '' } },
    'POST /members/:id/visits': { id, body: { id: randomUUID(), date: '2027-01-05', requestId } },
    'POST /members/:id/sales': {
      id,
      body: {
        id: randomUUID(),
        method: 'cash',
        visits: 1,
        validityDays: 1,
        amountMinor: 1,
        checkIn: true,
        requestId,
      },
    },
    'DELETE /sales/:id': { id: sale.id, query: { withVisit: true } },
    'DELETE /visits/:id': { id: visitId },
    'PUT /members/:id': {
      id,
      body: {
        ...person,
        ...balance,
        expected: { ...balance, expiresOn: null },
        changeId: randomUUID(),
      },
    },
    'DELETE /members/:id': { id },
    'POST /kiosk/checkin': { body: { phoneE164, attemptId, withdraws: [], language: 'es' } },
    'DELETE /kiosk/checkin/:attemptId': { id: attemptId },
    'GET /visits/open': {},
    'GET /visits/today': { query: { date: '2027-01-06' } },
    'POST /visits/:id/close': { id: visitId, body: { at: new Date().toISOString() } },
    'POST /visits/:id/reopen': { id: visitId, body: { at: new Date().toISOString() } },
    'GET /requests': {},
    'POST /kiosk/requests': {
      body: { id: randomUUID(), phoneE164: newNumber(), at: new Date().toISOString() },
    },
    'DELETE /requests/:id': { id: requestId },
    'POST /renewals': { body: { memberId: id } },
    'GET /renewals/:id': { id: renewal.id },
    'POST /payments/events': { body: { type: 'payment.succeeded', data: payment } },
  };
  assert.deepEqual(Object.keys(calls).sort(), [...declared.keys()].sort());

  const routes = Object.entries(calls).map(([name, call]) => {
    const [method, pattern] = name.split(' ');
    const pathWith = (value = call.id) => pattern.replace(/:\w+/, () => value);
    return { ...call, name, method, pathWith, isPublic: declared.get(name) === 'public' };
  });
  return { server, club, tablet, member, renewal, visitId, routes };
}
