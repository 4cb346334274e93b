import { translatorsFor } from '../translators.js';
import { en } from './en.js';
import { es } from './es.js';
import { pt } from './pt.js';

/** These load with the operator's side, so the kiosk starts without them. */
export const operatorTexts = translatorsFor({ en, es, pt });
