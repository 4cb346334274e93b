import assert from 'node:assert/strict';
import { test } from 'node:test';
import { forgetExpiredTokens } from '../auth/sessions.js';
import { MINUTE } from '../time.js';
import {
  deviceOf,
  expectError,
  expectStatus,
  openClub,
  pairDevice,
  signIn,
} from './support/client.js';
import { SQLITE } from './support/engines.js';
import { clubTest, everythingIn, startServer, WEDNESDAY } from './support/in-process.js';
import { runCommand } from './support/processes.js';

const pair = (server, code, clubId) => server.post('/auth/pair', { code, clubId });
const refresh = (server, { refreshToken }) => server.post('/auth/refresh', { refreshToken });

clubTest(
  'a code pairs one staff device, however it is typed, and is stored as a hash',
  async ({ server, club }) => {
    const { code, url, expiresAt } = await club.invite();
    assert.deepEqual([url, expiresAt], [`${server.url}/#pair=${code}`, '2027-01-06T15:10:00.000Z']);
    assert.ok(!(await everythingIn(server.db)).includes(code));

    const spellings = [code.toLowerCase(), ` ${code.replace('-', ' ')}\n`, code.replace('-', '')];
    const replies = await Promise.all(spellings.map((typed) => pair(server, typed)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401, 401]);
    const { body } = replies.find(({ status }) => status === 200);
    assert.deepEqual([body.club, body.kiosk], [club.club, true]);
    assert.deepEqual(
      (await club.devices()).map(({ id, ...device }) => device),
      [
        { name: '', role: 'owner', current: true, lastSeenAt: WEDNESDAY },
        { name: 'Door tablet', role: 'staff', current: false, lastSeenAt: WEDNESDAY, kiosk: true },
      ],
    );
    assert.equal((await pairDevice(server, club, { kiosk: false })).kiosk, false);
  },
);

clubTest(
  'a code lasts 10 minutes, and another club’s kiosk does not spend it',
  async ({ server, club, clock }) => {
    const [first, second] = [await club.invite(), await club.invite()];
    expectError(
      await pair(server, first.code, (await openClub(server)).club.id),
      409,
      'not_this_club',
    );
    clock.pass(10 * MINUTE - 1);
    expectStatus(await pair(server, first.code, club.club.id), 200);
    clock.pass(1);
    expectError(await pair(server, second.code), 401, 'code_incorrect');
  },
);

clubTest(
  'after 20 wrong codes an address waits a minute, even with the right one',
  async ({ server, club, clock }) => {
    const { code } = await club.invite();
    for (let tries = 0; tries < 20; tries += 1)
      expectError(await pair(server, 'guess'), 401, 'code_incorrect');
    expectError(await pair(server, code), 429, 'rate_limited');
    clock.pass(MINUTE);
    expectStatus(await pair(server, code), 200);
  },
);

clubTest(
  'a removed device is stopped at once on every server, with its codes, and told why',
  async ({ t, store, server, club }) => {
    const other = await startServer(t, store);
    const lost = deviceOf(other, await signIn(server, club.operator.phoneE164));
    const { code } = await lost.invite();
    const { id } = (await lost.devices()).find(({ current }) => current);
    for (const spelling of [id.toUpperCase(), id]) await club.remove(`/devices/${spelling}`);

    expectError(await lost.get('/members'), 401, 'unauthorized');
    expectError(await pair(other, code), 401, 'code_incorrect');
    await other.post('/auth/signout', { refreshToken: lost.refreshToken });
    assert.equal(expectError(await refresh(other, lost), 401, 'session_expired').removed, true);
    assert.equal((await refresh(other, { refreshToken: 'unknown' })).body.removed, undefined);
    assert.equal((await club.devices()).length, 1);
  },
);

clubTest(
  'a heartbeat reports on the device, and tells it of a new setting or list',
  async ({ server, club, clock }) => {
    const tablet = await pairDevice(server, club);
    const report = {
      kiosk: true,
      appVersion: '1.1.0',
      unsent: 2,
      batteryPercent: 40,
      pluggedIn: false,
    };
    const beat = async () =>
      expectStatus(await tablet.post('/heartbeat', { ...report, role: 'owner' }), 200);
    const { rosterTag, ...others } = await beat();
    assert.deepEqual(others, {
      now: WEDNESDAY,
      club: { ...club.club, utcOffset: '-06:00' },
      operatorPhone: null,
    });
    assert.equal((await tablet.get('/visits/open')).headers.get('etag'), `"${rosterTag}"`);

    clock.pass(MINUTE);
    await club.checkIn(await club.addMember());
    assert.notEqual((await beat()).rosterTag, rosterTag);
    const { id } = (await club.devices())[1];
    expectStatus(await club.put(`/devices/${id}`, { name: ' Back  door ' }), 200);
    assert.deepEqual((await club.devices())[1], {
      id,
      name: 'Back door',
      role: 'staff',
      current: false,
      lastSeenAt: '2027-01-06T15:01:00.000Z',
      ...report,
    });
  },
);

for (const wrong of ['2028-01-06', '2026-01-06']) {
  clubTest(
    `a session outlives a server whose clock says ${wrong}`,
    async ({ server, club, clock }) => {
      clock.set(wrong);
      await refresh(server, club);
      await server.app.database.write(forgetExpiredTokens);
      clock.set(WEDNESDAY);
      expectStatus(await refresh(server, club), 200);
    },
  );
}

clubTest(
  'change-number moves a club while it is served, and its devices learn the number',
  async ({ store, server, club }) => {
    const [old, fresh] = [club.operator.phoneE164, '+12015550177'];
    const tried = await signIn(server, fresh);
    const rival = (await openClub(server)).operator.phoneE164;
    for (const [numbers, line] of [
      [[old], /takes one OLD and one NEW/],
      [[old, '2015550177'], /not a full mobile number/],
      [[fresh, old], /No club has/],
      [[old, rival], /already has a club/],
    ]) {
      const { status, stderr } = await runCommand(['change-number', ...numbers], store);
      assert.deepEqual([status, line.test(stderr)], [1, true], stderr);
    }

    const { stdout } = await runCommand(['change-number', old, '+1 (201) 555-0177'], store);
    assert.equal(stdout, `Sunrise Nutrition now signs in with ${fresh}.\n`);
    assert.equal((await club.post('/heartbeat')).body.operatorPhone, fresh);
    expectError(await tried.get('/club'), 401, 'unauthorized');
    assert.deepEqual(
      [(await signIn(server, fresh)).club, (await signIn(server, old)).club],
      [club.club, null],
    );
  },
);

test('the app can ask whether codes go by SMS or to the terminal', async (t) => {
  for (const [SMS_URL, codesGoTo] of [
    ['', 'terminal'],
    ['http://127.0.0.1/{to}/{text}', 'sms'],
  ]) {
    const server = await startServer(t, { ...(await SQLITE.newStore()), SMS_URL });
    assert.deepEqual((await server.get('/auth/options')).body, { codesGoTo });
  }
});
