import { onPageEvents } from './pageEvents';
import { tryQuietly } from './tryQuietly';

/**
 * In full screen an iPad takes repeated taps for typing, and warns of phishing. Safari there calls
 * itself a Mac, but no Mac has a touch screen.
 */
const isIpad = () => /iPad|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 0;

/**
 * Fills the screen until the returned function is called. A browser allows that only just after
 * a touch, so after a reload or an Escape the next touch restores it.
 */
export function hideSystemBars() {
  function fillScreen() {
    if (document.fullscreenElement || isIpad()) return;
    tryQuietly(() => document.documentElement.requestFullscreen({ navigationUI: 'hide' }));
  }

  fillScreen();
  const stopListening = onPageEvents(['pointerup'], fillScreen);
  return () => {
    stopListening();
    tryQuietly(() => document.exitFullscreen());
  };
}
