import { SetupError } from '../setup-error.js';
import { createFirstTables } from './migrations/001-first-tables.js';
import { addHistoryTables } from './migrations/002-history.js';

/** Format n is the database after the first n of these. Add to the end; never change one. */
export const MIGRATIONS = [createFirstTables, addHistoryTables];

export function refuseNewerFormat(format, known) {
  if (format <= known) return;
  throw new SetupError(
    `This database is from a newer release of club-kiosk (format ${format}; this release reads ` +
      `up to ${known}). Install the newer release, or restore an older backup.`,
  );
}

/**
 * Brings the database to the newest format in one transaction, however many servers start at
 * once. Kysely's own migrator uses no transaction on SQLite.
 */
export function migrate(db, migrations, { advisoryLock, textType, backUp }) {
  if (!migrations) return undefined;
  return db.transaction().execute(async (trx) => {
    await advisoryLock(trx, 'migrations');
    await trx.schema
      .createTable('formats')
      .ifNotExists()
      .addColumn('format', 'integer', (column) => column.primaryKey())
      .execute();
    const { newest } = await trx
      .selectFrom('formats')
      .select(({ fn }) => fn.max('format').as('newest'))
      .executeTakeFirst();
    const found = newest ?? 0;
    refuseNewerFormat(found, migrations.length);
    if (found > 0 && found < migrations.length) await backUp?.(found);
    for (let format = found + 1; format <= migrations.length; format += 1) {
      await migrations[format - 1](trx, textType);
      await trx.insertInto('formats').values({ format }).execute();
    }
  });
}
