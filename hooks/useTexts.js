import { createContext, use } from 'react';
import { kioskTexts } from '../locales/kiosk';

/** The language and country of the screens below it, such as es-US. */
export const LocaleContext = createContext('en');

/** The `t(key, values)` of an area's texts, by default the kiosk's, in the language in force. */
export const useTexts = (texts = kioskTexts) => texts(use(LocaleContext));
