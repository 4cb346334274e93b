import { onPageEvents } from './pageEvents';

const GUARD = { kioskGuard: true };

const isOnGuardEntry = () => history.state?.kioskGuard === true;

/**
 * Turns the browser's Back into a call of `onBack`, until the returned function is called.
 *
 * The page stands on one extra history entry and steps forward to it after each Back. Pushing a
 * new entry instead would fail the second time: Chrome's Back skips entries made without a touch.
 */
export function interceptBack(onBack) {
  if (!isOnGuardEntry()) history.pushState(GUARD, '');
  return onPageEvents(['popstate'], () => {
    if (isOnGuardEntry()) return;
    // Opening a link that differs only after the # is reported in the same way, and is no Back.
    if (location.hash) return history.replaceState(GUARD, '');
    history.forward();
    onBack();
  });
}
