import { createContext, use } from 'react';
import { KIOSK_TEXTS } from '../locales/kiosk';

/** The language of the screens below it. It is English unless the kiosk provides another. */
export const LanguageContext = createContext('en');

/** The `t(key, values)` of an area's texts, by default the kiosk's, in the language in force. */
export const useTexts = (texts = KIOSK_TEXTS) => texts[use(LanguageContext)];
