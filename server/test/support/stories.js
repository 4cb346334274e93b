// What a club does, a write at a time. A story's `steps` are each `[act, state]`, where `state` is what
// `observe` must find once that write is acknowledged. Before the first it finds null.
import { randomUUID } from 'node:crypto';
import { clientOf, deviceOf, expectStatus, newNumber, sendPayment } from './client.js';

/** A member's state is their balance, the sum of their entries, each visit's status and each request's kind. */
function memberStory(visitsRemaining, laterSteps) {
  return () => {
    const member = { id: randomUUID(), phoneE164: newNumber(), visitsRemaining };
    const told = { member, attemptId: randomUUID() };
    const keeping = ([act, balance, ...rest]) => [
      async (club, server) => Object.assign(told, await act(club, told, server)),
      [balance, balance, ...rest],
    ];
    return {
      steps: [[(club) => club.addMember(member), visitsRemaining], ...laterSteps].map(keeping),
      async observe(club, { requests }) {
        const { status, body } = await club.get(`/members/${member.id}`);
        if (status === 404) return null;
        return [
          body.visitsRemaining,
          (await club.history(member)).reduce((sum, { change }) => sum + change, 0),
          ...(await club.visitsOf(member)).map((visit) => visit.status),
          ...requests.filter((request) => request.member?.id === member.id).map(({ kind }) => kind),
        ];
      },
    };
  };
}

const checkIn = (club, { member, attemptId }) => club.checkIn(member, attemptId);
const toVisit =
  (action) =>
  async (club, { visitId }) =>
    expectStatus(await club.post(`/visits/${visitId}/${action}`), 200);

function deviceStory() {
  const name = randomUUID();
  const told = {};
  const find = (devices) => devices.find((device) => device.name.startsWith(name));
  const pathOf = async (club) => `/devices/${find(await club.devices()).id}`;
  async function pair(club, server) {
    told.session = expectStatus(
      await clientOf(server).post('/auth/pair', await club.invite({ name })),
      200,
    );
  }
  return {
    steps: [
      [pair, [name, 0]],
      [
        async (club, server) =>
          expectStatus(await deviceOf(server, told.session).post('/heartbeat', { unsent: 2 }), 200),
        [name, 2],
      ],
      [
        async (club) => expectStatus(await club.put(await pathOf(club), { name: `${name}!` }), 200),
        [`${name}!`, 2],
      ],
      [async (club) => club.remove(await pathOf(club)), 401],
    ],
    async observe(club, { devices, server }) {
      const device = find(devices);
      if (device) return [device.name, device.unsent ?? 0];
      return told.session ? (await deviceOf(server, told.session).get('/club')).status : null;
    },
  };
}

export function importStory() {
  const name = randomUUID().replace(/[\d-]/g, (sign) => 'ghijklmnop'[sign] ?? '');
  const file = ['Name,Phone', ...Array.from({ length: 20 }, () => `${name},${newNumber()}`)].join(
    '\n',
  );
  return {
    steps: [[async (club) => expectStatus(await club.importFile('a.csv', file), 200), 20]],
    observe: async (club) => (await club.read(`/members?search=${name}`)).members.length || null,
  };
}

export const STORIES = [
  memberStory(3, [
    [checkIn, 2, 'open'],
    [toVisit('close'), 2, 'closed'],
    [toVisit('reopen'), 2, 'open'],
  ]),
  memberStory(3, [
    [checkIn, 2, 'open'],
    [(club, { attemptId }) => club.withdraw(attemptId), 3],
  ]),
  memberStory(0, [
    [(club, { member }) => club.startRenewal(member), 0, 'renewal'],
    [async (club, { id }, server) => expectStatus(await sendPayment(server, id), 204), 9, 'open'],
  ]),
  memberStory(3, [
    [(club, { member }) => club.sell(member, { checkIn: true }), 12, 'open'],
    [(club, { sale }) => club.remove(`/sales/${sale.id}?withVisit=true`), 3],
  ]),
  memberStory(3, [
    [(club, { member }) => club.leaveNumber(member), 3, 'missed'],
    [(club, { member }) => club.addVisit(member), 2, 'open'],
    [(club, { visit }) => club.remove(`/visits/${visit.id}`), 3],
  ]),
  memberStory(3, [
    [(club, { member, attemptId }) => club.leaveNumber(member, { id: attemptId }), 3, 'missed'],
    [(club, { attemptId }) => club.remove(`/requests/${attemptId}`), 3],
    [(club, { member }) => club.edit(member, { visitsRemaining: 7, changeId: randomUUID() }), 7],
  ]),
  deviceStory,
];
