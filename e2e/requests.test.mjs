// A kiosk and the operator's phone side by side, with the server's default settings.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { button, see, tap, tapEach, text } from './support/controls.mjs';
import { fillIn } from './support/forms.mjs';
import { eventually } from './support/gestures.mjs';
import { openKioskAndPhone, openOperator } from './support/open.mjs';
import { PAYMENT_ENV, paymentEvent, scanQrCode } from './support/payments.mjs';
import {
  accountOf,
  ana,
  ANA,
  bea,
  digitsOf,
  person,
  TUESDAY,
  WEDNESDAY,
} from './support/people.mjs';
import { checkIn } from './support/steps.mjs';
import { PHONE } from './support/tablet.mjs';

const LEAVE = 'Leave my number for staff';

const openDoor = (t, members) => openKioskAndPhone(t, { now: WEDNESDAY, members });

test('a member with no visits is greeted after one tap by staff, which can be undone', async (t) => {
  const { page, phone, api, members } = await openDoor(t, [ana({ visitsRemaining: 0 })]);
  const title = await phone.title();
  assert.equal(await text(phone, 'At the door').count(), 0);
  await checkIn(page, ANA);
  await see(page, /^Please pay at the desk. Staff have been told/);
  assert.match(await scanQrCode(page), /checkout/);
  await see(phone, 'Ana Martínez needs to renew · 10 visits, $45.00');
  await eventually(() => phone.title(), `(1) ${title}`);

  await tap(phone, 'Mark paid');
  for (const words of ['Welcome, Ana', '9 visits left']) await see(page, words);
  assert.deepEqual(await accountOf(api, members[0]), { left: 9, visits: ['open'] });
  await eventually(() => phone.title(), title);

  await tap(phone, 'Undo');
  await tap(phone, /needs to renew/);
  await see(phone, '0 visits left');
  assert.deepEqual(await accountOf(api, members[0]), { left: 0, visits: [] });
});

test('a newcomer goes from "not found" to checked in, and her number is typed once', async (t) => {
  const { page, phone, api } = await openDoor(t, []);
  await checkIn(page, '2015550188');
  await tap(page, LEAVE);
  await see(page, 'Staff will finish your check-in');
  await see(phone, '(201) 555-0188 is not on file');
  await tap(phone, 'Add member');
  await fillIn(phone, { 'First name': 'Nia' });
  await tapEach(phone, 'Save', 'Confirm sale');
  await see(phone, '9 visits left');

  await tap(page, 'Sign Out');
  await see(page, 'Nia');
  const [nia] = (await api.get('/members')).members;
  assert.equal(nia.phoneE164, '+12015550188');
  assert.deepEqual((await api.get('/requests')).requests, []);
});

test('a number goes to the member whose old one was wrong, who is sold a package first', async (t) => {
  const { phone, api, members } = await openDoor(t, [ana({ visitsRemaining: 0 })]);
  await api.post('/kiosk/requests', {
    id: randomUUID(),
    phoneE164: '+12015550188',
    at: `${TUESDAY}T14:12:00Z`,
  });
  await tapEach(phone, 'Give to a member', /^Ana/, 'Change number');
  await see(phone, /^Ana Martínez came on Tuesday at 9:12.AM and was not checked in$/);
  await tapEach(phone, 'Record visit', 'Confirm sale');
  await see(phone, 'At the door', { state: 'detached' });
  assert.deepEqual(await accountOf(api, members[0]), { left: 9, visits: ['autoClosed'] });
});

test('after an hour’s outage with ten members and a restart, staff record all ten, each once', async (t) => {
  const serials = Array.from({ length: 10 }, (_, at) => at + 1);
  const { page, phone, server, api, members } = await openDoor(
    t,
    serials.map((serial) => person(serial, `Member ${serial}`)),
  );
  await page.evaluate(() => navigator.serviceWorker.ready);
  await server.stop();
  for (const serial of [...serials, 1]) {
    await tap(page, 'Sign In');
    await page.keyboard.type(`${digitsOf(serial)}\n`);
    await tapEach(page, LEAVE, 'Tap anywhere to finish');
  }
  await page.reload();
  await server.setClock('2027-01-06T16:05Z');
  await server.start();

  await button(phone, 'Record all 10 visits').waitFor();
  assert.equal((await api.get('/visits/today')).count, 0);
  await button(phone, 'Record visit').first().tap();
  await tap(phone, 'Record all 9 visits');
  await see(phone, '9 visits recorded');
  for (const member of members)
    assert.deepEqual(await accountOf(api, member), { left: 4, visits: ['open'] });
  assert.doesNotMatch(
    (await page.evaluate(() => JSON.stringify(localStorage))) + server.output(),
    /20155502/,
  );
});

test('a second payment opens its sale, and one that was not credited shows the refund', async (t) => {
  const { page, server, api, members } = await openOperator(t, {
    env: PAYMENT_ENV,
    tablet: PHONE,
    members: [ana({ visitsRemaining: 0 }), bea({ visitsRemaining: 0 })],
  });
  const links = await Promise.all(members.map(({ id }) => api.post('/renewals', { memberId: id })));
  await api.post(`/members/${members[0].id}/sales`, { id: randomUUID(), method: 'cash' });
  await api.delete(`/members/${members[1].id}`);
  for (const { id } of links) await paymentEvent(server, 'payment.succeeded', id)();

  await see(page, 'A refund is due · give $45.00 back to a deleted member');
  await see(page, 'Ana Martínez paid twice · $45.00');
  await tapEach(page, 'Open sale', 'Undo sale');
  await see(page, /paid twice/, { state: 'detached' });
  await tap(page, 'Dismiss');
  await see(page, 'At the door', { state: 'detached' });
  assert.deepEqual(await accountOf(api, members[0]), { left: 10, visits: [] });
});
