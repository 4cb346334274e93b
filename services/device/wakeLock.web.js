import { activateKeepAwakeAsync, addListener, deactivateKeepAwake } from 'expo-keep-awake';
import { newId } from './ids';
import { onPageEvents } from './pageEvents';
import { tryQuietly } from './tryQuietly';

/**
 * A browser lets the screen sleep whenever the tab is hidden, and may keep it lit only after a
 * touch, so both are a reason to ask again.
 */
const REASONS_TO_ASK = ['visibilitychange', 'pointerup', 'touchend'];

let video;

/** Over plain HTTP there is no wake lock, but a browser keeps the screen lit while a silent video plays. */
function holdByVideo() {
  let isHeld = true;
  const play = () => isHeld && !document.hidden && video?.enable();
  tryQuietly(async () => {
    const { default: NoSleep } = await import('@zakj/no-sleep');
    video ??= new NoSleep();
    play();
  });
  const stopListening = onPageEvents(REASONS_TO_ASK, play);
  return () => {
    isHeld = false;
    stopListening();
    video?.disable();
  };
}

function holdByWakeLock() {
  const tag = newId();
  let request = null;

  async function ask() {
    if (request || document.hidden) return;
    request = tryQuietly(() => activateKeepAwakeAsync(tag));
    if (await request) addListener(tag, () => (request = null));
    else request = null;
  }

  ask();
  const stopListening = onPageEvents(REASONS_TO_ASK, ask);
  return () => {
    stopListening();
    request?.then(() => tryQuietly(() => deactivateKeepAwake(tag)));
  };
}

/** Keeps the screen lit until the returned function is called. */
export const holdScreenAwake = () => ('wakeLock' in navigator ? holdByWakeLock() : holdByVideo());

/** Before iPadOS 18.4 a Home Screen app is granted a wake lock that does nothing. */
function isOldHomeScreenApp() {
  const [, major, minor] = /Version\/(\d+)\.(\d+)/.exec(navigator.userAgent) ?? [];
  return navigator.standalone && 100 * major + Number(minor) < 1804;
}

/** Why this browser may let the screen sleep: 'needsTouch', 'oldHomeScreenApp', 'refused', or null. */
export async function wakeLockProblem() {
  if (!('wakeLock' in navigator)) return 'needsTouch';
  if (isOldHomeScreenApp()) return 'oldHomeScreenApp';
  const tag = newId();
  if (!(await tryQuietly(() => activateKeepAwakeAsync(tag)))) return 'refused';
  await deactivateKeepAwake(tag);
  return null;
}
