import path from 'node:path';
import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, sql, SqliteDialect, SqliteDriver } from 'kysely';
import { backUpBeforeUpgrade } from '../backups/copies.js';
import { fileChecker, refuseLostDatabase } from '../backups/lost-database.js';
import { createPrivateFile, databaseFile, lockDataFolder, logBytesIn } from './data-folder.js';
import { migrate } from './migrate.js';
import { writeInTurn } from './shared-commits.js';
import { LOCK_WAIT, whenFree } from './when-free.js';

const PAGE_BYTES = 4096;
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

async function connect(file) {
  createPrivateFile(file);
  const database = new CachingDatabase(file, { timeout: LOCK_WAIT });
  // SQLite does not wait here, when two servers start on a new file.
  await whenFree(() => database.pragma('journal_mode = WAL'));
  // Anything less acknowledges commits that a power cut can lose. macOS needs fullfsync for it.
  database.pragma('synchronous = FULL');
  database.pragma('fullfsync = ON');
  database.pragma('foreign_keys = ON');
  // A deleted member's name must not linger in free pages.
  database.pragma('secure_delete = ON');
  database.pragma('temp_store = MEMORY');
  // The system caches the file too, so a larger cache here costs memory and gains nothing.
  database.pragma('cache_size = -4000');
  // With a long log, a page that many commits change is written back once, not many times.
  const logBytes = logBytesIn(path.dirname(file));
  database.pragma(`wal_autocheckpoint = ${Math.ceil(logBytes / 2 / PAGE_BYTES)}`);
  database.pragma(`journal_size_limit = ${logBytes}`);
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new ImmediateDriver({ database });
  return new Kysely({ dialect });
}

/**
 * A deleted name stays in the write-ahead log until a checkpoint, so this forces one. It gives up
 * at once if a backup is reading the database.
 */
const dropOldPages = (db) => sql`pragma wal_checkpoint(truncate)`.execute(db);

export async function openSqlite(config, migrations) {
  const { dataDir } = config;
  const unlock = lockDataFolder(dataDir, { exclusive: false });
  let db, checkFile;
  const close = async () => {
    await checkFile?.().catch(({ message }) => console.error(message));
    await db?.destroy();
    unlock();
  };
  // SQLite needs no named locks, as it runs one write transaction at a time.
  const advisoryLock = async () => {};
  try {
    await refuseLostDatabase(config);
    db = await connect(databaseFile(dataDir));
    await migrate(db, migrations, {
      advisoryLock,
      textType: sql`text`,
      backUp: (format) => backUpBeforeUpgrade(dataDir, format),
    });
    await sql`pragma busy_timeout = 0`.execute(db);
    checkFile = fileChecker(db, dataDir);
  } catch (error) {
    await close();
    throw error;
  }
  return {
    db,
    write: writeInTurn(db),
    advisoryLock,
    dropErased: () => dropOldPages(db),
    checkFile,
    close,
  };
}
