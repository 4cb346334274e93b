import Negotiator from 'negotiator';
import { LANGUAGES } from '../../locales/translators.js';

/** The language that a request's Accept-Language prefers. */
export const languageOf = (request) => new Negotiator(request).language(LANGUAGES) ?? 'en';
