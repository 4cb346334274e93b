// Touches and key presses, for the idle timers. Timers, polls and replies must not report here, or
// the kiosk would never go idle.

const listeners = new Set();

export const reportActivity = () => listeners.forEach((listener) => listener());

let latestTouch = null;

/** Where and when a finger last landed: `{ x, y, at }`, or null. */
export const lastTouch = () => latestTouch;

export function reportTouch({ x, y, at }) {
  latestTouch = { x, y, at };
  reportActivity();
}

export function watchActivity(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
