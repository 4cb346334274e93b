import { CompiledQuery, Kysely, PostgresDialect, PostgresDriver, sql } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate.js';
import { writeSideBySide } from './shared-commits.js';

// The database itself ends a statement that waits too long, or it would hold its connection after we gave up.
const LIMITS = ['statement_timeout = 3000', 'idle_in_transaction_session_timeout = 15000'];

function openPool(connectionString, options) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 4000,
    keepAlive: true,
    ...options,
  });
  // An `error` event with no listener ends the process. These can be ignored, because a lost
  // connection already fails its query and leaves the pool.
  const ignore = () => {};
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

/**
 * `settings` are set on each connection, since PgBouncer refuses them as start-up parameters. They are set
 * again as each transaction begins, since it may give that another connection. `localSettings` are set only then.
 */
function connect(pool, settings, localSettings = []) {
  const setting = (scope, list) => list.map((each) => `set ${scope} ${each}`).join('; ');
  const running = (text) => async (connection) =>
    void (await connection.executeQuery(CompiledQuery.raw(text)));
  const onCreateConnection = running(setting('session', settings));
  const dialect = new PostgresDialect({ pool });
  dialect.createDriver = () =>
    Object.assign(new PostgresDriver({ pool, onCreateConnection }), {
      beginTransaction: running(`begin; ${setting('local', [...settings, ...localSettings])}`),
    });
  return new Kysely({ dialect });
}

const advisoryLock = (trx, name) =>
  sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(trx);

export async function openPostgres({ databaseUrl }, migrations) {
  const patient = connect(openPool(databaseUrl, { max: 1 }), ['statement_timeout = 0']);
  try {
    // The "C" collation sorts text by bytes, as SQLite does, whatever the system's locale.
    await migrate(patient, migrations, { advisoryLock, textType: sql`text collate "C"` });
  } finally {
    await patient.destroy();
  }
  const pool = openPool(databaseUrl, { max: 10, query_timeout: 4000 });
  const db = connect(pool, LIMITS);
  return {
    db,
    write: writeSideBySide(db, connect(pool, LIMITS, ['lock_timeout = 50'])),
    advisoryLock,
    // PostgreSQL's autovacuum removes erased rows by itself.
    dropErased: async () => {},
    close: () => db.destroy(),
  };
}
