import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { newId } from './ids';
import { quietly } from './quietly';

/** Keeps the screen lit until the returned function is called. */
export function holdScreenAwake() {
  const tag = newId();
  const ask = () => quietly(() => activateKeepAwakeAsync(tag));
  ask();
  // Android keeps the flag on the activity, which may be a new one after the background.
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && ask());
  return () => {
    subscription.remove();
    quietly(() => deactivateKeepAwake(tag));
  };
}

/** An installed app needs no permission to keep the screen lit. */
export const wakeLockProblem = async () => null;
