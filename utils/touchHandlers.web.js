function fingerOf({ nativeEvent: event }, isCancelled = false) {
  const { pointerId: id, pageX: x, pageY: y, timeStamp: at } = event;
  return { id, x, y, at, event, hasOwnTarget: true, isCancelled };
}

export function touchHandlers({ onDown, onUp }) {
  const cancel = (event) => onUp?.(fingerOf(event, true));
  // A browser cancels a finger's pointer as soon as it starts to scroll, while it is still down. So
  // for fingers the touch events say when it has lifted.
  const cancelUnlessFinger = (event) => event.pointerType !== 'touch' && cancel(event);
  return {
    onPointerDown: (event) => event.button === 0 && onDown(fingerOf(event)),
    onPointerUp: (event) => onUp?.(fingerOf(event)),
    onPointerLeave: cancelUnlessFinger,
    onPointerCancel: cancelUnlessFinger,
    onTouchEnd: cancel,
    onTouchCancel: cancel,
    onContextMenu: (event) => event.nativeEvent.pointerType === 'touch' && event.preventDefault(),
  };
}

const preventClick = (event) => event.cancelable && event.preventDefault();

export const controlHandlers = ({ onDown, onUp, onActivate }) => ({
  ...touchHandlers({
    onDown(finger) {
      // The click that follows a tap would land on whatever the next screen has in this place.
      finger.event.target.addEventListener('touchend', preventClick, { once: true });
      onDown(finger);
    },
    onUp,
  }),
  onPointerCancel: (event) => onUp(fingerOf(event, true)),
  // A click whose `detail` is 0 came from a keyboard or a screen reader, and not from a pointer.
  onClick(event) {
    event.stopPropagation();
    if (event.detail === 0) onActivate();
  },
  // A tapped key must not take the focus, or Enter would press it again.
  onMouseDown: (event) => event.preventDefault(),
});
