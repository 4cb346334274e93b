// The product's twelve acceptance checks, in Chromium against the real server.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLUB, PIN } from './support/club.mjs';
import { button, field, see, seeWelcome, tap, text, typeNumber } from './support/controls.mjs';
import { fillIn } from './support/forms.mjs';
import { eventually, withClock } from './support/gestures.mjs';
import { openKiosk, openServer, openTablet } from './support/open.mjs';
import { payByTestCard, PAYMENT_ENV, paymentEvent, scanQrCode } from './support/payments.mjs';
import { accountOf, ana, ANA, bea, BEA, MONDAY, WEDNESDAY } from './support/people.mjs';
import {
  checkIn,
  leaveKiosk,
  openPinPrompt,
  signInOperator,
  startKiosk,
} from './support/steps.mjs';

const openWith = (t, members, options) => openKiosk(t, { now: WEDNESDAY, members, ...options });

async function submitForm(page, fields) {
  await fillIn(page, fields);
  await tap(page, 'Save');
}

test('1. empty setup, and on to a first visit that survives a restart', async (t) => {
  const server = await openServer(t);
  const page = await openTablet(t, server.url);
  await signInOperator(page, server);
  await submitForm(page, {
    'Club name': CLUB.name,
    'Package name': 'Ten',
    Visits: '10',
    'Valid for (days)': '30',
    Price: '45',
  });
  await tap(page, 'Members');
  await see(page, 'No members yet – add your first member');

  await tap(page, 'Add member');
  await submitForm(page, {
    'First name': 'Ana',
    'Last name': 'Martínez',
    'Mobile number': ANA,
    'Visits remaining': '5',
  });
  await see(page, 'Ana Martínez');
  await tap(page, 'Back');
  await startKiosk(page);
  await checkIn(page, ANA);
  await see(page, 'Welcome, Ana');
  await tap(page, 'Tap anywhere to finish');

  await server.restart();
  await page.reload();
  await tap(page, 'Sign Out');
  await tap(page, 'Ana M.');
  await see(page, 'Goodbye, Ana');
  await seeWelcome(page);
  await leaveKiosk(page);
  await tap(page, 'Members');
  await text(page, 'Ana Martínez').filter({ visible: true }).tap();
  await eventually(() => field(page, 'Visits remaining').inputValue(), '4');
});

test('2. member check-in, and 3. celebration the next day', async (t) => {
  const { page, server } = await openWith(t, [ana({ visits: [MONDAY], expiresOn: '2027-02-05' })]);
  await checkIn(page, ANA);
  for (const words of [
    'Welcome, Ana',
    '4 visits left',
    'Expires February 5, 2027',
    '2 of 3 this week',
  ])
    await see(page, words);
  await page.getByRole('img', { name: 'Visited on Mon, Wed' }).waitFor();
  assert.equal(await text(page, 'Weekly goal reached!').count(), 0);
  await tap(page, 'Tap anywhere to finish');

  await server.setClock('2027-01-07T15:00:00Z');
  await checkIn(page, ANA);
  await see(page, '3 of 3 this week');
  await see(page, 'Weekly goal reached!');
  const moving = () =>
    page.getByTestId('confetti').evaluate((sky) => sky.getAnimations({ subtree: true }).length > 0);
  await eventually(moving, true);
});

test('4. once per day', async (t) => {
  const { page, api, members } = await openWith(t, [ana({ checkedIn: true })]);
  await checkIn(page, ANA);
  await see(page, "You've already checked in today, Ana");
  assert.doesNotMatch(await page.getByRole('main').innerText(), /\d/);
  assert.deepEqual(await accountOf(api, members[0]), { left: 5, visits: ['open'] });
});

test('5. unknown number', async (t) => {
  const { page, api } = await openWith(t, [ana()]);
  await checkIn(page, BEA);
  await see(page, 'Number not found – please ask staff');
  assert.equal((await api.get('/visits/today')).count, 0);
});

test('6. idle reset', async (t) => {
  const { page } = await openWith(t, [], { tablet: withClock(WEDNESDAY) });
  await tap(page, 'Sign In');
  await typeNumber(page, '2015');
  await see(page, '(201) 5');
  await page.clock.runFor(31_000);
  assert.equal(await button(page, 'Submit').count(), 0);
  await tap(page, 'Sign In');
  await typeNumber(page, '77');
  await see(page, '77');
});

test('7. sign-out', async (t) => {
  const { page, api, members } = await openWith(t, [
    ana({ checkedIn: true }),
    bea({ checkedIn: true }),
  ]);
  await tap(page, 'Sign Out');
  await tap(page, 'Ana M.');
  await see(page, 'Goodbye, Ana');
  await tap(page, 'Sign Out');
  await see(page, 'Bea T.');
  assert.equal(await button(page, 'Ana M.').count(), 0);
  await eventually(() => accountOf(api, members[0]), { left: 5, visits: ['closed'] });
});

test('8. renewal, by the QR code and a phone', async (t) => {
  const { page } = await openWith(t, [ana({ visitsRemaining: 0 })], {
    env: PAYMENT_ENV,
    club: { idleTimeoutSec: 120 },
    tablet: { colorScheme: 'dark' },
  });
  await checkIn(page, ANA);
  await see(page, '$45.00');
  const phone = await openTablet(t, await scanQrCode(page), { size: [390, 844] });
  await payByTestCard(phone);
  await see(phone, 'Payment received');
  for (const words of ['Welcome, Ana', '9 visits left', 'Expires February 5, 2027'])
    await see(page, words);
});

test('9. duplicate payment event', async (t) => {
  const { page, api, server, members } = await openWith(t, [ana({ visitsRemaining: 0 })], {
    env: PAYMENT_ENV,
  });
  await checkIn(page, ANA);
  await scanQrCode(page);
  const { id } = await api.post('/renewals', { memberId: members[0].id });
  const send = paymentEvent(server, 'payment.succeeded', id);
  assert.equal(await send(), 204);
  await see(page, '9 visits left');
  assert.equal(await send(), 204);
  assert.deepEqual(await accountOf(api, members[0]), { left: 9, visits: ['open'] });
});

test('10. offline', async (t) => {
  const { page, api, members } = await openWith(t, [ana()]);
  await page.context().setOffline(true);
  await checkIn(page, ANA);
  await see(page, 'Offline – please ask staff');
  await see(page, 'Kiosk is offline');
  const withdrawn = page.waitForResponse((reply) => reply.request().method() === 'DELETE');
  await page.context().setOffline(false);
  await withdrawn;
  await see(page, 'Kiosk is offline', { state: 'detached' });
  assert.deepEqual(await accountOf(api, members[0]), { left: 5, visits: [] });
});

test('11. leave kiosk', async (t) => {
  const { page } = await openWith(t, []);
  await openPinPrompt(page);
  await typeNumber(page, '4200');
  await see(page, 'Wrong PIN');
  assert.equal(await text(page, 'Members').count(), 0);
  await typeNumber(page, PIN);
  await see(page, 'Visits today');
});

test('12. delete member', async (t) => {
  const { page } = await openWith(t, [ana({ checkedIn: true })]);
  await tap(page, 'Sign Out');
  await see(page, 'Ana M.');
  await tap(page, 'Back');
  await leaveKiosk(page);
  await tap(page, 'Members');
  await field(page, 'Search').waitFor();
  await text(page, 'Ana Martínez').filter({ visible: true }).tap();
  await tap(page, 'Delete');
  await tap(page, 'Delete member');
  await see(page, 'No members yet – add your first member');
  await tap(page, 'Back');
  await startKiosk(page);
  await tap(page, 'Sign Out');
  await see(page, 'Nobody is checked in');
});
