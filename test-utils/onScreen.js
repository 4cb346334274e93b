// What people see on the app's screen.
import { screen } from '@testing-library/react-native';

export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

export const expectNoText = (text) => expect(screen.queryByText(text)).toBeNull();

export function expectWelcomeScreen() {
  expectText('Sunrise Nutrition');
  expectText('Sign In');
}
