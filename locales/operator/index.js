import { translatorsFor } from '../translators.js';
import { en } from './en.js';

/** These load with the operator's side, so the kiosk starts without them. */
export const OPERATOR_TEXTS = translatorsFor({ en });
