import { configure, setConnected } from '../../test-utils/fakeNetInfo';
import { submit } from '../../test-utils/memberAtPad';
import { FATE } from '../../test-utils/network';
import { realServerForEachTest } from '../../test-utils/realServer';
import { sampleKiosk } from '../../test-utils/tablet';
import { DAY, finish, pass, SECOND, WEDNESDAY } from '../../test-utils/virtualTime';

const server = realServerForEachTest();
let club, tablet, client;

beforeEach(async () => {
  ({ club, tablet, client } = await sampleKiosk(server));
  client.watchReachability();
  await pass(SECOND);
});

const isOnline = () => client.state().connection.online;

test.each([
  ['goes silent', FATE.requestLost],
  ['refuses connections', FATE.noNetwork],
  ['is gone behind its proxy', FATE.badGateway],
  ['is hidden by a portal', FATE.portal(200)],
])('a server that %s is noticed within 20 s, and its return within 10 s', async (_case, fate) => {
  for (let phase = 0; phase < 9 * SECOND; phase += 700) {
    await pass(phase);
    tablet.network.fail(fate);
    await pass(20 * SECOND);
    expect(isOnline()).toBe(false);
    await pass(phase);
    tablet.network.recover();
    await pass(10 * SECOND);
    expect(isOnline()).toBe(true);
  }
});

test('a call that was lost in an outage does not bring the banner back after it', async () => {
  tablet.network.fail(FATE.requestLost);
  await pass(20 * SECOND);
  const lost = client.refreshRoster();
  await pass(100);
  tablet.network.recover();
  await expect(finish(lost)).rejects.toMatchObject({ kind: 'unreachable' });
  expect(isOnline()).toBe(true);
});

test('NetInfo prompts a check at once, and is not believed by itself', async () => {
  setConnected(false);
  await pass(0);
  expect(isOnline()).toBe(true);
  tablet.network.fail();
  setConnected(true);
  await pass(0);
  expect(isOnline()).toBe(false);
});

test('NetInfo’s own probe never runs, and points at our server, not at Google', () => {
  const [{ reachabilityUrl, reachabilityShouldRun }] = configure.mock.lastCall;
  expect([reachabilityUrl, reachabilityShouldRun()]).toEqual(['http://kiosk.test/health', false]);
});

test('a wrong "offline" does not stop a check-in, which clears it', async () => {
  tablet.network.fail();
  await pass(20 * SECOND);
  tablet.network.recover();
  expect(isOnline()).toBe(false);
  expect((await finish(submit(client, await club.addMember()))).outcome).toBe('ok');
  expect(isOnline()).toBe(true);
});

test.each([
  ['ahead', DAY],
  ['behind', -DAY],
])('a tablet’s clock a day %s changes nothing, even relaunched offline', async (_case, error) => {
  jest.setSystemTime(Date.now() + error);
  server.clockAheadMs = -error;
  await pass(10 * SECOND);
  const ana = await club.addMember();
  const { visitId, localDate } = await finish(submit(client, ana));
  expect(localDate).toBe('2027-01-06');
  expect(client.state().roster.endsAt).toBe(Date.parse('2027-01-07T00:00:00-06:00'));

  tablet.network.fail();
  await pass(49 * SECOND);
  client = await tablet.launch();
  await finish(client.signOutVisit(visitId));
  await pass(30 * SECOND);
  tablet.network.recover();
  await finish(client.drainOutbox());
  const [{ signedOutAt }] = await club.visitsOf(ana);
  expect(Date.parse(signedOutAt) - Date.parse(WEDNESDAY)).toBe(60 * SECOND);
});
