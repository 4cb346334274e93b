// A browser has no keychain, so secrets go to the storage of the page's origin.
const keyOf = (name) => `club-kiosk.secret.${name}`;

export const readSecret = async (name) => localStorage.getItem(keyOf(name));
export const writeSecret = async (name, value) => localStorage.setItem(keyOf(name), value);
