// The ways back from a member's mistakes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { es } from '../locales/kiosk/es.js';
import { button, see, tap, tapEach, text, typeNumber } from './support/controls.mjs';
import { centreOf, eventually } from './support/gestures.mjs';
import { openKiosk, openKioskAndPhone, openWithClock } from './support/open.mjs';
import { accountOf, ana, ANA, bea, BEA, present, whoHasLeft } from './support/people.mjs';
import { checkIn } from './support/steps.mjs';
import { loseNextReply } from './support/tablet.mjs';

test('"Not Ana M.?" works as the network drops, and staff see that it was used', async (t) => {
  const { page, phone, api, members } = await openKioskAndPhone(t, { members: [ana(), bea()] });
  await tap(page, 'Sign In');
  await typeNumber(page, ANA);
  const submit = await centreOf(button(page, 'Submit'));
  await tap(page, 'Submit');
  const notMe = await centreOf(button(page, 'Not Ana M.?'));
  assert.ok(Math.hypot(submit.x - notMe.x, submit.y - notMe.y) > 400);

  await page.context().setOffline(true);
  await tap(page, 'Not Ana M.?');
  await see(page, '(201) 555-0201');
  await page.context().setOffline(false);
  await tapEach(page, 'Delete digit', BEA.at(-1), 'Submit');
  await see(page, 'Welcome, Bea');
  assert.deepEqual(await accountOf(api, members[0]), { left: 5, visits: [] });

  await text(phone, /Visit taken back at the kiosk$/).tap();
  await see(phone, /Visit taken back at the kiosk · 5 left$/);
});

test('Undo on Goodbye returns to the list with the name, offline too', async (t) => {
  const { page, api } = await openKiosk(t, { members: present(['Ana Mora', 'Bea Torres']) });
  await tap(page, 'Sign Out');
  for (const isOffline of [false, true]) {
    await page.context().setOffline(isOffline);
    await tap(page, 'Ana M.');
    await tap(page, 'Undo');
  }
  await see(page, 'Ana M.');
  await tap(page, 'Bea T.');
  await page.context().setOffline(false);
  await eventually(() => whoHasLeft(api), ['Bea']);
});

test('a second try after a lost reply is greeted, though the withdrawal is stuck', async (t) => {
  const { page, api, members } = await openKiosk(t, {
    members: [ana()],
    tablet: { serviceWorkers: 'block' },
  });
  await page.route('**/kiosk/checkin/*', () => {});
  await loseNextReply(page, '**/kiosk/checkin');
  await checkIn(page, ANA);
  await see(page, 'Offline – please ask staff');
  await see(page, 'Offline – please ask staff', { state: 'detached' });
  await tap(page, 'Submit');
  await see(page, '4 visits left');
  assert.deepEqual(await accountOf(api, members[0]), { left: 4, visits: ['open'] });
});

test('Back keeps the member’s language', async (t) => {
  const { page } = await openKiosk(t);
  await tapEach(page, 'Español', es.welcome.signOut, es.back, es.welcome.signIn);
  await see(page, es.pad.title);
});

test('a jump of the tablet’s clock neither empties the list nor shortens a visit', async (t) => {
  const { page, server, api } = await openWithClock(t, { members: present(['Ana Mora']) });
  await tap(page, 'Sign Out');
  await see(page, 'Ana M.');
  await server.stop();
  await page.clock.fastForward('30:00');
  for (const [moment, name] of [
    ['2027-01-09T15:00Z', 'Back'],
    ['2027-01-06T09:00Z', 'Ana M.'],
  ]) {
    await page.clock.setSystemTime(moment);
    await page.clock.runFor(1000);
    await see(page, 'Wednesday, January 6');
    await see(page, /^10:3\d\sAM$/);
    await tap(page, 'Sign Out');
    await see(page, 'Ana M.');
    await tap(page, name);
  }
  await server.setClock('2027-01-06T16:00Z');
  await server.start();
  await eventually(
    async () => (await api.get('/visits/today')).visits[0].signedOutAt?.slice(0, 15),
    '2027-01-06T15:3',
  );
});
