// Sign-outs on their way from the real client to the real server.
import fc from 'fast-check';
import { submit } from '../../test-utils/memberAtPad';
import { FATE } from '../../test-utils/network';
import { anyDelay, anyFate, fateOf } from '../../test-utils/randomFaults';
import { realServerForEachTest } from '../../test-utils/realServer';
import { openSampleClub, PIN } from '../../test-utils/sampleClub';
import { sampleKiosk, signInAs } from '../../test-utils/tablet';
import { finish, jumpTo, MINUTE, never, pass, SECOND } from '../../test-utils/virtualTime';

const server = realServerForEachTest();
let club, tablet, client;

beforeEach(async () => {
  ({ club, tablet, client } = await sampleKiosk(server));
});

async function arrive(...firstNames) {
  const members = [];
  for (const firstName of firstNames) {
    const member = await club.addMember({ firstName, visitsRemaining: 7351 });
    members.push({ ...member, visitId: (await finish(submit(client, member))).visitId });
  }
  return members;
}

/** Resolves to the time of the tap. */
async function tap({ visitId }) {
  const at = new Date().toISOString();
  await finish(client.signOutVisit(visitId));
  return at;
}

async function reconnect() {
  tablet.network.recover();
  const stop = client.watchReachability();
  await pass(20 * SECOND);
  stop();
}

const latestVisit = async (member) => (await club.visitsOf(member))[0];
const statusOf = async (member) => (await latestVisit(member)).status;
const closeOf = ({ visitId }) => `POST /visits/${visitId}/close`;

test('queue three, restart, delete the second: the others close in order, at their taps', async () => {
  const members = await arrive('Ana', 'Bea', 'Cy');
  tablet.network.fail();
  const taps = [];
  for (const member of members) {
    await pass(MINUTE);
    taps.push(await tap(member));
  }
  client = await tablet.launch();
  expect(client.names()).toEqual([]);
  await club.ask('DELETE', `/members/${members[1].id}`);

  const sentOffline = tablet.network.sent('POST /visits').length;
  await pass(MINUTE);
  await reconnect();
  const replayed = tablet.network.sent('POST /visits').slice(sentOffline);
  expect(replayed.map(({ line }) => line)).toEqual(members.map(closeOf));
  expect(await latestVisit(members[0])).toMatchObject({ status: 'closed', signedOutAt: taps[0] });
  expect(await latestVisit(members[2])).toMatchObject({ status: 'closed', signedOutAt: taps[2] });
  expect(await client.readOutbox()).toEqual([]);
});

test('a tap survives a power cut that comes before the list is saved', async () => {
  const [ana] = await arrive('Ana', 'Bea');
  await finish(client.persistor.flush());
  tablet.network.fail();
  tablet.beforeDisk = (operation, key) => operation === 'write' && /roster/.test(key) && never();
  await tap(ana);
  client = await tablet.launch();
  expect(client.names()).toEqual(['Bea']);
});

const refusal = (status, error) => () => ({ status, data: { error, message: error } });

test.each([
  ['a 502', FATE.badGateway],
  ['no answer', FATE.requestLost],
  ['a refusal', refusal(413, 'too_large')],
])('an entry that keeps getting %s neither jams the queue nor is lost', async (_case, fate) => {
  const [ana, bea] = await arrive('Ana', 'Bea');
  tablet.network.plan(closeOf(ana), ...Array(20).fill(fate));
  await tap(ana);
  await tap(bea);
  await finish(client.drainOutbox());
  expect([await statusOf(ana), await statusOf(bea)]).toEqual(['open', 'closed']);
  await reconnect();
  expect(await statusOf(ana)).toBe('closed');
});

test.each([
  ['a portal’s 200', FATE.portal(200)],
  ['a portal’s 404', FATE.portal(404)],
  ['the rate limit', refusal(429, 'rate_limited')],
])('%s takes nothing from the queue', async (_case, fate) => {
  const [ana] = await arrive('Ana');
  tablet.network.fail(fate);
  await tap(ana);
  await finish(client.drainOutbox());
  expect(await client.readOutbox()).toHaveLength(1);
});

test('the queue survives the kiosk being signed out and in again', async () => {
  const [ana] = await arrive('Ana');
  await club.ask('POST', '/auth/signout', client.currentSession());
  await tap(ana);
  await reconnect();
  client = await tablet.launch();
  expect([client.state().connection.hasSession, await statusOf(ana)]).toEqual([false, 'open']);

  await finish(signInAs(client, club));
  await reconnect();
  expect(await statusOf(ana)).toBe('closed');
});

test('a tap waits for its own club, and is never sent under another’s token', async () => {
  const [ana] = await arrive('Ana', 'Bea');
  tablet.network.fail();
  await tap(ana);
  client.unlockWithPin(PIN);
  await finish(client.signOutOfDevice());
  const sentBefore = tablet.network.sent(closeOf(ana)).length;

  tablet.network.recover();
  await finish(signInAs(client, await openSampleClub(server)));
  await reconnect();
  expect(tablet.network.sent(closeOf(ana))).toHaveLength(sentBefore);
  expect(client.names()).toEqual([]);

  await finish(client.signOutOfDevice());
  await finish(signInAs(client, club));
  await reconnect();
  expect(await statusOf(ana)).toBe('closed');
});

describe('a stale list from the server', () => {
  let ana, refreshed;
  beforeEach(async () => {
    [ana] = await arrive('Ana');
    tablet.network.plan('GET /visits/open', FATE.slowReply(5 * SECOND));
    refreshed = client.refreshRoster();
    await pass(SECOND);
  });

  test('does not bring back a member who has signed out, even after a restart', async () => {
    await tap(ana);
    await finish(refreshed);
    expect(client.names()).toEqual([]);
    await finish(client.persistor.flush());
    expect((await tablet.launch()).names()).toEqual([]);
  });

  test('does not drop a member who has just checked in', async () => {
    await arrive('Bea');
    await finish(refreshed);
    expect(client.names()).toEqual(['Ana', 'Bea']);
  });
});

test('an unchanged list is a 304, and a change from another tablet is taken', async () => {
  await arrive('Zoe');
  const statuses = [];
  const noted = (deliver) => deliver().then((reply) => statuses.push(reply.status) && reply);
  tablet.network.plan('GET /visits/open', noted, noted, noted);
  await finish(client.refreshRoster());
  await finish(client.refreshRoster());
  await club.checkIn(await club.addMember({ firstName: 'Álvaro' }));
  await finish(client.refreshRoster());
  expect(statuses).toEqual([200, 304, 200]);
  expect(client.names()).toEqual(['Álvaro', 'Zoe']);
});

test('a tap at 23:58, replayed at 08:05, closes its own day’s visit and not the new one', async () => {
  const [ana] = await arrive('Ana');
  tablet.network.fail();
  jumpTo('2027-01-06T23:58:00-06:00');
  await tap(ana);
  jumpTo('2027-01-07T08:05:00-06:00');
  await club.checkIn(ana);
  await reconnect();
  await finish(client.refreshRoster());
  expect(await club.visitsOf(ana)).toMatchObject([
    { status: 'open' },
    { status: 'closed', signedOutAt: '2027-01-07T05:58:00.000Z' },
  ]);
  expect(client.names()).toEqual(['Ana']);
  expect(await client.readOutbox()).toEqual([]);
});

test('no surname, number or balance is ever stored', async () => {
  const everStored = [];
  tablet.beforeDisk = () => everStored.push(JSON.stringify([tablet.storage, tablet.keychain]));
  const [ana, bea] = await arrive('Ana', 'Bea');
  await finish(client.refreshRoster());
  tablet.network.fail();
  await tap(ana);
  await finish(submit(client, bea));
  await pass(SECOND);
  await tablet.launch();

  const text = everStored.join();
  expect(text).toMatch(/Bea.*withdrawal|withdrawal.*Bea/);
  expect(text).not.toMatch(/Martins|\b735[01][,}]/);
  for (const { phoneE164 } of [ana, bea]) expect(text).not.toContain(phoneE164.slice(2));
});

test('over random taps, undos, outages and restarts, just the tapped visits close, at their taps', async () => {
  const anyStep = fc.oneof(
    { weight: 3, arbitrary: fc.tuple(fc.constant('tap'), fc.nat(3)) },
    { weight: 2, arbitrary: fc.tuple(fc.constant('undo'), fc.nat(3)) },
    fc.tuple(fc.constant('outage'), anyFate),
    fc.tuple(fc.constant('faults'), fc.array(anyFate, { maxLength: 4 })),
    fc.tuple(fc.constant('pass'), anyDelay),
    fc.tuple(fc.constantFrom('recover', 'restart', 'poll')),
  );

  async function play(steps) {
    const members = await arrive('Ana', 'Bea', 'Cy', 'Di');
    await finish(client.persistor.flush());
    const staying = () => members.filter(({ tappedAt }) => !tappedAt).map((m) => m.firstName);
    const actions = {
      tap: async (place) => (members[place].tappedAt ??= await tap(members[place])),
      async undo(place) {
        const { visitId: id, firstName, tappedAt: at } = members[place];
        if (at) await finish(client.undoSignOut({ id, firstName, lastInitial: 'M', at }));
        members[place].tappedAt = null;
        // No finger taps a name twice in one millisecond.
        await pass(1);
      },
      outage: (fate) => tablet.network.fail(fateOf(fate)),
      faults: (fates) => tablet.network.plan('', ...fates.map(fateOf)),
      pass,
      recover: tablet.network.recover,
      restart: async () => (client = await tablet.launch()),
      poll: () => void client.refreshRoster().catch(() => {}),
    };
    for (const [action, detail] of steps) {
      await actions[action](detail);
      expect(client.names()).toEqual(staying());
    }

    await reconnect();
    expect(await client.readOutbox()).toEqual([]);
    for (const member of members) {
      expect((await latestVisit(member)).signedOutAt).toBe(member.tappedAt ?? null);
    }
    await finish(client.refreshRoster());
    expect(client.names()).toEqual(staying());
    jumpTo(Date.now() + 24 * 60 * MINUTE);
    await finish(client.refreshRoster());
  }

  const anySteps = fc.array(anyStep, { minLength: 4, maxLength: 14, size: 'max' });
  await fc.assert(fc.asyncProperty(anySteps, play), { seed: 5, numRuns: 60, endOnFailure: true });
});
