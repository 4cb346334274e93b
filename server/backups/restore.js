import { existsSync } from 'node:fs';
import { mkdtemp, rename } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { databaseFile, lockDataFolder } from '../db/data-folder.js';
import { MIGRATIONS, refuseNewerFormat } from '../db/migrate.js';
import { SetupError } from '../setup-error.js';
import { timestamp } from '../time.js';
import { carryOverSignOuts, describeContents, describeLosses } from './compare.js';
import { withScratchFile } from './copies.js';
import { readBackup } from './file-format.js';
import { sizeOf } from './shelf.js';

const NOT_COMPARED =
  'The database that it replaces cannot be read, so later sales are not known. In Settings > Devices, remove again any device that was removed since.';

/** Readies the unpacked backup `incoming` to replace `live`, and gives the lines that say what that means. */
function reconcile(incoming, live) {
  const database = new Database(incoming);
  const lines = [describeContents(database)];
  try {
    if (sizeOf(live) === 0) return [...lines, NOT_COMPARED];
    database.prepare('attach ? as live').run(live);
    carryOverSignOuts(database);
    return [...lines, ...describeLosses(database)];
  } catch (error) {
    if (
      !/^SQLITE_(CORRUPT|NOTADB|IOERR)/.test(error.code) &&
      !error.message.includes('table: live.')
    )
      throw error;
    return [...lines, NOT_COMPARED];
  } finally {
    database.close();
  }
}

/** The write-ahead log moves with its database. It holds the newest commits, and would corrupt the restored one. */
async function moveAside(live) {
  const files = ['-wal', '-shm', ''].map((end) => live + end).filter(existsSync);
  if (files.length === 0) return [];
  const kept = await mkdtemp(
    path.join(path.dirname(live), `replaced-${timestamp().slice(0, 10)}-`),
  );
  for (const file of files) await rename(file, path.join(kept, path.basename(file)));
  return [`The data it replaced is in ${kept}`];
}

/** Puts a backup in place, unless this is a `dryRun`. It resolves to the lines to print. */
export async function restoreFrom(dataDir, file, { dryRun }) {
  const unlock = lockDataFolder(dataDir, { exclusive: !dryRun });
  const live = databaseFile(dataDir);
  return withScratchFile(dataDir, async (incoming) => {
    const format = await readBackup(file, incoming).catch(({ message }) => {
      throw new SetupError(`${file} is not a usable club-kiosk backup: ${message}.`);
    });
    refuseNewerFormat(format, MIGRATIONS.length);
    const lines = reconcile(incoming, live);
    if (dryRun) return [...lines, 'Nothing was changed.'];
    const kept = await moveAside(live);
    await rename(incoming, live);
    return [...lines, `Restored ${file}`, ...kept];
  }).finally(unlock);
}
