import { en } from '../../locales/en';
import { es } from '../../locales/es';
import { pt } from '../../locales/pt';

/** The catalogue with each text reduced to the values that it takes. */
function shapeOf(texts) {
  // A language may need plural forms where English does not.
  if (texts.one && texts.other) return shapeOf(texts.other);
  if (typeof texts === 'string') return texts && (texts.match(/%\{\w+\}/g) ?? []).sort();
  return Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, shapeOf(text)]));
}

test.each(Object.entries({ es, pt }))(
  '%s has every text of English, with its values',
  (_, texts) => {
    expect(shapeOf(texts)).toMatchObject(shapeOf(en));
  },
);
