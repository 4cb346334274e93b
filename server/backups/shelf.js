// The backups that there are, and the room for more.
import { existsSync, readdirSync, statfsSync, statSync } from 'node:fs';
import path from 'node:path';
import { backupFolder, databaseFile, logBytesIn } from '../db/data-folder.js';
import { timestamp } from '../time.js';
import { withScratchFile } from './copies.js';
import { readBackup } from './file-format.js';

export const megabytes = (bytes) => `${Math.ceil(bytes / 1e6).toLocaleString('en')} MB`;

export const sizeOf = (file) => statSync(file, { throwIfNoEntry: false })?.size ?? 0;

/**
 * Each backup in either folder as `{ file, date, isDaily, size }`, newest first. One dated after today was made
 * by a wrong clock, so its age is unknown and it comes last.
 */
export function listBackups({ dataDir, backupDir }) {
  const today = timestamp().slice(0, 10);
  const folders = [...new Set([backupFolder(dataDir), backupDir])].filter(
    (folder) => folder && existsSync(folder),
  );
  return folders
    .flatMap((folder) => readdirSync(folder).map((name) => path.join(folder, name)))
    .filter((file) => /^(daily|format|rescued)-.*\.sqlite(\.gz)?$/.test(path.basename(file)))
    .map((file) => {
      const { size, mtime } = statSync(file);
      const [, day] = /^daily-(\d{4}-\d\d-\d\d)\./.exec(path.basename(file)) ?? [];
      return {
        file,
        size,
        mtime,
        isDaily: Boolean(day),
        date: day ?? mtime.toISOString().slice(0, 10),
      };
    })
    .sort(
      (a, b) =>
        (a.date > today) - (b.date > today) || b.date.localeCompare(a.date) || b.mtime - a.mtime,
    );
}

export async function newestGoodBackup(config) {
  for (const backup of listBackups(config)) {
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
export function roomIn(folder, dataDir) {
  const { bavail, bsize } = statfsSync(folder);
  const reserve = sizeOf(databaseFile(dataDir)) + logBytesIn(dataDir);
  return {
    free: bavail * bsize,
    reserved: statSync(folder).dev === statSync(dataDir).dev ? reserve : 0,
  };
}
