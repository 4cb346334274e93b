import { existsSync, mkdirSync, statfsSync, writeFileSync } from 'node:fs';
import { mkdtemp, rename } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { SetupError } from '../setup-error.js';
import { timestamp } from '../time.js';

export const databaseFile = (dataDir) => path.join(dataDir, 'club-kiosk.sqlite');
export const backupFolder = (dataDir) => path.join(dataDir, 'backups');

/** The room for SQLite's write-ahead log: 64 MB, or less on a small disk. */
export function logBytesIn(folder) {
  const { blocks, bsize } = statfsSync(folder);
  return Math.min(64 * 1024 * 1024, (blocks * bsize) / 4);
}

/** Makes an empty file that only its owner can read. SQLite gives its side files the same mode. */
export function createPrivateFile(file) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  try {
    writeFileSync(file, '', { flag: 'wx', mode: 0o600 });
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  }
}

/**
 * Moves the database into a new folder and gives that folder, or null if there is no database. The write-ahead
 * log goes with it, since it holds the newest commits and would corrupt the next database.
 */
export async function moveDatabaseAside(dataDir) {
  const files = ['-wal', '-shm', ''].map((end) => databaseFile(dataDir) + end).filter(existsSync);
  if (files.length === 0) return null;
  const kept = await mkdtemp(path.join(dataDir, `replaced-${timestamp().slice(0, 10)}-`));
  for (const file of files) await rename(file, path.join(kept, path.basename(file)));
  return kept;
}

/**
 * Locks the data folder until the returned function is called: shared among servers, or exclusive
 * for a restore. The lock is SQLite's own on an empty file, so the system drops it if the process
 * dies, and it works when the real database is damaged.
 */
export function lockDataFolder(dataDir, { exclusive }) {
  const file = path.join(dataDir, 'in-use.lock');
  createPrivateFile(file);
  const lock = new Database(file, { timeout: 0 });
  try {
    lock.exec(exclusive ? 'begin exclusive' : 'begin; select count(*) from sqlite_master');
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new SetupError(
      exclusive
        ? `A server is using the data in ${dataDir}. Stop it first.`
        : `A restore is running in ${dataDir}. Start again when it has finished.`,
    );
  }
  return () => lock.close();
}
