import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Direction marks and zero-width spaces. Joiners stay: emoji and Persian need them. */
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const SHOWS_NOTHING = /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ACCENTS = /[\u0300-\u036f\u064b-\u065f]/g;

/** Letters and marks that Unicode does not split into a plain letter and an accent. */
const PLAIN = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** A name as it is stored: composed, trimmed, with single spaces. */
export const cleanName = (text) =>
  SHOWS_NOTHING.test(text)
    ? ''
    : text.replace(INVISIBLE, '').normalize('NFC').replace(/\s+/g, ' ').trim();

/** Typed or pasted text without its stray spaces and invisible marks, and with every digit as 0 to 9. */
export const cleanInput = (text) =>
  cleanName(text)
    .normalize('NFKC')
    .replace(ARABIC_DIGITS, (digit) => digit.charCodeAt(0) % 16);

/** The first whole character, accents and emoji included; empty for an empty name. */
export function initialOf(name) {
  const first = splitGraphemes(name).next().value ?? '';
  const capital = first.toUpperCase();
  return capital.length === first.length ? capital : first;
}

/** Text without case or accents, for searching and sorting alike on every device and database. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toLowerCase()
    .replace(UNSPLIT, (letter) => PLAIN[letter]);

/** Orders visits by first name, then by initial. Ties keep the order given, which is arrival. */
export function sortRoster(visits) {
  const keyOf = (visit) => `${foldText(visit.firstName)}\0${foldText(visit.lastInitial)}`;
  return visits
    .map((visit, arrival) => ({ visit, arrival, key: keyOf(visit) }))
    .sort((a, b) => (a.key === b.key ? a.arrival - b.arrival : a.key < b.key ? -1 : 1))
    .map(({ visit }) => visit);
}

/** A member as the kiosk may name them to others: "Ana M.", or "Ana" with no last name. */
export const shortName = ({ firstName, lastInitial }) =>
  lastInitial ? `${firstName} ${lastInitial}.` : firstName;
