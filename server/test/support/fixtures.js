import { copyFileSync, readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { readConfig } from '../../config.js';
import { databaseFile } from '../../db/data-folder.js';
import { MIGRATIONS } from '../../db/migrate.js';
import { openDatabase } from '../../db/open.js';

// Each was made by the release that began its format, with made-up members. Never regenerate one:
// every later release must open it.
export const fixtureFile = (format, ending) =>
  new URL(`../fixtures/format-${format}.${ending}`, import.meta.url);

export async function using(store, migrations, work = () => {}) {
  const { db, close } = await openDatabase(readConfig(store), migrations);
  try {
    return await work(db);
  } finally {
    await close();
  }
}

/** On PostgreSQL, the fixture's rows go into the tables of its format. */
export async function loadFixture(store, format = 1) {
  const file = fixtureFile(format, 'sqlite');
  if (store.DATA_DIR) return copyFileSync(file, databaseFile(store.DATA_DIR));
  const fixture = new Database(readFileSync(file));
  const tables = fixture
    .prepare("select name from sqlite_master where type = 'table'")
    .pluck()
    .all();
  return using(store, MIGRATIONS.slice(0, format), async (db) => {
    for (const table of tables.filter((name) => name !== 'formats')) {
      await db
        .insertInto(table)
        .values(fixture.prepare(`select * from ${table}`).all())
        .execute();
    }
  });
}
