import { translatorsFor } from '../translators.js';
import { en } from './en.js';

export const SMS_TEXTS = translatorsFor({ en });
