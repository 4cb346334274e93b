import assert from 'node:assert/strict';
import { pinMatches } from '../../domain/pin.js';
import { CLUB, expectError, expectStatus, PACKAGE, signIn } from './support/client.js';
import { onEachEngine } from './support/engines.js';
import { clubTest, holdClock, startServer, WEDNESDAY } from './support/in-process.js';

onEachEngine('setup needs three fields, fills the rest and is safe to repeat', async (t, store) => {
  holdClock(t);
  const server = await startServer(t, store);
  const device = await signIn(server, '+447400123456');
  expectError(await device.get('/club'), 404, 'no_club');
  const { fields } = expectError(await device.put('/club', { name: 'A' }), 400, 'invalid_input');
  assert.deepEqual(Object.keys(fields), ['timeZone', 'package']);

  const replies = await Promise.all([1, 2, 3].map(() => device.put('/club', CLUB)));
  const club = await device.read('/club');
  for (const reply of replies) assert.deepEqual(expectStatus(reply, 200), club);
  assert.deepEqual(club, {
    ...CLUB,
    id: club.id,
    region: 'GB',
    defaultWeeklyGoal: 3,
    idleTimeoutSec: 30,
    kioskPinHash: null,
    utcOffset: '-06:00',
    payInstructions: '',
    accent: 'teal',
    theme: 'system',
    language: null,
    sound: true,
    notice: '',
    logoTag: null,
    createdAt: WEDNESDAY,
  });
  assert.equal((await server.db.selectFrom('clubs').select('id').execute()).length, 1);
});

clubTest('a change touches only the editable fields that it names', async ({ club }) => {
  const meddling = { id: 'x', kioskPinHash: 'x', memberCount: -5, packageVisits: 1 };
  assert.deepEqual(expectStatus(await club.put('/club', meddling), 200), club.club);

  const changes = { idleTimeoutSec: 15, region: 'MX', package: { ...PACKAGE, currency: 'JPY' } };
  await club.put('/club', { ...changes, kioskPin: '0042' });
  const saved = await club.read('/club');
  assert.deepEqual(saved, { ...club.club, ...changes, kioskPinHash: saved.kioskPinHash });
  assert.ok(pinMatches('0042', saved.kioskPinHash));
});

clubTest('every value out of range is named at its field', async ({ club }) => {
  const reply = await club.put('/club', {
    name: ' \u200b ',
    timeZone: 'Mars/Olympus',
    region: 'XX',
    defaultWeeklyGoal: 8,
    idleTimeoutSec: 14,
    kioskPin: 42,
    package: {
      name: 'x'.repeat(101),
      visits: 201,
      validityDays: 0,
      priceMinor: 1.5,
      currency: 'usd',
    },
  });
  const { fields } = expectError(reply, 400, 'invalid_input');
  assert.equal(fields.idleTimeoutSec, 'idleTimeoutSec must be a whole number from 15 to 120.');
  assert.deepEqual(Object.keys(fields), [
    ...['name', 'timeZone', 'region', 'defaultWeeklyGoal', 'idleTimeoutSec', 'kioskPin'],
    ...Object.keys(PACKAGE).map((field) => `package.${field}`),
  ]);
  assert.deepEqual(await club.read('/club'), club.club);
});

clubTest('a second setup leaves the first one’s club as it is', async ({ club }) => {
  assert.deepEqual(
    (await club.put('/club', { ...CLUB, name: 'Other', onlyIfNew: true })).body,
    club.club,
  );
});
