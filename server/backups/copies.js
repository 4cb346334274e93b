import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { backupFolder, createPrivateFile, databaseFile } from '../db/data-folder.js';
import { SetupError } from '../setup-error.js';

const COPIER = fileURLToPath(new URL('./copy-process.js', import.meta.url));

export const PARTIAL = 'partial-';

/** Runs `work(file)` with the name of a file that does not exist yet, in a folder under `parent` that goes afterwards. */
export async function withScratchFile(parent, work) {
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(path.join(parent, PARTIAL));
  return work(path.join(folder, 'plain.sqlite')).finally(() =>
    rm(folder, { recursive: true, force: true }),
  );
}

/** Backs up a database that may be in use. `to` appears only when it is whole, checked and on disk. */
export const copyDatabase = (from, to, signal) =>
  withScratchFile(path.dirname(to), async (plain) => {
    const draft = `${plain}.backup${path.extname(to)}`;
    createPrivateFile(plain);
    try {
      await promisify(execFile)(process.execPath, [COPIER, from, plain, draft], { signal });
    } catch (error) {
      throw error.stdout ? new SetupError(`The backup to ${to} failed: ${error.stdout}.`) : error;
    }
    await rename(draft, to);
  });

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
