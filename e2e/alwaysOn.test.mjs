import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLUB, PIN } from './support/club.mjs';
import { button, field, see, seeWelcome, tap, text, typeNumber } from './support/controls.mjs';
import { centreOf, eventually, fingersOn, withClock } from './support/gestures.mjs';
import { openKiosk, openOperator } from './support/open.mjs';
import { ANA, ana, BEA, bea, WEDNESDAY } from './support/people.mjs';
import {
  checkIn,
  leaveKiosk,
  openPinPrompt,
  signInOperator,
  startKiosk,
} from './support/steps.mjs';

const openWithClock = (t, options) =>
  openKiosk(t, { now: WEDNESDAY, tablet: withClock(WEDNESDAY), ...options });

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
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await seeWelcome(page, { timeout: 5000 });
});

test('left alone, welcome dims, drifts and takes new settings; the first tap still works', async (t) => {
  const { page, api } = await openWithClock(t);
  const before = await centreOf(button(page, 'Sign In'));
  await api.put('/club', { name: 'Sunset Nutrition' });
  await page.clock.runFor(61_000);
  await page.getByTestId('dimmer').waitFor();
  await see(page, 'Sunset Nutrition');
  const after = await centreOf(button(page, 'Sign In'));
  assert.notDeepEqual(after, before);
  await page.touchscreen.tap(after.x, after.y);
  await see(page, 'Enter your mobile number');
});

test('a short press on the name opens nothing, and a reload or new tab stays in the kiosk', async (t) => {
  const { page, server } = await openWithClock(t);
  const fingers = await fingersOn(page);
  await fingers.down(await centreOf(text(page, CLUB.name)));
  await fingers.up();
  await page.clock.runFor(4000);
  assert.equal(await text(page, 'Enter PIN').count(), 0);

  await leaveKiosk(page);
  await see(page, 'Visits today');
  const tab = await page.context().newPage();
  for (const opened of [tab, page]) {
    await opened.goto(server.url);
    await seeWelcome(opened);
    assert.equal(await text(opened, 'Members').count(), 0);
  }
});

test('the PIN works offline, and the operator’s side goes back after five idle minutes', async (t) => {
  const { page, server } = await openWithClock(t);
  await server.stop();
  await leaveKiosk(page);
  await page.clock.fastForward(275_000);
  await see(page, /^Back to the kiosk in \d+ s/);
  await page.clock.fastForward(30_000);
  await seeWelcome(page);
});

test('the finger that types the PIN’s last digit presses nothing behind it', async (t) => {
  const { page, api } = await openOperator(t);
  const behind = await centreOf(button(page, 'Start kiosk'));
  await api.put('/club', { kioskPin: '0045' });
  await startKiosk(page);
  await openPinPrompt(page);
  await typeNumber(page, '004');
  await page.touchscreen.tap(behind.x, behind.y);
  await page.waitForTimeout(1500);
  await see(page, 'Visits today');
});

test('five wrong PINs start a wait that survives a restart and lets members in', async (t) => {
  const { page, server } = await openKiosk(t, { members: [ana()] });
  await openPinPrompt(page);
  await page.keyboard.type('1111'.repeat(5));
  await see(page, /^Try again in 0:\d\d$/);
  await page.reload();
  await openPinPrompt(page);
  await page.keyboard.type(PIN);
  await see(page, /^Try again in/);
  await tap(page, 'Back');
  await checkIn(page, ANA);
  await see(page, 'Welcome, Ana');

  await server.setClock(+server.now() + 31_000);
  await page.reload();
  await openPinPrompt(page);
  await page.keyboard.type(PIN);
  await see(page, 'Visits today');
});

test('a forgotten PIN takes this club’s operator’s code, and no other number', async (t) => {
  const { page, server } = await openKiosk(t);
  await openPinPrompt(page);
  await tap(page, 'Forgot PIN');
  await field(page, 'Mobile number').fill(BEA);
  await tap(page, 'Send code');
  await page.getByRole('alert').waitFor();
  assert.equal(await server.codeFor(`+1${BEA}`), undefined);
  await signInOperator(page, server);
  await see(page, 'Visits today');
});

test('it is signed in after 45 days; after half a year unused it asks for staff', async (t) => {
  const { page, server } = await openKiosk(t, { now: WEDNESDAY, members: [ana()] });
  await server.setClock('2027-02-20T15:00Z');
  await checkIn(page, ANA);
  await see(page, 'Welcome, Ana');
  await server.setClock('2027-09-20T15:00Z');
  await page.reload();
  await see(page, 'Kiosk signed out – staff needed');
  await page.reload();
  await tap(page, 'Staff sign-in');
  await signInOperator(page, server);
  await see(page, 'Visits today');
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

  await page.route('**/health', (route) => route.abort());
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
    ['club', 'link', 'lock', 'outbox', 'roster'].map((name) => `club-kiosk.${name}`),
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
