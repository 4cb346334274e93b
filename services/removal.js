import { rosterCleared } from '../redux/slices/roster';
import { persistor, store } from '../redux/store';
import { eraseLeftNumbers } from './offline/outbox';
import { amendSession } from './session';

/**
 * Erases the names and numbers on a device that the owner has removed. Its refresh token goes last,
 * so that after a power cut it is told again, and finishes.
 */
export async function eraseRemovedDevice(refreshToken) {
  store.dispatch(rosterCleared());
  await Promise.all([persistor.flush(), eraseLeftNumbers()]);
  await amendSession(refreshToken, { refreshToken: null, operatorPhone: null, pinHash: null });
}
