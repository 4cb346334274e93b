import { translatorsFor } from '../translators.js';
import { en } from './en.js';
import { es } from './es.js';
import { pt } from './pt.js';

export const exportTexts = translatorsFor({ en, es, pt });
