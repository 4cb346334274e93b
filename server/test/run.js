// Runs the server's tests. Node 20's runner takes no glob, and would run the helpers as tests too.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const files = readdirSync(new URL('.', import.meta.url))
  .filter((name) => name.endsWith('.test.js'))
  .map((name) => fileURLToPath(new URL(name, import.meta.url)));

const options = [
  '--test',
  '--test-reporter=spec',
  '--test-concurrency=2',
  ...process.argv.slice(2),
];
const { status } = spawnSync(process.execPath, [...options, ...files], { stdio: 'inherit' });
process.exitCode = status ?? 1;
