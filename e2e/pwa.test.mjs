import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { WEB_DIR } from '../scripts/lib/project.mjs';
import { finishWebBuild } from '../scripts/lib/webBuild.mjs';
import { CLUB } from './support/club.mjs';
import { button, field, see, seeWelcome, tap, typeNumber } from './support/controls.mjs';
import { eventually } from './support/gestures.mjs';
import { openKiosk, openOperator, openServer, openTablet } from './support/open.mjs';
import { checkIn, leaveKiosk } from './support/steps.mjs';

const ANA = { firstName: 'Ana', lastName: 'Mora', phoneE164: '+12015550123' };

const whenStoredForOffline = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

test('the browser offers to install it, as a full-screen app', async (t) => {
  const page = await openTablet(t, (await openServer(t)).url);
  await whenStoredForOffline(page);
  const cdp = await page.context().newCDPSession(page);

  const { errors, data } = await cdp.send('Page.getAppManifest');
  assert.deepEqual(errors, []);
  assert.equal(JSON.parse(data).display, 'fullscreen');
  const { installabilityErrors } = await cdp.send('Page.getInstallabilityErrors');
  // Every test's tablet is a private window, which is the one thing that stands in the way.
  const reasons = installabilityErrors.map(({ errorId }) => errorId);
  assert.deepEqual(
    reasons.filter((reason) => reason !== 'in-incognito'),
    [],
  );
});

test('started with no network, it shows the welcome screen and the banner, then recovers', async (t) => {
  const { page: earlier, server } = await openKiosk(t, { members: [ANA] });
  await whenStoredForOffline(earlier);
  const tablet = earlier.context();
  await (await tablet.newCDPSession(earlier)).send('Network.clearBrowserCache');
  await earlier.close();
  await server.stop();
  await tablet.setOffline(true);

  const page = await tablet.newPage();
  await page.goto(server.url);
  await see(page, CLUB.name);
  await see(page, 'Kiosk is offline');
  await tap(page, 'Sign Out');
  await see(page, 'Nobody is checked in');
  await tap(page, 'Back');

  await server.start();
  await tablet.setOffline(false);
  await see(page, 'Kiosk is offline', { state: 'hidden' });
  await checkIn(page, '2015550123');
  await see(page, 'Welcome, Ana');
});

test('the offline copy never answers for the server’s own pages', async (t) => {
  const { url } = await openServer(t);
  const page = await openTablet(t, url);
  await whenStoredForOffline(page);

  const reply = await page.goto(`${url}/health`);
  assert.deepEqual(Object.keys(await reply.json()), ['now']);
});

test('calls to the server go past the service worker, so they never wait for it', async (t) => {
  const page = await openTablet(t, (await openServer(t)).url);
  await whenStoredForOffline(page);

  await page.evaluate(async () => (await fetch('/health?probe')).text());
  const routeTaken = () =>
    performance.getEntriesByName(`${location.origin}/health?probe`)[0]?.workerMatchedSourceType;
  await eventually(() => page.evaluate(routeTaken), 'network');
});

describe('a new version', () => {
  let webDir;
  const isNew = () => document.documentElement.dataset.version === 'new';
  const whenNew = (page) => page.locator('html[data-version=new]').waitFor();

  before(async () => {
    webDir = await mkdtemp(path.join(tmpdir(), 'club-kiosk-next-'));
    await cp(WEB_DIR, webDir, { recursive: true });
    const index = path.join(webDir, 'index.html');
    const html = await readFile(index, 'utf8');
    await writeFile(index, html.replace('<html', '<html data-version="new"'));
    await finishWebBuild(webDir);
  });
  after(() => rm(webDir, { recursive: true }));

  const reconnect = (page) => page.evaluate(() => window.dispatchEvent(new Event('online')));

  /** Deploys it, and waits until the page has fetched it after `cue`. */
  async function deploy({ server, page }, cue = reconnect) {
    await whenStoredForOffline(page);
    await server.restart({ webDir });
    const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
    await cue(page);
    await eventually(() => registration.evaluate(({ waiting }) => waiting?.state), 'installed');
  }

  test('waits for the member at the pad, and is taken once welcome is idle', async (t) => {
    const kiosk = await openKiosk(t, {
      club: { idleTimeoutSec: 120 },
      members: [ANA],
      tablet: { prepare: (page) => page.clock.install() },
    });
    const { page } = kiosk;
    await tap(page, 'Sign In');
    await typeNumber(page, '20155');
    await deploy(kiosk);

    await page.clock.runFor(90_000);
    await typeNumber(page, '50123');
    await tap(page, 'Submit');
    await see(page, 'Welcome, Ana');
    assert.equal(await page.evaluate(isNew), false);

    await page.clock.fastForward(9000);
    await seeWelcome(page);
    assert.equal(await page.evaluate(isNew), false);

    await page.clock.fastForward('03:00');
    await whenNew(page);
    await see(page, CLUB.name);
  });

  test('is found by a kiosk that nobody touches or reloads', async (t) => {
    const kiosk = await openKiosk(t, { tablet: { prepare: (page) => page.clock.install() } });
    const { page } = kiosk;
    // The clock is held, so that the next minute cannot take the version before it is seen waiting.
    await deploy(kiosk, async () => {
      await page.clock.pauseAt(Date.now() + 16 * 60_000);
    });

    await page.clock.resume();
    await page.clock.fastForward('01:00');
    await whenNew(page);
    await see(page, CLUB.name);
  });

  test('leaves an operator’s form alone, and is taken when the page is next opened', async (t) => {
    const phone = await openOperator(t, { tablet: { size: [390, 844] } });
    const { page } = phone;
    await tap(page, 'Settings');
    await field(page, 'Club name').fill('Half typed');
    await deploy(phone);
    assert.equal(await field(page, 'Club name').inputValue(), 'Half typed');

    await page.reload();
    await whenNew(page);
    await button(page, 'Start kiosk').waitFor();
  });
});

describe('the wake lock', () => {
  function recordLocks() {
    const request = navigator.wakeLock.request.bind(navigator.wakeLock);
    const locks = [];
    navigator.wakeLock.request = async (type) => {
      if (window.refuseLocks) throw new DOMException('Battery saver', 'NotAllowedError');
      locks.push(await request(type));
      return locks.at(-1);
    };
    window.heldLocks = () => locks.filter(({ released }) => !released);
  }
  const tablet = { prepare: (page) => page.addInitScript(recordLocks) };
  const whenHolding = (page, count) =>
    page.waitForFunction((expected) => window.heldLocks().length === expected, count);
  // What a browser does to a hidden tab, which a headless one never has.
  const takeLocksAway = (page) =>
    page.evaluate(() => Promise.all(window.heldLocks().map((lock) => lock.release())));
  const showTabAgain = (page) =>
    page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));

  test('is held on every kiosk screen, asked for again, and let go on signing out', async (t) => {
    const { page } = await openKiosk(t, { tablet });
    await whenHolding(page, 1);
    await tap(page, 'Sign In');
    await typeNumber(page, '201');
    assert.equal(await page.evaluate(() => window.heldLocks().length), 1);
    await tap(page, 'Back');

    await takeLocksAway(page);
    await showTabAgain(page);
    await whenHolding(page, 1);

    await leaveKiosk(page);
    await tap(page, 'Settings');
    await whenHolding(page, 1);
    await tap(page, 'Sign out of this device');
    await whenHolding(page, 0);
  });

  test('once refused, is asked for again at the next touch', async (t) => {
    const { page } = await openKiosk(t, { tablet });
    await whenHolding(page, 1);
    await page.evaluate(() => (window.refuseLocks = true));
    await takeLocksAway(page);
    await showTabAgain(page);
    await whenHolding(page, 0);

    await page.evaluate(() => (window.refuseLocks = false));
    await tap(page, 'Sign In');
    await whenHolding(page, 1);
  });
});

test('the kiosk fills the screen, again after losing it, and not on the operator’s side', async (t) => {
  const { page } = await openKiosk(t);
  const whenFull = (full) =>
    page.waitForFunction((expected) => Boolean(document.fullscreenElement) === expected, full);
  await whenFull(true);

  await page.evaluate(() => document.exitFullscreen());
  await tap(page, 'Sign In');
  await whenFull(true);

  await tap(page, 'Back');
  await leaveKiosk(page);
  await whenFull(false);
});

test('Back returns to welcome and never leaves the kiosk, also after a reload', async (t) => {
  const { page, server } = await openKiosk(t);
  const entries = await page.evaluate(() => history.length);
  const goBack = () =>
    page.evaluate(
      () =>
        new Promise((resolve) => {
          window.onpopstate = ({ state }) => state?.kioskGuard && resolve();
          history.back();
        }),
    );

  for (let round = 0; round < 2; round++) {
    await tap(page, 'Sign In');
    await button(page, 'Submit').waitFor();
    for (let press = 0; press < 5; press++) await goBack();
    await seeWelcome(page);
    assert.equal(page.url(), `${server.url}/`);
    assert.equal(await page.evaluate(() => history.length), entries);
    await page.reload();
  }
});
