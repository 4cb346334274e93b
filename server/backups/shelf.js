// The backups that there are, and the room for more. BACKUP_DIR is never read synchronously, since a
// network folder that hangs would stop the whole server.
import { statSync } from 'node:fs';
import { readdir, stat, statfs } from 'node:fs/promises';
import path from 'node:path';
import { backupFolder, databaseFile, logBytesIn } from '../db/data-folder.js';
import { timestamp } from '../time.js';
import { withScratchFile } from './copies.js';
import { readBackup } from './file-format.js';

export const megabytes = (bytes) => `${Math.ceil(bytes / 1e6).toLocaleString('en')} MB`;

export const sizeOf = (file) => statSync(file, { throwIfNoEntry: false })?.size ?? 0;

async function describeBackup(file) {
  const { size, mtime } = await stat(file);
  const [, day] = /^daily-(\d{4}-\d\d-\d\d)\./.exec(path.basename(file)) ?? [];
  return {
    file,
    size,
    mtime,
    isDaily: Boolean(day),
    date: day ?? mtime.toISOString().slice(0, 10),
  };
}

/** A folder that is missing or cannot be read holds none. */
async function backupsIn(folder) {
  const names = await readdir(folder).catch(() => []);
  return Promise.all(
    names
      .filter((name) => /^(daily|format|rescued)-.*\.sqlite(\.gz)?$/.test(name))
      .map((name) => describeBackup(path.join(folder, name))),
  );
}

/**
 * Each backup in either folder as `{ file, date, isDaily, size }`, newest first. One dated after today was made
 * by a wrong clock, so its age is unknown and it comes last.
 */
export async function listBackups({ dataDir, backupDir }) {
  const today = timestamp().slice(0, 10);
  const folders = [...new Set([backupFolder(dataDir), backupDir])].filter(Boolean);
  return (await Promise.all(folders.map(backupsIn)))
    .flat()
    .sort(
      (a, b) =>
        (a.date > today) - (b.date > today) || b.date.localeCompare(a.date) || b.mtime - a.mtime,
    );
}

export async function newestGoodBackup(config) {
  for (const backup of await listBackups(config)) {
    if (
      await withScratchFile(config.dataDir, (plain) =>
        readBackup(backup.file, plain).catch(() => false),
      )
    )
      return backup;
  }
  return null;
}

/** The bytes that are `free` in a folder, and how many of them are `reserved` for the database to grow into. */
export async function roomIn(folder, dataDir) {
  const { bavail, bsize } = await statfs(folder);
  const sharesDisk = (await stat(folder)).dev === (await stat(dataDir)).dev;
  return {
    free: bavail * bsize,
    reserved: sharesDisk ? sizeOf(databaseFile(dataDir)) + logBytesIn(dataDir) : 0,
  };
}
