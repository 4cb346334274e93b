import { spawnSync } from 'node:child_process';
import { CLI } from './processes.js';
import { findProgram, needing } from './programs.js';

export const IP = findProgram('ip', ['/usr/sbin', '/sbin']);

const canIsolate =
  IP && spawnSync('unshare', ['--map-root-user', '--net', '--mount', 'true']).status === 0;

export const IN_NAMESPACES = needing(canIsolate, 'iproute2, with user namespaces,');

/** The command that starts `club-kiosk` with a `--net` or `--mount` namespace of its own, after `script` has set that up. */
export const inNamespace = (kind, script) => [
  ...['unshare', '--map-root-user', kind, 'sh', '-ec', `${script}; exec "$@"`, 'sh'],
  ...[process.execPath, CLI],
];
