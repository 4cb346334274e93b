/** Wraps an async task so that callers who arrive while it runs share that run. */
export function singleFlight(task) {
  let running = null;
  return () => (running ??= task().finally(() => (running = null)));
}

/** Makes a queue: each task given to it starts when the one before has ended, well or badly. */
export function serialQueue() {
  let last = Promise.resolve();
  return (task) => (last = last.then(task, task));
}
