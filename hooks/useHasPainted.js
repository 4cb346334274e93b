import { useEffect, useState } from 'react';
import { afterPaint } from '../utils/afterPaint';

/** False until the component's first frame has been painted. */
export function useHasPainted() {
  const [hasPainted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => setPainted(true)), []);
  return hasPainted;
}
