import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { readPairingUrl } from '../domain/pairing.js';
import { pairDevice } from '../server/test/support/client.js';
import { freePort } from '../server/test/support/programs.js';
import { PIN, seedClub } from './support/club.mjs';
import { button, see, seeWelcome, tap, tapEach, text } from './support/controls.mjs';
import { fillIn } from './support/forms.mjs';
import { eventually } from './support/gestures.mjs';
import { openKiosk, openOperator, openTablet, PLAIN_HTTP_HOST } from './support/open.mjs';
import { scanQrCode } from './support/payments.mjs';
import { ana, ANA, WEDNESDAY } from './support/people.mjs';
import { checkIn, choosePin, openPinPrompt, startKiosk } from './support/steps.mjs';
import { PHONE } from './support/tablet.mjs';

const { version } = createRequire(import.meta.url)('../package.json');

/** The owner's phone, on a server that tablets know by a name that is not secure. */
async function openOwner(t, options) {
  const port = await freePort();
  const address = `http://${PLAIN_HTTP_HOST}:${port}`;
  const env = { PORT: port, PUBLIC_URL: address };
  return {
    address,
    ...(await openOperator(t, {
      now: WEDNESDAY,
      env,
      members: [ana()],
      tablet: PHONE,
      ...options,
    })),
  };
}

test('from the owner’s QR code to a greeted member over plain HTTP, and then removed', async (t) => {
  const { page: phone, address } = await openOwner(t);
  await tapEach(phone, 'Settings', 'Devices', 'Add a device');
  await choosePin(phone, PIN);
  const link = await scanQrCode(phone);
  const tablet = await openTablet(t, link);
  await seeWelcome(tablet);
  await see(phone, 'Door tablet is paired');
  assert.deepEqual(await tablet.evaluate(() => [isSecureContext, location.href]), [
    false,
    `${address}/`,
  ]);

  await tablet.reload();
  await checkIn(tablet, ANA);
  await see(tablet, 'Welcome, Ana');
  const isKeptAwake = () =>
    tablet.locator('video').evaluate(({ paused, currentTime }) => !paused && currentTime > 0);
  await eventually(isKeptAwake, true);
  await see(await openTablet(t, link), /^Code incorrect. A code works once/);

  await see(phone, `Staff · in kiosk mode · seen just now · version ${version}`);
  await tap(phone, 'Rename: Door tablet');
  await fillIn(phone, { 'Device name': 'Front door' });
  await tapEach(phone, 'Save', 'Remove: Front door', 'Remove device');
  await see(tablet, 'Kiosk signed out – staff needed');
  await eventually(() => tablet.evaluate(() => /Ana/.test(JSON.stringify(localStorage))), false);
  await button(tablet, 'Use a pairing code').waitFor();
});

test('a typed code opens an assistant’s phone on Home, without what only the owner may do', async (t) => {
  const { page: owner, address } = await openOwner(t, { club: { kioskPin: PIN } });
  await tapEach(owner, 'Settings', 'Devices', 'Add a device', 'Staff phone');
  await see(owner, /It opens on Home/);
  const code = await text(owner, /^\w{4}-\w{4}$/).innerText();
  await owner.getByRole('checkbox').tap();
  assert.deepEqual(readPairingUrl(await scanQrCode(owner)), { address, code });

  const phone = await openTablet(t, address, PHONE);
  await see(phone, /code will be in the server's terminal/);
  await tap(phone, 'Use a pairing code');
  await fillIn(phone, { 'Pairing code': code.toLowerCase().replace('-', ' ') });
  await tapEach(phone, 'Pair', 'Members', /^Ana/, 'Sell package', 'Confirm sale');
  await see(phone, '15 visits left');
  assert.equal(await button(phone, 'Delete').count(), 0);
  await tapEach(phone, 'Back', 'Back', 'Settings');
  await see(phone, /^This is a staff device/);
  assert.equal(await button(phone, /Save|Devices/).count(), 0);

  await tap(phone, 'Back');
  await startKiosk(phone);
  await openPinPrompt(phone);
  await tap(phone, 'Forgot PIN');
  await see(phone, /^The owner can set a new PIN/);
});

test('a running kiosk asks before it pairs, and refuses another club’s code', async (t) => {
  const { page, server, api } = await openKiosk(t);
  const other = await seedClub(server, { operator: '+12015550101' });
  const open = async (owner) =>
    page.goto((await owner.post('/devices/invites', { name: 'Door tablet' })).url);
  await open(other.api);
  await tap(page, 'Pair');
  await see(page, 'This kiosk takes only the codes of its own club');
  await tap(page, 'Close');

  await open(api);
  await tapEach(page, 'Pair', 'Sign In');
  const roles = async () => (await api.get('/devices')).devices.map(({ role }) => role);
  await eventually(roles, ['owner', 'staff']);
});

test('Home tells of a kiosk only while it is silent or off its charger', async (t) => {
  const { page, server, api } = await openOwner(t);
  const tablet = await pairDevice(server, {
    invite: () => api.post('/devices/invites', { name: 'Door tablet' }),
  });
  await tablet.post('/heartbeat', { kiosk: true, pluggedIn: false });
  await see(page, 'Door tablet: off its charger');
  await tablet.post('/heartbeat', { kiosk: true, pluggedIn: true });
  await see(page, /Door tablet/, { state: 'detached' });
  await server.setClock('2027-01-06T17:10Z');
  await see(page, 'Door tablet: last seen 2 hours ago');
});

test('an iPad is not put in full screen, has its calendar focused, and is warned before 18.4', async (t) => {
  const userAgent = 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Version/18.3 Safari/605.1.15';
  const prepare = (page) => page.addInitScript(() => (navigator.standalone = true));
  const { page } = await openOperator(t, { tablet: { userAgent, prepare } });
  await see(page, /only from iPadOS 18\.4/);
  await tapEach(page, 'Members', 'Add member', 'Pick from a calendar');
  assert.equal(await page.evaluate(() => document.activeElement.type), 'date');
  await page.reload();
  await startKiosk(page);
  await tapEach(page, 'Sign In', '2');
  assert.equal(await page.evaluate(() => document.fullscreenElement), null);
});
