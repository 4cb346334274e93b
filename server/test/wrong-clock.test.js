import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { listBackups } from '../backups/shelf.js';
import { backupFolder, createPrivateFile } from '../db/data-folder.js';
import { checkStatus } from '../status.js';
import { DAY, HOUR } from '../time.js';
import { expectError, newNumber, signIn } from './support/client.js';
import { clubTest, everythingIn, keepHouse, WEDNESDAY } from './support/in-process.js';

const withoutNotes = async (server) =>
  (await everythingIn(server.db)).replace(/^\{"name":.*"value":.*\n?/gm, '').trim();

clubTest(
  'a clock that is a year ahead deletes nothing, unless it stays so for a week',
  async ({ server, store, club, clock }) => {
    const [ana, attemptId] = [await club.addMember(), randomUUID()];
    await club.checkIn(ana, attemptId);
    await club.leaveNumber({ phoneE164: newNumber() });
    await club.startRenewal(await club.addMember({ visitsRemaining: 0 }));
    await keepHouse(server);
    const backups = async () =>
      store.DATA_DIR
        ? (await listBackups(server.config)).filter(({ date }) => date < '2028').length
        : 0;
    for (let day = 10; store.DATA_DIR && day < 30; day += 1)
      createPrivateFile(path.join(backupFolder(store.DATA_DIR), `daily-2026-12-${day}.sqlite`));
    const before = [await withoutNotes(server), await backups()];

    for (const jump of [365 * DAY, 3 * DAY]) {
      clock.pass(jump);
      await keepHouse(server);
    }
    assert.match((await checkStatus(server.config)).lines.join('\n'), /^Clock +PROBLEM/m);
    clock.set(WEDNESDAY);
    assert.deepEqual([await withoutNotes(server), await backups()], before);
    await keepHouse(server);
    assert.equal((await club.read('/visits/open')).visits.length, 1);

    for (const jump of [365 * DAY, 7 * DAY]) {
      clock.pass(jump);
      await keepHouse(server);
    }
    assert.ok(!(await everythingIn(server.db)).includes(attemptId));
  },
);

clubTest(
  'what was asked while the clock was fast holds nothing up afterwards',
  { env: { RATE_LIMIT: '2' } },
  async ({ server, club, clock, at }) => {
    await at(Date.now() + 5 * HOUR);
    for (let count = 0; count < 5; count += 1) await signIn(server, club.operator.phoneE164);
    for (let count = 0; count < 2; count += 1) await club.read('/club');
    expectError(await club.get('/club'), 429, 'rate_limited');
    clock.set(Date.parse(WEDNESDAY) + HOUR);
    await signIn(server, club.operator.phoneE164);
    await club.read('/club');
  },
);
