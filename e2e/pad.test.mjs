import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { PHONE_CASES } from '../domain/test/phoneCases.js';
import { button, see, seeWelcome, tap, typeNumber } from './support/controls.mjs';
import { centreOf, fingersOn } from './support/gestures.mjs';
import { openKiosk } from './support/open.mjs';
import { ana, ANA, BEA } from './support/people.mjs';
import { checkIn } from './support/steps.mjs';

for (const [size, least] of [
  [[1180, 820], 126],
  [[820, 1180], 126],
  [[1024, 768], 126],
  [[768, 1024], 126],
  [[600, 960], 110],
]) {
  test(`keys are at least ${least} points at ${size.join('x')}, and stay put for a notice`, async (t) => {
    const { page } = await openKiosk(t, { tablet: { size } });
    await tap(page, 'Sign In');
    const box = await button(page, '5').boundingBox();
    assert.ok(Math.min(box.width, box.height) >= least, JSON.stringify(box));
    await tap(page, 'Submit');
    await see(page, 'Enter a full mobile number');
    assert.deepEqual(await button(page, '5').boundingBox(), box);
  });
}

test('keys answer on touch-down, and overlapping fingers lose and double nothing', async (t) => {
  const { page } = await openKiosk(t);
  await tap(page, 'Sign In');
  await button(page, '2').tap({ trial: true });
  const digits = [...'2015550123'];
  const touches = await Promise.all(
    digits.map(async (digit, id) => ({ id, ...(await centreOf(button(page, digit))) })),
  );
  const fingers = await fingersOn(page);
  for (const [at, touch] of touches.entries()) {
    const before = touches.slice(Math.max(0, at - 1), at);
    await fingers.down(...before, touch);
    await sleep(25);
    if (before.length) await fingers.up(...before);
    await sleep(25);
  }
  await see(page, '(201) 555-0123');
  await fingers.up();
  await tap(page, 'Submit');
  await see(page, 'Number not found – please ask staff');
  await see(page, '(201) 555-0123');
});

test('a hardware keyboard types, corrects and submits, and a focused key takes Enter', async (t) => {
  const { page } = await openKiosk(t, { members: [ana()] });
  await tap(page, 'Sign In');
  await tap(page, '9');
  await page.keyboard.press('Backspace');
  await button(page, '+').press('Enter');
  await button(page, '+').blur();
  await page.keyboard.type(`1${ANA}`);
  await see(page, '+1 201 555 0201');
  await page.keyboard.press('Enter');
  await see(page, 'Welcome, Ana');
});

test('a refused number keeps its digits, so one can be corrected', async (t) => {
  const { page } = await openKiosk(t, { members: [ana()] });
  await checkIn(page, ANA.slice(0, -1));
  await see(page, 'Enter a full mobile number');
  await typeNumber(page, '9');
  await tap(page, 'Submit');
  await see(page, 'Number not found – please ask staff');
  await tap(page, 'Delete digit');
  await typeNumber(page, ANA.at(-1));
  await tap(page, 'Submit');
  await see(page, 'Welcome, Ana');
});

test('Clear and a held Delete digit empty the pad, and the next person starts afresh', async (t) => {
  const { page } = await openKiosk(t, { members: [ana()] });
  await tap(page, 'Sign In');
  await typeNumber(page, '2015+');
  await tap(page, 'Delete digit');
  await see(page, '(201) 5');
  const fingers = await fingersOn(page);
  await fingers.down(await centreOf(button(page, 'Delete digit')));
  await see(page, /201/, { state: 'detached' });
  await fingers.up();
  await typeNumber(page, '303');
  await tap(page, 'Clear');

  for (const [digits, outcome] of [
    [BEA, 'Number not found – please ask staff'],
    [ANA, 'Welcome, Ana'],
  ]) {
    await typeNumber(page, digits);
    await tap(page, 'Submit');
    await see(page, outcome);
  }
});

test('Enter and Escape dismiss a result', async (t) => {
  const { page } = await openKiosk(t, { members: [ana()] });
  for (const key of ['Enter', 'Escape']) {
    await checkIn(page, ANA);
    await button(page, 'Tap anywhere to finish').tap({ trial: true });
    await page.keyboard.press(key);
    await seeWelcome(page, { timeout: 4000 });
  }
});

test('every way of typing a number reaches the server as the stored one', async (t) => {
  const { page, api } = await openKiosk(t);
  const sent = [];
  page.on(
    'request',
    (request) =>
      request.url().endsWith('/kiosk/checkin') && sent.push(request.postDataJSON().phoneE164),
  );
  for (const [region, typed, stored] of PHONE_CASES) {
    await api.put('/club', { region });
    await Promise.all([page.waitForResponse('**/heartbeat'), page.reload()]);
    await tap(page, 'Sign In');
    await page.keyboard.type(typed.replace(/[^\d+]/g, ''));
    await page.keyboard.press('Enter');
    await see(page, stored ? 'Number not found – please ask staff' : 'Enter a full mobile number');
    assert.deepEqual(sent.splice(0), stored ? [stored] : [], `${region} ${typed}`);
  }
});
