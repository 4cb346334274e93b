import { createContext, startTransition, use, useEffect, useState } from 'react';
import { afterPaint } from '../../utils/afterPaint';

const HasWaited = createContext(false);

/**
 * Paints `fallback` first, and then draws its children in slices between frames. Inside another
 * AfterPaint it draws them at once.
 */
export function AfterPaint({ fallback = null, children }) {
  const [hasPainted, setPainted] = useState(use(HasWaited));
  useEffect(() => afterPaint(() => startTransition(() => setPainted(true))), []);
  return hasPainted ? <HasWaited value>{children}</HasWaited> : fallback;
}
