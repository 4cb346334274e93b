// Opens servers and tablets. Whatever is opened with a test's `t` is closed when it ends.
import { after } from 'node:test';
import { launchBrowser } from '../../scripts/lib/browser.mjs';
import { seedClub } from './club.mjs';
import { see } from './controls.mjs';
import { withClock } from './gestures.mjs';
import { WEDNESDAY } from './people.mjs';
import { startServer } from './server.mjs';
import { signInOperator, startKiosk } from './steps.mjs';
import { newTablet, PHONE } from './tablet.mjs';

/** Loopback under a name that the browser does not trust, as a server on the club's Wi-Fi is. */
export const PLAIN_HTTP_HOST = 'kiosk.test';

const browser = await launchBrowser([`--host-resolver-rules=MAP ${PLAIN_HTTP_HOST} 127.0.0.1`]);
after(() => browser.close());

export async function openServer(t, options) {
  const server = await startServer(options);
  t.after(() => server.close());
  return server;
}

/**
 * Opens `url` on a new tablet. `prepare(page)` runs first, to install `page.clock` or a route.
 * The test fails if the page throws an error that nothing catches.
 */
export async function openTablet(t, url, { prepare, ...options } = {}) {
  const page = await newTablet(browser, options);
  page.on('pageerror', (error) => {
    throw error;
  });
  t.after(() => page.context().close());
  await prepare?.(page);
  await page.goto(url);
  return page;
}

/** A seeded club whose operator has signed in on a tablet: `{ server, api, club, members, page }`. */
export async function openOperator(t, { now, env, club, members, tablet } = {}) {
  const server = await openServer(t, { now, env });
  const seeded = await seedClub(server, { club, members });
  const page = await openTablet(t, server.url, tablet);
  await signInOperator(page, server);
  return { server, page, ...seeded };
}

/** The same, with the kiosk started and showing welcome. */
export async function openKiosk(t, options) {
  const opened = await openOperator(t, options);
  await startKiosk(opened.page);
  return opened;
}

/** A kiosk, and beside it the operator's `phone`, showing Home. */
export async function openKioskAndPhone(t, options) {
  const kiosk = await openKiosk(t, options);
  const phone = await openTablet(t, kiosk.server.url, PHONE);
  await signInOperator(phone, kiosk.server);
  await see(phone, 'Visits today');
  return { ...kiosk, phone };
}

/** A kiosk on the made-up Wednesday, whose clock a test can move with `page.clock`. */
export const openWithClock = (t, options) =>
  openKiosk(t, { now: WEDNESDAY, tablet: withClock(WEDNESDAY), ...options });
