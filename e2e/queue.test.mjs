// A seeded queue of hurried members, with real touches that echo, slide, overlap and miss the centre.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { button, see, seeWelcome, tap } from './support/controls.mjs';
import { doubleTap, eventually, fingersOn } from './support/gestures.mjs';
import { openKiosk } from './support/open.mjs';
import { crowd, digitsOf, person, whoHasLeft } from './support/people.mjs';

const QUEUE_LENGTH = 10;

const between = (min, max) => fc.integer({ min, max });
const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const anyTouch = fc.record({
  across: between(15, 85),
  down: between(15, 85),
  slide: between(-20, 20),
});
const anyHabits = fc.noBias(
  fc.record({
    touches: fc.array(anyTouch, { minLength: 14, maxLength: 14 }),
    echoMs: sometimes(between(60, 200)),
    firstDigitMs: between(250, 500),
    digitMs: between(40, 160),
    usesTwoThumbs: fc.boolean(),
    replyMs: fc.constantFrom(0, 400, 1500),
    signInMs: between(100, 400),
    secondSignOut: sometimes(fc.record({ afterMs: between(80, 800), off: between(-55, 55) })),
  }),
);

/** Runs in the page. It notes how long each heading stays on the screen. */
function timeHeadings() {
  let [heading, since] = [];
  window.msShown = {};
  new MutationObserver(() => {
    const next = document.querySelector('h1')?.textContent;
    if (next === heading) return;
    window.msShown[heading] = performance.now() - since;
    [heading, since] = [next, performance.now()];
  }).observe(document.body, { childList: true, subtree: true });
}

async function arrive(page, fingers, digits, habits) {
  const touches = [...habits.touches];
  async function aimAt(name) {
    const { across, down, slide } = touches.pop();
    const { x, y, width, height } = await button(page, name).boundingBox();
    return [{ x: x + (width * across) / 100, y: y + (height * down) / 100 }, slide];
  }

  const [signIn, slide] = await aimAt('Sign In');
  await fingers.tap(signIn, slide);
  await see(page, 'Submit');
  await fingers.pause(habits.echoMs ?? 0);
  if (habits.echoMs) await fingers.tap(signIn);
  await fingers.pause(habits.firstDigitMs - habits.echoMs);

  let last;
  for (const [id, name] of [...digits, 'Submit'].entries()) {
    const finger = { id, ...(await aimAt(name))[0] };
    if (last && habits.usesTwoThumbs) await fingers.down(last, finger);
    if (last) await fingers.up(last);
    if (!last || !habits.usesTwoThumbs) await fingers.down(finger);
    await fingers.pause(habits.digitMs);
    last = finger;
  }
  await fingers.up();

  for (let waited = 0; waited <= habits.replyMs; waited += 750) {
    await fingers.pause(750);
    await fingers.tap(last);
  }
  await button(page, 'Tap anywhere to finish').tap({ trial: true });
  fingers.catchUp();
  await fingers.tap(signIn);
  await fingers.pause(habits.signInMs);
}

async function leave(page, { firstName }, secondTap) {
  await doubleTap(page, button(page, 'Sign Out'), 'Ada L.', secondTap);
  await doubleTap(page, button(page, `${firstName} Q.`), `Goodbye, ${firstName}`, secondTap);
  await tap(page, 'Tap anywhere to finish');
}

for (const [seed, size] of [
  [13, [1280, 800]],
  [14, [800, 1280]],
]) {
  test(`at ${size.join('x')} every number arrives whole, every greeting is seen, and nobody else leaves`, async (t) => {
    // Each name sorts before the last, so whoever leaves is on the list's first screen.
    const queue = fc.sample(anyHabits, { seed, numRuns: QUEUE_LENGTH }).map((habits, at) => ({
      habits,
      member: person(at + 1, `Q${'zyxwvutsrq'[at]}`, 'Quinn'),
    }));
    const { page, api } = await openKiosk(t, {
      members: [...crowd(6), ...queue.map(({ member }) => member)],
      tablet: { size, serviceWorkers: 'block' },
    });
    const numbers = [];
    await page.route('**/kiosk/checkin', async (route) => {
      const place = numbers.push(route.request().postDataJSON().phoneE164) - 1;
      await sleep(queue[place].habits.replyMs);
      await route.continue();
    });
    await page.evaluate(timeHeadings);

    const fingers = await fingersOn(page);
    for (const [at, { member, habits }] of queue.entries()) {
      await arrive(page, fingers, digitsOf(at + 1), habits);
      if (!habits.secondSignOut) continue;
      await leave(page, member, habits.secondSignOut);
      fingers.catchUp();
    }
    await seeWelcome(page);

    assert.deepEqual(
      numbers,
      queue.map(({ member }) => member.phoneE164),
    );
    const msShown = await page.evaluate(() => window.msShown);
    for (const { member } of queue)
      assert.ok(msShown[`Welcome, ${member.firstName}`] >= 1000, member.firstName);
    const leavers = queue
      .filter(({ habits }) => habits.secondSignOut)
      .map(({ member }) => member.firstName);
    assert.ok(leavers.length > 1);
    await eventually(() => whoHasLeft(api), leavers.sort());
  });
}
