// Runs the server's tests, or those whose file name holds one of the arguments. Node 20's runner
// takes no glob, and given the folder it would run the helpers as tests too.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const picks = process.argv.slice(2);
const files = readdirSync(new URL('.', import.meta.url))
  .filter((name) => name.endsWith('.test.js'))
  .filter((name) => picks.length === 0 || picks.some((pick) => name.includes(pick)))
  .map((name) => fileURLToPath(new URL(name, import.meta.url)));
if (files.length === 0) throw new Error('No test file in server/test/ matches.');

const options = ['--test', '--test-reporter=spec', '--test-concurrency=2'];
// Node 20 warns in every file that its mock clock is experimental.
const env = { ...process.env, NODE_NO_WARNINGS: '1' };
const { status } = spawnSync(process.execPath, [...options, ...files], { env, stdio: 'inherit' });
process.exitCode = status ?? 1;
