import fc from 'fast-check';
import { PACKAGE } from '../../server/test/support/client.js';
import { submit } from '../../test-utils/memberAtPad';
import { anyDelay, anyFate, fateOf } from '../../test-utils/randomFaults';
import { realServerForEachTest } from '../../test-utils/realServer';
import { openSampleClub } from '../../test-utils/sampleClub';
import { kioskTablet } from '../../test-utils/tablet';
import { DAY, finish, jumpTo, pass, SECOND, sleep, startClock } from '../../test-utils/virtualTime';

const SCHEDULES = 1000;
const server = realServerForEachTest();

const anyTry = fc.record({
  tablet: fc.nat(1),
  member: fc.nat(1),
  fates: fc.array(anyFate, { maxLength: 4 }),
  interruption: fc.oneof(
    { weight: 60, arbitrary: fc.constant(null) },
    { weight: 20, arbitrary: fc.constant('back') },
    { weight: 15, arbitrary: fc.constant('tabletRestart') },
    { weight: 2, arbitrary: fc.constant('serverRestart') },
  ),
  interruptedAfter: anyDelay,
  paysIfAsked: fc.boolean(),
  pauseAfter: anyDelay,
  isLastOfDay: fc.nat(7).map((n) => n === 7),
});

const anySchedule = fc.record({
  balances: fc.tuple(fc.nat(2), fc.nat(2)),
  diskMs: fc.nat(20),
  tries: fc.array(anyTry, { minLength: 1, maxLength: 4 }),
});

test(`${SCHEDULES} random schedules charge each member for just the visits that they were shown`, async () => {
  startClock();
  const club = await openSampleClub(server);
  const devices = [await kioskTablet(club), await kioskTablet(club)];
  const seen = new Set();

  /** Resolves to what the member saw. */
  async function tryPad(device, member, { fates, interruption, interruptedAfter }) {
    device.tablet.network.plan('', ...fates.map(fateOf));
    const screen = new AbortController();
    let shown = { failure: 'restart' };
    const answered = submit(device.client, member, screen.signal).then((reply) => (shown = reply));
    if (interruption) await finish(Promise.race([answered, sleep(interruptedAfter)]));
    if (interruption === 'back') screen.abort();
    if (interruption === 'serverRestart') await server.restart();
    if (interruption === 'tabletRestart') device.client = await device.tablet.launch();
    else await finish(answered);
    seen.add(shown.outcome ?? shown.failure).add(interruption);
    return shown;
  }

  async function renew(member) {
    const { status, data } = await club.call('POST', '/renewals', { memberId: member.id });
    // A withdrawal that has landed meanwhile may have made the renewal needless.
    if (status === 409) return;
    await server.pay(data.id);
    member.credits += PACKAGE.visits;
    member.shown.push((await club.ask('GET', `/renewals/${data.id}`)).welcome);
  }

  async function calmDown() {
    devices.forEach(({ tablet }) => tablet.network.recover());
    await pass(30 * SECOND);
    for (const { client } of devices) {
      await finish(client.drainOutbox());
      expect(await finish(client.readOutbox())).toEqual([]);
    }
  }

  async function expectFairAccount(member) {
    const visits = await club.visitsOf(member);
    const { visitsRemaining } = await club.ask('GET', `/members/${member.id}`);
    const welcomes = member.shown.filter(({ outcome }) => outcome === 'ok');
    const admitted = member.shown.filter(({ outcome }) =>
      ['ok', 'already_today'].includes(outcome),
    );

    expect(visits.map(({ id }) => id)).toEqual(
      expect.arrayContaining(welcomes.map(({ visitId }) => visitId)),
    );
    // A day with a visit is a day when they were told so, and the other way round.
    expect(new Set(visits.map(({ localDate }) => localDate))).toEqual(
      new Set(admitted.map(({ localDate }) => localDate)),
    );
    expect(visitsRemaining).toBe(member.visitsRemaining + member.credits - visits.length);
  }

  async function play({ balances, diskMs, tries }) {
    // Every try of one day ends long before its midnight.
    const morning = () => jumpTo(Math.floor(Date.now() / DAY + 1) * DAY + 0.625 * DAY);
    morning();
    devices.forEach(({ tablet }) => (tablet.beforeDisk = () => diskMs && sleep(diskMs)));
    const members = [];
    for (const step of tries) {
      members[step.member] ??= {
        ...(await club.addMember({ visitsRemaining: balances[step.member] })),
        credits: 0,
        shown: [],
      };
      const member = members[step.member];
      const shown = await tryPad(devices[step.tablet], member, step);
      member.shown.push({ localDate: new Date().toISOString().slice(0, 10), ...shown });
      if (shown.outcome === 'needs_renewal' && step.paysIfAsked) await renew(member);
      await pass(step.pauseAfter);
      if (step.isLastOfDay) morning();
    }
    await calmDown();
    for (const member of members.filter(Boolean)) await expectFairAccount(member);
  }

  await fc.assert(fc.asyncProperty(anySchedule, play), {
    seed: 20270106,
    numRuns: SCHEDULES,
    endOnFailure: true,
  });
  expect([...seen]).toEqual(
    expect.arrayContaining([
      ...['ok', 'already_today', 'needs_renewal'],
      ...['unreachable', 'server', 'cancelled', 'restart', 'serverRestart'],
    ]),
  );
}, 300_000);
