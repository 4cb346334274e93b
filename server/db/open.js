import { MIGRATIONS } from './migrate.js';

/**
 * Opens the configured database at the newest format. Resolves to:
 * - `db`: Kysely, for reads;
 * - `write(work)`: runs `work(trx)` in a transaction and resolves once that is on disk;
 * - `takeTurn(trx, name)`: keeps other transactions that give the same name waiting;
 * - `dropErased()`: removes from the files what has been erased from the tables;
 * - `close()`.
 */
export async function openDatabase(config, migrations = MIGRATIONS) {
  const open = config.databaseUrl
    ? (await import('./postgres.js')).openPostgres
    : (await import('./sqlite.js')).openSqlite;
  return open(config, migrations);
}
