import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, see, seeWelcome, tap, text, typeNumber } from './support/controls.mjs';
import { doubleTap, eventually, withClock } from './support/gestures.mjs';
import { openKiosk } from './support/open.mjs';
import { accountOf, ANA, ana, BEA, bea, MONDAY, TUESDAY, WEDNESDAY } from './support/people.mjs';
import { checkIn } from './support/steps.mjs';

const FINISH = 'Tap anywhere to finish';

test('"4 of 3" has a full bar and no celebration', async (t) => {
  const visits = [MONDAY, TUESDAY, '2027-01-06'];
  const { page } = await openKiosk(t, { now: '2027-01-07T15:00Z', members: [ana({ visits })] });
  await checkIn(page, ANA);
  await see(page, '4 of 3 this week');
  await see(page, 'No expiry');
  const bar = page.getByRole('progressbar', { name: '4 of 3 this week' });
  assert.deepEqual(await bar.locator('div').boundingBox(), await bar.boundingBox());
  assert.equal(await text(page, /goal reached|renew soon/).count(), 0);
});

test('the name and the count are painted first, and nothing moves when the days follow', async (t) => {
  const { page } = await openKiosk(t, { now: WEDNESDAY, members: [ana()] });
  await page.evaluate(() => {
    // A check-in that waited for the browser's cookies would now never be sent.
    window.cookieStore.get = () => new Promise(() => {});
    window.readGreeting = () => ({
      words: document.querySelector('[role=alert]')?.textContent,
      barTop: document.querySelector('[role=alert] [role=progressbar]')?.getBoundingClientRect()
        .top,
    });
    new MutationObserver(() => {
      if (!window.firstFrame?.barTop) window.firstFrame = window.readGreeting();
    }).observe(document.body, { childList: true, subtree: true });
  });
  await checkIn(page, ANA);
  await see(page, 'Sun');
  const [first, whole] = await page.evaluate(() => [window.firstFrame, window.readGreeting()]);
  assert.match(first.words, /Welcome, Ana.*visits left.*this week$/s);
  assert.equal(whole.barTop, first.barTop);
});

test('the bar grows, and the renewal notice shows for few visits or few days', async (t) => {
  const members = [ana({ visitsRemaining: 2 }), bea({ expiresOn: '2027-01-09' })];
  const { page } = await openKiosk(t, { now: WEDNESDAY, members });
  await checkIn(page, ANA);
  await see(page, '1 visit left');
  await see(page, 'Time to renew soon');
  const fill = page.getByRole('progressbar', { name: '1 of 3 this week' }).locator('div');
  await eventually(
    () => fill.evaluate((bar) => getComputedStyle(bar).animationName !== 'none'),
    true,
  );
  await tap(page, FINISH);
  await checkIn(page, BEA);
  await see(page, 'Time to renew soon');
});

test('with reduced motion the celebration is a still badge, which names the streak', async (t) => {
  const members = [ana({ weeklyGoal: 1, visits: ['2026-12-29'] })];
  const { page } = await openKiosk(t, {
    now: WEDNESDAY,
    members,
    tablet: { reducedMotion: 'reduce' },
  });
  await checkIn(page, ANA);
  await see(page, '2 weeks in a row');
  assert.match(await page.getByRole('alert').innerText(), /Welcome, Ana\s[^]*Weekly goal reached!/);
  await page.waitForTimeout(300);
  assert.equal(await page.evaluate(() => document.getAnimations().length), 0);
});

test('a double tap on Submit sends once and keeps the greeting, which leaves by itself', async (t) => {
  const { page, api, members } = await openKiosk(t, { members: [ana()] });
  let sent = 0;
  page.on('request', (request) => (sent += request.url().endsWith('/kiosk/checkin')));
  await tap(page, 'Sign In');
  await typeNumber(page, ANA);
  await doubleTap(page, button(page, 'Submit'), 'Welcome, Ana');
  await page.waitForTimeout(300);
  assert.equal(await text(page, 'Welcome, Ana').count(), 1);
  await seeWelcome(page);
  assert.equal(sent, 1);
  assert.deepEqual(await accountOf(api, members[0]), { left: 4, visits: ['open'] });
});

test('a reply that comes after Back shows to nobody, and its visit is given back', async (t) => {
  const { page, api, members } = await openKiosk(t, {
    members: [ana(), bea()],
    tablet: { serviceWorkers: 'block' },
  });
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const holdReply = async (route) => {
    const response = await route.fetch();
    await released;
    await route.fulfill({ response });
  };
  await page.route('**/kiosk/checkin', holdReply, { times: 1 });
  await checkIn(page, ANA);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await eventually(() => accountOf(api, members[0]), { left: 4, visits: ['open'] });
  await tap(page, 'Back');
  await tap(page, 'Sign In');
  release();
  await eventually(() => accountOf(api, members[0]), { left: 5, visits: [] });
  await typeNumber(page, BEA);
  await tap(page, 'Submit');
  await see(page, 'Welcome, Bea');
});

test('a tablet in Tokyo, a day off, shows the Los Angeles club’s Sunday', async (t) => {
  const { page } = await openKiosk(t, {
    now: '2027-01-11T03:30Z',
    club: { timeZone: 'America/Los_Angeles' },
    members: [ana({ visits: [MONDAY], expiresOn: '2027-01-10' })],
    tablet: { timezoneId: 'Asia/Tokyo', ...withClock('2027-01-12T03:30Z') },
  });
  await see(page, 'Sunday, January 10');
  await see(page, /^7:3\d\sPM$/);
  await checkIn(page, ANA);
  await see(page, 'Expires January 10, 2027');
  await page.getByRole('img', { name: 'Visited on Mon, Sun' }).waitFor();
  await tap(page, FINISH);
  await tap(page, 'Sign Out');
  await see(page, 'Ana M.');
});

test('a member’s language lasts for their visit, then the tablet’s own comes back', async (t) => {
  const members = [
    ana({ visitsRemaining: 2, expiresOn: '2027-02-05' }),
    bea({ visitsRemaining: 0 }),
  ];
  const { page } = await openKiosk(t, { now: WEDNESDAY, members });
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'languages', { value: ['pt-BR'] }),
  );
  await page.reload();
  await tap(page, 'Español');
  await tap(page, 'Entrar');
  await typeNumber(page, ANA);
  await tap(page, 'Enviar');
  for (const words of ['¡Hola, Ana!', '1 visita restante', 'Vence el 5 de febrero de 2027'])
    await see(page, words);
  await tap(page, 'Toca la pantalla para terminar');
  await see(page, /^Quarta-feira, 6 de janeiro/);
  await tap(page, 'Entrar');
  await typeNumber(page, BEA);
  await tap(page, 'Enviar');
  await see(page, /^US\$\s45,00$/);
});
