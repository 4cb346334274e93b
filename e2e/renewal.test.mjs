import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLUB } from './support/club.mjs';
import { see, seeWelcome, tap } from './support/controls.mjs';
import { fillIn } from './support/forms.mjs';
import { openKiosk, openOperator, openTablet } from './support/open.mjs';
import { payByTestCard, PAYMENT_ENV, paymentEvent, scanQrCode } from './support/payments.mjs';
import { accountOf, ana, ANA, WEDNESDAY } from './support/people.mjs';
import { checkIn, startKiosk } from './support/steps.mjs';
import { PHONE } from './support/tablet.mjs';

async function openRenewal(t) {
  const kiosk = await openKiosk(t, {
    now: WEDNESDAY,
    env: PAYMENT_ENV,
    members: [ana({ visitsRemaining: 0 })],
  });
  await checkIn(kiosk.page, ANA);
  const link = await scanQrCode(kiosk.page);
  const [member] = kiosk.members;
  const { id } = await kiosk.api.post('/renewals', { memberId: member.id });
  return { ...kiosk, link, member, id };
}

test('a failed payment and an expired code each say so, and offer a new code', async (t) => {
  const { page, server, link, id } = await openRenewal(t);
  await paymentEvent(server, 'payment.failed', id)();
  await see(page, 'The payment failed');
  await tap(page, 'New code');
  const second = await scanQrCode(page);
  await server.setClock(+server.now() + 16 * 60_000);
  await see(page, 'This code has expired');
  await tap(page, 'New code');
  assert.equal(new Set([link, second, await scanQrCode(page)]).size, 3);
});

test('a member who was credited meanwhile is checked in, not asked again', async (t) => {
  const { page, server, id } = await openRenewal(t);
  await server.setClock(+server.now() + 16 * 60_000);
  await see(page, 'This code has expired');
  await paymentEvent(server, 'payment.succeeded', id)();
  await tap(page, 'New code');
  await see(page, '9 visits left');
});

test('a payment after Cancel is credited and signs the member in, with nothing shown', async (t) => {
  const { page, server, api, member, id } = await openRenewal(t);
  await tap(page, 'Cancel');
  await seeWelcome(page);
  await paymentEvent(server, 'payment.succeeded', id)();
  await tap(page, 'Sign Out');
  await see(page, 'Ana M.');
  assert.deepEqual(await accountOf(api, member), { left: 9, visits: ['open'] });
});

test('a corrected price gives a new link at once, and the old one takes no card', async (t) => {
  const { page, api, link, member } = await openRenewal(t);
  const phone = await openTablet(t, link, PHONE);
  await api.put('/club', { package: { ...CLUB.package, priceMinor: 9900 } });
  await tap(page, 'Cancel');
  await checkIn(page, ANA);
  await see(page, '$99.00');
  assert.notEqual(await scanQrCode(page), link);

  await payByTestCard(phone);
  await see(phone, 'This link has expired');
  assert.deepEqual(await accountOf(api, member), { left: 0, visits: [] });
});

test('the club’s payment instructions reach the member’s phone as text, and can be copied', async (t) => {
  const instructions = 'Zelle: <b>pay@sunrise.example</b>\nWrite your name & “10 visits”';
  const { page } = await openOperator(t, {
    now: WEDNESDAY,
    members: [ana({ visitsRemaining: 3, expiresOn: '2027-01-03' })],
  });
  await tap(page, 'Settings');
  await fillIn(page, { 'Payment instructions': instructions });
  await tap(page, 'Save');
  await startKiosk(page);
  await checkIn(page, ANA);
  await see(page, 'Your visits expired on January 3');

  const phone = await openTablet(t, await scanQrCode(page), {
    ...PHONE,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await tap(phone, 'Copy');
  await see(phone, 'Copied');
  assert.equal(await phone.evaluate(() => navigator.clipboard.readText()), instructions);
});
