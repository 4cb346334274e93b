// Finding and tapping controls by their accessible names.

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByLabel(name, { exact: true });
export const text = (page, words) => page.getByText(words, { exact: true });

export const tap = (page, name) => button(page, name).tap();

/** Waits until these exact words, or a match of this pattern, are on the screen. */
export const see = (page, words, options) => text(page, words).first().waitFor(options);

export const seeWelcome = (page, options) => button(page, 'Sign In').waitFor(options);

/** Taps each character on the pad that is showing, for a number or a PIN. */
export const typeNumber = (page, digits) => tapEach(page, ...digits);

/** Waits until a kiosk screen that has just appeared takes every touch. */
export const untilReady = (page) =>
  page.locator('div[aria-disabled=true]').waitFor({ state: 'detached' });

export async function tapEach(page, ...names) {
  for (const name of names) await tap(page, name);
}
