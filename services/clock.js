import { clockCorrected } from '../redux/slices/connection';
import { store } from '../redux/store';

/** The server's time arrives late by the network's delay, so differences up to this are ignored. */
const TOLERANCE_MS = 2000;

/** The server's time in milliseconds, however the tablet's own clock is set. */
export const serverNow = () => Date.now() + store.getState().connection.clockOffsetMs;

export function correctClock(serverTime) {
  const error = Date.parse(serverTime) - serverNow();
  if (Math.abs(error) > TOLERANCE_MS) {
    store.dispatch(clockCorrected(store.getState().connection.clockOffsetMs + error));
  }
}
