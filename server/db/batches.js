const MOST_IN_BATCH = 256;
const MOST_TURNS = 4;

/**
 * Makes a function of one item out of `runAll(items)`, which resolves to a result for each. Items are
 * gathered until a turn of the event loop brings no more, for a few turns at most.
 */
export function inBatches(runAll) {
  const waiting = [];

  function run(batch) {
    const results = runAll(batch.map(({ item }) => item));
    batch.forEach(({ resolve }, place) => resolve(results.then((all) => all[place])));
  }

  function gather(seen, turn) {
    if (waiting.length > seen && turn < MOST_TURNS) setImmediate(gather, waiting.length, turn + 1);
    else while (waiting.length > 0) run(waiting.splice(0, MOST_IN_BATCH));
  }

  return (item) =>
    new Promise((resolve) => {
      if (waiting.push({ item, resolve }) === 1) setImmediate(gather, 0, 1);
    });
}
