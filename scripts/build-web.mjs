// Builds the web app into dist/web, or into the folder given.
import { existsSync, readdirSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { exportApp } from './lib/expo.mjs';
import { hashWebSources, installIfMissing, STAMP, WEB_DIR } from './lib/project.mjs';

const target = path.resolve(process.argv[2] ?? WEB_DIR);
if (existsSync(target) && readdirSync(target).length && !existsSync(path.join(target, STAMP))) {
  console.error(`${target} holds something other than a web build. Name another folder.`);
  process.exit(1);
}

installIfMissing({ sqlite: false });
const { finishWebBuild } = await import('./lib/webBuild.mjs');

console.error('Building the web app…');
const sources = hashWebSources();
// Built beside the target, so that a failed build leaves the last good one in place.
await mkdir(path.dirname(target), { recursive: true });
const draft = await mkdtemp(`${target}-draft-`);
try {
  await exportApp(['web'], draft);
  await rm(path.join(draft, 'metadata.json'));
  await finishWebBuild(draft);
  await writeFile(path.join(draft, STAMP), sources);
  await rm(target, { recursive: true, force: true });
  await rename(draft, target);
  console.error(`Built ${target}`);
} catch (error) {
  console.error(error.message, error.stdout ?? '');
  process.exitCode = 1;
} finally {
  await rm(draft, { recursive: true, force: true });
}
