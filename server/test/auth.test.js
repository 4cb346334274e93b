import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, SECOND } from '../time.js';
import {
  clientOf,
  expectError,
  expectStatus,
  newNumber,
  signIn,
  wrongCode,
} from './support/client.js';
import { onEachEngine } from './support/engines.js';
import { clubTest, everythingIn, holdClock, startServer } from './support/in-process.js';

function codeTest(title, body, env) {
  onEachEngine(title, async (t, store) => {
    const clock = holdClock(t);
    const server = await startServer(t, { ...store, ...env });
    const phoneE164 = newNumber();
    const ask = (number = phoneE164, address) =>
      server.post('/auth/code', { phoneE164: number }, address && { 'x-forwarded-for': address });
    const verify = (code) => server.post('/auth/verify', { phoneE164, code });
    await body({ server, clock, phoneE164, ask, verify, code: () => server.codeFor(phoneE164) });
  });
}

codeTest('a code signs in once, and neither it nor a token is stored', async (world) => {
  const { server, phoneE164, ask, verify, code } = world;
  assert.equal(expectStatus(await ask(), 204), '');
  assert.deepEqual(server.texts[0].text.match(/\d{6,}/g), [code()]);
  const session = expectStatus(await verify(code()), 200);
  assert.deepEqual(Object.keys(session).sort(), ['club', 'operator', 'refreshToken', 'token']);
  assert.deepEqual([session.club, session.operator.phoneE164], [null, phoneE164]);
  expectError(await verify(code()), 401, 'code_incorrect');

  const stored = await everythingIn(server.db);
  for (const secret of [session.token, session.refreshToken, `"${code()}"`]) {
    assert.ok(!stored.includes(secret));
  }
});

codeTest('the fifth wrong code locks even the right one until a new one is sent', async (world) => {
  const { ask, verify, code } = world;
  await ask();
  for (let miss = 1; miss < 5; miss += 1) {
    expectError(await verify(wrongCode(code())), 401, 'code_incorrect');
  }
  expectError(await verify(wrongCode(code())), 429, 'too_many_attempts');
  expectError(await verify(code()), 429, 'too_many_attempts');
  await ask();
  expectStatus(await verify(code()), 200);
});

codeTest('twenty guesses at once get four tries', async ({ ask, verify, code }) => {
  await ask();
  const replies = await Promise.all(Array.from({ length: 20 }, () => verify(wrongCode(code()))));
  assert.equal(replies.filter(({ status }) => status === 401).length, 4);
});

codeTest('a code lasts ten minutes', async ({ ask, verify, code, clock }) => {
  await ask();
  clock.pass(10 * MINUTE - 1);
  expectStatus(await verify(code()), 200);
  await ask();
  clock.pass(10 * MINUTE);
  expectError(await verify(code()), 401, 'code_incorrect');
});

codeTest('one code in 30 s and five an hour go to a number', async ({ server, ask, clock }) => {
  await Promise.all([ask(), ask(), ask()]);
  clock.pass(29 * SECOND);
  expectStatus(await ask(), 204);
  assert.equal(server.texts.length, 1);
  for (let sent = 2; sent <= 5; sent += 1) {
    clock.pass(30 * SECOND);
    await ask();
    assert.equal(server.texts.length, sent);
  }
  clock.pass(30 * SECOND);
  expectError(await ask(), 429, 'rate_limited');
  clock.pass(HOUR);
  expectStatus(await ask(), 204);
});

codeTest('an address gets 30 codes an hour, whatever it claims to be', async ({ ask }) => {
  for (let n = 0; n < 30; n += 1) expectStatus(await ask(newNumber(), `192.0.2.${n}`), 204);
  expectError(await ask(newNumber(), '192.0.2.99'), 429, 'rate_limited');
});

clubTest('a token lasts an hour, a refresh token 180 days from its last use', async (world) => {
  const { server, club, clock } = world;
  const refresh = () => server.post('/auth/refresh', { refreshToken: club.refreshToken });
  clock.pass(HOUR - 1);
  await refresh();
  expectStatus(await club.get('/club'), 200);
  clock.pass(1);
  expectError(await club.get('/club'), 401, 'unauthorized');

  for (const idle of [179 * DAY, 179 * DAY]) {
    clock.pass(idle);
    const { token } = expectStatus(await refresh(), 200);
    expectStatus(await clientOf(server, token).get('/club'), 200);
  }
  clock.pass(180 * DAY);
  expectError(await refresh(), 401, 'session_expired');
});

clubTest('signing out ends both tokens of that device and no other', async ({ server, club }) => {
  const other = await signIn(server, club.operator.phoneE164);
  assert.deepEqual(other.club, club.club);
  const body = { refreshToken: club.refreshToken };
  expectStatus(await server.post('/auth/signout', body), 204);
  expectStatus(await server.post('/auth/signout', body), 204);
  expectError(await club.get('/club'), 401, 'unauthorized');
  expectError(await server.post('/auth/refresh', body), 401, 'session_expired');
  expectStatus(await other.get('/club'), 200);
});

clubTest('RATE_LIMIT holds for each device', { env: { RATE_LIMIT: '3' } }, async (world) => {
  const { server, club, clock } = world;
  const other = await signIn(server, club.operator.phoneE164);
  await club.read('/club');
  await club.read('/club');
  const refused = await club.get('/club');
  expectError(refused, 429, 'rate_limited');
  assert.equal(refused.headers.get('retry-after'), '60');
  await other.read('/club');
  clock.pass(MINUTE);
  await club.read('/club');
});

onEachEngine(
  'Verify can be repeated by its own caller only, and says when a new code is needed',
  async (t, store) => {
    const clock = holdClock(t);
    const server = await startServer(t, store);
    const phoneE164 = newNumber();
    const ask = async () =>
      (await server.post('/auth/code', { phoneE164 })).headers.get('retry-after');
    assert.deepEqual([await ask(), await ask()], [null, '30']);
    const call = { phoneE164, code: server.codeFor(phoneE164), attemptId: randomUUID() };
    const verify = async (changes) =>
      (await server.post('/auth/verify', { ...call, ...changes })).body;

    const [lost, repeated] = [await verify(), await verify()];
    expectError(await server.post('/auth/refresh', lost), 401, 'session_expired');
    expectStatus(await server.post('/auth/refresh', repeated), 200);
    for (const attemptId of [randomUUID(), undefined])
      assert.equal((await verify({ attemptId })).needsNewCode, true);
    clock.pass(10 * MINUTE);
    assert.equal((await verify()).needsNewCode, true);
  },
);
