import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, readdirSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findProgram, freePort, scratchFolder } from './programs.js';

// Debian and Ubuntu keep the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
export const INITDB = findProgram(
  'initdb',
  versions.map((version) => path.join(DEBIAN, version, 'bin')),
);

export const postgresProgram = (name) => path.join(path.dirname(realpathSync(INITDB)), name);

// PostgreSQL refuses to run as root.
function clusterOwner() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A new `folder`, and the `owner` to run PostgreSQL's programs as. */
export function ownedFolder() {
  const [folder, owner] = [scratchFolder(), clusterOwner()];
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  return { folder, owner };
}

/** A private PostgreSQL on loopback. Unless `durable`, it skips syncing, which only a power cut tests. */
export async function startCluster({ durable = false } = {}) {
  const { folder, owner } = ownedFolder();
  const data = path.join(folder, 'data');
  const options = { ...owner, cwd: folder };
  const run = (name, ...args) => promisify(execFile)(postgresProgram(name), args, options);
  const port = await freePort();
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c fsync=${durable}`;
  const urlOf = (name) => `postgres://kiosk@127.0.0.1:${port}/${name}`;
  const STOP = ['stop', '-D', data, '-m', 'immediate'];
  let databases = 0;

  const cluster = {
    start: () => run('pg_ctl', 'start', '-D', data, '-l', path.join(folder, 'log'), '-o', settings),
    stop: () => run('pg_ctl', ...STOP),
    async newDatabase() {
      const name = `kiosk_${(databases += 1)}`;
      const client = new pg.Client(urlOf('postgres'));
      await client.connect();
      await client.query(`create database ${name}`).finally(() => client.end());
      return urlOf(name);
    },
  };
  await run('initdb', '-D', data, '-U', 'kiosk', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N');
  await cluster.start();
  process.prependListener('exit', () => {
    if (!existsSync(path.join(data, 'postmaster.pid'))) return;
    execFileSync(postgresProgram('pg_ctl'), STOP, options);
  });
  return cluster;
}
