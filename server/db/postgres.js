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
  // A lost connection fails its query and leaves the pool. Unheard, it would end the process too.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

const takeTurn = (trx, name) => sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(trx);

export async function openPostgres({ databaseUrl }, migrations) {
  const patient = connect(databaseUrl, { max: 1 });
  try {
    // Byte order is SQLite's order, and does not change with the system's locale data.
    await migrate(patient, migrations, { takeTurn, textType: sql`text collate "C"` });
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
    takeTurn,
    // Autovacuum does this in its own time.
    dropErased: async () => {},
    close: () => db.destroy(),
  };
}
