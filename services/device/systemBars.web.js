import { onPageEvents } from './pageEvents';
import { tryQuietly } from './tryQuietly';

/**
 * Fills the screen until the returned function is called. A browser allows that only just after
 * a touch, so after a reload or an Escape the next touch restores it.
 */
export function hideSystemBars() {
  function fillScreen() {
    if (document.fullscreenElement) return;
    tryQuietly(() => document.documentElement.requestFullscreen({ navigationUI: 'hide' }));
  }

  fillScreen();
  const stopListening = onPageEvents(['pointerup'], fillScreen);
  return () => {
    stopListening();
    tryQuietly(() => document.exitFullscreen());
  };
}
