// Quick, shaky and impatient fingers, as real touch events.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { button, see, seeWelcome, tap, text, typeNumber, untilReady } from './support/controls.mjs';
import { centreOf, doubleTap, eventually, fingersOn } from './support/gestures.mjs';
import { openKiosk } from './support/open.mjs';
import { ana, ANA, crowd, whoHasLeft } from './support/people.mjs';

const PAD = 'Enter your mobile number';

for (const size of [
  [800, 1280],
  [600, 960],
]) {
  test(`at ${size.join('x')} the 5 under Sign In counts from 250 ms, and not at 200 ms`, async (t) => {
    const { page } = await openKiosk(t, { tablet: { size } });
    await tap(page, 'Sign In');
    const five = await centreOf(button(page, '5'));
    for (const [afterMs, rest] of [
      [200, '5125'],
      [250, '125'],
      [500, '125'],
    ]) {
      await tap(page, 'Back');
      await seeWelcome(page);
      const fingers = await fingersOn(page);
      await fingers.tap(five);
      await Promise.all([fingers.pause(afterMs), see(page, PAD)]);
      await fingers.tap(five);
      await typeNumber(page, rest);
      await see(page, '(512) 5');
    }
  });
}

test('a double tap on Sign Out or on a name, or two fingers, sign out nobody else', async (t) => {
  const { page, api } = await openKiosk(t, { members: crowd(12) });
  for (const second of [{ afterMs: 750 }, { off: 55 }, { afterMs: 800, off: 160 }]) {
    await doubleTap(page, button(page, 'Sign Out'), 'Lda L.', second);
    await tap(page, 'Back');
  }
  await tap(page, 'Sign Out');
  await doubleTap(page, button(page, 'Kda L.'), 'Goodbye, Kda');
  assert.equal(await text(page, 'Goodbye, Kda').count(), 1);

  await tap(page, 'Sign Out');
  await button(page, 'Ada L.').tap({ trial: true });
  const [first, second] = await Promise.all(
    ['Ada L.', 'Bda L.'].map(async (name, id) => ({ id, ...(await centreOf(button(page, name))) })),
  );
  const fingers = await fingersOn(page);
  await fingers.down(first);
  await fingers.down(first, second);
  await fingers.move(first, { ...second, x: second.x + 20 });
  await fingers.up(second);
  await fingers.up();
  await see(page, 'Goodbye, Ada');
  await eventually(() => whoHasLeft(api), ['Ada', 'Kda']);
});

test('a sliding Sign In opens, Submit needs no thumb lifted, and impatience skips no greeting', async (t) => {
  const { page } = await openKiosk(t, { members: [ana()], tablet: { serviceWorkers: 'block' } });
  await page.route('**/kiosk/checkin', (route) => sleep(1500).then(() => route.continue()));
  const fingers = await fingersOn(page);
  const signIn = await centreOf(button(page, 'Sign In'));
  await fingers.tap(signIn, 20);
  await typeNumber(page, ANA.slice(0, -1));

  const thumb = { id: 0, ...(await centreOf(button(page, ANA.at(-1)))) };
  const submit = { id: 1, ...(await centreOf(button(page, 'Submit'))) };
  await fingers.down(thumb);
  await fingers.down(thumb, submit);
  await Promise.all([page.waitForRequest('**/kiosk/checkin'), fingers.up(submit)]);
  await fingers.pause(0);
  await fingers.up();
  for (let taps = 0; taps < 3; taps += 1) {
    await fingers.pause(750);
    await fingers.tap(submit);
  }
  await see(page, 'Welcome, Ana');

  await untilReady(page);
  fingers.catchUp();
  await fingers.tap(signIn);
  await Promise.all([fingers.pause(400), seeWelcome(page, { timeout: 4000 })]);
  await fingers.tap(signIn);
  await see(page, PAD);
});

test('nothing on the kiosk selects, drags or zooms', async (t) => {
  const { page } = await openKiosk(t, {
    members: crowd(12),
    tablet: { isMobile: true, size: [600, 960] },
  });
  const fingers = await fingersOn(page);
  for (const [door, words] of [
    ['Sign In', PAD],
    ['Sign Out', 'Tap your name to sign out'],
    ['Sign Out', 'Dda L.'],
  ]) {
    await tap(page, door);
    const { x, y } = await centreOf(text(page, words));
    await page.mouse.move(x - 80, y);
    await page.mouse.down();
    await page.mouse.move(x + 80, y + 200, { steps: 4 });
    await page.mouse.up();

    const apart = (gap) => [-gap, gap].map((offset, id) => ({ id, x: x + offset, y }));
    await fingers.down(...apart(10));
    for (const gap of [40, 80, 120]) await fingers.move(...apart(gap));
    await fingers.up();
    assert.deepEqual(
      await page.evaluate(() => [String(getSelection()), visualViewport.scale]),
      ['', 1],
      words,
    );
    await tap(page, 'Back');
  }
});
