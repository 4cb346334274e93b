import { exitOn, sqliteProblem } from '../requirements.js';
import { SetupError } from '../setup-error.js';
import { isOutage } from './failures.js';
import { MIGRATIONS } from './migrate.js';

/**
 * Opens the configured database at the newest format, or with null for `migrations`, as it is. Resolves to:
 * - `db`: Kysely, for reads;
 * - `write(work, touches)`: runs `work(trx)` in a transaction and resolves once that is on disk. It may
 *   share that with others if `touches` has a name for each thing that it locks or claims;
 * - `advisoryLock(trx, name)`: keeps other transactions that give the same name waiting;
 * - `dropErased()`: removes from the files what has been erased from the tables;
 * - `hasFailedWrite`: set when a write meets an outage;
 * - `close()`.
 */
export async function openDatabase(config, migrations = MIGRATIONS) {
  const open = config.databaseUrl
    ? (await import('./postgres.js')).openPostgres
    : (await import('./sqlite.js')).openSqlite;
  const { write, ...database } = await open(config, migrations);
  database.write = (work, touches) =>
    write(work, touches).catch((error) => {
      if (isOutage(error)) database.hasFailedWrite = true;
      throw error;
    });
  return database;
}

/** Resolves to `opener(config)`, or throws a line that says why the database cannot be opened. */
export async function openOrExplain(opener, config) {
  if (!config.databaseUrl) exitOn(sqliteProblem());
  try {
    return await opener(config);
  } catch (error) {
    if (error instanceof SetupError) throw error;
    const place = config.databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${config.dataDir})`;
    throw new SetupError(`Cannot open the database ${place}: ${error.message || error.code}`);
  }
}
