import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLUB } from './support/club.mjs';
import { see, seeWelcome, tap } from './support/controls.mjs';
import { openKiosk } from './support/open.mjs';
import { PAYMENT_ENV, paymentEvent, scanQrCode } from './support/payments.mjs';
import { accountOf, ANA, ana, WEDNESDAY } from './support/people.mjs';
import { checkIn } from './support/steps.mjs';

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

test('the price shown is the one that the link charges, though the package has changed', async (t) => {
  const { page, api, link } = await openRenewal(t);
  await api.put('/club', { package: { ...CLUB.package, priceMinor: 9900 } });
  await page.reload();
  await checkIn(page, ANA);
  assert.equal(await scanQrCode(page), link);
  await see(page, '$45.00');
});
