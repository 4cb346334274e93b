import { clockCorrected } from '../redux/slices/connection';
import { store } from '../redux/store';

/** The server's time arrives late by the network's delay, so differences up to this are ignored. */
const TOLERANCE_MS = 2000;

/** The tablet's clock against its steady one, which nobody can set. It changes only by a jump. */
const clockSetting = () => Date.now() - performance.now();

let knownSetting = clockSetting();
let isInBackground = false;

/** How far the tablet's clock has been set since the offset was stored. */
function unsavedJump() {
  const jump = Math.round(clockSetting() - knownSetting);
  // The steady clock stops while the tablet sleeps, so in the background a jump ahead is real time.
  return Math.abs(jump) <= TOLERANCE_MS || (isInBackground && jump > 0) ? 0 : jump;
}

const offsetMs = () => store.getState().connection.clockOffsetMs - unsavedJump();

function saveOffset(offset) {
  knownSetting = clockSetting();
  store.dispatch(clockCorrected(offset));
}

/** The server's time in milliseconds, however the tablet's own clock is set. */
export const serverNow = () => Date.now() + offsetMs();

export const serverTimestamp = () => new Date(serverNow()).toISOString();

/** Stores any jump of the tablet's clock, so that the time is still right after a restart. */
export const saveClockJump = () => saveOffset(offsetMs());

export function followAppState(state) {
  saveClockJump();
  isInBackground = state !== 'active';
}

export function correctClock(serverTime) {
  const error = Date.parse(serverTime) - serverNow();
  if (Math.abs(error) > TOLERANCE_MS) saveOffset(offsetMs() + error);
}
