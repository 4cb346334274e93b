import { I18n } from 'i18n-js';
import { en } from './en';
import { es } from './es';
import { pt } from './pt';

const TEXTS = { en, es, pt };

export const LANGUAGES = Object.keys(TEXTS);

export const catalogue = new I18n(TEXTS, { defaultLocale: 'en', enableFallback: true });

/** One `t(key, values)` a language, the same function each time. */
export const TRANSLATORS = Object.fromEntries(
  LANGUAGES.map((locale) => [locale, (key, values) => catalogue.t(key, { ...values, locale })]),
);
