import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import fc from 'fast-check';
import { BackHandler } from 'react-native';
import { enterNumber, holdClubName, tiles } from '../../test-utils/kioskSteps';
import { launchApp, launchKiosk, press, typeOnPad, wait } from '../../test-utils/launchApp';
import { expectNoText, expectText, expectWelcomeScreen } from '../../test-utils/onScreen';
import { realServerForEachTest } from '../../test-utils/realServer';
import { PIN } from '../../test-utils/sampleClub';
import { anyDamage, damaged } from '../../test-utils/storeDamage';
import { listenersOf, playAppState } from '../../test-utils/systemEvents';
import { newTablet } from '../../test-utils/tablet';
import { MINUTE, SECOND } from '../../test-utils/virtualTime';
import FORMAT_1 from '../fixtures/tablet-format-1.json';

const server = realServerForEachTest();
let club, tablet, appBecomes, backButton;
beforeEach(async () => {
  appBecomes = playAppState();
  backButton = listenersOf(BackHandler);
  ({ club, tablet } = await launchKiosk(server));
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

test('idle, it makes at most 6 calls a minute, yet a new setting or name is there in 11 s', async () => {
  await wait(SECOND);
  const before = tablet.network.sent().length;
  await wait(2 * MINUTE);
  expect(tablet.network.sent().length - before).toBeLessThanOrEqual(12);

  await club.ask('PUT', '/club', { name: 'Harbour Club' });
  await club.checkIn(await club.addMember());
  await wait(11 * SECOND);
  tablet.network.fail();
  ['Harbour Club', 'Wednesday, January 6', /9:02/].forEach(expectText);
  expect(screen.getByTestId('at-rest')).toHaveStyle({ backgroundColor: '#000000' });
  await press('Sign Out');
  expect(tiles()).toEqual(['Ana M.']);
});

test('a zone that this tablet does not know still gives the club’s time, also after a restart', async () => {
  tablet.network.fail(async (deliver) => {
    const reply = await deliver();
    if (reply.data?.club) reply.data.club.timeZone = 'America/Newer_Than_The_Tablet';
    return reply;
  });
  await wait(11 * SECOND);
  await enterNumber(await club.addMember());
  expectText('Welcome, Ana');
  tablet.network.fail();
  await launchApp(tablet);
  expect(tablet.storage['club-kiosk.club']).toContain('Newer_Than');
  ['Sunrise Nutrition', 'Wednesday, January 6', /^9:00\sAM$/].forEach(expectText);
});

test('the screen is held awake across kiosk screens, and behind the PIN until signing out', async () => {
  const [[tag]] = activateKeepAwakeAsync.mock.calls;
  deactivateKeepAwake.mockClear();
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
  await wait();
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
