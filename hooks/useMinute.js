import { serverNow } from '../services/clock';
import { useClockValue } from './useClockValue';

const MINUTE_MS = 60_000;

/** The present minute by the server's clock: its `number` since 1970, and when it started. */
export function useMinute() {
  const number = useClockValue(() => Math.floor(serverNow() / MINUTE_MS));
  return { number, startedAt: number * MINUTE_MS };
}
