import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { newId } from './ids';
import { tryQuietly } from './tryQuietly';

/** Keeps the screen lit until the returned function is called. */
export function holdScreenAwake() {
  const tag = newId();
  const ask = () => tryQuietly(() => activateKeepAwakeAsync(tag));
  ask();
  // Android stores keep-awake on the activity, and may replace that while the app is in the
  // background. So it is requested again on each return.
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && ask());
  return () => {
    subscription.remove();
    tryQuietly(() => deactivateKeepAwake(tag));
  };
}

/** An installed app needs no permission to keep the screen lit. */
export const wakeLockProblem = async () => null;
