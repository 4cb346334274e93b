// Runs the server with the demo club, restarting it on a change, and the app with fast refresh.
// Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { EXPO_CLI, expoEnv } from './lib/expo.mjs';
import { installIfMissing, ROOT } from './lib/project.mjs';

installIfMissing();
const { throwAwayFolder } = await import('../server/demo/serve.js');

const { PORT = 3000, PUBLIC_URL = `http://127.0.0.1:${PORT}` } = process.env;
const watched = ['server', 'domain', 'locales', 'constants'].map((name) => `--watch-path=${name}`);

const server = spawn(
  process.execPath,
  [...watched, '--watch-preserve-output', 'server/tools/dev-server.js', throwAwayFolder()],
  { cwd: ROOT, stdio: ['ignore', 'inherit', 'inherit'] },
);
const app = spawn(process.execPath, [EXPO_CLI, 'start', '--localhost', ...process.argv.slice(2)], {
  cwd: ROOT,
  stdio: 'inherit',
  env: expoEnv({ API_URL: PUBLIC_URL, EXPO_PUBLIC_DEV_API_URL: PUBLIC_URL }),
});

const stopBoth = () => [server, app].forEach((child) => child.kill());
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
[process.exitCode] = await Promise.race([once(server, 'exit'), once(app, 'exit')]);
stopBoth();
