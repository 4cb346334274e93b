import { mkdirSync, renameSync, statSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import {
  backupFolder,
  createPrivateFile,
  databaseFile,
  lockDataFolder,
  moveDatabaseAside,
} from '../db/data-folder.js';
import { isDamage } from '../db/failures.js';
import { commandLine, SetupError } from '../setup-error.js';
import { timestamp } from '../time.js';
import { listBackups, newestGoodBackup, sizeOf } from './shelf.js';

const timeForName = () => timestamp().slice(0, 19).replaceAll(':', '');

function holdsDatabase(file) {
  if (sizeOf(file) === 0) return false;
  const database = new Database(file, { fileMustExist: true });
  try {
    return Boolean(database.prepare('select 1 from sqlite_master').get());
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  } finally {
    database.close();
  }
}

/** A server that started as new would sign every tablet out, and in time replace each good backup with an empty one. */
export async function refuseLostDatabase(config) {
  const file = databaseFile(config.dataDir);
  if (holdsDatabase(file) || (await listBackups(config)).length === 0) return;
  const good = await newestGoodBackup(config);
  const wayBack = good
    ? `The newest good backup is from ${good.date}. To restore it:\n  ${commandLine(`restore "${good.file}"`)}`
    : 'None of its backups can be read.';
  throw new SetupError(
    `The database ${file} is missing, empty or damaged. ${wayBack}\nTo start with no clubs instead:\n  ${commandLine('start-afresh')}`,
  );
}

/** Moves a lost database's remains and backups to where nothing deletes them, and gives the backups' folders. */
export async function startAfresh(config) {
  const { dataDir } = config;
  if (holdsDatabase(databaseFile(dataDir)))
    throw new SetupError(`There is a database in ${dataDir}, so nothing was changed.`);
  const unlock = lockDataFolder(dataDir, { exclusive: true });
  await moveDatabaseAside(dataDir).finally(unlock);
  const aside = `before-${timeForName()}`;
  const folders = (await listBackups(config)).map(({ file }) => {
    const folder = path.join(path.dirname(file), aside);
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    renameSync(file, path.join(folder, path.basename(file)));
    return folder;
  });
  return [...new Set(folders)];
}

/**
 * A file that is deleted while it is open takes writes until the server stops, and then loses them all. This gives
 * a function that notices that, saves what the server still has, stops further writes and throws.
 */
export function fileChecker(db, dataDir) {
  const identity = () => statSync(databaseFile(dataDir), { throwIfNoEntry: false })?.ino;
  const opened = identity();
  let rescued;
  return async () => {
    if (identity() === opened) return;
    rescued ??= await db.connection().execute(async (connection) => {
      const file = path.join(backupFolder(dataDir), `rescued-${timeForName()}.sqlite`);
      createPrivateFile(file);
      await sql`vacuum into ${file}`.execute(connection);
      await sql`pragma query_only = on`.execute(connection);
      return file;
    });
    throw new SetupError(
      `The database file was deleted or replaced. Stop the server, then: ${commandLine(`restore "${rescued}"`)}`,
    );
  };
}
