import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { seedDemo } from '../demo/club.js';
import { signIn } from './support/client.js';
import { docsPage } from './support/docs.js';
import { SQLITE } from './support/engines.js';
import { holdClock, startServer } from './support/in-process.js';
import { CLI, runCommand, spawnFor } from './support/processes.js';
import { freePort } from './support/programs.js';

test('--help lists the commands and settings, even when a setting is wrong', async () => {
  const { status, stdout } = await runCommand(['--help'], { PORT: 'x' });
  assert.equal(status, 0);
  assert.match(stdout, /--demo[^]*backup FILE[^]*restore FILE[^]*RATE_LIMIT/);
});

test('a mistake stops the command with one line that names it', async (t) => {
  const store = await SQLITE.newStore();
  const busy = await startServer(t, store);
  const DATABASE_URL = `postgres://kiosk:hunter2@127.0.0.1:${await freePort()}/kiosk`;
  for (const [args, env, line] of [
    [['--nope'], {}, /--nope/],
    [['serve'], {}, /Unknown command "serve"/],
    [['backup'], {}, /backup takes one FILE/],
    [[], { PORT: 'x' }, /^PORT must be/],
    [[], { PORT: new URL(busy.url).port }, /PORT \d+: the port is in use/],
    [[], { DATA_DIR: process.execPath }, /DATA_DIR/],
    [[], { DATABASE_URL }, /DATABASE_URL.*ECONNREFUSED/],
  ]) {
    const { status, stderr } = await runCommand(args, { PORT: '0', ...store, ...env });
    assert.deepEqual([status, stderr.trim().split('\n').length], [1, 1], stderr);
    assert.match(stderr, line);
    assert.doesNotMatch(stderr, /hunter2/);
  }
});

test('an old Node is told in one line which version it needs, the same one as the docs', async () => {
  const pretend = "Object.defineProperty(process.versions, 'node', { value: '20.9.0' })";
  const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(pretend)}`;
  const { status, stderr } = await runCommand(['--help'], { NODE_OPTIONS });
  const [, needed] = /^Club Kiosk needs (Node \S+ or later), and this is 20\.9\.0.*\n$/.exec(
    stderr,
  );
  assert.equal(status, 1);
  for (const page of ['../README.md', 'hosting.md'])
    assert.ok(docsPage(page).includes(needed), page);
});

test('the start says when tablets cannot reach the address', async (t) => {
  for (const PUBLIC_URL of ['', 'https://kiosk.example']) {
    const server = await spawnFor(t, { ...(await SQLITE.newStore()), PUBLIC_URL });
    assert.equal(await server.stop(), 0);
    assert.equal(/cannot reach this address/.test(server.output()), PUBLIC_URL === '');
  }
});

test("--demo leaves the host's data and gateway alone, and cleans up", async (t) => {
  const store = await SQLITE.newStore();
  const env = { ...store, DATABASE_URL: 'wrong', SMS_URL: 'wrong', PAYMENT_URL: 'wrong' };
  const server = await spawnFor(t, env, [process.execPath, CLI, '--demo']);
  const owner = await signIn(server, /operator with (\+\d+)/.exec(server.output())[1]);
  assert.equal(owner.club.name, 'Sunrise Nutrition');
  assert.ok(owner.club.logoTag);
  assert.deepEqual(
    (await owner.requests()).map(({ kind }) => kind),
    ['missed'],
  );
  const [ana] = (await owner.read('/members?search=Ana+Martins')).members;
  assert.ok((await owner.history(ana)).some(({ kind }) => kind === 'sale'));
  assert.match(server.output(), /Test cards are on/);
  await server.stop('SIGINT');
  assert.deepEqual(readdirSync(store.DATA_DIR), []);
  assert.equal(existsSync(/Data is in (.+)/.exec(server.output())[1]), false);
});

const DEMO_PROMISES = {
  'a plain greeting': { outcome: 'ok', goalReached: false, visitsLeft: 4 },
  'with a streak': { outcome: 'ok', goalReached: true, streakWeeks: 4 },
  'nearly out': { outcome: 'ok', visitsLeft: 1 },
  'renewal;': { outcome: 'needs_renewal' },
  'after the expiry': { outcome: 'needs_renewal', visitsLeft: 3 },
  'already checked in': { outcome: 'already_today' },
  'not found': { outcome: 'not_found' },
};

for (let day = 4; day <= 10; day += 1) {
  test(`each demo number does what its line says on January ${day}`, async (t) => {
    holdClock(t, new Date(2027, 0, day, 12));
    const server = await startServer(t, await SQLITE.newStore());
    const lines = await server.app.database.write(seedDemo);
    const club = await signIn(server, /\+\d+/.exec(lines.join())[0]);
    for (const [words, promised] of Object.entries(DEMO_PROMISES)) {
      const [phoneE164] = /\d[\d ]+\d/.exec(lines.find((line) => line.includes(words)));
      const answer = await club.checkIn({ phoneE164 });
      assert.deepEqual(answer, { ...answer, ...promised }, words);
    }
  });
}
