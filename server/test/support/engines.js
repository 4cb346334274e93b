import { test } from 'node:test';
import { INITDB, startCluster } from './cluster.js';
import { needing, scratchFolder } from './programs.js';

let shared;

/** Each engine's `newStore` resolves to the settings of an empty database. */
export const SQLITE = {
  name: 'SQLite',
  options: {},
  newStore: async () => ({ DATA_DIR: scratchFolder() }),
};

export const POSTGRES = {
  name: 'PostgreSQL',
  options: needing(INITDB, 'PostgreSQL'),
  async newStore() {
    shared ??= startCluster();
    return { DATABASE_URL: await (await shared).newDatabase() };
  },
};

/** Declares a test once for each engine; `body(t, store)` gets an empty database's settings. */
export function onEachEngine(title, body) {
  for (const { name, options, newStore } of [SQLITE, POSTGRES]) {
    test(`${title} [${name}]`, options, async (t) => body(t, await newStore()));
  }
}
