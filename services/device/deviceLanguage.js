import { getLocales } from 'expo-localization';
import { LANGUAGES } from '../../locales/translators';

/** The first of the system's languages that the product speaks. */
export function deviceLanguage() {
  const preferred = getLocales().map(({ languageCode }) => languageCode);
  return preferred.find((language) => LANGUAGES.includes(language)) ?? 'en';
}
