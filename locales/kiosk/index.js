import { translatorsFor } from '../translators.js';
import { en } from './en.js';
import { es } from './es.js';
import { pt } from './pt.js';

export const kioskTexts = translatorsFor({ en, es, pt });

/** A language's name for itself. */
export const languageName = (language) => kioskTexts(language)('languageName');
