// Real touches, for what Playwright's own tap cannot do or would politely wait out.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { see } from './controls.mjs';

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * `down` and `move` take every finger that is on the glass; `up` the ones that lift, or all. After
 * `pause(ms)` the next touches carry a time just `ms` after the last, however slow the machine is,
 * until `catchUp()`.
 */
export async function fingersOn(page) {
  const input = await page.context().newCDPSession(page);
  let [time, isTimed] = [0, false];
  const touch =
    (type) =>
    (...touchPoints) => {
      if (!isTimed) time = Date.now();
      return input.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: time / 1000 });
    };
  const [down, move, up] = ['touchStart', 'touchMove', 'touchEnd'].map(touch);
  return {
    down,
    move,
    up,
    async tap(point, slide = 0) {
      await down(point);
      if (slide) await move({ ...point, y: point.y + slide });
      await up();
    },
    pause(ms) {
      [time, isTimed] = [time + ms, true];
      return sleep(Math.max(0, time - Date.now()));
    },
    catchUp: () => void (isTimed = false),
  };
}

/** Taps a control and then, once the words `next` have come, the same spot again, or one `off` to its left. */
export async function doubleTap(page, control, next, { afterMs = 150, off = 0 } = {}) {
  await control.tap({ trial: true });
  const [fingers, { x, y }] = await Promise.all([fingersOn(page), centreOf(control)]);
  await fingers.tap({ x, y });
  await Promise.all([fingers.pause(afterMs), see(page, next)]);
  await fingers.tap({ x: x - off, y });
}

/** Waits until `read()` gives `expected`, and fails with the last value if it never does. */
export async function eventually(read, expected) {
  const deadline = Date.now() + 20_000;
  for (;;) {
    try {
      return assert.deepEqual(await read(), expected);
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(100);
    }
  }
}

/** Tablet options that let a test move the page's clock, with `page.clock`. */
export const withClock = (time) => ({
  prepare: (page) => page.clock.install({ time: new Date(time) }),
});
