import { existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { SetupError } from '../setup-error.js';
import { timestamp } from '../time.js';
import { copyDatabase } from './backup.js';
import { databaseFile, lockDataFolder } from './data-folder.js';
import { MIGRATIONS, refuseNewerFormat } from './migrate.js';

function checkBackup(file) {
  let database;
  try {
    database = new Database(file, { readonly: true, fileMustExist: true });
    const verdict = database.pragma('integrity_check(1)', { simple: true });
    if (verdict !== 'ok') throw new Error('it is damaged');
    return database.prepare('select max(format) from formats').pluck().get();
  } catch (error) {
    throw new SetupError(`${file} is not a usable club-kiosk backup: ${error.message}.`);
  } finally {
    database?.close();
  }
}

/** Puts a backup in place. Resolves to the folder that keeps what it replaced, if anything. */
export async function restoreFrom(dataDir, file) {
  refuseNewerFormat(checkBackup(file), MIGRATIONS.length);
  const unlock = lockDataFolder(dataDir, { exclusive: true });
  const live = databaseFile(dataDir);
  const incoming = `${live}.incoming`;
  try {
    await copyDatabase(file, incoming);
    // The write-ahead log moves with the old database. It holds that database's newest commits, and
    // would corrupt the restored one.
    const replaced = ['-wal', '-shm', ''].map((end) => live + end).filter(existsSync);
    const kept =
      replaced.length > 0 &&
      (await mkdtemp(path.join(dataDir, `replaced-${timestamp().slice(0, 10)}-`)));
    for (const old of replaced) await rename(old, path.join(kept, path.basename(old)));
    await rename(incoming, live);
    return kept || null;
  } finally {
    await rm(incoming, { force: true });
    unlock();
  }
}
