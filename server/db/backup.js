import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { newSecret } from '../ids.js';
import { SetupError } from '../setup-error.js';
import { DAY, timestamp } from '../time.js';
import { backupFolder, createPrivateFile, databaseFile } from './data-folder.js';

const COPIER = fileURLToPath(new URL('./copy-process.js', import.meta.url));
const DAILY_COPIES = 14;
const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d\.sqlite$/;

async function syncToDisk(file) {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

async function runCopier(from, to, signal) {
  try {
    await promisify(execFile)(process.execPath, [COPIER, from, to], { signal });
  } catch (error) {
    const [, code, message] = /(SQLITE_\w+): (.*)/.exec(error.stderr) ?? [];
    throw code ? Object.assign(new Error(message), { code }) : error;
  }
}

/** Copies a database that may be in use. `to` appears only when it is whole and on disk. */
export async function copyDatabase(from, to, signal) {
  const partial = `${to}.${newSecret(6)}.partial`;
  createPrivateFile(partial);
  try {
    await runCopier(from, partial, signal);
    await syncToDisk(partial);
    await rename(partial, to);
  } finally {
    await rm(partial, { force: true });
  }
}

export async function backUpTo(dataDir, file) {
  const from = databaseFile(dataDir);
  if (!existsSync(from)) throw new SetupError(`There is no database in ${dataDir} (DATA_DIR).`);
  if (existsSync(file)) throw new SetupError(`${file} already exists. Choose a new name.`);
  await copyDatabase(from, file);
}

export function backUpBeforeUpgrade(dataDir, format) {
  const file = path.join(backupFolder(dataDir), `format-${format}-before-upgrade.sqlite`);
  return copyDatabase(databaseFile(dataDir), file);
}

/**
 * Makes today's backup if there is none. Old ones are removed by count and not by age, so a server
 * that was off for weeks keeps them.
 */
export async function keepDailyCopies(dataDir, signal) {
  const folder = backupFolder(dataDir);
  const today = path.join(folder, `daily-${timestamp().slice(0, 10)}.sqlite`);
  if (existsSync(today)) return;
  await copyDatabase(databaseFile(dataDir), today, signal);

  const names = (await readdir(folder)).sort();
  const spent = names.filter((name) => DAILY_NAME.test(name)).slice(0, -DAILY_COPIES);
  for (const name of names.filter((it) => it.includes('.partial'))) {
    const { mtimeMs } = await stat(path.join(folder, name));
    if (mtimeMs < Date.now() - DAY) spent.push(name);
  }
  await Promise.all(spent.map((name) => rm(path.join(folder, name), { force: true })));
}
