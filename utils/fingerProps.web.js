export function fingerProps({ onDown, onUp }) {
  // A finger's pointer is cancelled as soon as it scrolls, while its touch lasts until it lifts.
  const unlessFinger = (event) => event.pointerType !== 'touch' && onUp(event);
  return {
    onPointerDown: (event) => event.button === 0 && onDown(event),
    onPointerUp: onUp,
    onPointerLeave: unlessFinger,
    onPointerCancel: unlessFinger,
    onTouchEnd: onUp,
    onTouchCancel: onUp,
    onContextMenu: (event) => event.nativeEvent.pointerType === 'touch' && event.preventDefault(),
  };
}

export const fingerlessProps = (onActivate) => ({
  // A click that counts no taps did not come from a pointer.
  onClick: (event) => event.detail === 0 && onActivate(),
  // A tapped key must not take the focus, or Enter would press it again.
  onMouseDown: (event) => event.preventDefault(),
});
