// What the commands share. It uses only Node itself, since it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { exitOn, nodeProblem, sqliteProblem } from '../../server/requirements.js';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const WEB_DIR = path.resolve(ROOT, process.env.WEB_DIR ?? 'dist/web');

/** The file in a web build that says which sources it was made from. */
export const STAMP = '.sources';

/**
 * What in the project's root does not go into the web app. Everything else counts as a source, so
 * forgetting a new folder here can only cause a needless build, never a stale one.
 */
const NOT_WEB_SOURCE =
  /^(\..*|__tests__|android|bench|coverage|dist|docs|e2e|ios|node_modules|server|test-utils)$|\.(log|md|tgz)$/;

export const inRoot = (...parts) => path.join(ROOT, ...parts);

/** Every file at or under `place`, sorted. */
export function filesUnder(place) {
  if (!existsSync(place)) return [];
  if (statSync(place).isFile()) return [place];
  return readdirSync(place)
    .sort()
    .flatMap((name) => filesUnder(path.join(place, name)));
}

function isInstalled() {
  const lock = JSON.parse(readFileSync(inRoot('package-lock.json'), 'utf8'));
  const versionOf = (file) => existsSync(file) && JSON.parse(readFileSync(file, 'utf8')).version;
  const { dependencies, devDependencies } = lock.packages[''];
  return Object.keys({ ...dependencies, ...devDependencies })
    .map((name) => `node_modules/${name}`)
    .every((folder) => versionOf(inRoot(folder, 'package.json')) === lock.packages[folder].version);
}

const npm = (command) => spawnSync(`npm ${command}`, { cwd: ROOT, stdio: 'inherit', shell: true });

/** Installs the locked libraries. Only SQLite's install script is needed, so only it runs. */
export function installIfMissing({ sqlite = true } = {}) {
  exitOn(nodeProblem());
  if (!isInstalled()) {
    console.error('Installing the libraries…');
    const { status } = npm(
      'ci --ignore-scripts --include=dev --no-audit --no-fund --loglevel=error',
    );
    exitOn(status !== 0 && 'The libraries could not be installed. npm says why above.');
  }
  if (sqlite && sqliteProblem()) {
    console.error('Setting up SQLite, which takes a minute or two if it has to be compiled…');
    npm('rebuild better-sqlite3');
    exitOn(sqliteProblem());
  }
}

export function hashWebSources() {
  const hash = createHash('sha256');
  const sources = readdirSync(ROOT)
    .sort()
    .filter((name) => !NOT_WEB_SOURCE.test(name))
    .flatMap((name) => filesUnder(inRoot(name)))
    .filter((file) => !file.startsWith(WEB_DIR + path.sep));
  for (const file of sources) hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

export function buildIfStale() {
  const stamp = path.join(WEB_DIR, STAMP);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === hashWebSources()) return;
  const build = ['scripts/build-web.mjs', WEB_DIR];
  const { status } = spawnSync(process.execPath, build, { cwd: ROOT, stdio: 'inherit' });
  exitOn(status !== 0 && 'The web app could not be built.');
}
