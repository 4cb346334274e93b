import { setTimeout as sleep } from 'node:timers/promises';
import { forgetOldCodes } from './auth/codes.js';
import { forgetExpiredTokens } from './auth/sessions.js';
import { keepDailyCopies } from './backups/daily.js';
import { noteClock, trustedTime } from './clock.js';
import { expireOldRenewals } from './renewals/renewals.js';
import { forgetOldRequests } from './requests/requests.js';
import { SetupError } from './setup-error.js';
import { HOUR, MINUTE } from './time.js';
import { forgetOldAttempts } from './visits/attempts.js';
import { midnightSweeper } from './visits/midnight.js';

/** No answer depends on these having run, and any number of servers may run them at once. */
export function housekeepingJobs(database, config) {
  const inTransaction = (work) => (now) => database.write((trx) => work(trx, now));
  const onSqlite = [
    ['Checking the database file', MINUTE, database.checkFile],
    ['The daily backup', HOUR, (now, signal) => keepDailyCopies(config, now, signal)],
  ];
  return [
    ['Closing visits at midnight', MINUTE, midnightSweeper(database)],
    ['Expiring checkout links', MINUTE, inTransaction(expireOldRenewals)],
    ['Forgetting old attempts', HOUR, (now, signal) => forgetOldAttempts(database, now, signal)],
    ['Forgetting old requests', HOUR, inTransaction(forgetOldRequests)],
    ['Forgetting old codes', HOUR, inTransaction(forgetOldCodes)],
    ['Forgetting expired tokens', HOUR, inTransaction(forgetExpiredTokens)],
    ...(config.databaseUrl ? [] : onSqlite),
    ['Noting the time', 10 * MINUTE, inTransaction(noteClock)],
  ].map(([name, every, job]) => ({
    name,
    every,
    run: async (signal) => job(await trustedTime(database.db), signal),
  }));
}

/** Runs each job now and then at its interval. Gives a function that stops them and waits. */
export function startHousekeeping({ database, log }, config) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = housekeepingJobs(database, config).map(async ({ name, every, run }) => {
    while (!signal.aborted) {
      await run(signal).catch((error) => {
        const message =
          error instanceof SetupError ? error.message : `${name} failed, and will be tried again.`;
        if (!signal.aborted) log.error({ err: error }, message);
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
