import { TIMING } from '../constants/timing';
import { sessionChanged } from '../redux/slices/link';
import { store } from '../redux/store';
import { inTurn } from '../utils/oneAtATime';
import { readJson } from '../utils/readJson';
import { reportCrash } from './device/crashReports';
import { readSecret, writeSecret } from './device/secrets';

/**
 * The keychain holds these as one record, so a token is never paired with another club's id. The
 * last three outlive the tokens: they say who may unlock a kiosk whose session has ended.
 */
const FIELDS = ['token', 'refreshToken', 'clubId', 'operatorPhone', 'pinHash'];
const SECRET_NAME = 'session';

const keychainTurn = inTurn();
let session = soundFields(null);
let nextRead;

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

/** A keychain that cannot be read, as just after a reboot, counts as no session until it can. */
export const restoreSession = () =>
  keychainTurn(async () => {
    try {
      adopt(readJson(await readSecret(SECRET_NAME)));
    } catch {
      nextRead = setTimeout(restoreSession, TIMING.keychainRetry);
    }
  });

const save = (record) => writeSecret(SECRET_NAME, JSON.stringify(record));

export const updateSession = (changes) =>
  keychainTurn(async () => {
    const record = { ...session, ...changes };
    await save(record);
    clearTimeout(nextRead);
    adopt(record);
  });

/**
 * Takes in what the server said to the session of `refreshToken`, and resolves to whether that is
 * still this device's session. It holds even if the keychain fails, as the server will say it again.
 */
export const amendSession = (refreshToken, changes) =>
  keychainTurn(async () => {
    if (session.refreshToken !== refreshToken) return false;
    if (Object.entries(changes).some(([name, value]) => session[name] !== value)) {
      adopt({ ...session, ...changes });
      await save(session).catch(reportCrash);
    }
    return true;
  });

export const forgetSession = () => updateSession(soundFields(null));
