import assert from 'node:assert/strict';
import { HOUR, MINUTE } from '../time.js';
import { midnightSweeper } from '../visits/midnight.js';
import { expectStatus, openClub } from './support/client.js';
import { clubTest, WEDNESDAY } from './support/in-process.js';

const arrive = async (club, fields) => {
  const member = await club.addMember(fields);
  return { ...member, visitId: (await club.checkIn(member)).visitId };
};

const close = async (club, { visitId }, body) =>
  expectStatus(await club.post(`/visits/${visitId}/close`, body), 200).status;

const openIds = async (club) => (await club.read('/visits/open')).visits.map(({ id }) => id);

clubTest('the list is first names and initials, sorted as people expect', async ({ club }) => {
  const arrivals = [
    ['Zoe', '', ''],
    ['Maria', 'Gomes', 'G'],
    ['Élise', 'Ñu', 'Ñ'],
    ['Maria', 'Garcia', 'G'],
    ['ana', '👩‍👩‍👧 Club', '👩‍👩‍👧'],
    ['Maria', 'abad', 'A'],
    ['Álvaro', 'Ruiz', 'R'],
  ];
  const tiles = [];
  for (const [firstName, lastName, lastInitial] of arrivals) {
    tiles.push({
      id: (await arrive(club, { firstName, lastName })).visitId,
      firstName,
      lastInitial,
    });
  }
  assert.deepEqual(await club.read('/visits/open'), {
    date: '2027-01-06',
    dayEndsAt: '2027-01-07T06:00:00.000Z',
    visits: [6, 4, 2, 5, 1, 3, 0].map((arrival) => tiles[arrival]),
  });
});

clubTest('a poll is a 304 until the list, a name or the date changes', async ({ club, at }) => {
  let tag = (await club.get('/visits/open')).headers.get('etag');
  let member;
  for (const change of [
    () => at('2027-01-07T15:00Z'),
    async () => (member = await arrive(club)),
    () => club.put(`/members/${member.id}`, { firstName: 'Anna' }),
    () => close(club, member),
  ]) {
    assert.equal(
      expectStatus(await club.get('/visits/open', { 'if-none-match': `W/${tag}` }), 304),
      '',
    );
    await change();
    const reply = await club.get('/visits/open', { 'if-none-match': tag });
    expectStatus(reply, 200);
    tag = reply.headers.get('etag');
  }
});

clubTest("a sign-out keeps the tap's time, between the start and now", async ({ club, clock }) => {
  const NOW = '2027-01-06T15:30:00.000Z';
  for (const [at, signedOutAt] of [
    ['2027-01-06T09:10:00-06:00', '2027-01-06T15:10:00.000Z'],
    ['2020-01-01T00:00:00Z', WEDNESDAY],
    ['2030-01-01T00:00:00Z', NOW],
    [undefined, NOW],
  ]) {
    clock.set(WEDNESDAY);
    const member = await arrive(club);
    clock.set(NOW);
    assert.equal(await close(club, member, at && { at }), 'closed');
    clock.pass(MINUTE);
    assert.equal(await close(club, member), 'closed');
    assert.equal((await club.visitsOf(member))[0].signedOutAt, signedOutAt);
    assert.equal((await club.checkIn(member)).outcome, 'already_today');
  }
});

clubTest("today's two counts agree with the list through deletions", async ({ club }) => {
  const members = [];
  for (const firstName of ['Stays', 'Leaves', 'Left', 'Deleted']) {
    members.push(await arrive(club, { firstName }));
  }
  for (const member of members.slice(1, 3)) await close(club, member);
  for (const { id } of members.slice(2)) await club.delete(`/members/${id}`);

  const { count, openCount, visits } = await club.read('/visits/today');
  assert.deepEqual([count, openCount], [3, 1]);
  assert.deepEqual(await openIds(club), [members[0].visitId]);
  assert.deepEqual(
    visits.map(({ firstName, lastName, status }) => [firstName, lastName, status]),
    [
      [null, null, 'closed'],
      ['Leaves', 'Martins', 'closed'],
      ['Stays', 'Martins', 'open'],
    ],
  );
});

clubTest(
  'the list empties at midnight in Santiago, on a day with no 00:00',
  { fields: { timeZone: 'America/Santiago' }, start: '2027-09-04T23:59:59-04:00' },
  async ({ club, clock }) => {
    const member = await arrive(club);
    assert.equal((await club.read('/visits/open')).dayEndsAt, '2027-09-05T04:00:00.000Z');
    clock.pass(1000);
    assert.deepEqual(await club.read('/visits/open'), {
      date: '2027-09-05',
      dayEndsAt: '2027-09-06T03:00:00.000Z',
      visits: [],
    });
    const [{ status, signedOutAt }] = await club.visitsOf(member);
    assert.deepEqual([status, signedOutAt], ['autoClosed', null]);
  },
);

clubTest(
  "a tap from 23:58 that arrives at 08:05 closes that visit, and leaves today's open",
  async ({ club, at }) => {
    const member = await arrive(club);
    await at('2027-01-07T08:00-06:00');
    const today = await club.checkIn(member);
    await at('2027-01-07T08:05-06:00');
    for (const body of [undefined, { at: '2027-01-07T00:01:00-06:00' }]) {
      assert.equal(await close(club, member, body), 'autoClosed');
    }
    assert.equal(await close(club, member, { at: '2027-01-06T23:58:00-06:00' }), 'closed');
    assert.deepEqual(await openIds(club), [today.visitId]);
    assert.equal((await club.visitsOf(member))[1].signedOutAt, '2027-01-07T05:58:00.000Z');
  },
);

clubTest(
  'the sweep stores autoClosed in each zone, a day after its own midnight',
  async (world) => {
    const { server, club, clock } = world;
    await arrive(club);
    await arrive(await openClub(server, { timeZone: 'Europe/Lisbon' }));
    const sweep = midnightSweeper(server.app.database);
    for (const [hours, expected] of [
      [0, ['open', 'open']],
      [24, ['open', 'open']],
      [9, ['open', 'autoClosed']],
      [6, ['autoClosed', 'autoClosed']],
    ]) {
      clock.pass(hours * HOUR);
      await sweep();
      const rows = await server.db.selectFrom('visits').select('status').orderBy('id').execute();
      assert.deepEqual(
        rows.map(({ status }) => status),
        expected,
      );
    }
  },
);

const reopen = async (club, { visitId }, body) =>
  expectStatus(await club.post(`/visits/${visitId}/reopen`, body), 200).status;

clubTest("only today's closed visit opens again", async ({ club, at }) => {
  const member = await arrive(club);
  await close(club, member);
  assert.deepEqual([await reopen(club, member), await reopen(club, member)], ['open', 'open']);
  assert.deepEqual(
    [await openIds(club), (await club.visitsOf(member))[0].signedOutAt],
    [[member.visitId], null],
  );
  await close(club, member);
  await at('2027-01-07T15:00Z');
  assert.equal(await reopen(club, member), 'closed');
});

clubTest('late copies of a sign-out and of its undo change nothing', async ({ club }) => {
  const member = await arrive(club);
  const wrongTap = { at: WEDNESDAY };
  await reopen(club, member, wrongTap);
  assert.equal(await close(club, member, wrongTap), 'open');
  assert.equal(await close(club, member, { at: '2027-01-06T15:00:05Z' }), 'closed');
  assert.equal(await reopen(club, member, wrongTap), 'closed');
});
