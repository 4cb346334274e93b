import { I18n } from 'i18n-js';

export const LANGUAGES = ['en', 'es', 'pt'];

/** The tag that formats dates and prices for a language in a club's country, such as en-GB. */
export const localeOf = (language, region) => (region ? `${language}-${region}` : language);

/**
 * Turns one area's texts, `{ en, es, pt }`, into a function that gives the `t(key, values)` of a locale.
 * That `t` also has its `locale` and its `language`.
 */
export function translatorsFor(texts) {
  const i18n = new I18n(texts);
  const made = {};
  function translator(locale) {
    const [language] = locale.split('-');
    const t = (key, values) => i18n.t(key, { ...values, locale: language });
    return Object.assign(t, { locale, language });
  }
  return (locale) => (made[locale] ??= translator(locale));
}
