import { setTimeout as sleep } from 'node:timers/promises';

export const LOCK_WAIT = 4000;

/** Runs `work` again for as long as another program holds SQLite's lock. SQLite's own wait would stop the whole server. */
export async function whenFree(work, giveUpAt = performance.now() + LOCK_WAIT) {
  try {
    return await work();
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY' || performance.now() > giveUpAt) throw error;
    await sleep(20 * Math.random());
    return whenFree(work, giveUpAt);
  }
}
