import { createContext, use } from 'react';
import { TRANSLATORS } from '../locales/catalogue';

/** English unless a kiosk screen says otherwise. */
export const LanguageContext = createContext('en');

/** The `t(key, values)` of the language in force. `t('locale')` is its tag for dates and prices. */
export const useTexts = () => TRANSLATORS[use(LanguageContext)];
