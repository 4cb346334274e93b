import { onPageEvents } from './pageEvents';

const isOnGuardEntry = () => history.state?.kioskGuard === true;

/**
 * Turns the browser's Back into a call of `onBack`, until the returned function is called.
 *
 * The page stands on one extra history entry and steps forward to it after each Back. Pushing a
 * new entry instead would fail the second time: Chrome's Back skips entries made without a touch.
 */
export function interceptBack(onBack) {
  if (!isOnGuardEntry()) history.pushState({ kioskGuard: true }, '');
  return onPageEvents(['popstate'], () => {
    if (isOnGuardEntry()) return;
    history.forward();
    onBack();
  });
}
