import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLUB } from './support/club.mjs';
import { button, see, seeWelcome, tap, text, typeNumber } from './support/controls.mjs';
import { centreOf, eventually } from './support/gestures.mjs';
import { openKiosk, openWithClock } from './support/open.mjs';
import { ana, ANA, bea, BEA } from './support/people.mjs';
import { checkIn, openPinPrompt, switchAwayAndBack } from './support/steps.mjs';

test('the idle rule counts down, yields to a touch, and holds on every screen', async (t) => {
  const { page } = await openWithClock(t, { members: [ana({ visitsRemaining: 0 })] });
  await tap(page, 'Sign In');
  await page.clock.runFor(21_000);
  await see(page, /^Starting over in \d s$/);
  await tap(page, '2');
  await page.clock.runFor(12_000);
  assert.equal(await text(page, /Starting over/).count(), 0);
  await tap(page, 'Back');

  const screens = [
    () => tap(page, 'Español'),
    () => tap(page, 'Sign Out'),
    () => openPinPrompt(page),
    () => checkIn(page, ANA).then(() => see(page, '$45.00')),
  ];
  for (const open of screens) {
    await open();
    await button(page, 'Sign In').waitFor({ state: 'detached' });
    await page.clock.runFor(31_000);
    assert.equal(await button(page, 'Sign In').count(), 1, String(open));
  }
});

test('coming back from the background shows welcome', async (t) => {
  const { page } = await openKiosk(t);
  await tap(page, 'Sign In');
  await typeNumber(page, '201');
  await switchAwayAndBack(page);
  await seeWelcome(page, { timeout: 5000 });
});

test('left alone, welcome rests, drifts and takes new settings; the first tap still works', async (t) => {
  const { page, api } = await openWithClock(t);
  const before = await centreOf(button(page, 'Sign In'));
  await api.put('/club', { name: 'Sunset Nutrition' });
  await page.clock.runFor(61_000);
  await page.getByTestId('at-rest').waitFor();
  await see(page, 'Sunset Nutrition');
  const after = await centreOf(button(page, 'Sign In'));
  assert.notDeepEqual(after, before);
  await page.touchscreen.tap(after.x, after.y);
  await see(page, 'Enter your mobile number');
});

test('the banner follows the server, the pad warns first, and Submit still tries', async (t) => {
  const { page, server } = await openKiosk(t, {
    members: [ana()],
    tablet: { serviceWorkers: 'block' },
  });
  await server.stop();
  await see(page, 'Kiosk is offline');
  await server.start();
  await see(page, 'Kiosk is offline', { state: 'detached' });

  await page.route('**/heartbeat', (route) => route.abort());
  await tap(page, 'Sign In');
  await see(page, 'Offline – please ask staff');
  await typeNumber(page, ANA);
  await tap(page, 'Submit');
  await see(page, 'Welcome, Ana');
});

test('a server error, or a reply that cannot be drawn, never affects the next member', async (t) => {
  const { page } = await openKiosk(t, {
    members: [ana(), bea()],
    tablet: { serviceWorkers: 'block' },
  });
  await page.route('**/kiosk/checkin', (route) => route.fulfill({ status: 500 }), { times: 2 });
  await checkIn(page, ANA);
  await see(page, 'Something went wrong – please ask staff');
  const json = {
    outcome: 'ok',
    visitId: 'v',
    firstName: 'Ana',
    lastInitial: 'M',
    localDate: 'never',
  };
  await page.route('**/kiosk/checkin', (route) => route.fulfill({ json }), { times: 1 });
  await tap(page, 'Submit');
  await checkIn(page, BEA);
  await see(page, 'Welcome, Bea');
});

test('damaged storage never blanks the app or opens the operator’s side', async (t) => {
  const { page } = await openKiosk(t, { members: [ana()] });
  const keys = () =>
    page.evaluate(() =>
      Object.keys(localStorage)
        .filter((key) => !key.includes('secret'))
        .sort(),
    );
  await eventually(
    keys,
    ['club', 'link', 'lock', 'logo', 'outbox', 'preferences', 'roster'].map(
      (name) => `club-kiosk.${name}`,
    ),
  );
  await page.addInitScript(
    (names) => names.forEach((name) => localStorage.setItem(name, '{"mode":')),
    await keys(),
  );
  await page.reload();
  await see(page, CLUB.name);
  await checkIn(page, ANA);
  await see(page, 'Welcome, Ana');
});
