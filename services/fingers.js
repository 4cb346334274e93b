// Follows each finger on the kiosk's controls. React Native's Pressable follows only one at a time,
// and a browser drops a tap that slides or that overlaps another.
import { isTap, takesTouchFrom, TOUCH_RULES } from '../domain/touchRules.js';

/** Each is `{ effect, shownAt, openedBy, box(), land(), lift(isTap) }`. */
const controls = new Map();
const fingers = new Map();
let latestPress = null;

// The finger's event is left out, since it would keep the last screen in memory.
const pressOf = ({ x, y, at }) => ({ x, y, at });

const guardOf = (control) => ({
  ...control,
  openedBy: control.openedBy === latestPress ? latestPress : null,
});

/** Adds a control that has just appeared, and returns the function that removes it. */
export function addControl(controlId, fields) {
  const control = { ...fields, shownAt: performance.now(), openedBy: latestPress };
  controls.set(controlId, control);
  return () => {
    controls.delete(controlId);
    fingers.forEach((finger, id) => finger.control === control && fingers.delete(id));
  };
}

/** How long it is until every control takes any touch. */
export const msUntilAllReady = () =>
  Math.max(
    0,
    ...[...controls.values()].map(
      (control) => takesTouchFrom(guardOf(control)) - performance.now(),
    ),
  );

/** The innermost control under a point. Children are added before their parents. */
const controlAt = ({ x, y }) =>
  [...controls.values()].find((control) => {
    const { left, right, top, bottom } = control.box();
    return x >= left && x < right && y >= top && y < bottom;
  });

function takes(control, finger) {
  const isRival = (other) => other.id !== finger.id && other.control?.effect === control.effect;
  if (TOUCH_RULES[control.effect].oneFinger && [...fingers.values()].some(isRival)) return false;
  return finger.at >= takesTouchFrom(guardOf(control), finger);
}

export function fingerDown(controlId, finger) {
  // The event goes on to the controls around the one that was touched.
  if (fingers.get(finger.id)?.event === finger.event) return;
  const under = finger.hasOwnTarget ? controls.get(controlId) : controlAt(finger);
  const control = under && takes(under, finger) ? under : null;
  fingers.set(finger.id, { ...finger, control });
  if (!control) return;
  latestPress = pressOf(finger);
  control.land();
}

export function fingerUp(finger) {
  const down = fingers.get(finger.id);
  fingers.delete(finger.id);
  if (!down?.control) return;
  const wasTap = !finger.isCancelled && isTap(down, finger);
  if (wasTap) latestPress = pressOf(finger);
  down.control.lift(wasTap);
}
