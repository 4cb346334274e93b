import { cleanInput } from './names.js';

/** A whole number as people write it, such as 7, 7.00 or 1,200. It gives NaN for anything else. */
export function readCount(text) {
  const [, digits] = /^([1-9][., ]\d{3}|\d+)(?:[.,]00?)?$/.exec(cleanInput(text)) ?? [];
  return digits ? Number(digits.replace(/\D/, '')) : NaN;
}
