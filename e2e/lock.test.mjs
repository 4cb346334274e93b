// The PIN and the session.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLUB, PIN } from './support/club.mjs';
import { button, field, see, seeWelcome, tap, text, typeNumber } from './support/controls.mjs';
import { centreOf, fingersOn, withClock } from './support/gestures.mjs';
import { openKiosk, openOperator, openWithClock } from './support/open.mjs';
import { ana, ANA, bea, BEA, present, WEDNESDAY } from './support/people.mjs';
import {
  askForCode,
  checkIn,
  choosePin,
  enterCode,
  leaveKiosk,
  openPinPrompt,
  signInOperator,
  startKiosk,
  switchAwayAndBack,
} from './support/steps.mjs';
import { PHONE } from './support/tablet.mjs';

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
  // At this size Start kiosk lies under the 5.
  const { page, api } = await openOperator(t, { tablet: { size: [930, 820] } });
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
  await typeNumber(page, '00');
  await page.keyboard.type(`42${PIN}0`);
  await see(page, /^Try again in/);
  await page.getByRole('img', { name: '0 of 4 digits entered' }).waitFor();
  await tap(page, 'Back');
  await checkIn(page, ANA);
  await see(page, 'Welcome, Ana');

  await server.setClock(+server.now() + 31_000);
  await page.reload();
  await openPinPrompt(page);
  await page.keyboard.type(PIN);
  await see(page, 'Visits today');
});

test('only this club’s operator replaces a forgotten PIN, and the background locks again', async (t) => {
  const { page, server } = await openKiosk(t);
  await openPinPrompt(page);
  await tap(page, 'Forgot PIN');
  await field(page, 'Mobile number').fill(BEA);
  await tap(page, 'Send code');
  await page.getByRole('alert').waitFor();
  assert.equal(await server.codeFor(`+1${BEA}`), undefined);
  await signInOperator(page, server);
  await choosePin(page, '1357');
  await see(page, 'Visits today');
  await switchAwayAndBack(page);
  await openPinPrompt(page);
  await typeNumber(page, '1357');
  await see(page, 'Visits today');
});

test('Forgot PIN resumes at the code after the idle rule, and Back cancels a slow Verify', async (t) => {
  const { page, server } = await openWithClock(t, {
    members: [ana()],
    tablet: { ...withClock(WEDNESDAY), serviceWorkers: 'block' },
  });
  await openPinPrompt(page);
  await tap(page, 'Forgot PIN');
  await askForCode(page);
  await page.clock.runFor(31_000);
  await openPinPrompt(page);
  await tap(page, 'Forgot PIN');

  const verifying = new Promise((resolve) => page.route('**/auth/verify', resolve));
  await enterCode(page, server);
  await tap(page, 'Back');
  await tap(page, 'Sign In');
  await Promise.all([page.waitForResponse('**/auth/signout'), (await verifying).continue()]);
  await typeNumber(page, ANA);
  await tap(page, 'Submit');
  await see(page, 'Welcome, Ana');
});

test('the prompt drops "Wrong PIN" at the next digit, and takes a PIN just changed elsewhere', async (t) => {
  const { page, api } = await openKiosk(t);
  await openPinPrompt(page);
  await typeNumber(page, '1357');
  await see(page, 'Wrong PIN');
  await typeNumber(page, '2');
  assert.equal(await text(page, 'Wrong PIN').count(), 0);
  await api.put('/club', { kioskPin: '2468' });
  await typeNumber(page, '468');
  await see(page, 'Visits today');
});

test('the prompt says when the session has ended, and an old tab does not wipe the new one', async (t) => {
  const { page, server, api } = await openKiosk(t, {
    members: [ana(), bea()],
    tablet: { serviceWorkers: 'block' },
  });
  const oldTab = await page.context().newPage();
  await oldTab.route(/\/(heartbeat|visits)/, (route) => route.abort());
  await oldTab.goto(server.url);
  await seeWelcome(oldTab);
  const { refreshToken } = await page.evaluate(() =>
    JSON.parse(localStorage['club-kiosk.secret.session']),
  );
  await api.post('/auth/signout', { refreshToken });

  await openPinPrompt(page, CLUB.name, 'Kiosk signed out – staff needed');
  await tap(page, 'Staff sign-in');
  await signInOperator(page, server);
  await see(page, 'Visits today');
  await Promise.all([oldTab.waitForResponse('**/auth/refresh'), checkIn(oldTab, BEA)]);
  await page.reload();
  await checkIn(page, ANA);
  await see(page, 'Welcome, Ana');
});

test('a phone is told that the kiosk locks it, and signing out warns of what is unsent', async (t) => {
  const { page, server } = await openOperator(t, { members: present(['Ana Mora']), tablet: PHONE });
  await tap(page, 'Start kiosk');
  await see(page, /locks this device.*hold the club's name for 3 seconds/);
  await tap(page, 'Cancel');
  await startKiosk(page);
  await tap(page, 'Sign Out');
  await see(page, 'Ana M.');
  await server.stop();
  await tap(page, 'Ana M.');
  await leaveKiosk(page);
  await tap(page, 'Settings');
  await tap(page, 'Sign out of this device');
  await see(page, /^1 sign-out or other change/);
  await tap(page, 'Sign out anyway');
  await see(page, 'Operator sign-in');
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
