import { pinMatches, pinWaitMs } from '../domain/pin.js';
import { kioskLocked, kioskUnlocked, pinRefused } from '../redux/slices/lock';
import { persistor, readStoredMode, store } from '../redux/store';
import { trueNow } from './clock';
import { currentSession } from './session';

export const hasPin = () => currentSession().pinHash !== null;

/** Starts the kiosk, or goes back to it. */
export function lockKiosk() {
  store.dispatch(kioskLocked());
  return persistor.flush();
}

export const relockIfKiosk = () => store.getState().lock.mode === 'kiosk' && lockKiosk();

/** A browser tab left on the operator's side follows another tab that started the kiosk. */
export async function followStoredMode() {
  const mode = await readStoredMode().catch(() => null);
  if (mode === 'kiosk' && store.getState().lock.mode !== 'kiosk') await lockKiosk();
}

/** A clock that is set back cannot stretch the wait, since distance either way counts. */
export function pinWaitLeftMs() {
  const { wrongPins, lastWrongPinAt } = store.getState().lock;
  return Math.max(0, pinWaitMs(wrongPins) - Math.abs(trueNow() - lastWrongPinAt));
}

/** Checks the PIN on the tablet itself, so it works offline. */
export function unlockWithPin(pin) {
  if (pinWaitLeftMs() > 0) return false;
  const isRight = pinMatches(pin, currentSession().pinHash);
  store.dispatch(isRight ? kioskUnlocked() : pinRefused(trueNow()));
  persistor.flush();
  return isRight;
}
