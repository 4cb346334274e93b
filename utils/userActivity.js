// Touches and key presses, for the idle timers. Timers, polls and replies must not report here, or
// the kiosk would never go idle.

const listeners = new Set();

export const reportActivity = () => listeners.forEach((listener) => listener());

export function watchActivity(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
