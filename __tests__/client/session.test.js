import { submit } from '../../test-utils/memberAtPad';
import { FATE } from '../../test-utils/network';
import { realServerForEachTest } from '../../test-utils/realServer';
import { openSampleClub, PIN } from '../../test-utils/sampleClub';
import { sampleKiosk, signInAs } from '../../test-utils/tablet';
import { DAY, finish, HOUR, jumpTo, pass, SECOND, sleep } from '../../test-utils/virtualTime';

const REFRESH = 'POST /auth/refresh';

const server = realServerForEachTest();
let club, ana, tablet, client;

beforeEach(async () => {
  ({ club, tablet, client } = await sampleKiosk(server));
  ana = await club.addMember({ visitsRemaining: 100 });
});

const isSignedIn = () => client.state().connection.hasSession;
const expectGreeting = async () => expect((await finish(submit(client, ana))).outcome).toBe('ok');

describe('once the token has expired', () => {
  beforeEach(() => jumpTo(Date.now() + 2 * HOUR));

  test('five calls cause one refresh, however their refusals are spread', async () => {
    tablet.network.plan('GET /club', ...[0, 0, 50, 500, 3000].map(FATE.slowReply));
    tablet.network.plan(REFRESH, FATE.slowReply(100));
    const clubs = await finish(Promise.all(Array.from({ length: 5 }, client.refreshClub)));
    expect(clubs).toEqual(Array(5).fill(club.settings));
    expect(tablet.network.sent(REFRESH)).toHaveLength(1);
  });

  test.each([
    ['a lost reply', FATE.replyLost],
    ['a timeout', FATE.requestLost],
    ['a reset', FATE.resetAfterCommit],
    ['a 5xx', FATE.badGateway],
    ['a portal’s 200', FATE.portal(200)],
    ['a portal’s 401', FATE.portal(401)],
    ['a proxy’s 401 in JSON', () => ({ status: 401, data: { error: 'denied', message: 'No' } })],
  ])('%s to the refresh does not sign the kiosk out', async (_case, fate) => {
    tablet.network.plan(REFRESH, fate, fate);
    await expect(finish(client.refreshClub())).rejects.toMatchObject({ name: 'ApiError' });
    tablet.network.recover();
    client = await tablet.launch();
    expect(isSignedIn()).toBe(true);
    await expectGreeting();
  });

  test('a keychain that takes no writes does not stop check-ins', async () => {
    tablet.beforeDisk = (_operation, key) => key in tablet.keychain && Promise.reject(new Error());
    await expectGreeting();
  });
});

test.each([
  ['unused', 45],
  ['used every day', 1],
])('it is still signed in after 45 days, %s', async (_case, days) => {
  for (let day = 0; day < 45; day += days) {
    jumpTo(Date.now() + days * DAY);
    await expectGreeting();
  }
  expect(await club.accountOf(ana)).toEqual({ balance: 100 - 45 / days, visits: 45 / days });
});

test('a keychain that cannot be read at launch is tried again', async () => {
  tablet.beforeDisk = (_operation, key) => key in tablet.keychain && Promise.reject(new Error());
  client = await tablet.launch();
  expect([client.side(), isSignedIn()]).toEqual(['kiosk', false]);
  tablet.beforeDisk = () => {};
  await pass(10 * SECOND);
  await expectGreeting();
});

test('signing in again is not undone by a call that was made under the old session', async () => {
  tablet.beforeDisk = (_operation, key) => key in tablet.keychain && sleep(SECOND);
  await club.ask('POST', '/auth/signout', client.currentSession());
  const signingIn = signInAs(client, club);
  await pass(100);
  await finish(Promise.allSettled([signingIn, client.refreshClub()]));
  await pass(5 * SECOND);
  expect(client.side()).toBe('operator');
});

test('a second tab with an ended session does not wipe the one that was signed in since', async () => {
  const [name] = Object.keys(tablet.keychain);
  const [old, { token, refreshToken }] = [client.currentSession(), club.session];
  await club.ask('POST', '/auth/signout', old);
  tablet.keychain[name] = JSON.stringify({ ...old, token, refreshToken });
  await finish(Promise.allSettled([client.refreshClub()]));
  expect(JSON.parse(tablet.keychain[name])).toMatchObject({ refreshToken });
  await expectGreeting();
});

describe('once the server has ended the session', () => {
  beforeEach(async () => {
    await club.ask('POST', '/auth/signout', client.currentSession());
    expect(await finish(submit(client, ana))).toEqual({ failure: 'noSession' });
  });

  test('the kiosk stays locked, even to the PIN, until its operator signs in', async () => {
    client.unlockWithPin(PIN);
    expect([client.side(), isSignedIn()]).toEqual(['kiosk', false]);
    await finish(signInAs(client, club));
    expect(client.side()).toBe('operator');
  });

  test.each([
    ['with all its data', () => {}],
    ['with its keychain lost', () => (tablet.keychain = {})],
    ['with its storage lost', () => (tablet.storage = {})],
    [
      'with only its club’s id left',
      () => {
        const [name] = Object.keys(tablet.keychain);
        tablet.keychain[name] = JSON.stringify({ clubId: club.settings.id });
        tablet.storage = {};
      },
    ],
  ])('no other operator gets into a kiosk %s', async (_case, damage) => {
    const stranger = await openSampleClub(server);
    damage();
    client = await tablet.launch();
    await expect(finish(signInAs(client, stranger))).rejects.toMatchObject({
      code: 'not_this_club',
    });
    expect(client.side()).toBe('kiosk');
    await finish(signInAs(client, club));
    expect(client.side()).toBe('operator');
  });
});
