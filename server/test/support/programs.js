import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const findProgram = (name, otherFolders = []) =>
  [...process.env.PATH.split(path.delimiter), ...otherFolders]
    .map((folder) => path.join(folder, name))
    .find(existsSync);

/** Options for a test that needs a program. Without it the test is skipped, or in CI, fails. */
export function needing(program, name) {
  if (program) return {};
  if (process.env.CI === 'true') throw new Error(`${name} is not installed; CI skips nothing.`);
  return { skip: `${name} is not installed` };
}

const scratchFolders = [];
process.on('exit', () => {
  for (const folder of scratchFolders) rmSync(folder, { recursive: true, force: true });
});

/** A new folder that goes when this process ends. */
export function scratchFolder() {
  scratchFolders.push(mkdtempSync(path.join(tmpdir(), 'club-kiosk-test-')));
  return scratchFolders.at(-1);
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Resolves to the first truthy result of `look`. The limit only keeps a failure from hanging. */
export async function eventually(look, tries = 3000) {
  for (let left = tries; left > 0; left -= 1) {
    const found = await look();
    if (found) return found;
    await sleep(20);
  }
  throw new Error(`This never came true: ${look}`);
}
