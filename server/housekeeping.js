import { forgetOldCodes } from './auth/codes.js';
import { forgetExpiredTokens } from './auth/devices.js';
import { keepDailyCopies } from './db/backup.js';
import { expireOldRenewals } from './renewals/renewals.js';
import { HOUR, MINUTE } from './time.js';
import { forgetOldAttempts } from './visits/attempts.js';
import { midnightSweeper } from './visits/midnight.js';

/** No answer depends on these having run, and any number of servers may run them at once. */
export function chores(database, config) {
  const inTransaction = (work) => () => database.write(work);
  return [
    ['Closing visits at midnight', MINUTE, midnightSweeper(database)],
    ['Expiring checkout links', MINUTE, inTransaction(expireOldRenewals)],
    ['Forgetting old attempts', HOUR, () => forgetOldAttempts(database)],
    ['Forgetting old codes', HOUR, inTransaction(forgetOldCodes)],
    ['Forgetting expired tokens', HOUR, inTransaction(forgetExpiredTokens)],
    ...(config.databaseUrl
      ? []
      : [['The daily backup', HOUR, () => keepDailyCopies(config.dataDir)]]),
  ].map(([name, every, run]) => ({ name, every, run }));
}

/** Runs each chore now and then at its interval. Gives a function that stops them and waits. */
export function startHousekeeping({ database, log }, config) {
  const stops = chores(database, config).map(({ name, every, run }) => {
    let running = null;
    const start = () => {
      running ??= run()
        .catch((error) => log.error({ err: error }, `${name} failed, and will be tried again.`))
        .finally(() => (running = null));
    };
    const timer = setInterval(start, every).unref();
    start();
    return () => {
      clearInterval(timer);
      return running;
    };
  });
  return () => Promise.all(stops.map((stop) => stop()));
}
