import { foldText } from '../../domain/names.js';

// Folding can multiply a name's length, and PostgreSQL limits an index entry to about 2,700 bytes.
const KEY_CHARACTERS = 500;
export const PUNCTUATION = /[\p{Pd}\p{Quotation_Mark}`ʻʼ.,()]/gu;

// An acute accent that stands for an apostrophe would otherwise fold into a space.
export const searchable = (text) => foldText(text.replaceAll('´', "'"));

/** What members are sorted and searched by. Two spaces put "Ana Zapata" before "Ana Maria Abad". */
export const nameKeyOf = ({ firstName, lastName }) =>
  [...searchable(`${firstName}  ${lastName}`).replace(PUNCTUATION, '')]
    .slice(0, KEY_CHARACTERS)
    .join('');
