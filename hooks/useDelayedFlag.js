import { useEffect, useState } from 'react';

/** True once `condition` has held for `ms`. */
export function useDelayedFlag(condition, ms) {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(setLasted, ms, true);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition, ms]);
  return condition && lasted;
}
