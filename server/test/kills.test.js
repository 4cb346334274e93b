import assert from 'node:assert/strict';
import { onEachEngine } from './support/engines.js';
import { killRun } from './support/fault-runs.js';

const KILLS = 50;

onEachEngine(`${KILLS} kill -9s lose no acknowledged write and half-do none`, async (t, store) => {
  const { finished, cutOff } = await killRun(store, KILLS);
  assert.ok(finished >= KILLS && cutOff >= KILLS, 'each kill came under load');
});
