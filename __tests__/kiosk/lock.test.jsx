import { fireEvent, screen } from '@testing-library/react-native';
import { pinMatches } from '../../domain/pin.js';
import { digitsOf, enterNumber, holdClubName, tryPin } from '../../test-utils/kioskSteps';
import { fillIn, launchApp, launchKiosk, press, typeOnPad, wait } from '../../test-utils/launchApp';
import { FATE } from '../../test-utils/network';
import { expectNoText, expectText, expectWelcomeScreen } from '../../test-utils/onScreen';
import { realServerForEachTest } from '../../test-utils/realServer';
import { PIN } from '../../test-utils/sampleClub';
import { playAppState } from '../../test-utils/systemEvents';
import { jumpTo, MINUTE, SECOND } from '../../test-utils/virtualTime';

const OPERATOR_HOME = 'Start kiosk';

const server = realServerForEachTest();
let club, tablet, appBecomes;
beforeEach(async () => {
  appBecomes = playAppState();
  ({ club, tablet } = await launchKiosk(server));
});

async function askForCode(phoneE164 = club.operatorPhone) {
  await fillIn({ 'Mobile number': phoneE164 });
  await press('Send code');
}

async function enterCode() {
  await fillIn({ 'Security code': await server.codeFor(club.operatorPhone) });
  await press('Verify');
}

async function forgetPin() {
  await holdClubName();
  await press('Forgot PIN');
}

function endSession() {
  const { refreshToken } = JSON.parse(tablet.keychain['club-kiosk.secret.session']);
  return club.ask('POST', '/auth/signout', { refreshToken });
}

async function signInAfterAStrangerFails() {
  await askForCode('+12015550199');
  expect(screen.queryByLabelText('Security code')).toBeNull();
  await askForCode();
  await enterCode();
}

test('only a 3 s hold and the right PIN leave the kiosk, offline too, until a relaunch', async () => {
  tablet.network.fail();
  await holdClubName(2900);
  await wait(SECOND);
  expectWelcomeScreen();

  await tryPin('4200');
  expectText('Wrong PIN');
  expect(screen.queryByText(OPERATOR_HOME, { includeHiddenElements: true })).toBeNull();
  await typeOnPad(PIN);
  expectText(OPERATOR_HOME);

  await launchApp(tablet);
  expectWelcomeScreen();
});

test('five wrong PINs start a growing wait, which survives a restart and never blocks check-in', async () => {
  await tryPin('1111'.repeat(5));
  expectText('Try again in 0:30');
  await launchApp(tablet);
  await enterNumber(await club.addMember());
  expectText('Welcome, Ana');
  await press('Tap anywhere to finish');

  await tryPin(PIN);
  expectText('Try again in 0:27');
  await wait(27 * SECOND);
  await typeOnPad('1111');
  expectText('Try again in 1:00');
  await wait(MINUTE);
  await tryPin(PIN);
  expectText(OPERATOR_HOME);
});

test('the operator’s side goes back to the kiosk after 5 idle minutes, with a warning', async () => {
  await tryPin(PIN);
  await wait(4 * MINUTE + 31 * SECOND);
  expectText(/Back to the kiosk in 29 s/);
  fireEvent(screen.getByText(OPERATOR_HOME), 'touchStart', { nativeEvent: { pageX: 1, pageY: 1 } });
  expectNoText(/Back to the kiosk/);
  await wait(5 * MINUTE - SECOND);
  expectText(OPERATOR_HOME);
  await wait(SECOND);
  expectWelcomeScreen();
});

test('tokens and the PIN’s hash are in the keychain, and nowhere else', async () => {
  await enterNumber(await club.addMember());
  const secrets = JSON.parse(tablet.keychain['club-kiosk.secret.session']);
  expect(secrets.pinHash).toBe(club.settings.kioskPinHash);
  expect(tablet.network.sent('POST /kiosk')[0].headers.authorization).toBe(
    `Bearer ${secrets.token}`,
  );
  for (const name of ['token', 'refreshToken', 'pinHash', 'operatorPhone']) {
    expect(JSON.stringify(tablet.storage)).not.toContain(secrets[name]);
  }
});

test('the operator’s side locks when the app goes to the background', async () => {
  await tryPin(PIN);
  await appBecomes('background');
  await appBecomes('active');
  expectWelcomeScreen();
});

test('"Wrong PIN" goes with the next digit or by itself, and the wait takes no digits', async () => {
  await tryPin('11111');
  expectNoText('Wrong PIN');
  await typeOnPad('111');
  expectText('Wrong PIN');
  await wait(4 * SECOND);
  expectNoText('Wrong PIN');

  await typeOnPad('1111'.repeat(3));
  await wait(20 * SECOND);
  await typeOnPad('99');
  await wait(10 * SECOND);
  await typeOnPad(PIN);
  expectText(OPERATOR_HOME);
});

test('a PIN just changed on another device is taken, and the old one is not', async () => {
  await club.ask('PUT', '/club', { kioskPin: '1357' });
  await tryPin(PIN);
  expectText('Wrong PIN');
  await club.ask('PUT', '/club', { kioskPin: '2468' });
  await typeOnPad('2468');
  expectText(OPERATOR_HOME);
});

test('a forgotten PIN is replaced by this club’s operator only', async () => {
  await forgetPin();
  await signInAfterAStrangerFails();
  expectText('Choose a PIN');
  await typeOnPad('1357');
  await typeOnPad('1357');
  expectText(OPERATOR_HOME);
  expect(pinMatches('1357', (await club.ask('GET', '/club')).kioskPinHash)).toBe(true);
});

test('after the idle rule, signing in resumes at the code for as long as that is valid', async () => {
  await forgetPin();
  await askForCode();
  await wait(31 * SECOND);
  jumpTo(Date.now() + 10 * MINUTE);
  await forgetPin();
  await askForCode();
  const codesAsked = tablet.network.sent('POST /auth/code').length;

  await wait(31 * SECOND);
  await forgetPin();
  expectNoText(/555/);
  await enterCode();
  expectText('Choose a PIN');
  expect(tablet.network.sent('POST /auth/code')).toHaveLength(codesAsked);
});

test('Back cancels a slow Verify, which leaves the next member’s pad alone', async () => {
  tablet.network.plan('POST /auth/verify', FATE.slowReply(3 * SECOND));
  await forgetPin();
  await askForCode();
  await enterCode();
  await press('Back');
  await press('Sign In');
  await typeOnPad(digitsOf(await club.addMember()));
  await wait(4 * SECOND);
  await press('Submit');
  expectText('Welcome, Ana');
});

test.each([
  ['the pad', async () => enterNumber(await club.addMember())],
  ['the PIN prompt', () => holdClubName()],
])('an ended session asks for staff on %s, and only its operator gets in', async (_screen, use) => {
  await endSession();
  await use();
  expectText('Kiosk signed out – staff needed');
  await press('Staff sign-in');
  await signInAfterAStrangerFails();
  expectText(OPERATOR_HOME);
});

test('Sign out of this device warns of a sign-out that is not sent', async () => {
  await enterNumber(await club.addMember());
  tablet.network.fail();
  for (const name of ['Tap anywhere to finish', 'Sign Out', 'Ana M.', 'Tap anywhere to finish'])
    await press(name);
  await tryPin(PIN);
  await press('Settings');
  await press('Sign out of this device');
  expectText(/^1 sign-out or other change/);
  await press('Sign out anyway');
  expectText('Operator sign-in');
});
