// Fingers as iOS and Android report them to React Native. Jest lays nothing out, so a test says
// where on the glass each control is.
import { act, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

let fingers = [];
let lastId = 0;
const places = new Map();

const CONTROL_POINTS = 100;
const NOWHERE = { x: NaN, y: NaN };

/** Says where the centre of the control with this name is. */
export const placeControl = (name, point) => places.set(name, point);

function getBoundingClientRect() {
  const { x, y } = places.get(this.props['aria-label']) ?? NOWHERE;
  const half = CONTROL_POINTS / 2;
  return { left: x - half, right: x + half, top: y - half, bottom: y + half };
}

function bubble(handler, { identifier, target }, { x: pageX, y: pageY }) {
  const event = { nativeEvent: { identifier, pageX, pageY, touches: fingers } };
  const shown = new Set(screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string'));
  act(() =>
    target.filter((view) => shown.has(view)).forEach(({ props }) => props[handler]?.(event)),
  );
}

const withParents = (view) => (view ? [view, ...withParents(view.parent)] : []);

/**
 * Puts a finger on a view, and returns `lift(point)`. With no `point` it lands far from every
 * earlier one.
 */
export function fingerOn(view, point = { x: 1000 * (lastId + 2), y: 0 }) {
  Object.assign(View.prototype, { getBoundingClientRect });
  // Android sends every overlapping finger to the view that the first one is on.
  const target = (Platform.OS === 'android' && fingers[0]?.target) || withParents(view);
  const finger = { identifier: (lastId += 1), target };
  fingers = [...fingers, finger];
  bubble('onTouchStart', finger, point);
  return (end = point) => {
    fingers = fingers.filter((other) => other !== finger);
    bubble('onTouchEnd', finger, end);
  };
}

export const touch = (view, point) => fingerOn(view, point)();

afterEach(() => {
  fingers = [];
  places.clear();
});
