// Jest's fake clock, moved only while nothing real is under way. So a call to the real server takes
// no time at all, and a schedule plays out the same way on any machine.
import { setImmediate as realTurn } from 'node:timers/promises';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** 09:00 in the sample club's zone. */
export const WEDNESDAY = '2027-01-06T15:00:00.000Z';

let realWork = Promise.resolve();

export const startClock = (moment = WEDNESDAY) => jest.useFakeTimers({ now: new Date(moment) });

/** Lets time pass without running any timer. `jest.setSystemTime` alone is someone setting the clock. */
export function jumpTo(moment) {
  const [skipped, steadyNow] = [new Date(moment) - Date.now(), performance.now];
  const total = (steadyNow.total ?? 0) + skipped;
  const base = steadyNow.base ?? steadyNow;
  performance.now = Object.assign(() => base() + total, { base, total });
  jest.setSystemTime(new Date(moment));
}

export const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

export const never = () => new Promise(() => {});

/** Runs real input and output, one task at a time, with the clock held still. */
export function withClockHeld(task) {
  const result = realWork.then(task);
  realWork = result.catch(() => {});
  return result;
}

export async function settle() {
  for (let seen; seen !== realWork;) {
    await (seen = realWork);
    await realTurn();
  }
}

/** Lets time pass until the promise settles, and gives its result. */
export async function finish(promise) {
  let isDone = false;
  const markDone = () => (isDone = true);
  promise.then(markDone, markDone);
  for (await settle(); !isDone; await settle()) {
    if (jest.getTimerCount() === 0) throw new Error('Nothing is left that could end this wait.');
    jest.advanceTimersToNextTimer();
  }
  return promise;
}

export const pass = (ms) => finish(sleep(ms));
