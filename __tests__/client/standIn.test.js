import { pinMatches } from '../../domain/pin.js';
import { realServerForEachTest } from '../../test-utils/realServer';
import { openSampleClub, PIN } from '../../test-utils/sampleClub';
import { newStandIn } from '../../test-utils/standIn';
import { DAY, jumpTo, startClock } from '../../test-utils/virtualTime';

const real = realServerForEachTest();
const errorOf = ({ status, data }) => [status, data.error];

describe.each([
  ['the stand-in', newStandIn],
  ['the real server', () => real],
])('%s', (_name, newServer) => {
  let server;
  let club;
  beforeEach(async () => {
    startClock();
    server = newServer();
    club = await openSampleClub(server);
  });

  test('signs an operator in by the code, and keeps the club', async () => {
    expect(club.session.club).toBeNull();
    expect(await club.ask('GET', '/club')).toEqual(club.settings);
    expect(club.settings).toMatchObject({ region: 'US', defaultWeeklyGoal: 3, idleTimeoutSec: 30 });
    expect(pinMatches(PIN, club.settings.kioskPinHash)).toBe(true);

    const guess = { phoneE164: club.operatorPhone, code: '000000' };
    expect(
      errorOf(await server.answer({ method: 'POST', url: '/auth/verify', data: guess })),
    ).toEqual([401, 'code_incorrect']);
  });

  test('adds, lists, edits and deletes members', async () => {
    const ana = await club.addMember();
    expect(await club.ask('GET', '/members')).toEqual({ members: [ana], nextCursor: null });
    await club.ask('PUT', `/members/${ana.id}`, { visitsRemaining: 9 });
    expect((await club.checkIn(ana)).visitsLeft).toBe(8);

    await club.ask('DELETE', `/members/${ana.id}`);
    expect(await club.checkIn(ana)).toEqual({ outcome: 'not_found' });
    expect((await club.ask('GET', '/visits/open')).visits).toEqual([]);
  });

  test('checks in once a day, lists today’s visits, and signs out', async () => {
    const ana = await club.addMember({ weeklyGoal: 2, expiresOn: '2027-02-05' });
    await club.checkIn(ana);
    jumpTo(Date.now() + DAY);
    const { visitId: id, ...greeting } = await club.checkIn(ana);
    const week = { weekCount: 2, weeklyGoal: 2 };
    const standing = {
      firstName: 'Ana',
      visitsLeft: 3,
      expiresOn: '2027-02-05',
      language: null,
      ...week,
    };
    expect(greeting).toEqual({
      outcome: 'ok',
      ...standing,
      lastInitial: 'M',
      localDate: '2027-01-07',
      weekDates: ['2027-01-06', '2027-01-07'],
      goalReached: true,
      streakWeeks: 1,
    });
    expect(await club.checkIn(ana)).toEqual({ outcome: 'already_today', ...standing });
    expect(await club.ask('GET', '/visits/open')).toEqual({
      date: '2027-01-07',
      dayEndsAt: '2027-01-08T06:00:00.000Z',
      visits: [{ id, firstName: 'Ana', lastInitial: 'M' }],
    });

    expect(await club.ask('POST', `/visits/${id}/close`, {})).toEqual({ id, status: 'closed' });
    expect((await club.ask('GET', '/visits/open')).visits).toEqual([]);
  });

  test('credits a renewal once', async () => {
    const ana = await club.addMember({ visitsRemaining: 0 });
    const { outcome, memberId } = await club.checkIn(ana);
    expect([outcome, memberId]).toEqual(['needs_renewal', ana.id]);
    const progress = ({ id }) => club.ask('GET', `/renewals/${id}`);

    const renewal = await club.ask('POST', '/renewals', { memberId });
    expect(renewal.package).toEqual(club.settings.package);
    await server.pay(renewal.id);
    await server.pay(renewal.id);
    expect(await progress(renewal)).toMatchObject({
      status: 'paid',
      welcome: { outcome: 'ok', firstName: 'Ana', visitsLeft: 9, expiresOn: '2027-02-05' },
    });
    expect(await club.checkIn(ana)).toMatchObject({ visitsLeft: 9, weekCount: 1 });
  });
});
