// Real touches, for what Playwright's own tap cannot do or would politely wait out.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** `down` and `move` take every finger that is on the glass; `up` the ones that lift, or all. */
export async function fingersOn(page) {
  const input = await page.context().newCDPSession(page);
  const touch =
    (type) =>
    (...touchPoints) =>
      input.send('Input.dispatchTouchEvent', { type, touchPoints });
  return { down: touch('touchStart'), move: touch('touchMove'), up: touch('touchEnd') };
}

/** Taps a control, and taps the same spot again as soon as `next` has taken its place. */
export async function doubleTap(page, control, next) {
  await control.tap({ trial: true });
  const { x, y } = await centreOf(control);
  await page.touchscreen.tap(x, y);
  await page.waitForFunction((words) => document.body.textContent.includes(words), next);
  await page.touchscreen.tap(x, y);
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
