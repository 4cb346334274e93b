import { Platform } from 'react-native';

function fingerOf({ nativeEvent }, isCancelled = false) {
  const { identifier: id, pageX: x, pageY: y, touches = [] } = nativeEvent;
  // Android sends every overlapping finger to the view that the first one is on.
  const hasOwnTarget = Platform.OS !== 'android' || touches.length <= 1;
  return { id, x, y, at: performance.now(), event: nativeEvent, hasOwnTarget, isCancelled };
}

/** View props that report each finger as it lands and lifts: `{ id, x, y, at, isCancelled }`. */
export const touchHandlers = ({ onDown, onUp }) => ({
  onTouchStart: (event) => onDown(fingerOf(event)),
  onTouchEnd: (event) => onUp?.(fingerOf(event)),
  onTouchCancel: (event) => onUp?.(fingerOf(event, true)),
});

/** The same for a control, which a screen reader or a keyboard can also press with no finger. */
export const controlHandlers = ({ onActivate, ...touches }) => ({
  ...touchHandlers(touches),
  accessibilityActions: [{ name: 'activate' }],
  onAccessibilityAction: () => onActivate(),
});
