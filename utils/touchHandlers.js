/**
 * View props that report each finger as it lands and lifts. Pressable will not do where fingers
 * overlap, since it follows one gesture at a time.
 */
export const touchHandlers = ({ onDown, onUp }) => ({
  onTouchStart: onDown,
  onTouchEnd: onUp,
  onTouchCancel: onUp,
});

/** View props for a press that comes from a screen reader or a keyboard, with no finger. */
export const activationHandlers = (onActivate) => ({
  accessibilityActions: [{ name: 'activate' }],
  onAccessibilityAction: () => onActivate(),
});
