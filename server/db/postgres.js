import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate.js';

function connect(connectionString, options) {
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
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

const advisoryLock = (trx, name) =>
  sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(trx);

export async function openPostgres({ databaseUrl }, migrations) {
  const patient = connect(databaseUrl, { max: 1 });
  try {
    // The "C" collation sorts text by bytes, as SQLite does, whatever the system's locale.
    await migrate(patient, migrations, { advisoryLock, textType: sql`text collate "C"` });
  } finally {
    await patient.destroy();
  }
  const db = connect(databaseUrl, {
    max: 10,
    query_timeout: 4000,
    idle_in_transaction_session_timeout: 15000,
  });
  return {
    db,
    write: (work) => db.transaction().execute(work),
    advisoryLock,
    // PostgreSQL's autovacuum removes erased rows by itself.
    dropErased: async () => {},
    close: () => db.destroy(),
  };
}
