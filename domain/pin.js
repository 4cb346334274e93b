import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const FREE_TRIES = 5;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 60 * 60_000;

/** `salt$hash`. It is a quick hash: ten thousand candidates gain nothing from a slow one. */
export const hashPin = (pin, salt) =>
  `${salt}$${bytesToHex(sha256(utf8ToBytes(`${salt}$${pin}`)))}`;

export const pinMatches = (pin, stored) =>
  !!stored && hashPin(pin, stored.split('$')[0]) === stored;

/** The wait after this many wrong PINs in a row. It doubles with each, up to an hour. */
export const pinWaitMs = (wrongPins) =>
  wrongPins < FREE_TRIES
    ? 0
    : Math.min(FIRST_WAIT_MS * 2 ** (wrongPins - FREE_TRIES), LONGEST_WAIT_MS);
