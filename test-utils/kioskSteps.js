// What people do at the kiosk.
import { screen } from '@testing-library/react-native';
import { press, typeOnPad, wait } from './launchApp';
import { fingerOn } from './touches';
import { SECOND } from './virtualTime';

/** The ten digits that a member of the sample club types. */
export const digitsOf = ({ phoneE164 }) => phoneE164.slice('+1'.length);

export async function enterNumber(member) {
  await press('Sign In');
  await typeOnPad(digitsOf(member));
  await press('Submit');
}

export async function holdClubName(ms = 3 * SECOND) {
  const lift = fingerOn(screen.getByText('Sunrise Nutrition'));
  await wait(ms);
  lift();
}

export async function tryPin(pin) {
  await holdClubName();
  await typeOnPad(pin);
}

/** The names on the list of who is checked in. */
export const tiles = () =>
  screen.queryAllByLabelText(/^\w+ \w\.$/).map(({ props }) => props['aria-label']);
