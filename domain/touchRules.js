/**
 * When a control that has just appeared ignores a finger, by what the touch would do. The more harm
 * a stray touch could do, the longer it waits.
 * - `echoMs`, `echoPoints`: a touch this soon after, and this near to, the press that brought the
 *   control up is taken for the second half of a double tap.
 * - `unseenMs`: a touch this soon after the control appeared was aimed at the screen before.
 * - `oneFinger`: while a finger is on one such control, the others ignore a second.
 */
export const TOUCH_RULES = {
  harmless: {},
  types: { echoMs: 230, echoPoints: 64 },
  navigates: { echoMs: 500, echoPoints: 64 },
  signsOut: { echoMs: 850, echoPoints: 160, oneFinger: true },
  takesBack: { echoMs: 850, echoPoints: 160, unseenMs: 300 },
  dismisses: { unseenMs: 1000 },
};

/** A finger that slides further than this before it lifts has changed its mind. */
const MOST_SLIDE_POINTS = 64;

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/**
 * The time from which a control takes a touch at `point`, or anywhere if no point is given.
 * `openedBy` is the press that brought the control up, until another press is made.
 */
export function takesTouchFrom({ effect, shownAt, openedBy }, point = openedBy) {
  const { echoMs, echoPoints, unseenMs = -Infinity } = TOUCH_RULES[effect];
  const isNear = openedBy && distance(point, openedBy) <= echoPoints;
  return Math.max(shownAt + unseenMs, isNear ? openedBy.at + echoMs : -Infinity);
}

export const isTap = (down, up) => distance(down, up) <= MOST_SLIDE_POINTS;
