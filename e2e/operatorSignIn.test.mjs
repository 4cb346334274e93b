import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OPERATOR_PHONE } from './support/club.mjs';
import { button, field, see, tap } from './support/controls.mjs';
import { fillIn, seeAtField } from './support/forms.mjs';
import { openOperator, openServer, openTablet } from './support/open.mjs';
import { signInOperator } from './support/steps.mjs';

async function openSignIn(t, tablet) {
  const server = await openServer(t);
  return { server, page: await openTablet(t, server.url, tablet) };
}

async function sendCode(page, number) {
  await fillIn(page, { 'Mobile number': number });
  await tap(page, 'Send code');
}

async function verify(page, code) {
  await fillIn(page, { 'Security code': code });
  const answered = page.waitForResponse('**/auth/verify');
  await tap(page, 'Verify');
  await answered;
}

test('five wrong codes restart the flow, and a new code then works', async (t) => {
  const { server, page } = await openSignIn(t);
  await sendCode(page, '(201) 555-0100');
  await fillIn(page, { 'Security code': '123' });
  await tap(page, 'Verify');
  await seeAtField(page, 'Security code', 'Enter the 6 digits');

  const wrong = (await server.codeFor(OPERATOR_PHONE)) === '000000' ? '111111' : '000000';
  for (let miss = 1; miss < 5; miss += 1) {
    await verify(page, wrong);
    await seeAtField(page, 'Security code', /^Code incorrect$/);
  }
  await verify(page, wrong);
  await see(page, 'Too many wrong codes. Ask for a new one.');

  await tap(page, 'Send code');
  assert.equal(await field(page, 'Security code').inputValue(), '');
  const code = await server.codeFor(OPERATOR_PHONE);
  await verify(page, ` ${code.slice(0, 3)} ${code.slice(3)} is your code. It lasts 10 minutes.`);
  await see(page, 'Club setup');
});

test('Resend code replaces a code that has run out', async (t) => {
  const { server, page } = await openSignIn(t);
  await sendCode(page, OPERATOR_PHONE);
  await field(page, 'Security code').waitFor();
  await server.setClock(+server.now() + 11 * 60_000);
  await verify(page, await server.codeFor(OPERATOR_PHONE));
  await see(page, 'Code incorrect');
  await see(page, /expired or has been used/);
  await tap(page, 'Resend code');
  await see(page, /^A new code is on its way/);
  await verify(page, await server.codeFor(OPERATOR_PHONE));
  await see(page, 'Club setup');
});

test("a number is read in the device's country, and needs a + where it has none", async (t) => {
  const { server, page } = await openSignIn(t, { locale: 'en-GB' });
  await sendCode(page, '0740012345');
  await seeAtField(page, 'Mobile number', /^Enter a full mobile number$/);
  await sendCode(page, '07400 123456');
  await field(page, 'Security code').waitFor();
  assert.match(await server.codeFor('+447400123456'), /^\d{6}$/);

  const nowhere = await openTablet(t, server.url, { locale: 'eo' });
  await sendCode(nowhere, '2015550100');
  await seeAtField(nowhere, 'Mobile number', 'Enter a full mobile number. Start with +');
  await signInOperator(nowhere, server);
  await see(nowhere, 'Club setup');
});

test('no connection and a failed gateway each say so, and keep the number', async (t) => {
  const { server, page } = await openSignIn(t, { serviceWorkers: 'block' });
  const json = { error: 'sms_failed', message: 'The text message could not be sent. Try again.' };
  await page.route('**/auth/code', (route) => route.fulfill({ status: 502, json }), { times: 1 });
  await sendCode(page, '2015550100');
  await see(page, json.message);

  await server.stop();
  await tap(page, 'Send code');
  await see(page, 'Connect to the internet to sign in');
  await server.start();
  await tap(page, 'Send code');
  await field(page, 'Security code').waitFor();
});

test('signing out lasts through a reload, and the next operator sees nothing of the club', async (t) => {
  const { server, page } = await openOperator(t);
  await tap(page, 'Settings');
  await tap(page, 'Sign out of this device');
  await button(page, 'Send code').waitFor();
  await page.reload();
  await signInOperator(page, server, '+12015550199');
  assert.equal(await field(page, 'Club name').inputValue(), '');
});
