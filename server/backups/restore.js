import { rename } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { databaseFile, lockDataFolder, moveDatabaseAside } from '../db/data-folder.js';
import { isDamage } from '../db/failures.js';
import { MIGRATIONS, refuseNewerFormat } from '../db/migrate.js';
import { SetupError } from '../setup-error.js';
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
    const isUnreadable =
      isDamage(error) || /^SQLITE_IOERR/.test(error.code) || error.message.includes('table: live.');
    if (!isUnreadable) throw error;
    return [...lines, NOT_COMPARED];
  } finally {
    database.close();
  }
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
    const kept = await moveDatabaseAside(dataDir);
    await rename(incoming, live);
    return [...lines, `Restored ${file}`, ...(kept ? [`The data it replaced is in ${kept}`] : [])];
  }).finally(unlock);
}
