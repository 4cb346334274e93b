import {
  activateKeepAwakeAsync,
  addListener,
  deactivateKeepAwake,
  isAvailableAsync,
} from 'expo-keep-awake';
import { newId } from './ids';
import { onPageEvents } from './pageEvents';
import { tryQuietly } from './tryQuietly';

/**
 * Keeps the screen lit until the returned function is called. A browser takes the lock away
 * whenever the tab is hidden, and may grant it only after a touch, so both are a cue to ask again.
 */
export function holdScreenAwake() {
  const tag = newId();
  let request = null;

  async function ask() {
    if (request || document.hidden) return;
    request = tryQuietly(() => activateKeepAwakeAsync(tag));
    if (await request) addListener(tag, () => (request = null));
    else request = null;
  }

  ask();
  const stopListening = onPageEvents(['visibilitychange', 'pointerup'], ask);
  return () => {
    stopListening();
    request?.then(() => tryQuietly(() => deactivateKeepAwake(tag)));
  };
}

/** Why this browser will let the screen sleep: 'insecure', 'unsupported', 'refused', or null. */
export async function wakeLockProblem() {
  if (!window.isSecureContext) return 'insecure';
  if (!(await isAvailableAsync())) return 'unsupported';
  const tag = newId();
  if (!(await tryQuietly(() => activateKeepAwakeAsync(tag)))) return 'refused';
  await deactivateKeepAwake(tag);
  return null;
}
