import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, sql, SqliteDialect, SqliteDriver } from 'kysely';
import { backUpBeforeUpgrade } from './backup.js';
import { createPrivateFile, databaseFile, lockDataFolder } from './data-folder.js';
import { migrate } from './migrate.js';
import { shareCommits } from './shared-commits.js';

const LOCK_WAIT = 4000;
const BEGIN = CompiledQuery.raw('begin immediate');

// A plain `begin` that reads first fails at once, with no wait, if another process then writes.
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(BEGIN);
  }
}

/** Kysely prepares every query afresh; this keeps the statements, whose number is bounded. */
class CachingDatabase extends Database {
  #statements = new Map();

  prepare(text) {
    if (!this.#statements.has(text)) this.#statements.set(text, super.prepare(text));
    return this.#statements.get(text);
  }
}

/**
 * Two servers that start on a new file both try to switch it to WAL mode. SQLite fails the second
 * at once instead of waiting, so this retries.
 */
async function enterWalMode(database, triesLeft = 100) {
  try {
    database.pragma('journal_mode = WAL');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY' || triesLeft === 0) throw error;
    await sleep(20);
    await enterWalMode(database, triesLeft - 1);
  }
}

async function connect(file) {
  createPrivateFile(file);
  const database = new CachingDatabase(file, { timeout: LOCK_WAIT });
  await enterWalMode(database);
  // Anything less acknowledges commits that a power cut can lose. macOS needs fullfsync for it.
  database.pragma('synchronous = FULL');
  database.pragma('fullfsync = ON');
  database.pragma('foreign_keys = ON');
  // A deleted member's name must not linger in free pages.
  database.pragma('secure_delete = ON');
  database.pragma('temp_store = MEMORY');
  // The system caches the file too, so a larger cache here costs memory and gains nothing.
  database.pragma('cache_size = -4000');
  // A page that many commits change is then written back once, not many times.
  database.pragma('wal_autocheckpoint = 8000');
  database.pragma('journal_size_limit = 67108864');
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new ImmediateDriver({ database });
  return new Kysely({ dialect });
}

/**
 * A deleted name stays in the write-ahead log until a checkpoint, so this forces one. It gives up
 * at once if a backup is reading the database.
 */
const dropOldPages = (db) =>
  db.connection().execute(async (connection) => {
    const pragma = (text) => sql.raw(`pragma ${text}`).execute(connection);
    await pragma('busy_timeout = 0');
    await pragma('wal_checkpoint(truncate)').finally(() => pragma(`busy_timeout = ${LOCK_WAIT}`));
  });

export async function openSqlite({ dataDir }, migrations) {
  const unlock = lockDataFolder(dataDir, { exclusive: false });
  let db;
  const close = async () => {
    await db?.destroy();
    unlock();
  };
  // SQLite needs no named locks, as it runs one write transaction at a time.
  const advisoryLock = async () => {};
  try {
    db = await connect(databaseFile(dataDir));
    await migrate(db, migrations, {
      advisoryLock,
      textType: sql`text`,
      backUp: (format) => backUpBeforeUpgrade(dataDir, format),
    });
  } catch (error) {
    await close();
    throw error;
  }
  return { db, write: shareCommits(db), advisoryLock, dropErased: () => dropOldPages(db), close };
}
