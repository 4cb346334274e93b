import { pinMatches, pinWaitMs } from '../domain/pin.js';
import { kioskUnlocked, pinRefused } from '../redux/slices/lock';
import { persistor, store } from '../redux/store';
import { serverNow } from './clock';
import { refreshClub } from './clubSettings';
import { currentSession } from './session';

/**
 * How long the PIN prompt still refuses tries. Setting the clock back would lengthen the wait, so
 * time counts as passed in either direction.
 */
export function pinWaitLeftMs() {
  const { wrongPins, lastWrongPinAt } = store.getState().lock;
  return Math.max(0, pinWaitMs(wrongPins) - Math.abs(serverNow() - lastWrongPinAt));
}

/** Checks the PIN on the tablet itself, so it works offline. */
export function unlockWithPin(pin) {
  if (pinWaitLeftMs() > 0) return false;
  const isRight = pinMatches(pin, currentSession().pinHash);
  store.dispatch(isRight ? kioskUnlocked() : pinRefused(serverNow()));
  persistor.flush();
  return isRight;
}

/** Asks the server about a PIN that was refused here, and unlocks if it is the club's new one. */
export async function unlockIfPinWasChangedTo(pin, signal) {
  const { kioskPinHash } = await refreshClub();
  if (!signal.aborted && pinMatches(pin, kioskPinHash)) store.dispatch(kioskUnlocked());
}
