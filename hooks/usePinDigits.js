import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { LIMITS } from '../domain/limits.js';

/** Collects a PIN from the keys, hands it over at its last digit, and starts afresh. */
export function usePinDigits(onComplete) {
  const [count, setCount] = useState(0);
  // Keys can arrive faster than React renders, so the digits are kept in a ref and not in state.
  const digits = useRef('');
  const complete = useRef(onComplete);
  useLayoutEffect(() => {
    complete.current = onComplete;
  });

  const pressKey = useCallback((key) => {
    if (key === '+') return;
    const pin = { delete: digits.current.slice(0, -1), clear: '' }[key] ?? digits.current + key;
    digits.current = pin.length === LIMITS.pinDigits ? '' : pin;
    setCount(digits.current.length);
    if (pin.length === LIMITS.pinDigits) complete.current(pin);
  }, []);

  return { count, pressKey };
}
