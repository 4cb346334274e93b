import { pinMatches, pinWaitMs } from '../domain/pin.js';
import { kioskLocked, kioskUnlocked, pinRefused, selectIsKiosk } from '../redux/slices/lock';
import { persistor, readStoredMode, store } from '../redux/store';
import { serverNow } from './clock';
import { refreshClub } from './clubSettings';
import { currentSession } from './session';

export const hasPin = () => currentSession().pinHash !== null;

/** Starts the kiosk, or goes back to it. */
export function lockKiosk() {
  store.dispatch(kioskLocked());
  return persistor.flush();
}

export const relockIfKiosk = () => selectIsKiosk(store.getState()) && lockKiosk();

let isPickerOpen = false;

/** On Android the system's picker sends the app to the background, though the operator has not left. */
export function withSystemPicker(pick) {
  isPickerOpen = true;
  return pick().finally(() => (isPickerOpen = false));
}

export const relockOnLeaving = () => !isPickerOpen && relockIfKiosk();

/**
 * Another browser tab may have started the kiosk. If so, this tab locks too, so that it does not
 * leave the operator's screens open.
 */
export async function followStoredMode() {
  const mode = await readStoredMode().catch(() => null);
  if (mode === 'kiosk' && !selectIsKiosk(store.getState())) await lockKiosk();
}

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
