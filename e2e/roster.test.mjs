import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, see, tap, text } from './support/controls.mjs';
import { centreOf, eventually, fingersOn, withClock } from './support/gestures.mjs';
import { layoutFaults } from './support/layoutFaults.mjs';
import { openKiosk, openTablet, openWithClock } from './support/open.mjs';
import {
  accountOf,
  ana,
  ANA,
  bea,
  BEA,
  crowd,
  person,
  present,
  WEDNESDAY,
} from './support/people.mjs';
import { checkIn, signInOperator, startKiosk } from './support/steps.mjs';

const IN = { checkedIn: true };

/** The tiles' names in reading order, which a recycling list does not keep in the DOM. */
const tilesOf = (page) =>
  page.getByRole('button', { name: /\.$/ }).evaluateAll((tiles) =>
    tiles
      .map((tile) => [tile.getBoundingClientRect(), tile.lastChild.textContent])
      .sort(([a], [b]) => a.top - b.top || a.left - b.left)
      .map(([, name]) => name),
  );

async function openList(page, names) {
  await tap(page, 'Sign Out');
  await eventually(() => tilesOf(page), names);
}

async function signOut(page, name) {
  await tap(page, 'Sign Out');
  await tap(page, name);
  await tap(page, 'Tap anywhere to finish');
}

test('names are sorted as people expect, and no surname, number or balance is kept', async (t) => {
  const members = present([
    'Zoe Abbott',
    'Maria Gómez',
    'Élise 🌻Petit',
    'Maria García',
    'ana Émond',
    'Álvaro Ruiz',
  ]);
  const { page } = await openKiosk(t, { members });
  await openList(page, ['Álvaro R.', 'ana É.', 'Élise 🌻.', 'Maria G.', 'Maria G.', 'Zoe A.']);
  const kept = await page.evaluate(() => JSON.stringify(localStorage) + document.body.innerHTML);
  assert.match(kept, /firstName/);
  assert.doesNotMatch(
    kept,
    /Abbott|Gómez|Petit|García|Émond|Ruiz|555021|visitsLeft|visitsRemaining/,
  );
});

test('the list opens from what the tablet knows, with the member who just came', async (t) => {
  const { page, server } = await openKiosk(t, { members: [ana(), bea(IN)] });
  await openList(page, ['Bea T.']);
  await tap(page, 'Back');
  await checkIn(page, ANA);
  await see(page, 'Welcome, Ana');
  await server.stop();
  await tap(page, 'Tap anywhere to finish');
  await openList(page, ['Ana M.', 'Bea T.']);
});

test('an open list follows another tablet and a deletion, and unchanged polls are a 304', async (t) => {
  const { page, server, api, members } = await openKiosk(t, {
    members: [ana(), bea(IN)],
    club: { idleTimeoutSec: 120 },
  });
  const other = await openTablet(t, server.url);
  await signInOperator(other, server);
  await startKiosk(other);
  await openList(page, ['Bea T.']);
  await page.waitForResponse(
    (reply) => reply.url().endsWith('/visits/open') && reply.status() === 304,
  );
  await checkIn(other, ANA);
  await eventually(() => tilesOf(page), ['Ana M.', 'Bea T.']);
  await tap(other, 'Tap anywhere to finish');
  await signOut(other, 'Ana M.');
  await eventually(() => tilesOf(page), ['Bea T.']);
  await api.delete(`/members/${members[1].id}`);
  await see(page, 'Nobody is checked in');
});

test('a tile never moves under a finger', async (t) => {
  const { page, api } = await openKiosk(t, { members: [ana(), bea(IN)] });
  await openList(page, ['Bea T.']);
  await button(page, 'Bea T.').tap({ trial: true });
  const fingers = await fingersOn(page);
  const place = await centreOf(button(page, 'Bea T.'));
  await fingers.down(place);
  await api.post('/kiosk/checkin', { phoneE164: ANA });
  await see(page, '2 checked in');
  assert.deepEqual(await tilesOf(page), ['Bea T.']);
  await fingers.move({ x: place.x, y: place.y + 200 });
  await fingers.up();
  await eventually(() => tilesOf(page), ['Ana M.', 'Bea T.']);
});

test('when a long list moves, the focus does not pass to another name', async (t) => {
  const others = present([...'BCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => `${letter}an Lee`));
  const { page, api } = await openKiosk(t, { members: [ana(), ...others] });
  await tap(page, 'Sign Out');
  await tap(page, 'Z');
  await button(page, 'Yan L.').focus();
  const before = await centreOf(button(page, 'Yan L.'));
  await api.post('/kiosk/checkin', { phoneE164: ANA });
  await eventually(async () => (await centreOf(button(page, 'Yan L.'))).x === before.x, false);
  assert.equal(await page.locator('button:focus').filter({ hasNotText: 'Yan L.' }).count(), 0);
});

test('a long list has letters to jump by; scrolling is input, and never a tap', async (t) => {
  const members = present(
    [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].flatMap((letter) =>
      ['a', 'e', 'o'].map((vowel) => `${letter}${vowel}n Lee`),
    ),
  );
  const { page, api } = await openWithClock(t, { members });
  await tap(page, 'Sign Out');
  await see(page, 'More names below');
  await button(page, 'Ban L.').tap({ trial: true });
  await page.clock.runFor(21_000);
  await see(page, /^Starting over/);
  const fingers = await fingersOn(page);
  const { x, y } = await centreOf(button(page, 'Can L.'));
  await fingers.down({ x, y });
  for (const distance of [40, 120, 200]) await fingers.move({ x, y: y - distance });
  // The finger rests before it lifts, as a browser spends the next tap on stopping a fling.
  await page.waitForTimeout(500);
  await fingers.up();
  await page.clock.runFor(12_000);
  await tap(page, 'T');
  await eventually(
    async () => Math.abs((await centreOf(button(page, 'Ten L.'))).y - y) < 300,
    true,
  );
  assert.equal((await api.get('/visits/today')).openCount, members.length);
});

test('three taps queued offline outlast a restart and a deletion, and keep their times', async (t) => {
  const members = [ana(IN), bea(IN), ...present(['Cy Young', 'Di Zhou'])];
  const kiosk = await openKiosk(t, { now: WEDNESDAY, members });
  const { page, server, api } = kiosk;
  await openList(page, ['Ana M.', 'Bea T.', 'Cy Y.', 'Di Z.']);
  await tap(page, 'Back');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  for (const name of ['Ana M.', 'Bea T.', 'Cy Y.']) await signOut(page, name);
  await page.reload();
  await openList(page, ['Di Z.']);

  await api.delete(`/members/${kiosk.members[1].id}`);
  await server.setClock('2027-01-06T20:00Z');
  await page.context().setOffline(false);
  await eventually(
    () => page.evaluate(() => JSON.parse(localStorage['club-kiosk.outbox']).entries),
    [],
  );
  const { visits } = await api.get('/visits/today');
  const hourLeft = Object.fromEntries(
    visits.map(({ firstName, signedOutAt }) => [firstName, signedOutAt?.slice(11, 13)]),
  );
  assert.deepEqual(hourLeft, { Ana: '15', Cy: '15', Di: undefined });
});

test('an offline list empties at Santiago’s missing midnight; a late tap spares today’s visit', async (t) => {
  const now = '2027-09-05T03:50Z';
  const club = { timeZone: 'America/Santiago', idleTimeoutSec: 120 };
  const { page, server, api, members } = await openKiosk(t, {
    now,
    club,
    members: [ana(IN), bea(IN)],
    tablet: withClock(now),
  });
  await openList(page, ['Ana M.', 'Bea T.']);
  await tap(page, 'Back');
  await page.context().setOffline(true);
  await server.stop();
  await page.clock.fastForward('08:00');
  await signOut(page, 'Bea T.');
  await openList(page, ['Ana M.']);
  await page.clock.fastForward('01:30');
  await page.keyboard.press('Shift');
  await page.clock.fastForward('01:30');
  await see(page, 'Nobody is checked in');

  await server.setClock('2027-09-05T11:05Z');
  await server.start();
  await api.post('/kiosk/checkin', { phoneE164: BEA });
  const replayed = page.waitForResponse((reply) => reply.url().endsWith('/close') && reply.ok());
  await page.context().setOffline(false);
  await replayed;
  await eventually(() => tilesOf(page), ['Bea T.']);
  assert.deepEqual(await accountOf(api, members[1]), { left: 4, visits: ['open', 'closed'] });
});

test('a long first name is cut, and its initial is not', async (t) => {
  const firstName = 'Maximiliana Guadalupe Concepción Esperanza';
  const { page } = await openKiosk(t, {
    members: [person(1, firstName, 'Ruiz', IN)],
    tablet: { size: [1024, 768] },
  });
  await tap(page, 'Sign Out');
  const [tile, initial] = await Promise.all(
    [button(page, `${firstName} R.`), text(page, 'R.')].map((part) => part.boundingBox()),
  );
  assert.ok(initial.x + initial.width <= tile.x + tile.width);
  assert.ok(initial.y + initial.height <= tile.y + tile.height);
});

test('at 600x960 with doubled text, the two pills cover nothing of the list', async (t) => {
  const { page, server } = await openWithClock(t, { members: crowd(8) });
  await page.evaluate(() => (document.documentElement.style.fontSize = '32px'));
  await page.setViewportSize({ width: 600, height: 960 });
  await tap(page, 'Sign Out');
  await see(page, 'Ada L.');
  await server.stop();
  await page.clock.runFor(20_000);
  for (const pill of ['Kiosk is offline', /^Starting over/]) await see(page, pill);
  assert.deepEqual(await page.evaluate(layoutFaults), []);
});
