import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { onEachEngine } from './support/engines.js';
import { killRun } from './support/kill-run.js';

const KILLS = 50;

describe(`${KILLS} kill -9s`, { concurrency: true }, () => {
  onEachEngine('lose no acknowledged write and half-do none', async (t, store) => {
    const { finished, cutOff } = await killRun(store, KILLS);
    assert.ok(finished >= KILLS && cutOff >= KILLS, 'each kill came under load');
  });
});
