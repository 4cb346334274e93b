// What an operator or a member does to get from one screen to another.
import { kioskTexts, languageName } from '../../locales/kiosk/index.js';
import { CLUB, OPERATOR_PHONE, PIN } from './club.mjs';
import { button, field, see, seeWelcome, tap, tapEach, text, typeNumber } from './controls.mjs';
import { centreOf, fingersOn } from './gestures.mjs';

/** From welcome to Submit. The caller waits for the outcome that it expects. */
export async function checkIn(page, digits) {
  await tap(page, 'Sign In');
  await typeNumber(page, digits);
  await tap(page, 'Submit');
}

export async function askForCode(page, phoneE164 = OPERATOR_PHONE) {
  await field(page, 'Mobile number').fill(phoneE164);
  await tap(page, 'Send code');
  await field(page, 'Security code').waitFor();
}

export async function enterCode(page, server, phoneE164 = OPERATOR_PHONE) {
  await field(page, 'Security code').fill(await server.codeFor(phoneE164));
  await tap(page, 'Verify');
}

/** From the sign-in screen to Verify, with the code that the server sent. */
export async function signInOperator(page, server, phoneE164) {
  await askForCode(page, phoneE164);
  await enterCode(page, server, phoneE164);
}

export async function choosePin(page, pin) {
  for (const title of ['Choose a PIN', 'Repeat the PIN']) {
    await see(page, title);
    await typeNumber(page, pin);
  }
}

/** From Operator home to welcome, choosing the PIN if the club has none yet. */
export async function startKiosk(page, pin = PIN) {
  await tap(page, 'Start kiosk');
  const [asksForPin, warnsPhone] = [text(page, 'Choose a PIN'), button(page, 'Lock and start')];
  await warnsPhone.or(asksForPin).or(button(page, 'Sign In')).waitFor();
  if (await warnsPhone.isVisible()) await warnsPhone.tap();
  await asksForPin.or(button(page, 'Sign In')).waitFor();
  if (await asksForPin.isVisible()) await choosePin(page, pin);
  await seeWelcome(page);
}

/** Holds a finger on the club's name until the PIN prompt opens. */
export async function openPinPrompt(page, clubName = CLUB.name, title = 'Enter PIN') {
  const fingers = await fingersOn(page);
  await fingers.down(await centreOf(text(page, clubName)));
  await see(page, title);
  await fingers.up();
}

/** From welcome to Operator home, by the PIN. */
export async function leaveKiosk(page) {
  await openPinPrompt(page);
  await typeNumber(page, PIN);
  await button(page, 'Start kiosk').waitFor();
}

/** From Operator home in English to the same in another language. */
export const switchLanguage = (page, language) =>
  tapEach(page, 'Settings', languageName(language), kioskTexts(language)('back'));

/** Sends the page to the background, and brings it back. */
export const switchAwayAndBack = (page) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
