import { fireEvent, screen } from '@testing-library/react-native';
import { enterNumber, holdClubName } from '../../test-utils/kioskSteps';
import { fillIn, launchApp, launchKiosk, press, typeOnPad, wait } from '../../test-utils/launchApp';
import { expectNoText, expectText, expectWelcomeScreen } from '../../test-utils/onScreen';
import { realServerForEachTest } from '../../test-utils/realServer';
import { PIN } from '../../test-utils/sampleClub';
import { MINUTE, SECOND } from '../../test-utils/virtualTime';

const OPERATOR_HOME = 'Start kiosk';

const server = realServerForEachTest();
let club, tablet;
beforeEach(async () => ({ club, tablet } = await launchKiosk(server)));

async function tryPin(pin) {
  await holdClubName();
  await typeOnPad(pin);
}

async function expectOnlyItsOperatorGetsIn() {
  await fillIn({ 'Mobile number': '+12015550199' });
  await press('Send code');
  expect(screen.queryByLabelText('Security code')).toBeNull();

  await fillIn({ 'Mobile number': club.operatorPhone });
  await press('Send code');
  await fillIn({ 'Security code': await server.codeFor(club.operatorPhone) });
  if (screen.queryByText('Verify')) await press('Verify');
  expectText(OPERATOR_HOME);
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

test('a forgotten PIN is resolved by this club’s operator only', async () => {
  await holdClubName();
  await press('Forgot PIN');
  await expectOnlyItsOperatorGetsIn();
});

test('an ended session asks for staff, and is resolved in the same way', async () => {
  const { refreshToken } = JSON.parse(tablet.keychain['club-kiosk.secret.session']);
  await club.ask('POST', '/auth/signout', { refreshToken });
  await enterNumber(await club.addMember());
  expectText('Kiosk signed out – staff needed');
  await press('Staff sign-in');
  await expectOnlyItsOperatorGetsIn();
});
