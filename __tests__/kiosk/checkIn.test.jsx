import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { kioskTexts } from '../../locales/kiosk';
import { digitsOf, enterNumber } from '../../test-utils/kioskSteps';
import { button, launchApp, launchKiosk, press, typeOnPad, wait } from '../../test-utils/launchApp';
import { soundsPlayed } from '../../test-utils/fakeAudio';
import { FATE } from '../../test-utils/network';
import { expectNoText, expectText, expectWelcomeScreen } from '../../test-utils/onScreen';
import { realServerForEachTest } from '../../test-utils/realServer';
import { DAY, jumpTo, SECOND } from '../../test-utils/virtualTime';

const CHECK_IN = 'POST /kiosk/checkin';
const NOT_FOUND = 'Number not found – please ask staff';
const OFFLINE = 'Offline – please ask staff';
const STRANGER = { phoneE164: '+12015550199' };

const server = realServerForEachTest();
let club, tablet, ana;
beforeEach(async () => {
  ({ club, tablet } = await launchKiosk(server));
  ana = await club.addMember({ expiresOn: '2027-02-05' });
});

const nextDay = () => jumpTo(Date.now() + DAY);
const confetti = () => screen.queryByTestId('confetti', { includeHiddenElements: true });
const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

function expectCelebrations(count) {
  expect(notificationAsync.mock.calls).toEqual(Array(count).fill(['success']));
  expect(soundsPlayed().filter((sound) => sound === 'goal')).toHaveLength(count);
}

test('greets by name, celebrates only the visit that meets the goal, and returns after 8 s', async () => {
  await club.ask('PUT', `/members/${ana.id}`, { visitsRemaining: 6 });
  await club.checkIn(ana);
  nextDay();
  await enterNumber(ana);
  ['Welcome, Ana', '4 visits left', 'Expires February 5, 2027', '2 of 3 this week'].forEach(
    expectText,
  );
  expect(screen.getByLabelText('Visited on Wed, Thu')).toBeOnTheScreen();
  expect(spoken()).toEqual([
    'Welcome, Ana. 4 visits left. Expires February 5, 2027. 2 of 3 this week',
  ]);
  expect(await club.accountOf(ana)).toEqual({ balance: 4, visits: 2 });
  await wait(8 * SECOND - 1);
  expect(confetti()).toBeNull();
  expectNoText('Weekly goal reached!');
  expectCelebrations(0);
  await wait(1);
  expectWelcomeScreen();

  nextDay();
  await enterNumber(ana);
  await wait(250);
  ['3 of 3 this week', 'Weekly goal reached!'].forEach(expectText);
  expect(confetti()).toBeOnTheScreen();
  expectCelebrations(1);
  await press('Tap anywhere to finish');

  nextDay();
  await enterNumber(ana);
  await wait(250);
  ['4 of 3 this week', '1 visit past your goal!', 'Time to renew soon'].forEach(expectText);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 3, max: 3 });
  expect(confetti()).toBeNull();
  expectCelebrations(1);
});

test('with reduced motion the celebration is a still badge, which names a streak', async () => {
  const bea = await club.addMember({ firstName: 'Bea', weeklyGoal: 1 });
  await club.checkIn(bea);
  jumpTo(Date.now() + 7 * DAY);
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await launchApp(tablet);
  await enterNumber(bea);
  await wait(250);
  ['Weekly goal reached!', '2 weeks in a row', 'No expiry'].forEach(expectText);
  expect(confetti()).toBeNull();
  expect(
    screen.root.findAll(({ props }) => [props.style].flat().some((s) => s?.animationName)),
  ).toEqual([]);
});

test('a second check-in on one day shows no balance, and spends nothing', async () => {
  await club.checkIn(ana);
  await enterNumber(ana);
  expectText("You've already checked in today, Ana");
  expectNoText(/visits left/);
  expect(spoken()).toEqual(["You've already checked in today, Ana"]);
  expect(await club.accountOf(ana)).toEqual({ balance: 4, visits: 1 });
  await wait(8 * SECOND);
  expectWelcomeScreen();
});

test('a short or unknown number keeps its digits, and makes no visit', async () => {
  await enterNumber({ phoneE164: '+1201555019' });
  expectText('Enter a full mobile number');
  await typeOnPad('9');
  await press('Submit');
  [NOT_FOUND, '(201) 555-0199'].forEach(expectText);
  expect(spoken()).toEqual(['Enter a full mobile number', NOT_FOUND]);
  expect(tablet.network.sent(CHECK_IN)).toHaveLength(1);
  expect((await club.ask('GET', '/visits/today')).count).toBe(0);
});

test('after five misses each try waits 3 s, and the pad never locks', async () => {
  await enterNumber(STRANGER);
  for (let miss = 2; miss <= 5; miss += 1) await press('Submit');
  expect(tablet.network.sent(CHECK_IN)).toHaveLength(5);
  await press('Back');

  await enterNumber(ana);
  await wait(3 * SECOND - 1);
  expect(tablet.network.sent(CHECK_IN)).toHaveLength(5);
  await wait(1);
  expectText('Welcome, Ana');
  await press('Tap anywhere to finish');
  await enterNumber(STRANGER);
  expectText(NOT_FOUND);
});

test('a double tap on Submit sends once', async () => {
  await press('Sign In');
  await typeOnPad(digitsOf(ana));
  const submit = button('Submit');
  act(() => [submit, submit].forEach((target) => fireEvent.press(target)));
  await wait();
  expectText('Welcome, Ana');
  expect(tablet.network.sent(CHECK_IN)).toHaveLength(1);
});

test('offline, it says so, and no visit is made on reconnecting', async () => {
  tablet.network.fail();
  await enterNumber(ana);
  [OFFLINE, 'Kiosk is offline'].forEach(expectText);

  await launchApp(tablet);
  expectWelcomeScreen();
  expectText('Kiosk is offline');
  await press('Sign In');
  expectText(OFFLINE);

  tablet.network.recover();
  await wait(10 * SECOND);
  [OFFLINE, 'Kiosk is offline'].forEach(expectNoText);
  expect(await club.accountOf(ana)).toEqual({ balance: 5, visits: 0 });
});

test('a reply that comes after Back is not shown to the next member, and costs nothing', async () => {
  tablet.network.plan(CHECK_IN, FATE.slowReply(2 * SECOND), FATE.slowReply(4 * SECOND));
  await enterNumber(ana);
  await press('Back');
  await enterNumber(await club.addMember({ firstName: 'Bea' }));
  await wait(3 * SECOND);
  expectNoText(/Ana/);
  await wait(SECOND);
  expectText('Welcome, Bea');
  expect(await club.accountOf(ana)).toEqual({ balance: 5, visits: 0 });
});

test('one member’s server error does not affect the next', async () => {
  tablet.network.plan(CHECK_IN, FATE.badGateway, FATE.badGateway);
  await enterNumber(STRANGER);
  expectText('Something went wrong – please ask staff');
  await press('Back');
  await enterNumber(ana);
  expectText('Welcome, Ana');
});

test('a member’s language lasts for their visit only', async () => {
  await press('Español');
  await press(kioskTexts('es')('welcome.signIn'));
  await typeOnPad(digitsOf(ana));
  await press(kioskTexts('es')('pad.submit'));
  expectText(/5 de febrero de 2027/);
  await press(kioskTexts('es')('greeting.finish'));
  expectWelcomeScreen();
});
