import { sessionChanged } from '../redux/slices/link';
import { store } from '../redux/store';
import { inTurn } from '../utils/oneAtATime';
import { readJson } from '../utils/readJson';
import { readSecret, writeSecret } from './device/secrets';

/**
 * The keychain holds these as one record, so a token is never paired with another club's id. The
 * last three outlive the tokens: they say who may unlock a kiosk whose session has ended.
 */
const FIELDS = ['token', 'refreshToken', 'clubId', 'operatorPhone', 'pinHash'];
const SECRET_NAME = 'session';

const keychainTurn = inTurn();
let session = soundFields(null);

function soundFields(record) {
  return Object.fromEntries(
    FIELDS.map((name) => [name, typeof record?.[name] === 'string' ? record[name] : null]),
  );
}

function adopt(record) {
  session = soundFields(record);
  store.dispatch(sessionChanged(Boolean(session.token && session.refreshToken)));
}

export const currentSession = () => session;

/** A keychain that cannot be read counts as no session, and is left as it is for the next try. */
export const restoreSession = () =>
  keychainTurn(async () => adopt(readJson(await readSecret(SECRET_NAME).catch(() => null))));

export const updateSession = (changes) =>
  keychainTurn(async () => {
    const record = { ...session, ...changes };
    await writeSecret(SECRET_NAME, JSON.stringify(record));
    adopt(record);
  });

export const dropTokens = () => updateSession({ token: null, refreshToken: null });

export const forgetSession = () => updateSession(soundFields(null));
