import { useEffect, useEffectEvent } from 'react';

/** Calls `onElapsed` once, `ms` after the component appears or `ms` changes. Null waits for ever. */
export function useTimeout(ms, onElapsed) {
  const elapse = useEffectEvent(onElapsed);
  useEffect(() => {
    if (ms === null) return undefined;
    const timer = setTimeout(() => elapse(), ms);
    return () => clearTimeout(timer);
  }, [ms]);
}
