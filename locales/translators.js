import { I18n } from 'i18n-js';

/** Each language that the product speaks, with the tag that formats its dates and prices. */
const LOCALES = { en: 'en-US', es: 'es-MX', pt: 'pt-BR' };

export const LANGUAGES = Object.keys(LOCALES);

/**
 * Turns one area's texts, `{ en, es, … }`, into a `t(key, values)` for each of LANGUAGES.
 * `t.locale` is its tag for dates and prices. A language that the area lacks gets English.
 */
export function translatorsFor(texts) {
  const i18n = new I18n(texts);
  function translator(language) {
    const t = (key, values) => i18n.t(key, { ...values, locale: language });
    return Object.assign(t, { locale: LOCALES[language] });
  }
  return Object.fromEntries(
    LANGUAGES.map((language) => [language, translator(language in texts ? language : 'en')]),
  );
}
