/** Crockford's base 32, which leaves out I, L, O and U. Eight of these are 40 random bits. */
export const PAIRING_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const PAIRING_LENGTH = 8;

/** The scheme of the links that open the installed app. */
export const APP_SCHEME = 'clubkiosk';

const CODE = new RegExp(`^[${PAIRING_ALPHABET}]{${PAIRING_LENGTH}}$`);

/** A typed code as it is written, like K7QM-2XPD, or null. An O is read as 0, and an I or L as 1. */
export function readPairingCode(text) {
  const code = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE.test(code) ? `${code.slice(0, 4)}-${code.slice(4)}` : null;
}

/** The code stands after the #, which a browser never sends, so no log holds it. */
export const pairingUrl = (serverUrl, code) => `${serverUrl}/#pair=${code}`;

/** The same link for the installed app. */
export const appPairingUrl = ({ address, code }) =>
  `${APP_SCHEME}://pair?server=${encodeURIComponent(address)}#pair=${code}`;

/** The server's `address` and the `code` in either kind of link, or null if the text is neither. */
export function readPairingUrl(text) {
  try {
    const { protocol, origin, searchParams, hash } = new URL(text);
    const address = protocol === `${APP_SCHEME}:` ? searchParams.get('server') : origin;
    const code = readPairingCode(hash.split('#pair=')[1] ?? '');
    return address && code && { address, code };
  } catch {
    return null;
  }
}
