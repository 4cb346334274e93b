// What people do at the kiosk.
import { fireEvent, screen } from '@testing-library/react-native';
import { press, typeOnPad, wait } from './launchApp';
import { SECOND } from './virtualTime';

/** The ten digits that a member of the sample club types. */
export const digitsOf = ({ phoneE164 }) => phoneE164.slice('+1'.length);

export async function enterNumber(member) {
  await press('Sign In');
  await typeOnPad(digitsOf(member));
  await press('Submit');
}

export async function holdClubName(ms = 3 * SECOND) {
  const name = screen.getByText('Sunrise Nutrition');
  fireEvent(name, 'touchStart', { nativeEvent: {} });
  await wait(ms);
  const stillThere = screen.queryByText('Sunrise Nutrition');
  if (stillThere) fireEvent(stillThere, 'touchEnd', { nativeEvent: {} });
}
