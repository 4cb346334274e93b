import { CompiledQuery, Kysely, PostgresDialect, PostgresDriver, sql } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate.js';

// The database itself ends a statement that waits too long, or it would hold its connection after we gave up.
const LIMITS = ['statement_timeout = 3000', 'idle_in_transaction_session_timeout = 15000'];

/**
 * `settings` are set on each connection, since PgBouncer refuses them as start-up parameters. They are set
 * again as each transaction begins, since it may give that another connection.
 */
function connect(connectionString, settings, options) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 4000,
    keepAlive: true,
    ...options,
  });
  // An `error` event with no listener ends the process. These can be ignored, because a lost
  // connection already fails its query and leaves the pool.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const setting = (scope) => settings.map((each) => `set ${scope} ${each}`).join('; ');
  const running = (text) => async (connection) =>
    void (await connection.executeQuery(CompiledQuery.raw(text)));
  const dialect = new PostgresDialect({ pool });
  dialect.createDriver = () =>
    Object.assign(new PostgresDriver({ pool, onCreateConnection: running(setting('session')) }), {
      beginTransaction: running(`begin; ${setting('local')}`),
    });
  return new Kysely({ dialect });
}

const advisoryLock = (trx, name) =>
  sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(trx);

export async function openPostgres({ databaseUrl }, migrations) {
  const patient = connect(databaseUrl, ['statement_timeout = 0'], { max: 1 });
  try {
    // The "C" collation sorts text by bytes, as SQLite does, whatever the system's locale.
    await migrate(patient, migrations, { advisoryLock, textType: sql`text collate "C"` });
  } finally {
    await patient.destroy();
  }
  const db = connect(databaseUrl, LIMITS, { max: 10, query_timeout: 4000 });
  return {
    db,
    write: (work) => db.transaction().execute(work),
    advisoryLock,
    // PostgreSQL's autovacuum removes erased rows by itself.
    dropErased: async () => {},
    close: () => db.destroy(),
  };
}
