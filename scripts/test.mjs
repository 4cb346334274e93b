// Runs every suite, or one: `npm test -- e2e`. Further arguments pick that suite's files.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { stripVTControlCharacters } from 'node:util';
import { buildIfStale, filesUnder, inRoot, installIfMissing, ROOT } from './lib/project.mjs';

const [only, ...picks] = process.argv.slice(2);

// One more than the cores, since these tests also wait for disks, timers and other processes.
const FILES_AT_ONCE = Math.min(4, availableParallelism() + 1);

function nodeTest(folder, ...flags) {
  const isPicked = (file) => !picks.length || picks.some((pick) => file.includes(pick));
  const files = filesUnder(inRoot(folder)).filter((f) => /\.test\.m?js$/.test(f) && isPicked(f));
  if (!files.length) throw new Error(`No test file in ${folder}/ matches.`);
  return [
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${FILES_AT_ONCE}`,
    ...flags,
    ...files,
  ];
}

const SUITES = {
  lint: () => ['node_modules/eslint/bin/eslint.js', '--max-warnings=0', '.'],
  format: () => ['node_modules/prettier/bin/prettier.cjs', '--check', '.'],
  domain: () => nodeTest('domain/test'),
  // Node 20 warns in every file that its mock clock is experimental.
  server: () => nodeTest('server/test', '--disable-warning=ExperimentalWarning'),
  app: () => ['node_modules/jest/bin/jest.js', ...picks],
  tooling: () => nodeTest('scripts/test'),
  e2e() {
    buildIfStale();
    return nodeTest('e2e');
  },
};

// The totals that Node's runner and Jest print.
const TOTALS = {
  passed: /^[ℹ#] pass (\d+)$|^Tests:.* (\d+) passed/gm,
  failed: /^[ℹ#] (?:fail|cancelled) (\d+)$|^Tests:.* (\d+) failed/gm,
  skipped: /^[ℹ#] skipped (\d+)$|^Tests:.* (\d+) skipped/gm,
};

async function runSuite(args) {
  const child = spawn(process.execPath, args, { cwd: ROOT, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const name of ['stdout', 'stderr']) {
    child[name].setEncoding('utf8').on('data', (text) => {
      output += text;
      process[name].write(text);
    });
  }
  const [status] = await once(child, 'close');
  const count = (kind) =>
    [...stripVTControlCharacters(output).matchAll(TOTALS[kind])]
      .map((match) => Number(match[1] ?? match[2]))
      .reduce((sum, each) => sum + each, 0);
  // A suite that breaks before it counts anything, like a lint error, is one failure.
  const failed = count('failed') || Number(status !== 0);
  return { passed: count('passed'), failed, skipped: count('skipped') };
}

if (only && !Object.hasOwn(SUITES, only)) {
  console.error(`There is no suite "${only}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}
installIfMissing();

const results = [];
for (const name of only ? [only] : Object.keys(SUITES)) {
  console.log(`\n── ${name} ──`);
  results.push({ name, ...(await runSuite(SUITES[name]())) });
}

const total = (kind) => results.reduce((sum, result) => sum + result[kind], 0);
const failing = results.filter(({ failed }) => failed).map(({ name }) => name);
console.log(failing.length ? `\nFailing: ${failing.join(', ')}` : '');
if (total('skipped')) console.log(`${total('skipped')} skipped`);
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = failing.length ? 1 : 0;
