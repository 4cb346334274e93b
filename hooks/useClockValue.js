import { useSyncExternalStore } from 'react';

function everySecond(onTick) {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** A number, text or boolean that depends on the time. It renders only when the value changes. */
export const useClockValue = (read) => useSyncExternalStore(everySecond, read);
