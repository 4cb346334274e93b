import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { weekOf } from '../../domain/calendar.js';
import { backupFolder, databaseFile } from '../db/data-folder.js';
import { SetupError } from '../setup-error.js';
import { DAY, timestamp } from '../time.js';
import { copyDatabase, PARTIAL } from './copies.js';
import { listBackups, megabytes, roomIn, sizeOf } from './shelf.js';

/** How many days, weeks and months keep their newest backup. Only those that have one count, so a server that was off keeps them. */
const KEPT = [
  [7, (date) => date],
  [5, (date) => weekOf(date)[0]],
  [12, (date) => date.slice(0, 7)],
];

/** A backup needs room for a plain copy and its compressed form. */
const WORKING_ROOM = 1.5;

const dailiesIn = async (folder, config) =>
  (await listBackups(config)).filter(
    ({ file, isDaily }) => isDaily && path.dirname(file) === folder,
  );

/** Deletes the oldest backups but the last until `bytes` are spare, if that is enough. It gives whether they are. */
async function makeRoom(folder, config, bytes) {
  const { free, reserved } = await roomIn(folder, config.dataDir);
  let lacking = reserved + bytes - free;
  const spare = (await dailiesIn(folder, config)).slice(1);
  if (lacking > spare.reduce((sum, { size }) => sum + size, 0)) return false;
  while (lacking > 0) {
    const { file, size } = spare.pop();
    await rm(file);
    lacking -= size;
  }
  return true;
}

async function thinOut(folder, config) {
  const dated = (await dailiesIn(folder, config)).filter(({ date }) => date <= timestamp());
  const kept = KEPT.flatMap(([count, periodOf]) =>
    dated
      .filter(
        ({ date }, place) => place === 0 || periodOf(date) !== periodOf(dated[place - 1].date),
      )
      .slice(0, count),
  );
  for (const backup of dated) if (!kept.includes(backup)) await rm(backup.file);
}

/** Removes what a backup that was killed has left. */
async function clearPartials(folder, names) {
  for (const name of names.filter((each) => new RegExp(`^${PARTIAL}\\w{6}$`).test(each))) {
    const partial = path.join(folder, name);
    if ((await stat(partial)).mtimeMs < Date.now() - DAY)
      await rm(partial, { recursive: true, force: true });
  }
}

async function keepCopiesIn(folder, config, trustedNow, signal) {
  const live = databaseFile(config.dataDir);
  const today = `daily-${timestamp().slice(0, 10)}.sqlite.gz`;
  const names = await readdir(folder);
  await clearPartials(folder, names);
  if (names.includes(today)) return void (await makeRoom(folder, config, 0));
  const needed = WORKING_ROOM * sizeOf(live);
  if (!(await makeRoom(folder, config, needed))) {
    await makeRoom(folder, config, 0);
    throw new SetupError(
      `No backup was made, as ${folder} cannot spare ${megabytes(needed)}. Free some room, or set BACKUP_DIR.`,
    );
  }
  await copyDatabase(live, path.join(folder, today), signal);
  if (Date.now() - trustedNow < DAY) await thinOut(folder, config);
}

/** Makes today's backup if there is none. If BACKUP_DIR fails, it is made beside the database, and this then throws why. */
export async function keepDailyCopies(config, trustedNow, signal) {
  const { backupDir, dataDir } = config;
  async function keepBesideDatabase() {
    await mkdir(backupFolder(dataDir), { recursive: true, mode: 0o700 });
    return keepCopiesIn(backupFolder(dataDir), config, trustedNow, signal);
  }
  if (!backupDir) return keepBesideDatabase();
  try {
    // It is never created here: the folder of a stick that is unplugged would end up on the wrong disk.
    return await keepCopiesIn(backupDir, config, trustedNow, signal);
  } catch (error) {
    await keepBesideDatabase();
    throw new SetupError(
      `Today's backup is in ${backupFolder(dataDir)}, because BACKUP_DIR failed: ${error.message}`,
    );
  }
}
