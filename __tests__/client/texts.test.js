import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../locales/translators';

const FOLDER = path.join(__dirname, '../../locales');

const AREAS = readdirSync(FOLDER).filter((name) => !name.includes('.'));
const TRANSLATIONS = AREAS.flatMap((area) =>
  LANGUAGES.slice(1).map((language) => [area, language]),
);

const textsOf = (area, language) => require(path.join(FOLDER, area, language))[language];

/** The catalogue with each text reduced to the values that it takes. */
function shapeOf(texts) {
  // A language may need plural forms where English does not.
  if (texts.one && texts.other) return shapeOf(texts.other);
  if (typeof texts === 'string') return texts && (texts.match(/%\{\w+\}/g) ?? []).sort();
  return Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, shapeOf(text)]));
}

test.each(TRANSLATIONS)(
  '%s in %s has just the texts of English, with their values',
  (area, language) => {
    expect(shapeOf(textsOf(area, language))).toEqual(shapeOf(textsOf(area, 'en')));
  },
);

test('every key that the app names is in the catalogue', () => {
  const keys = ['components', 'hooks', 'navigation', 'screens', 'utils']
    .flatMap((folder) =>
      readdirSync(path.join(FOLDER, '..', folder), { recursive: true, withFileTypes: true }),
    )
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => readFileSync(path.join(parentPath, name), 'utf8'))
    .flatMap((source) => [...source.matchAll(/'([a-z]\w+(?:\.\w+)+)'|\bt\('(\w+)'/g)])
    .map(([, dotted, plain]) => dotted ?? plain);
  const isIn = (area, key) =>
    key.split('.').reduce((texts, name) => texts?.[name], textsOf(area, 'en'));
  expect(keys.length).toBeGreaterThan(200);
  expect(keys.filter((key) => !isIn('kiosk', key) && !isIn('operator', key))).toEqual([]);
});

test('no text for staff tells them to ask staff', () => {
  const forStaff = [textsOf('operator', 'en'), textsOf('kiosk', 'en').forStaff];
  expect(JSON.stringify(forStaff)).not.toMatch(/ask staff|Kiosk is offline/);
});
