// Writes that share a transaction share one sync to disk. Each is answered only after that commit. If any
// fails, all are rolled back and run again alone, so a write must have no effect outside the database.
import { inBatches } from './batches.js';
import { isLockTimeout, isOutage } from './failures.js';
import { whenFree } from './when-free.js';

/** SQLite's `write(work)`. Those that arrive together run one after another. */
export function writeInTurn(db) {
  async function commit(works) {
    try {
      return await whenFree(() =>
        db.transaction().execute(async (trx) => {
          const results = [];
          for (const work of works) results.push(await work(trx));
          return results;
        }),
      );
    } catch (error) {
      // If another process holds the lock, retrying each write alone would only repeat the wait.
      if (works.length === 1 || error.code === 'SQLITE_BUSY') throw error;
      return works.map(async (work) => (await commit([work]))[0]);
    }
  }
  return inBatches(commit);
}

/**
 * PostgreSQL's `write(work, touches)`. Writes that name what they touch run side by side, so that their
 * batched statements travel together. Locks do not keep one transaction's writes apart, so two that give
 * the same name never share one. `impatientDb` gives up on a lock soon, or one locked row would hold up all.
 */
export function writeSideBySide(db, impatientDb) {
  const touched = new Set();

  const alone = (work) => db.transaction().execute(work);
  const commit = (works) =>
    impatientDb.transaction().execute(async (trx) => {
      const results = works.map(async (work) => work(trx));
      // A write that was still running after the rollback would be outside the transaction.
      await Promise.allSettled(results);
      return Promise.all(results);
    });
  const together = inBatches(commit);

  return async (work, touches) => {
    if (!touches || touches.some((name) => touched.has(name))) return alone(work);
    touches.forEach((name) => touched.add(name));
    try {
      return await together(work);
    } catch (error) {
      if (isOutage(error) && !isLockTimeout(error)) throw error;
      return alone(work);
    } finally {
      touches.forEach((name) => touched.delete(name));
    }
  };
}
