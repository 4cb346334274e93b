import { readdirSync } from 'node:fs';
import path from 'node:path';

const FOLDER = path.join(__dirname, '../../locales');

const TRANSLATIONS = readdirSync(FOLDER, { recursive: true })
  .map((file) => /^(\w+)[\\/](?!en)(\w\w)\.js$/.exec(file)?.slice(1))
  .filter(Boolean);

const textsOf = (area, language) => require(path.join(FOLDER, area, language))[language];

/** The catalogue with each text reduced to the values that it takes. */
function shapeOf(texts) {
  // A language may need plural forms where English does not.
  if (texts.one && texts.other) return shapeOf(texts.other);
  if (typeof texts === 'string') return texts && (texts.match(/%\{\w+\}/g) ?? []).sort();
  return Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, shapeOf(text)]));
}

test.each(TRANSLATIONS)('%s in %s has every text of English, with its values', (area, language) => {
  expect(shapeOf(textsOf(area, language))).toMatchObject(shapeOf(textsOf(area, 'en')));
});
