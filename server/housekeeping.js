import { setTimeout as sleep } from 'node:timers/promises';
import { forgetOldCodes } from './auth/codes.js';
import { forgetExpiredTokens } from './auth/sessions.js';
import { keepDailyCopies } from './db/backup.js';
import { expireOldRenewals } from './renewals/renewals.js';
import { forgetOldRequests } from './requests/requests.js';
import { HOUR, MINUTE } from './time.js';
import { forgetOldAttempts } from './visits/attempts.js';
import { midnightSweeper } from './visits/midnight.js';

/** No answer depends on these having run, and any number of servers may run them at once. */
export function housekeepingJobs(database, { databaseUrl, dataDir }) {
  const inTransaction = (work) => () => database.write(work);
  return [
    ['Closing visits at midnight', MINUTE, midnightSweeper(database)],
    ['Expiring checkout links', MINUTE, inTransaction(expireOldRenewals)],
    ['Forgetting old attempts', HOUR, (signal) => forgetOldAttempts(database, signal)],
    ['Forgetting old requests', HOUR, inTransaction(forgetOldRequests)],
    ['Forgetting old codes', HOUR, inTransaction(forgetOldCodes)],
    ['Forgetting expired tokens', HOUR, inTransaction(forgetExpiredTokens)],
    !databaseUrl && ['The daily backup', HOUR, (signal) => keepDailyCopies(dataDir, signal)],
  ]
    .filter(Boolean)
    .map(([name, every, run]) => ({ name, every, run }));
}

/** Runs each chore now and then at its interval. Gives a function that stops them and waits. */
export function startHousekeeping({ database, log }, config) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = housekeepingJobs(database, config).map(async ({ name, every, run }) => {
    while (!signal.aborted) {
      await run(signal).catch((error) => {
        if (!signal.aborted) log.error({ err: error }, `${name} failed, and will be tried again.`);
      });
      // It rejects only to end the wait when stopping.
      await sleep(every, null, { signal }).catch(() => {});
    }
  });
  return () => {
    stopping.abort();
    return Promise.all(loops);
  };
}
