import { whenFree } from './when-free.js';

const MOST_PER_COMMIT = 256;

/**
 * Lets the writes that arrive in one turn of the event loop share a transaction, and so one sync
 * to disk. Each is answered only after that commit. If any fails, all are rolled back and run
 * again alone, so a write must have no effect outside the database.
 */
export function shareCommits(db) {
  const waiting = [];

  async function commit(writes) {
    try {
      const results = await whenFree(() =>
        db.transaction().execute(async (trx) => {
          const done = [];
          for (const { work } of writes) done.push(await work(trx));
          return done;
        }),
      );
      writes.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      // If another process holds the lock, retrying each write alone would only repeat the wait.
      if (writes.length === 1 || error.code === 'SQLITE_BUSY') {
        writes.forEach(({ reject }) => reject(error));
      } else {
        for (const write of writes) await commit([write]);
      }
    }
  }

  function flush() {
    commit(waiting.splice(0, MOST_PER_COMMIT));
    if (waiting.length > 0) setImmediate(flush);
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
    });
}
