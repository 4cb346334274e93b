import { kioskLocked, selectIsKiosk } from '../redux/slices/lock';
import { persistor, readStoredMode, store } from '../redux/store';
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
