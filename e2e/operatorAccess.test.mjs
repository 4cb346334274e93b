import assert from 'node:assert/strict';
import { test } from 'node:test';
import { axeFindings } from './support/accessibility.mjs';
import { seedClub } from './support/club.mjs';
import { field, see, tap } from './support/controls.mjs';
import { fillIn, memberRow } from './support/forms.mjs';
import { openOperator, openServer, openTablet } from './support/open.mjs';
import { operatorTourClub, tourOperator } from './support/operatorTour.mjs';
import { signInOperator } from './support/steps.mjs';
import { PHONE } from './support/tablet.mjs';

const members = [{ firstName: 'W'.repeat(100), phoneE164: '+12015550123', checkedIn: true }];

/** Runs in the page. The controls that stick out at the side, or are too small for a thumb. */
const awkwardControls = () =>
  [...document.querySelectorAll('button, [role=combobox], input:not([type=date])')]
    .filter((control) => !control.closest('[inert]'))
    .filter((control) => {
      const { left, right, width, height } = control.getBoundingClientRect();
      return width > 0 && (left < 0 || right > innerWidth || Math.min(width, height) < 44);
    })
    .map((control) => control.getAttribute('aria-label') ?? control.textContent);

async function faultsOn(page, screenName) {
  const faults = [...(await axeFindings(page)), ...(await page.evaluate(awkwardControls))];
  return faults.map((fault) => `${screenName}: ${fault}`);
}

for (const [colorScheme, size] of [
  ['light', [1180, 820]],
  ['dark', PHONE.size],
]) {
  test(`the operator's ${colorScheme} screens pass axe and fit ${size.join(' by ')}`, async (t) => {
    const server = await openServer(t);
    await seedClub(server, { members });
    const page = await openTablet(t, server.url, { colorScheme, size, reducedMotion: 'reduce' });
    const findings = [];
    async function check(words) {
      await see(page, words);
      findings.push(...(await faultsOn(page, words)));
    }

    await check('Operator sign-in');
    await signInOperator(page, server);
    await check('Checked in');
    await tap(page, 'Members');
    await check('5 left');
    await memberRow(page, /WWW/).tap();
    await fillIn(page, { 'Expiry date': 'soon' });
    await tap(page, 'Save');
    await check(/^Enter a real date/);
    await tap(page, 'Delete');
    await check('Delete member');
    await tap(page, 'Delete member');
    // Contrast cannot be judged while the toast fades.
    await see(page, 'Member deleted');
    await see(page, 'Member deleted', { state: 'detached' });
    await check(/^No members yet/);
    await tap(page, 'Back');
    await tap(page, 'Settings');
    await check('New PIN');
    await field(page, 'Currency').tap();
    await check('AED');
    await tap(page, 'Cancel');
    await tap(page, 'Back');
    await tap(page, 'Start kiosk');
    if (size === PHONE.size) {
      await check('Lock and start');
      await tap(page, 'Lock and start');
    }
    await check('Choose a PIN');
    assert.deepEqual(findings, []);
  });

  test(`so do the desk's ${colorScheme} screens on a busy day`, async (t) => {
    const desk = await openOperator(
      t,
      operatorTourClub({ colorScheme, size, reducedMotion: 'reduce' }),
    );
    const findings = [];
    await tourOperator(desk, 'en', async (name) =>
      findings.push(...(await faultsOn(desk.page, name))),
    );
    assert.deepEqual(findings, []);
  });
}
