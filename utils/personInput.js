// The one record of what a person did. Timers, polls and replies never report here.

const listeners = new Set();
let latestTouch = null;

/** `point` is where on the screen a finger landed, if it was a finger. */
export function noteInput(point) {
  if (point) latestTouch = { ...point, at: performance.now() };
  listeners.forEach((listener) => listener());
}

/** A press ends when the finger lifts, which may be long after it landed. */
export function noteLift() {
  if (latestTouch) latestTouch = { ...latestTouch, at: performance.now() };
}

export const touchWithin = (ms) =>
  latestTouch && performance.now() - latestTouch.at < ms ? latestTouch : null;

export function watchInput(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
