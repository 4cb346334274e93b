import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onEnter` each time the app becomes 'active', or goes to the 'background'. */
export function useAppState(state, onEnter) {
  const enter = useEffectEvent(onEnter);
  useEffect(() => {
    const listener = AppState.addEventListener('change', (next) => next === state && enter());
    return () => listener.remove();
  }, [state]);
}
