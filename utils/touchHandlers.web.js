export function touchHandlers({ onDown, onUp }) {
  // A browser cancels a finger's pointer as soon as it starts to scroll, while it is still down. So
  // for fingers the touch events say when it has lifted.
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

export const activationHandlers = (onActivate) => ({
  // A click whose `detail` is 0 came from a keyboard or a screen reader, and not from a pointer.
  onClick: (event) => event.detail === 0 && onActivate(),
  // A tapped key must not take the focus, or Enter would press it again.
  onMouseDown: (event) => event.preventDefault(),
});
