// What an operator or a member does on the screen, by the controls' accessible names.
import { OPERATOR_PHONE, PIN } from './club.mjs';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByLabel(name, { exact: true });
export const text = (page, words) => page.getByText(words, { exact: true });

export const tap = (page, name) => button(page, name).tap();

/** Waits until these exact words, or a match of this pattern, are on the screen. */
export const see = (page, words, options) => text(page, words).first().waitFor(options);

export const seeWelcome = (page, options) => button(page, 'Sign In').waitFor(options);

/** Taps each character on the pad that is showing, for a number or a PIN. */
export async function typeNumber(page, digits) {
  for (const digit of digits) await tap(page, digit);
}

/** From welcome to Submit. The caller waits for the outcome that it expects. */
export async function checkIn(page, digits) {
  await tap(page, 'Sign In');
  await typeNumber(page, digits);
  await tap(page, 'Submit');
}

/** From the sign-in screen to Verify, with the code that the server sent. */
export async function signInOperator(page, server, phoneE164 = OPERATOR_PHONE) {
  await field(page, 'Mobile number').fill(phoneE164);
  await tap(page, 'Send code');
  await field(page, 'Security code').waitFor();
  await field(page, 'Security code').fill(await server.codeFor(phoneE164));
  await tap(page, 'Verify');
}

/** From Operator home to welcome, choosing the PIN if the club has none yet. */
export async function startKiosk(page, pin = PIN) {
  await tap(page, 'Start kiosk');
  const asksForPin = text(page, 'Choose a PIN');
  await asksForPin.or(button(page, 'Sign In')).waitFor();
  if (await asksForPin.isVisible()) {
    await typeNumber(page, pin);
    await see(page, 'Repeat the PIN');
    await typeNumber(page, pin);
  }
  await seeWelcome(page);
}

/** Holds a finger on the club's name until the PIN prompt opens. */
export async function openPinPrompt(page, clubName, title = 'Enter PIN') {
  const { x, y, width, height } = await text(page, clubName).boundingBox();
  const input = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: x + width / 2, y: y + height / 2 }]);
  await see(page, title);
  await touch('touchEnd', []);
  await input.detach();
}
