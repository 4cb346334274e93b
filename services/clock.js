import { clockCorrected } from '../redux/slices/link';
import { store } from '../redux/store';

/** A smaller difference is only the network's delay. */
const TOLERANCE_MS = 2000;

/** The server's time in milliseconds, however the tablet's own clock is set. */
export const trueNow = () => Date.now() + store.getState().link.clockOffsetMs;

export function correctClock(serverTime) {
  const error = Date.parse(serverTime) - trueNow();
  if (Math.abs(error) > TOLERANCE_MS) {
    store.dispatch(clockCorrected(store.getState().link.clockOffsetMs + error));
  }
}
