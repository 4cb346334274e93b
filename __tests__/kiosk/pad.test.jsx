import { fireEvent, screen } from '@testing-library/react-native';
import { digitsOf } from '../../test-utils/kioskSteps';
import { button, launchKiosk, press, typeOnPad, wait } from '../../test-utils/launchApp';
import { expectText, expectWelcomeScreen } from '../../test-utils/onScreen';
import { newStandIn } from '../../test-utils/standIn';
import { fingerOn, placeControl, touch } from '../../test-utils/touches';
import { SECOND } from '../../test-utils/virtualTime';

const NUMBER = '2015550123';

let club;
beforeEach(async () => {
  ({ club } = await launchKiosk(newStandIn()));
  await press('Sign In');
});

/** Lays the keys out in a line, and gives the place of each. */
function layOutKeys() {
  const keys = [...'0123456789', 'Submit'].map((name, place) => [name, { x: 150 * place, y: 400 }]);
  keys.forEach((key) => placeControl(...key));
  return Object.fromEntries(keys);
}

test('overlapping fingers lose and double no digit, and the last need not lift for Submit', async () => {
  await club.addMember({ phoneE164: `+1${NUMBER}` });
  const places = layOutKeys();
  for (const digit of NUMBER) {
    fingerOn(button(digit), places[digit]);
    await wait(50);
  }
  expectText('(201) 555-0123');
  touch(button('Submit'), places.Submit);
  await wait();
  expectText('Welcome, Ana');
});

test('a thumb that rests beside the keys stops none of them', () => {
  const places = layOutKeys();
  fingerOn(screen.getByText('Enter your mobile number'));
  for (const digit of '2015') touch(button(digit), places[digit]);
  expectText('(201) 5');
});

test('Clear and a held Delete digit empty the number, and a stray + can be deleted', async () => {
  await typeOnPad('2015+');
  touch(button('Delete digit'));
  expectText('(201) 5');
  touch(button('Clear'));
  await typeOnPad('3035');
  expectText('(303) 5');

  const lift = fingerOn(button('Delete digit'));
  await wait(700);
  lift();
  await typeOnPad('77');
  expectText('77');
});

test('two slow presses of Delete digit, with no frame between them, are not a hold', async () => {
  await typeOnPad('201555');
  for (let press = 0; press < 2; press += 1) {
    const lift = fingerOn(button('Delete digit'));
    await wait(400);
    lift();
  }
  expectText('(201) 5');
});

test('a screen reader can press the keys', () => {
  for (const name of [...'2019', 'Delete digit', '5']) {
    fireEvent(screen.getByLabelText(name), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
  }
  expectText('(201) 5');
});

const hiddenField = () => screen.queryByTestId('hardware-keys', { includeHiddenElements: true });

test('a hardware keyboard types, deletes and submits through a hidden field', async () => {
  await club.addMember({ phoneE164: `+1${NUMBER}` });
  const field = hiddenField();
  expect(field.props).toMatchObject({
    autoFocus: true,
    showSoftInputOnFocus: false,
    disableKeyboardShortcuts: true,
  });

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

test.each([
  ['Enter', 'submitEditing'],
  ['Escape', 'keyPress'],
])('%s dismisses a result once it has been seen', async (key, event) => {
  await typeOnPad(digitsOf(await club.addMember()));
  await press('Submit');
  expect(hiddenField()).toBeNull();
  await wait(SECOND);
  fireEvent(hiddenField(), event, { nativeEvent: { key } });
  expectWelcomeScreen();
});
