import { translatorsFor } from '../translators.js';
import { en } from './en.js';
import { es } from './es.js';
import { pt } from './pt.js';

/** These have no accents, which some gateways garble and others charge double for. */
export const smsTexts = translatorsFor({ en, es, pt });
