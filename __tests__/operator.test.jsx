import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fillIn, launchNewTablet, launchOperatorSide, press, wait } from '../test-utils/launchApp';
import { realServerForEachTest } from '../test-utils/realServer';

const OPERATOR_PHONE = '+12015550100';
const EMPTY = 'No members yet – add your first member';

const server = realServerForEachTest();

async function openPicker(label) {
  fireEvent.press(screen.getByLabelText(label));
  await wait();
}

/** Picks a day in the system's calendar, which on Android is a dialog of the native module's. */
async function pickExpiry(day) {
  const timestamp = day.getTime();
  if (Platform.OS === 'android') {
    const dialog = require('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker');
    dialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp, utcOffset: 0 });
    return openPicker('Expiry date');
  }
  await openPicker('Expiry date');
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
  await openPicker('Time zone');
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
