// Reads one cell as a member's field. A reader gives undefined for a cell that it cannot read.
import { isValidPhoneNumber } from 'libphonenumber-js/mobile';
import { LIMITS } from '../../domain/limits.js';
import { cleanInput, cleanName, foldText } from '../../domain/names.js';
import { readPhone } from '../../domain/phone.js';
import { readCount } from '../../domain/typedCount.js';
import { readDate } from '../../domain/typedDate.js';

const BETWEEN_NUMBERS = /:::|[;,/|\n]| (?:or|o|ou|y|e) /;
const SCIENTIFIC = /^(\d)[.,]?(\d*)e\+?(\d+)$/i;
const NOTHING = /^(\p{Pd}*|none|ninguna|nenhuma)$/u;
const NEVER =
  /^(n\/?a$|null$|never|no exp|does not|nunca|no vence|sin |sem |nao |indefinid|indeterminad)/;
const VISIT_WORD = / ?(left|visit|sess|sesion|class|clase|aula|shake|batido|restante)[a-z ]*$/;
const LANGUAGE_NAMES = {
  en: /^(en|english|ingles)$/,
  es: /^(es|spanish|espan(h?)ol)$/,
  pt: /^(pt|portugues(e?))$/,
};

/** The day that spreadsheets count dates from. */
const DAY_ZERO = Date.UTC(1899, 11, 30);

const plain = (cell) => foldText(cleanInput(cell));

/** Whether a spreadsheet has rounded a number to a few digits, as 5.21222E+12 or 5212220000000. */
export function hasLostDigits(cell) {
  const [, , decimals, exponent] = SCIENTIFIC.exec(cell) ?? [];
  return exponent ? decimals.length < exponent : /^\d{5,}0{6}$/.test(cell);
}

/** A number that was saved as a quantity, such as 2,015,550,123 or 2015550123.0, as its digits. */
const asDigits = (cell) =>
  cell
    .replace(SCIENTIFIC, '$1$2')
    .replace(/^(\d{8,}|\d{1,3}(?:[.,]\d{3}){2,})(?:[.,]00?)?$/, (_, whole) =>
      whole.replace(/\D/g, ''),
    );

/** Another country's number with no + is taken only if it is in a known mobile range, or a typo could pass for one. */
function foreignPhone(text) {
  const phoneE164 = /^[\d ()-]{11,}$/.test(text) && readPhone(`+${text.replace(/^00/, '')}`);
  return phoneE164 && isValidPhoneNumber(phoneE164) ? phoneE164 : undefined;
}

/** The first whole number in a cell. */
export function phoneIn(cell, region) {
  if (!/\p{Nd}{2}/u.test(cell) || hasLostDigits(cell)) return undefined;
  const whole = asDigits(cell);
  for (const part of new Set([...whole.split(BETWEEN_NUMBERS, 5), whole])) {
    const phoneE164 = readPhone(part, region) ?? foreignPhone(part.trim());
    if (phoneE164) return phoneE164;
  }
  return undefined;
}

export const nameIn = (cell) => cleanName(cell.toWellFormed().replace(/\p{Cc}/gu, ' '));

/** "Last, First", or else the first word and the rest. */
export function splitName(name) {
  const [before, ...after] = name.split(name.includes(',') ? ',' : ' ');
  const parts = [before, after.join(' ')].map(cleanName);
  return name.includes(',') ? parts.reverse() : parts;
}

function countIn(cell, { min, max }, ifEmpty) {
  if (NOTHING.test(plain(cell))) return ifEmpty;
  const count = readCount(plain(cell).replace(VISIT_WORD, ''));
  return count >= min && count <= max ? count : undefined;
}

export const visitsIn = (cell) => countIn(cell, LIMITS.visitsRemaining, 0);

export const goalIn = (cell) => countIn(cell, LIMITS.weeklyGoal, null);

export function expiryIn(cell, order) {
  if (NOTHING.test(plain(cell)) || NEVER.test(plain(cell))) return null;
  // A date cell that has lost its format shows its count of days.
  const [, days] = /^([3-7]\d{4})([.,]\d+)?$/.exec(cell) ?? [];
  return days
    ? new Date(DAY_ZERO + days * 86_400_000).toISOString().slice(0, 10)
    : (readDate(cell, order) ?? undefined);
}

/** A language that the kiosk does not speak is no reason to leave a member out. */
export const languageIn = (cell) =>
  Object.keys(LANGUAGE_NAMES).find((language) => LANGUAGE_NAMES[language].test(plain(cell))) ??
  null;
