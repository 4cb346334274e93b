import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import fc from 'fast-check';
import { BackHandler } from 'react-native';
import { enterNumber, holdClubName } from '../../test-utils/kioskSteps';
import { launchApp, launchKiosk, press, typeOnPad, wait } from '../../test-utils/launchApp';
import { expectNoText, expectText, expectWelcomeScreen } from '../../test-utils/onScreen';
import { PIN } from '../../test-utils/sampleClub';
import { newStandIn } from '../../test-utils/standIn';
import { anyDamage, damaged } from '../../test-utils/storeDamage';
import { listenersOf, playAppState } from '../../test-utils/systemEvents';
import { newTablet } from '../../test-utils/tablet';
import { SECOND } from '../../test-utils/virtualTime';
import FORMAT_1 from '../fixtures/tablet-format-1.json';

let club, tablet, appBecomes, backButton;
beforeEach(async () => {
  appBecomes = playAppState();
  backButton = listenersOf(BackHandler);
  ({ club, tablet } = await launchKiosk(newStandIn()));
});

/** Android asks the newest listener first, and leaves the app if none takes the press. */
const pressSystemBack = () =>
  act(async () => expect([...backButton].reverse().some((listener) => listener())).toBe(true));

async function typeFourDigits() {
  await press('Sign In');
  await typeOnPad('2015');
  expectText('(201) 5');
}

async function expectFreshStart() {
  expectWelcomeScreen();
  await press('Sign In');
  expectNoText(/201/);
}

test('30 s after the last touch it starts afresh, with a countdown first', async () => {
  await typeFourDigits();
  await wait(19 * SECOND);
  await typeOnPad('5');
  await wait(19 * SECOND);
  expectNoText(/Starting over/);
  await wait(10 * SECOND);
  expectText('Starting over in 1 s');
  await wait(SECOND);
  await expectFreshStart();
});

test.each([
  ['the list', () => press('Sign Out'), 'Tap your name to sign out'],
  ['the PIN prompt', () => holdClubName(), 'Enter PIN'],
  ['Renewal', async () => enterNumber(await club.addMember({ visitsRemaining: 0 })), /to renew/],
])('the club’s idle timeout holds on %s, whatever is polled', async (_screen, open, text) => {
  await club.ask('PUT', '/club', { idleTimeoutSec: 15 });
  await launchApp(tablet);
  await open();
  await wait(14 * SECOND);
  expectText(text);
  await wait(SECOND);
  expectWelcomeScreen();
});

test('settings from another device arrive within a minute, and a dimmed screen answers', async () => {
  await club.ask('PUT', '/club', { name: 'Harbour Club' });
  await wait(60 * SECOND);
  ['Harbour Club', /Wednesday, January 6 · 9:01/].forEach(expectText);
  expect(screen.getByTestId('dimmer')).toHaveStyle({ pointerEvents: 'none' });
  await press('Sign In');
  expectText('Enter your mobile number');
});

test('the screen is held awake across kiosk screens, and behind the PIN until signing out', async () => {
  const [[tag]] = activateKeepAwakeAsync.mock.calls;
  await enterNumber(await club.addMember());
  await press('Tap anywhere to finish');
  await holdClubName();
  await typeOnPad(PIN);
  await press('Settings');
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);
  await press('Sign out of this device');
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

test('coming back from the background shows welcome, awake again', async () => {
  await typeFourDigits();
  await appBecomes('background');
  activateKeepAwakeAsync.mockClear();
  await appBecomes('active');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  await expectFreshStart();
});

test('the system’s Back leads to welcome, and never out of the kiosk', async () => {
  await typeFourDigits();
  await pressSystemBack();
  await pressSystemBack();
  await expectFreshStart();
});

test('a render error returns to welcome, and the next member is greeted', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  tablet.network.plan('POST /kiosk/checkin', async (deliver) => {
    const reply = await deliver();
    return { ...reply, data: { ...reply.data, weekDates: null } };
  });
  await enterNumber(await club.addMember());
  expect(logged.mock.calls.flat()).toContainEqual(expect.any(TypeError));
  logged.mockRestore();
  expectWelcomeScreen();
  await enterNumber(await club.addMember({ firstName: 'Bea' }));
  expectText('Welcome, Bea');
});

test('damaged stored data leaves a kiosk screen, never a blank or the operator’s side', async () => {
  async function check(damage) {
    const harmed = newTablet(club.server, damaged(FORMAT_1, damage));
    harmed.network.fail();
    await launchApp(harmed);
    if (screen.queryByText('Kiosk signed out – staff needed')) return;
    await press('Sign Out');
    expectText('Tap your name to sign out');
  }
  await fc.assert(fc.asyncProperty(anyDamage(FORMAT_1), check), { seed: 7, numRuns: 15 });
});
