// Seeded random days at a club: two devices change two members' balances in every way there is.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { shiftDate } from '../../domain/calendar.js';
import { balanceOf } from '../../domain/membership.js';
import { clubToday, HOUR } from '../time.js';
import { CLUB, deviceOf, sendPayment, signIn } from './support/client.js';
import { clubTest } from './support/in-process.js';

const among = (items, pick) => items[pick % items.length];

/** Each resolves to a function that sends one write, and sends the very same one when called again. */
const ACTIONS = {
  checkIn({ member: { phoneE164 }, attempts }) {
    const attemptId = randomUUID();
    attempts.push(attemptId);
    return (device) => device.post('/kiosk/checkin', { phoneE164, attemptId });
  },
  withdraw({ attempts, pick }) {
    const id = among(attempts, pick) ?? randomUUID();
    return (device) => device.delete(`/kiosk/checkin/${id}`);
  },
  staffVisit({ member, pick }) {
    const body = { id: randomUUID(), date: shiftDate(clubToday(CLUB), -(pick % 3)) };
    return (device) => device.post(`/members/${member.id}/visits`, body);
  },
  sale({ member, pick }) {
    const body = {
      id: randomUUID(),
      method: 'cash',
      visits: 1 + (pick % 3),
      validityDays: 1 + (pick % 5),
      checkIn: pick % 2 === 0,
    };
    return (device) => device.post(`/members/${member.id}/sales`, body);
  },
  async edit({ club, member, pick }) {
    const expected = balanceOf(await club.read(`/members/${member.id}`));
    const body = { visitsRemaining: pick % 3, expected, changeId: randomUUID() };
    return (device) => device.put(`/members/${member.id}`, body);
  },
  async payment({ server, club, member }) {
    const { id = 'none' } = (await club.post('/renewals', { memberId: member.id })).body;
    return () => sendPayment(server, id);
  },
  async undo({ club, member, pick }) {
    const { visitId = randomUUID(), saleId } = among(await club.history(member), pick);
    const path = saleId ? `/sales/${saleId}?withVisit=${pick % 2 === 0}` : `/visits/${visitId}`;
    return (device) => device.delete(path);
  },
};

const anyWrite = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  who: fc.nat(1),
  pick: fc.nat(59),
});
const anyMoment = fc.record({
  writes: fc.array(anyWrite, { minLength: 1, maxLength: 3 }),
  hoursLater: fc.constantFrom(0, 0, 0, 9, 24),
});

async function expectSoundAccount(club, member) {
  const entries = (await club.history(member)).reverse();
  let total = 0;
  for (const { change, visitsLeft } of entries) {
    assert.equal((total += change), visitsLeft);
    assert.ok(visitsLeft >= 0);
  }
  const balance = balanceOf(await club.read(`/members/${member.id}`));
  assert.deepEqual(balance, { visitsRemaining: total, expiresOn: entries.at(-1).expiresOn });

  const visits = await club.visitsOf(member);
  assert.equal(new Set(visits.map(({ localDate }) => localDate)).size, visits.length);
  const netOf = (key, id) =>
    entries.reduce((sum, entry) => sum + (entry[key] === id ? entry.change : 0), 0);
  for (const { id } of visits) assert.equal(netOf('visitId', id), -1);
  for (const { visitId, visit, saleId, sale } of entries) {
    if (visitId && !visit) assert.equal(netOf('visitId', visitId), 0);
    if (sale?.undoneAt) assert.equal(netOf('saleId', saleId), 0);
  }
}

clubTest(
  'entries add up to the balance, whatever is repeated, lost or raced',
  { env: { RATE_LIMIT: '1000000' } },
  async (world) => {
    const { server, club, at } = world;
    const { refreshToken } = await signIn(server, club.operator.phoneE164);
    const secondDevice = async () =>
      deviceOf(server, (await server.post('/auth/refresh', { refreshToken })).body);

    async function play(moments) {
      const members = [
        await club.addMember({ visitsRemaining: 0 }),
        await club.addMember({ visitsRemaining: 2 }),
      ];
      const attempts = [];
      const accepted = [];
      for (const { writes, hoursLater } of moments) {
        await at(Date.now() + hoursLater * HOUR);
        const devices = [club, await secondDevice()];
        await Promise.all(
          writes.map(async ({ action, who, pick }) => {
            const send = await ACTIONS[action]({
              server,
              club,
              member: members[who],
              attempts,
              pick,
            });
            const statuses = (await Promise.all(devices.map(send))).map(({ status }) => status);
            for (const status of statuses) assert.match(`${status}`, /^(20.|404|409)$/, action);
            if (statuses.some((status) => status < 300)) accepted.push(send);
          }),
        );
      }

      // Every reply is now taken as lost, and each write is sent once more, days late.
      const histories = () => Promise.all(members.map(club.history));
      const before = await histories();
      for (const send of accepted) assert.ok((await send(club)).status < 500);
      assert.deepEqual(await histories(), before);
      for (const member of members) await expectSoundAccount(club, member);
    }
    await fc.assert(fc.asyncProperty(fc.array(anyMoment, { minLength: 6, maxLength: 12 }), play), {
      seed: 12,
      numRuns: 30,
    });
  },
);
