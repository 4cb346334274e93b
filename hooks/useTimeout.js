import { useEffect, useEffectEvent } from 'react';

/** Calls `onElapsed` once, `ms` after the component appears. */
export function useTimeout(ms, onElapsed) {
  const elapse = useEffectEvent(onElapsed);
  useEffect(() => {
    const timer = setTimeout(() => elapse(), ms);
    return () => clearTimeout(timer);
  }, [ms]);
}
