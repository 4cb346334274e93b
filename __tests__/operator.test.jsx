import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { fillIn, launchNewTablet, launchOperatorSide, press, wait } from '../test-utils/launchApp';
import { FATE } from '../test-utils/network';
import { expectNoText, expectText } from '../test-utils/onScreen';
import { realServerForEachTest } from '../test-utils/realServer';
import { SECOND } from '../test-utils/virtualTime';

const OPERATOR_PHONE = '+12015550100';
const EMPTY = 'No members yet – add your first member';

const server = realServerForEachTest();

async function pressLabelled(label) {
  fireEvent.press(screen.getByLabelText(label));
  await wait();
}

/** Picks a day in the system's calendar, which on Android is a dialog of the native module's. */
async function pickExpiry(day) {
  const timestamp = day.getTime();
  if (Platform.OS === 'android') {
    const dialog = require('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker');
    dialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp, utcOffset: 0 });
    return pressLabelled('Expiry date');
  }
  await pressLabelled('Expiry date');
  fireEvent(screen.getByTestId('date-picker'), 'change', { nativeEvent: { timestamp } });
  return press('Use this date');
}

test('a new operator signs in, sets the club up, and adds and deletes a member', async () => {
  await launchNewTablet(server);
  await fillIn({ 'Mobile number': OPERATOR_PHONE });
  await press('Send code');
  await fillIn({ 'Security code': await server.codeFor(OPERATOR_PHONE) });
  await press('Verify');

  expect(screen.getByText('Club setup')).toBeOnTheScreen();
  await fillIn({
    'Club name': 'Sunrise',
    'Package name': 'Ten',
    Visits: '10',
    'Valid for (days)': '30',
    Price: '45',
  });
  await pressLabelled('Time zone');
  await fillIn({ Search: 'oslo' });
  await press(/Europe\/Oslo/);
  expect(screen.getByLabelText('Time zone')).toHaveTextContent(/Europe\/Oslo/);
  await press('Save');
  await press('Members');
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();

  await press('Add member');
  await fillIn({ 'First name': 'Ana', 'Last name': 'Martins', 'Mobile number': '2015550123' });
  await press('Save');
  await press(/Ana Martins/);
  await press('Delete');
  await press('Delete member');
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

test("the system's calendar sets the expiry date, and Clear date removes it", async () => {
  const { club } = await launchOperatorSide(server);
  const { id } = await club.addMember();
  const storedExpiry = async () => (await club.ask('GET', `/members/${id}`)).expiresOn;
  await press('Members');

  await press(/Ana Martins/);
  await pickExpiry(new Date(2031, 1, 5, 23, 30));
  expect(screen.getByText('February 5, 2031')).toBeOnTheScreen();
  await press('Save');
  expect(await storedExpiry()).toBe('2031-02-05');

  await press(/Ana Martins/);
  await press('Clear date');
  await press('Save');
  expect(await storedExpiry()).toBeNull();
});

test('a request reaches Home with a haptic, and Mark paid sells once and can be undone', async () => {
  const { club, tablet } = await launchOperatorSide(server);
  const ana = await club.addMember({ visitsRemaining: 0 });
  expectNoText('At the door');
  await club.ask('POST', '/renewals', { memberId: ana.id });
  await wait(5 * SECOND);
  ['At the door', 'Ana Martins needs to renew · 10 visits, $45.00'].forEach(expectText);
  await wait(5 * SECOND);
  expect(notificationAsync).toHaveBeenCalledTimes(1);

  await press('Mark paid');
  expect(await club.accountOf(ana)).toEqual({ balance: 9, visits: 1 });
  expectNoText('At the door');
  await pressLabelled('Undo');
  expect(await club.accountOf(ana)).toEqual({ balance: 0, visits: 0 });

  tablet.network.plan('POST /members', FATE.resetAfterCommit);
  tablet.network.fail();
  await press('Mark paid');
  tablet.network.recover();
  await press('Mark paid');
  expectText('This has already been dealt with.');
  expect(await club.accountOf(ana)).toEqual({ balance: 9, visits: 1 });
});

describe('when the reply is lost, the member checks in, and staff try again', () => {
  let club, tablet, ana;
  beforeEach(async () => {
    ({ club, tablet } = await launchOperatorSide(server));
    ana = await club.addMember();
    await press('Members');
    await press(/Ana Martins/);
  });

  async function pressTwice(name, route) {
    tablet.network.plan(route, FATE.resetAfterCommit);
    await press(name);
    expectText(/The server did not answer/);
    await club.checkIn(ana);
    await wait(5 * SECOND);
    await press(name);
  }

  test('a save of 5 to 6 gives no free visit', async () => {
    await fillIn({ 'Visits remaining': '6' });
    await pressTwice('Save', 'PUT /members');
    expectText('Member saved');
    expect(await club.accountOf(ana)).toEqual({ balance: 5, visits: 1 });
  });

  test('a package is sold once', async () => {
    await press('Sell package');
    await pressTwice('Confirm sale', 'POST /members');
    expectText('14 visits left');
    expect(await club.accountOf(ana)).toEqual({ balance: 14, visits: 1 });
  });
});
