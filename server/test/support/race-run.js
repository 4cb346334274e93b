import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import {
  clientOf,
  deviceOf,
  expectStatus,
  newNumber,
  openClub,
  PACKAGE,
  sendPayment,
} from './client.js';
import { sampleLogo } from './images.js';
import { inLanes, middayZone } from './load.js';
import { spawnServer } from './processes.js';

const everywhere = (act) => Promise.all([0, 1, 0, 1].map(act));

async function raceBalances(servers, tablets) {
  const [club] = tablets;
  const welcomes = (answers) => answers.filter(({ outcome }) => outcome === 'ok').length;

  const lastVisit = await club.addMember({ visitsRemaining: 1 });
  assert.equal(welcomes(await everywhere((n) => tablets[n].checkIn(lastVisit, randomUUID()))), 1);
  assert.deepEqual(await club.account(lastVisit), [0, 1]);

  const withdrawn = await club.addMember({ visitsRemaining: 1 });
  const [attemptId, { phoneE164 }] = [randomUUID(), withdrawn];
  await everywhere((n) =>
    Promise.all([
      tablets[n].post('/kiosk/checkin', { phoneE164, attemptId }),
      tablets[1 - n].withdraw(attemptId),
    ]),
  );
  assert.deepEqual(await club.account(withdrawn), [1, 0]);

  const payer = await club.addMember({ visitsRemaining: 0 });
  const links = await everywhere((n) => tablets[n].startRenewal(payer));
  assert.equal(new Set(links.map(({ id }) => id)).size, 1);
  await everywhere(async (n) => {
    const [paid] = await Promise.all([
      sendPayment(servers[n], links[0].id),
      tablets[n].checkIn(payer),
    ]);
    expectStatus(paid, 204);
  });
  assert.deepEqual(await club.account(payer), [PACKAGE.visits - 1, 1]);

  const buyer = await club.addMember({ visitsRemaining: 0 });
  await club.startRenewal(buyer);
  const { id: requestId } = (await club.requests()).find(({ member }) => member?.id === buyer.id);
  const sales = await everywhere((n) =>
    tablets[n].post(`/members/${buyer.id}/sales`, {
      id: randomUUID(),
      method: 'cash',
      checkIn: true,
      requestId,
    }),
  );
  assert.deepEqual(await club.account(buyer), [PACKAGE.visits - 1, 1]);
  const { sale } = sales.find(({ status }) => status === 201).body;
  await everywhere((n) =>
    Promise.all([
      tablets[n].remove(`/sales/${sale.id}?withVisit=true`),
      tablets[n].remove(`/visits/${sale.visitId}`),
    ]),
  );
  assert.deepEqual(await club.account(buyer), [0, 0]);

  const twin = { firstName: 'Twin', phoneE164: newNumber() };
  const added = await everywhere((n) => tablets[n].post('/members', twin));
  assert.deepEqual(added.map(({ status }) => status).sort(), [201, 409, 409, 409]);
}

async function raceDesk(servers, tablets) {
  const [club] = tablets;
  const member = await club.addMember();
  const asked = async () =>
    (await club.requests()).filter((request) => request.member?.id === member.id);
  await everywhere((n) => tablets[n].leaveNumber(member));
  const [{ id: requestId }, ...others] = await asked();
  const [[{ visit }]] = await everywhere((n) =>
    Promise.all([
      tablets[n].addVisit(member),
      tablets[n].checkIn(member),
      tablets[n].remove(`/requests/${requestId}`),
    ]),
  );
  await everywhere(async (n, place) =>
    expectStatus(
      await tablets[n].post(`/visits/${visit.id}/${place < 2 ? 'close' : 'reopen'}`),
      200,
    ),
  );
  assert.deepEqual([others, await asked(), await club.account(member)], [[], [], [4, 1]]);

  const invite = await club.invite({ name: member.id });
  const paired = await everywhere((n) =>
    clientOf(servers[n]).post('/auth/pair', invite, {
      'x-forwarded-for': `fd00:${member.id.slice(-4)}:${member.id.slice(-8, -4)}::1`,
    }),
  );
  assert.deepEqual(paired.map(({ status }) => status).sort(), [200, 401, 401, 401]);
  const { id } = (await club.devices()).find(({ name }) => name === member.id);
  const session = paired.find(({ status }) => status === 200).body;
  const renewed = await everywhere(
    async (n) =>
      (
        await Promise.all([
          clientOf(servers[n]).post('/auth/refresh', session),
          tablets[n].remove(`/devices/${id}`),
          tablets[n].put('/club/logo', sampleLogo(2, 2)).then((reply) => expectStatus(reply, 204)),
        ])
      )[0].body,
  );
  for (const { token } of [session, ...renewed])
    expectStatus(await clientOf(servers[0], token).get('/club'), 401);
}

async function raceImports(tablets) {
  const file = Array.from({ length: 50 }, () => `Ana,${newNumber()}`).join('\n');
  const replies = await everywhere((n) => tablets[n].importFile('a.csv', file));
  assert.deepEqual(replies.map(({ body }) => body.added).sort(), [0, 0, 0, 50]);
}

/** Starts two servers at the same moment on an empty database, and races them `rounds` times. It throws if anything is doubled. */
export async function raceRun(store, rounds) {
  const starts = await Promise.allSettled(
    [1, 2].map(() => spawnServer({ ...store, TRUST_PROXY: '127.0.0.1' })),
  );
  try {
    const servers = starts.map(({ value, reason }) => value ?? assert.fail(reason));
    const { token } = await openClub(servers[0], { timeZone: middayZone() });
    const tablets = servers.map((server) => deviceOf(server, { token }));
    await inLanes(Array(rounds), () =>
      Promise.all([raceBalances(servers, tablets), raceDesk(servers, tablets)]),
    );
    await raceImports(tablets);
  } finally {
    await Promise.all(starts.map(({ value }) => value?.stop('SIGKILL')));
  }
}
