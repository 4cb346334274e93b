import { randomUUID } from 'node:crypto';
import { pinMatches } from '../../domain/pin.js';
import { realServerForEachTest } from '../../test-utils/realServer';
import { openSampleClub, PIN, signInOperator } from '../../test-utils/sampleClub';
import { newStandIn } from '../../test-utils/standIn';
import { DAY, jumpTo, MINUTE, startClock } from '../../test-utils/virtualTime';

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

  test('signs operators in and out, and locks a code at the fifth miss', async () => {
    const post = (url, data) => server.answer({ method: 'POST', url, data });
    const newcomer = await signInOperator(server);
    expect(newcomer.session.club).toBeNull();
    expect(errorOf(await newcomer.call('GET', '/club'))).toEqual([404, 'no_club']);
    expect(club.settings).toMatchObject({ region: 'US', defaultWeeklyGoal: 3, idleTimeoutSec: 30 });
    expect(pinMatches(PIN, club.settings.kioskPinHash)).toBe(true);

    const phoneE164 = club.operatorPhone;
    await post('/auth/code', { phoneE164 });
    const code = (await server.codeFor(phoneE164)) === '000000' ? '111111' : '000000';
    const statuses = [];
    while (statuses.length < 5)
      statuses.push((await post('/auth/verify', { phoneE164, code })).status);
    expect(statuses).toEqual([401, 401, 401, 401, 429]);

    await post('/auth/signout', club.session);
    expect(errorOf(await club.call('GET', '/club'))).toEqual([401, 'unauthorized']);
    expect(errorOf(await post('/auth/refresh', club.session))).toEqual([401, 'session_expired']);
  });

  test('keeps members: search, pages, a taken number, a stale balance, deletion', async () => {
    const zoe = await club.addMember({ firstName: 'Zoë' });
    const ana = await club.addMember();
    const list = (query) => club.ask('GET', `/members?${query}`);
    const { members, nextCursor } = await list('limit=1');
    expect(members).toEqual([ana]);
    expect(await list(`cursor=${nextCursor}`)).toEqual({ members: [zoe], nextCursor: null });
    expect((await list('search=zoe')).members).toEqual([zoe]);

    const edit = async (data) => errorOf(await club.call('PUT', `/members/${ana.id}`, data));
    expect(await edit({ phoneE164: zoe.phoneE164 })).toEqual([409, 'phone_taken']);
    await club.checkIn(ana);
    const stale = { visitsRemaining: 9, expected: { visitsRemaining: 5, expiresOn: null } };
    expect(await edit(stale)).toEqual([409, 'balance_changed']);

    await club.ask('DELETE', `/members/${ana.id}`);
    expect(await club.checkIn(ana)).toEqual({ outcome: 'not_found' });
    expect((await club.ask('GET', '/visits/open')).visits).toEqual([]);
  });

  test('checks in once a day, lists, signs out, and closes the day', async () => {
    const ana = await club.addMember({ weeklyGoal: 2, expiresOn: '2027-02-05' });
    await club.checkIn(ana);
    jumpTo(Date.now() + DAY);
    const { visitId: id, ...welcome } = await club.checkIn(ana);
    const week = { weekCount: 2, weeklyGoal: 2 };
    const standing = { firstName: 'Ana', visitsLeft: 3, expiresOn: '2027-02-05', ...week };
    expect(welcome).toEqual({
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
    expect(await club.ask('GET', '/visits/today')).toMatchObject({ count: 1, openCount: 0 });
    expect((await club.visitsOf(ana)).map(({ status }) => status)).toEqual([
      'closed',
      'autoClosed',
    ]);
  });

  test('repeats an attempt’s answer, and gives a withdrawn visit back', async () => {
    const ana = await club.addMember();
    const attemptId = randomUUID();
    expect(await club.checkIn(ana, attemptId)).toEqual(await club.checkIn(ana, attemptId));
    await club.ask('DELETE', `/kiosk/checkin/${attemptId}`);
    await expect(club.checkIn(ana, attemptId)).rejects.toThrow('attempt_withdrawn');
    expect(await club.accountOf(ana)).toEqual({ balance: 5, visits: 0 });
  });

  test('credits a renewal once, and lets an unpaid one expire', async () => {
    const ana = await club.addMember({ visitsRemaining: 0 });
    const { outcome, memberId } = await club.checkIn(ana);
    expect([outcome, memberId]).toEqual(['needs_renewal', ana.id]);
    const progress = ({ id }) => club.ask('GET', `/renewals/${id}`);
    const unpaid = await club.ask('POST', '/renewals', { memberId });
    jumpTo(Date.now() + 15 * MINUTE);
    expect(await progress(unpaid)).toEqual({ id: unpaid.id, status: 'expired', welcome: null });

    const renewal = await club.ask('POST', '/renewals', { memberId });
    expect(renewal.package).toEqual(club.settings.package);
    await server.pay(renewal.id);
    await server.pay(renewal.id);
    expect(await progress(renewal)).toMatchObject({
      status: 'paid',
      welcome: { outcome: 'ok', firstName: 'Ana', visitsLeft: 9, expiresOn: '2027-02-05' },
    });
    expect(await club.accountOf(ana)).toEqual({ balance: 9, visits: 1 });
  });
});
