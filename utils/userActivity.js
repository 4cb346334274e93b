// Tracks touches and key presses, for the idle timers and the double-tap guard. Timers, polls and
// replies must not report here, or the kiosk would never go idle.

const listeners = new Set();
let latestTouch = null;

/** `point` is where on the screen a finger landed, if it was a finger. */
export function reportActivity(point) {
  if (point) latestTouch = { ...point, at: performance.now() };
  listeners.forEach((listener) => listener());
}

/** Restarts the double-tap window when the finger lifts, which may be long after it landed. */
export function reportTouchEnd() {
  if (latestTouch) latestTouch = { ...latestTouch, at: performance.now() };
}

export const touchWithin = (ms) =>
  latestTouch && performance.now() - latestTouch.at < ms ? latestTouch : null;

export function watchActivity(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
