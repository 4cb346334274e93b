import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { serialQueue } from '../../domain/concurrency.js';
import { tryQuietly } from './tryQuietly';

const TAG = 'kiosk';

const inTurn = serialQueue();
const release = () => inTurn(() => tryQuietly(() => deactivateKeepAwake(TAG)));

/**
 * Android keeps the screen on by a flag on the activity, which the system may replace. The library
 * sets that flag only when no tag is held, and its tags outlive the activity. So there is one tag,
 * and it is released before each request.
 */
function request() {
  release();
  inTurn(() => tryQuietly(() => activateKeepAwakeAsync(TAG)));
}

/** Keeps the screen lit until the returned function is called. */
export function holdScreenAwake() {
  request();
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && request(),
  );
  return () => {
    subscription.remove();
    release();
  };
}

/** An installed app needs no permission to keep the screen lit. */
export const wakeLockProblem = async () => null;
