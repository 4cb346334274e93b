import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { WEBHOOK_SECRET } from './client.js';
import { eventually } from './programs.js';

export const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

const running = new Set();
process.prependListener('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/** Runs a `club-kiosk` command that ends by itself. */
export function runCommand(args, env) {
  return new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...args], { env }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Starts `club-kiosk` as a host would, and resolves when it has printed its address. */
export async function spawnServer(env, [program, ...args] = [process.execPath, CLI], options) {
  const defaults = { PORT: '0', RATE_LIMIT: '100000000', PAYMENT_WEBHOOK_SECRET: WEBHOOK_SECRET };
  const child = spawn(program, args, {
    env: { PATH: process.env.PATH, ...defaults, ...env },
    ...options,
  });
  running.add(child);
  let output = '';
  const ended = once(child, 'close').finally(() => running.delete(child));
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        const [, address] = /listening on (\S+)\n/.exec(output) ?? [];
        if (address) resolve(address);
      });
    }
    ended.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    codeFor: (number) => eventually(() => output.split(`${number}: `).slice(1).pop()?.slice(0, 6)),
    /** Resolves to the exit status. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await ended)[0];
    },
  };
}

/** `spawnServer` for the length of one test. */
export async function spawnFor(t, ...args) {
  const server = await spawnServer(...args);
  t.after(() => server.stop('SIGKILL'));
  return server;
}
