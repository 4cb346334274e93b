// The real client and the real server, with a bad network between them.
import { submit } from '../../test-utils/memberAtPad';
import { FATE } from '../../test-utils/network';
import { realServerForEachTest } from '../../test-utils/realServer';
import { kioskTablet, sampleKiosk } from '../../test-utils/tablet';
import { DAY, finish, HOUR, jumpTo, pass, SECOND } from '../../test-utils/virtualTime';

const CHECK_IN = 'POST /kiosk/checkin';
const WITHDRAWAL = 'DELETE /kiosk/checkin';
const UNTOUCHED = { balance: 5, visits: 0 };
const ONE_SPENT = { balance: 4, visits: 1 };

const server = realServerForEachTest();
let club, ana, tablet, client;

beforeEach(async () => {
  ({ club, tablet, client } = await sampleKiosk(server));
  ana = await club.addMember();
});

const tryPad = (member = ana) => finish(submit(client, member));

async function expectInTheEnd(account, member = ana) {
  tablet.network.recover();
  await finish(client.drainOutbox());
  await pass(30 * SECOND);
  expect(await club.accountOf(member)).toEqual(account);
  expect(await client.readOutbox()).toEqual([]);
}

/** The server has the visit, the member saw a failure, and the withdrawal could not be sent. */
async function loseReplyAndNetwork(member = ana) {
  tablet.network.plan(CHECK_IN, FATE.replyLost);
  tablet.network.fail();
  expect(await tryPad(member)).toEqual({ failure: 'unreachable' });
  expect((await club.accountOf(member)).visits).toBe(1);
  tablet.network.recover();
}

test.each([
  ['the request is lost', [FATE.requestLost], 'unreachable'],
  ['the reply is lost', [FATE.replyLost], 'unreachable'],
  ['the reply comes after the budget', [FATE.slowReply(10_001)], 'unreachable'],
  ['the withdrawal overtakes the request', [FATE.slowRequest(15 * SECOND)], 'unreachable'],
  ['the connection is reset after the commit', [FATE.resetAfterCommit], 'unreachable'],
  ['the body is cut short', [FATE.cutShort], 'unreachable'],
  ['a portal answers 200', [FATE.portal(200)], 'unreachable'],
  ['a portal answers 401', [FATE.portal(401)], 'unreachable'],
  ['a portal answers 511', [FATE.portal(511)], 'unreachable'],
  ['both tries get a 502', [FATE.badGatewayAfterCommit, FATE.badGateway], 'server'],
])('no visit is left when %s', async (_case, fates, failure) => {
  tablet.network.plan(CHECK_IN, ...fates);
  expect(await tryPad()).toEqual({ failure });
  expect(tablet.network.sent(CHECK_IN)).toHaveLength(fates.length);
  await expectInTheEnd(UNTOUCHED);
});

test.each([
  ['the server commits and a gateway says 502', FATE.badGatewayAfterCommit],
  ['a copy of the request arrives at once', FATE.duplicated(0)],
  ['a copy of the request arrives later', FATE.duplicated(20 * SECOND)],
  ['the reply comes just in time', FATE.slowReply(9999)],
])('it is a greeting and one visit when %s', async (_case, fate) => {
  tablet.network.plan(CHECK_IN, fate);
  expect(await tryPad()).toMatchObject({ outcome: 'ok', firstName: 'Ana', visitsLeft: 4 });
  await expectInTheEnd(ONE_SPENT);
});

test('a body that never ends is aborted at 10 s, which cover the refresh and the retry', async () => {
  jumpTo(Date.now() + 2 * HOUR);
  tablet.network.plan('POST /auth/refresh', FATE.slowReply(6 * SECOND));
  tablet.network.plan(CHECK_IN, FATE.delivered, FATE.badGateway, FATE.replyLost);
  const start = Date.now();
  expect(await tryPad()).toEqual({ failure: 'unreachable' });
  expect(Date.now() - start).toBe(10 * SECOND);
  expect(tablet.network.sent(CHECK_IN)[2].signal.aborted).toBe(true);
  await expectInTheEnd(UNTOUCHED);
});

test('an immediate retry gets the greeting, and spends one visit', async () => {
  await loseReplyAndNetwork();
  expect(await tryPad()).toMatchObject({ outcome: 'ok', visitsLeft: 4 });
  await expectInTheEnd(ONE_SPENT);
});

test('a retry that overtakes the withdrawal is greeted too, with no wait', async () => {
  await loseReplyAndNetwork();
  tablet.network.plan(WITHDRAWAL, FATE.slowRequest(5 * SECOND));
  client.drainOutbox();
  const start = Date.now();
  expect(await tryPad()).toMatchObject({ outcome: 'ok', visitsLeft: 4 });
  expect(Date.now()).toBe(start);
  await expectInTheEnd(ONE_SPENT);
});

test('a visit that staff undo before its withdrawal arrives is given back once', async () => {
  await loseReplyAndNetwork();
  await club.ask('DELETE', `/visits/${(await club.visitsOf(ana))[0].id}`);
  await expectInTheEnd(UNTOUCHED);
});

test.each([
  ['at once', 0],
  ['the next day', DAY],
])('a last visit lost this way gives the greeting, not Renewal, %s', async (_when, later) => {
  const bea = await club.addMember({ firstName: 'Bea', visitsRemaining: 1 });
  await loseReplyAndNetwork(bea);
  jumpTo(Date.now() + later);
  expect(await tryPad(bea)).toMatchObject({ outcome: 'ok', visitsLeft: 0 });
  await expectInTheEnd({ balance: 0, visits: 1 }, bea);
});

describe('while the reply is on its way', () => {
  let screen, shown;
  beforeEach(async () => {
    screen = new AbortController();
    tablet.network.plan(CHECK_IN, FATE.slowReply(3 * SECOND));
    shown = submit(client, ana, screen.signal);
    await pass(SECOND);
    expect(await club.accountOf(ana)).toEqual(ONE_SPENT);
  });

  test('leaving the screen, by Back or the idle rule, withdraws the visit', async () => {
    screen.abort();
    expect(await finish(shown)).toEqual({ failure: 'cancelled' });
    await expectInTheEnd(UNTOUCHED);
  });

  test('a restart of the tablet withdraws the visit', async () => {
    client = await tablet.launch();
    await expectInTheEnd(UNTOUCHED);
  });

  test('a restart of both sides withdraws it too', async () => {
    await server.restart();
    client = await tablet.launch();
    await expectInTheEnd(UNTOUCHED);
  });

  test('a disk that stops taking writes still has the visit withdrawn', async () => {
    tablet.beforeDisk = (operation) => operation === 'write' && Promise.reject(new Error('full'));
    expect(await finish(shown)).toEqual({ failure: 'full' });
    await pass(SECOND);
    expect(await club.accountOf(ana)).toEqual(UNTOUCHED);
  });
});

test('a restart just after the greeting keeps the visit', async () => {
  await tryPad();
  client = await tablet.launch();
  await expectInTheEnd(ONE_SPENT);
});

test('a restarted server still refuses a request whose withdrawal came first', async () => {
  tablet.network.plan(CHECK_IN, FATE.slowRequest(20 * SECOND));
  await tryPad();
  await pass(SECOND);
  await server.restart();
  await expectInTheEnd(UNTOUCHED);
});

describe('two tablets, and one visit left', () => {
  let bea, other;
  beforeEach(async () => {
    bea = await club.addMember({ firstName: 'Bea', visitsRemaining: 1 });
    other = (await kioskTablet(club)).client;
  });

  test('send the number at once: one visit, and "already" from then on', async () => {
    const replies = await finish(Promise.all([submit(client, bea), submit(other, bea)]));
    expect(replies.map(({ outcome }) => outcome).sort()).toEqual(['already_today', 'ok']);
    expect(await tryPad(bea)).toMatchObject({ outcome: 'already_today' });
    await expectInTheEnd({ balance: 0, visits: 1 }, bea);
  });

  test('one’s late withdrawal leaves the visit that the other has confirmed', async () => {
    await loseReplyAndNetwork(bea);
    expect(await finish(submit(other, bea))).toMatchObject({ outcome: 'already_today' });
    await expectInTheEnd({ balance: 0, visits: 1 }, bea);
  });
});
