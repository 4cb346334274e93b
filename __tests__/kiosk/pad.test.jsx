import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { launchKiosk, press, wait } from '../../test-utils/launchApp';
import { expectText } from '../../test-utils/onScreen';
import { newStandIn } from '../../test-utils/standIn';

const NUMBER = '2015550123';
const KEY = { width: 150, height: 130 };

let club;
beforeEach(async () => {
  ({ club } = await launchKiosk(newStandIn()));
  await press('Sign In');
});

/** The place of a digit's key, in keys from the top left. */
const placeOf = (digit) => {
  const index = '123456789+0'.indexOf(digit);
  return { column: index % 3, row: Math.floor(index / 3) };
};

test('overlapping fingers lose and double no digit', async () => {
  const keyOf = (digit) => screen.getByLabelText(digit);
  [...'0123456789'].forEach((digit) =>
    fireEvent(keyOf(digit), 'layout', { nativeEvent: { layout: KEY } }),
  );
  const row = screen.root.findAll(
    ({ props }) =>
      StyleSheet.flatten(props.style)?.flexDirection === 'row' &&
      props.children?.length === 3 &&
      props.children[0]?.props?.value === '1',
  )[0];
  const { gap } = StyleSheet.flatten(row.props.style);

  for (const [order, digit] of [...NUMBER].entries()) {
    // Android gives each finger to the key under the first, measured from there. iOS does not.
    const target = Platform.OS === 'android' ? NUMBER[0] : digit;
    const [from, to] = [target, digit].map(placeOf);
    const corner = order % 2 ? 0.99 : 0.01;
    const nativeEvent = {
      locationX: (to.column - from.column) * (KEY.width + gap) + corner * KEY.width,
      locationY: (to.row - from.row) * (KEY.height + gap) + corner * KEY.height,
    };
    fireEvent(keyOf(target), 'touchStart', { nativeEvent });
    await wait(50);
  }
  expectText('(201) 555-0123');
});

test('a screen reader can press the keys', () => {
  for (const name of [...'2019', 'Delete digit', '5']) {
    fireEvent(screen.getByLabelText(name), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
  }
  expectText('(201) 5');
});

test('a hardware keyboard types, deletes and submits through a hidden field', async () => {
  await club.addMember({ phoneE164: `+1${NUMBER}` });
  const field = screen.getByTestId('hardware-keys', { includeHiddenElements: true });
  expect(field.props).toMatchObject({ autoFocus: true, showSoftInputOnFocus: false });

  let text = field.props.defaultValue;
  for (const key of '\b20155509\b1-23') {
    text = key === '\b' ? text.slice(0, -1) : text + key;
    fireEvent.changeText(field, text);
  }
  expectText('(201) 555-0123');
  fireEvent(field, 'submitEditing');
  await wait();
  expectText('Welcome, Ana');
});
