import { useEffect, useRef } from 'react';

/** Gives a function that returns an AbortSignal, which aborts when the component goes. */
export function useUnmountSignal() {
  const controller = useRef(null);
  useEffect(() => {
    const mounted = (controller.current = new AbortController());
    return () => mounted.abort();
  }, []);
  return () => controller.current.signal;
}
