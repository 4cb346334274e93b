// Filling the operator's forms, and reading what they say.
import { field, tap } from './controls.mjs';

export async function fillIn(page, texts) {
  for (const [name, value] of Object.entries(texts)) await field(page, name).fill(value);
}

/** Waits until the field is described by these words, which is how an error sits at its field. */
export async function seeAtField(page, name, words) {
  const id = await field(page, name).getAttribute('aria-describedby');
  await page.locator(`[id="${id}"]`, { hasText: words }).waitFor();
}

/** Opens a field's list, searches it, and taps the row that starts with `row`. */
export async function choose(page, name, search, row) {
  await field(page, name).tap();
  await field(page, 'Search').fill(search);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${row}`) })
    .tap();
}

export const memberRow = (page, name) => page.getByRole('button', { name });

/** Taps a button that opens the system's picker, and picks a file there. */
export async function chooseFile(
  page,
  buttonName,
  name,
  buffer,
  mimeType = 'application/octet-stream',
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)]);
  await chooser.setFiles({ name, mimeType, buffer });
}
