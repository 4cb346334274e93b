import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { backupFolder, databaseFile } from '../db/data-folder.js';
import { MIGRATIONS } from '../db/migrate.js';
import { deviceOf, expectError, expectStatus, sendPayment } from './support/client.js';
import { onEachEngine, SQLITE } from './support/engines.js';
import { fixtureFile, loadFixture, using } from './support/fixtures.js';
import { everythingIn, holdClock, startServer } from './support/in-process.js';

const addTable = (trx) => sql`create table later (a integer)`.execute(trx);

/** `actual` without the fields that later releases have added to `known`. */
function knownPart(actual, known) {
  if (Array.isArray(actual)) return actual.map((item, place) => knownPart(item, known[place]));
  if (actual?.constructor !== Object || !known) return actual;
  return Object.fromEntries(
    Object.keys(known).map((key) => [key, knownPart(actual[key], known[key])]),
  );
}

/** Serves a fixture, and checks that its session still gets the replies that it got when it was made. */
async function openFixture(t, store, format) {
  const known = JSON.parse(readFileSync(fixtureFile(format, 'json')));
  holdClock(t, known.now);
  const server = await startServer(t, store);
  const { refreshToken } = known;
  const club = deviceOf(
    server,
    expectStatus(await server.post('/auth/refresh', { refreshToken }), 200),
  );
  for (const [url, reply] of Object.entries(known.replies)) {
    assert.deepEqual(knownPart(await club.read(url), reply), reply, url);
  }
  return { server, club, known };
}

onEachEngine(
  'a format 1 database opens, with its sessions, attempts and links',
  async (t, store) => {
    await loadFixture(store);
    const { server, club, known } = await openFixture(t, store, 1);
    assert.deepEqual(
      knownPart(await club.checkIn(known.visitor, known.attemptId), known.welcome),
      known.welcome,
    );
    await club.withdraw(known.attemptId);
    assert.deepEqual(await club.account(known.visitor), [4, 1]);
    for (const { renewalId, id } of known.payers) {
      expectStatus(await sendPayment(server, renewalId), 204);
      assert.deepEqual(await club.account({ id }), [9, 1]);
    }
  },
);

onEachEngine(
  'its members get an opening entry, and their earlier visits can be undone',
  async (t, store) => {
    await loadFixture(store);
    const { club, known } = await openFixture(t, store, 1);
    const { visitor } = known;
    await club.addVisit(visitor, { date: '2027-01-01' });
    const { visits } = await club.read(`/members/${visitor.id}/visits?beforeHistory=true`);
    assert.deepEqual(
      visits.map(({ localDate }) => localDate),
      ['2027-01-06', '2027-01-05'],
    );

    for (const { id } of [visits[1], visits[1]]) await club.remove(`/visits/${id}`);
    const entries = (await club.history(visitor)).map(({ kind, change, visitsLeft }) => [
      kind,
      change,
      visitsLeft,
    ]);
    assert.deepEqual(entries, [
      ['undo', 1, 3],
      ['visit', -1, 2],
      ['opening', 3, 3],
    ]);
    const { sales } = await club.read('/visits/today');
    assert.deepEqual(sales, [{ method: 'online', currency: 'USD', count: 1, amountMinor: 4500 }]);
  },
);

onEachEngine('of a member’s two pending links, the upgrade keeps the newer', async (t, store) => {
  await loadFixture(store);
  await using(store, MIGRATIONS.slice(0, 1), async (db) => {
    const link = await db
      .selectFrom('renewals')
      .selectAll()
      .where('status', '=', 'pending')
      .executeTakeFirst();
    await db
      .insertInto('renewals')
      .values({ ...link, id: '00-older', secret: 'older' })
      .execute();
  });
  const { club, known } = await openFixture(t, store, 1);
  assert.equal((await club.read('/renewals/00-older')).status, 'expired');
  assert.equal((await club.read(`/renewals/${known.payers[1].renewalId}`)).status, 'pending');
});

onEachEngine(
  'an attempt that format 1 stored in capitals can still be withdrawn',
  async (t, store) => {
    await loadFixture(store);
    await using(store, MIGRATIONS.slice(0, 1), (db) =>
      sql`update attempts set "id" = upper("id")`.execute(db),
    );
    const { club, known } = await openFixture(t, store, 1);
    await club.withdraw(known.attemptId.toUpperCase());
    assert.deepEqual(await club.account(known.visitor), [4, 1]);
  },
);

onEachEngine(
  'a format 2 database opens, with its devices, codes, sales and links',
  async (t, store) => {
    await loadFixture(store, 2);
    const { server, club, known } = await openFixture(t, store, 2);
    const tablet = deviceOf(server, { token: known.staffToken });
    expectError(await tablet.get('/devices'), 403, 'forbidden');
    const refusal = await server.post('/auth/refresh', { refreshToken: known.removedRefreshToken });
    assert.equal(expectError(refusal, 401, 'session_expired').removed, true);
    expectStatus(await server.post('/auth/pair', { code: known.pairingCode }), 200);

    await tablet.withdraw(known.attemptId);
    await tablet.sell({ id: known.buyerId }, { id: known.saleId, checkIn: true });
    expectStatus(await sendPayment(server, known.renewalId), 204);
    const accounts = [known.visitorId, known.buyerId, known.payerId].map((id) =>
      club.account({ id }),
    );
    assert.deepEqual(await Promise.all(accounts), [
      [4, 1],
      [9, 1],
      [9, 1],
    ]);
  },
);

onEachEngine('a migration that fails leaves the database as it was', async (t, store) => {
  await loadFixture(store);
  const before = await using(store, MIGRATIONS, everythingIn);
  const breakHalfway = async (trx) => {
    await trx.updateTable('members').set({ visitsRemaining: 0 }).execute();
    throw new Error('halfway');
  };
  await assert.rejects(using(store, [...MIGRATIONS, addTable, breakHalfway]), /halfway/);
  assert.equal(await using(store, MIGRATIONS, everythingIn), before);
});

onEachEngine('a database from a newer release is refused', async (t, store) => {
  await using(store, [...MIGRATIONS, addTable]);
  await assert.rejects(using(store, MIGRATIONS), /from a newer release of club-kiosk/);
});

test('SQLite is copied before it is upgraded', async () => {
  const store = await SQLITE.newStore();
  await loadFixture(store);
  await using(store, [...MIGRATIONS, addTable]);
  const folder = backupFolder(store.DATA_DIR);
  assert.deepEqual(readdirSync(folder), ['format-1-before-upgrade.sqlite']);
  const copy = new Database(readFileSync(path.join(folder, readdirSync(folder)[0])));
  assert.deepEqual(copy.prepare('select format from formats').pluck().all(), [1]);
});

test('a server waits for another that is creating the same SQLite file', async () => {
  const store = await SQLITE.newStore();
  const other = new Database(databaseFile(store.DATA_DIR)).exec('begin immediate');
  const [tables] = await Promise.all([
    using(store, MIGRATIONS, everythingIn),
    sleep(200).then(() => other.close()),
  ]);
  assert.match(tables, /^members$/m);
});
