import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WEB_DIR } from '../../scripts/lib/project.mjs';
import { freePort } from '../../server/test/support/programs.js';

/**
 * Starts the real server on loopback, with a throw-away data folder. `now` sets its clock, which
 * runs on from there; `env` holds settings such as `TEST_CARDS`.
 */
export async function startServer({ now, env = {}, webDir = WEB_DIR } = {}) {
  if (!existsSync(path.join(webDir, 'index.html'))) {
    throw new Error(`There is no web build in ${webDir}. Run \`npm run build\`, or set WEB_DIR.`);
  }
  const port = env.PORT ?? (await freePort());
  const dataDir = await mkdtemp(path.join(tmpdir(), 'club-kiosk-e2e-'));
  const texts = [];
  let clockOffset = now ? new Date(now) - Date.now() : 0;
  let child = null;
  let output = '';

  const isRunning = () => child?.exitCode === null && child.signalCode === null;

  function whenReady() {
    return new Promise((resolve, reject) => {
      const onExit = () => reject(new Error(`The server stopped:\n${output}`));
      const onMessage = ({ ready }) => {
        if (!ready) return;
        child.off('message', onMessage).off('close', onExit);
        resolve();
      };
      child.on('message', onMessage).once('close', onExit);
    });
  }

  const server = {
    url: `http://127.0.0.1:${port}`,
    dataDir,

    /** Starts it again after `stop`, on the same port, data and clock. */
    async start({ webDir: served = webDir } = {}) {
      child = fork(new URL('serverProcess.mjs', import.meta.url), [String(clockOffset)], {
        env: { PORT: port, DATA_DIR: dataDir, WEB_DIR: served, RATE_LIMIT: 1e6, ...env },
        execArgv: [],
        silent: true,
      });
      for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', (text) => (output = (output + text).slice(-20_000)));
      }
      child.on('message', ({ sms }) => sms && texts.push(sms));
      await whenReady();
    },

    /** Ends it without warning, as a power cut would. */
    async stop() {
      if (!isRunning()) return;
      child.kill('SIGKILL');
      await once(child, 'close');
    },

    async restart(options) {
      await server.stop();
      await server.start(options);
    },

    now: () => new Date(Date.now() + clockOffset),

    async setClock(moment) {
      clockOffset = new Date(moment) - Date.now();
      if (!isRunning()) return;
      child.send({ clockOffset });
      await whenReady();
    },

    /** The last sign-in code sent to this number. */
    async codeFor(phoneE164) {
      // A round trip, so that every text sent before it has arrived.
      child.send({ clockOffset });
      await whenReady();
      return texts.findLast(({ to }) => to === phoneE164)?.text.match(/\d{6}/)[0];
    },

    /** The end of what it has printed. */
    output: () => output,

    async close() {
      await server.stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
  await server.start();
  return server;
}
