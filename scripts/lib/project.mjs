// What the commands share. It uses only Node itself, since it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const WEB_DIR = path.resolve(ROOT, process.env.WEB_DIR ?? 'dist/web');

/** The file in a web build that says which sources it was made from. */
export const STAMP = '.sources';

const WEB_SOURCES = `App.js index.js app.config.js babel.config.js metro.config.js package.json
  assets components constants domain hooks locales navigation public redux screens services utils
  scripts/build-web.mjs scripts/lib`.split(/\s+/);

export const inRoot = (...parts) => path.join(ROOT, ...parts);

/** Every file at or under `place`, sorted. */
export function filesUnder(place) {
  if (!existsSync(place)) return [];
  if (statSync(place).isFile()) return [place];
  return readdirSync(place)
    .sort()
    .flatMap((name) => filesUnder(path.join(place, name)));
}

/** Runs a program in the project's folder, and ends this one too if it fails. */
export function runOrExit(program, args, options) {
  const { status, error } = spawnSync(program, args, { cwd: ROOT, stdio: 'inherit', ...options });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

function isInstalled() {
  const lock = JSON.parse(readFileSync(inRoot('package-lock.json'), 'utf8'));
  const versionOf = (file) => existsSync(file) && JSON.parse(readFileSync(file, 'utf8')).version;
  const { dependencies, devDependencies } = lock.packages[''];
  return Object.keys({ ...dependencies, ...devDependencies })
    .map((name) => `node_modules/${name}`)
    .every((folder) => versionOf(inRoot(folder, 'package.json')) === lock.packages[folder].version);
}

function sqliteLoads() {
  const probe = "new (require('better-sqlite3'))(':memory:')";
  return spawnSync(process.execPath, ['-e', probe], { cwd: ROOT }).status === 0;
}

const npm = (command) => runOrExit(`npm ${command}`, [], { shell: true });

/** Installs the locked libraries. Only SQLite's install script is needed, so only it runs. */
export function installIfMissing({ sqlite = true } = {}) {
  if (!isInstalled()) {
    console.error('Installing the libraries…');
    npm('ci --ignore-scripts --include=dev --no-audit --no-fund --loglevel=error');
  }
  if (sqlite && !sqliteLoads()) {
    console.error('Setting up SQLite, which takes a minute or two if it has to be compiled…');
    npm('rebuild better-sqlite3');
  }
}

export function hashWebSources() {
  const hash = createHash('sha256');
  for (const file of WEB_SOURCES.flatMap((name) => filesUnder(inRoot(name)))) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export function buildIfStale() {
  const stamp = path.join(WEB_DIR, STAMP);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === hashWebSources()) return;
  runOrExit(process.execPath, ['scripts/build-web.mjs', WEB_DIR]);
}
