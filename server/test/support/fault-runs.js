// The fault runs that the tests do briefly and the benchmarks at length. Each throws on any loss.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { deviceOf, expectStatus, newNumber, openClub, PACKAGE, sendPayment } from './client.js';
import { spawnServer } from './processes.js';

const TABLETS = 8;
const START_BALANCE = 3;

/** A zone where it is now about midday, so that no run meets a midnight. */
export function middayZone() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

/**
 * One member's story, noting in `told` each write that the server acknowledged. A story that is
 * cut off is not resumed, so a write that was half done would show.
 */
async function liveStory(server, club, told) {
  const pays = told.kind === 'payment';
  const member = await club.addMember({ id: told.id, visitsRemaining: pays ? 0 : START_BALANCE });
  told.added = true;
  if (pays) {
    told.renewalId = (await club.startRenewal(member)).id;
    expectStatus(await sendPayment(server, told.renewalId), 204);
    told.visits = 1;
    return;
  }
  if (told.kind === 'sale') {
    await club.sell(member, { checkIn: true });
    told.visits = 1;
    return;
  }
  const attemptId = randomUUID();
  assert.equal((await club.checkIn(member, attemptId)).outcome, 'ok');
  if (told.kind === 'withdrawal') await club.withdraw(attemptId);
  told.visits = told.kind === 'withdrawal' ? 0 : 1;
}

async function auditStory(club, told) {
  if (!told.added && (await club.get(`/members/${told.id}`)).status === 404) return;
  const [balance, visits] = await club.account(told);
  const paid = told.renewalId && (await club.read(`/renewals/${told.renewalId}`)).status === 'paid';
  const bought = paid || (told.kind === 'sale' && visits > 0);
  const given = (told.kind === 'payment' ? 0 : START_BALANCE) + (bought ? PACKAGE.visits : 0);
  assert.equal(balance, given - visits, `balance against history: ${JSON.stringify(told)}`);
  const changes = (await club.history(told)).reduce((sum, { change }) => sum + change, 0);
  assert.equal(changes, balance, `entries against balance: ${JSON.stringify(told)}`);
  if (told.visits !== undefined) assert.equal(visits, told.visits, JSON.stringify(told));
}

async function inLanes(items, work) {
  const queue = [...items];
  const lane = async () => {
    while (queue.length > 0) await work(queue.pop());
  };
  await Promise.all(Array.from({ length: TABLETS }, lane));
}

/** Kills the server with SIGKILL `kills` times under load, then audits every member. */
export async function killRun(store, kills) {
  const KINDS = ['check-in', 'withdrawal', 'payment', 'sale'];
  let server = await spawnServer(store);
  const { token } = await openClub(server, { timeZone: middayZone() });
  const stories = [];
  try {
    for (let round = 0; round < kills; round += 1) {
      const target = server;
      const club = deviceOf(target, { token });
      let isKilled = false;
      let told = 0;
      let onLoad;
      const underLoad = new Promise((resolve) => (onLoad = resolve));
      const tablet = async () => {
        try {
          for (;;) {
            stories.push({ id: randomUUID(), kind: KINDS[stories.length % KINDS.length] });
            await liveStory(target, club, stories.at(-1));
            if ((told += 1) === 2 * TABLETS) onLoad();
          }
        } catch (error) {
          if (!isKilled || error instanceof assert.AssertionError) throw error;
        }
      };
      const tablets = Promise.all(Array.from({ length: TABLETS }, tablet));
      await Promise.race([underLoad, tablets]);
      await sleep((round * 7) % 40);
      isKilled = true;
      await Promise.all([target.stop('SIGKILL'), tablets]);
      server = await spawnServer(store);
    }
    const club = deviceOf(server, { token });
    await inLanes(stories, (told) => auditStory(club, told));
  } finally {
    await server.stop('SIGKILL');
  }
  const finished = stories.filter(({ visits }) => visits !== undefined).length;
  return { finished, cutOff: stories.length - finished };
}

async function raceOnce(servers, tablets) {
  const [club] = tablets;
  const everywhere = (act) => Promise.all([0, 1, 0, 1].map(act));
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

/** Starts two servers at the same moment on an empty database, and races them `rounds` times. */
export async function raceRun(store, rounds) {
  const starts = await Promise.allSettled([spawnServer(store), spawnServer(store)]);
  try {
    const servers = starts.map(({ value, reason }) => value ?? assert.fail(reason));
    const { token } = await openClub(servers[0], { timeZone: middayZone() });
    const tablets = servers.map((server) => deviceOf(server, { token }));
    await inLanes(Array(rounds), () => raceOnce(servers, tablets));
  } finally {
    await Promise.all(starts.map(({ value }) => value?.stop('SIGKILL')));
  }
}
