import assert from 'node:assert/strict';
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { readConfig } from '../config.js';
import { backupFolder, databaseFile } from '../db/data-folder.js';
import { MIGRATIONS } from '../db/migrate.js';
import { openDatabase } from '../db/open.js';
import { deviceOf, expectStatus, sendPayment } from './support/client.js';
import { onEachEngine, SQLITE } from './support/engines.js';
import { everythingIn, holdClock, startServer } from './support/in-process.js';

// Made by the first release, with made-up members. Never regenerate it: every release must open it.
const FIXTURE = new URL('fixtures/format-1.sqlite', import.meta.url);
const KNOWN = JSON.parse(readFileSync(new URL('fixtures/format-1.json', import.meta.url)));

async function using(store, migrations, work = () => {}) {
  const { db, close } = await openDatabase(readConfig(store), migrations);
  try {
    return await work(db);
  } finally {
    await close();
  }
}

const addTable = (trx) => sql`create table later (a integer)`.execute(trx);

/** On PostgreSQL, the fixture's rows go into the tables of the first migration. */
async function loadFixture(store) {
  if (store.DATA_DIR) return copyFileSync(FIXTURE, databaseFile(store.DATA_DIR));
  const fixture = new Database(readFileSync(FIXTURE));
  const tables = fixture
    .prepare("select name from sqlite_master where type = 'table'")
    .pluck()
    .all();
  return using(store, MIGRATIONS.slice(0, 1), async (db) => {
    for (const table of tables.filter((name) => name !== 'formats')) {
      await db
        .insertInto(table)
        .values(fixture.prepare(`select * from ${table}`).all())
        .execute();
    }
  });
}

onEachEngine('a first-format database opens, with its sessions and history', async (t, store) => {
  holdClock(t, KNOWN.now);
  await loadFixture(store);
  const server = await startServer(t, store);
  const { refreshToken } = KNOWN;
  const club = deviceOf(
    server,
    expectStatus(await server.post('/auth/refresh', { refreshToken }), 200),
  );
  for (const [url, reply] of Object.entries(KNOWN.replies)) {
    assert.deepEqual(await club.read(url), reply, url);
  }

  assert.deepEqual(await club.checkIn(KNOWN.visitor, KNOWN.attemptId), KNOWN.welcome);
  await club.withdraw(KNOWN.attemptId);
  assert.deepEqual(await club.account(KNOWN.visitor), [4, 1]);
  for (const { renewalId, id } of KNOWN.payers) {
    expectStatus(await sendPayment(server, renewalId), 204);
    assert.deepEqual(await club.account({ id }), [9, 1]);
  }
});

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
