import { useEffect, useState } from 'react';

/** Gives `[isOn, turnOn]`. The flag goes off `ms` after it was last turned on. */
export function useBriefFlag(ms) {
  const [timesOn, setTimesOn] = useState(0);
  useEffect(() => {
    if (timesOn === 0) return undefined;
    const timer = setTimeout(setTimesOn, ms, 0);
    return () => clearTimeout(timer);
  }, [timesOn, ms]);
  return [timesOn > 0, () => setTimesOn((times) => times + 1)];
}
