import { TIMING } from '../constants/timing';
import { sessionChanged } from '../redux/slices/connection';
import { store } from '../redux/store';
import { serialQueue } from '../domain/concurrency.js';
import { readJson } from '../utils/readJson';
import { reportCrash } from './device/crashReports';
import { readSecret, writeSecret } from './device/secrets';
import { CAN_CHOOSE_SERVER, DEFAULT_SERVER_URL } from './device/serverAddress';

/**
 * The keychain holds these as one record, so a token is never paired with another server's address
 * or another club's id. The last three outlive the tokens: they say who may unlock a kiosk whose
 * session has ended. A `refreshToken` with no `token` has been refused, and is still being tried.
 */
const FIELDS = ['serverUrl', 'token', 'refreshToken', 'role', 'clubId', 'operatorPhone', 'pinHash'];
const SECRET_NAME = 'session';

const keychainQueue = serialQueue();
let session = validFields(null);
let nextRead;

function validFields(record) {
  const fields = Object.fromEntries(
    FIELDS.map((name) => [name, typeof record?.[name] === 'string' ? record[name] : null]),
  );
  return { ...fields, serverUrl: (CAN_CHOOSE_SERVER && fields.serverUrl) || DEFAULT_SERVER_URL };
}

function adopt(record) {
  session = validFields(record);
  const { token, refreshToken, role, serverUrl } = session;
  store.dispatch(
    sessionChanged({
      hasSession: Boolean(token && refreshToken),
      isOwner: role !== 'staff',
      serverUrl,
    }),
  );
}

const save = (record) => writeSecret(SECRET_NAME, JSON.stringify(record));

const load = async () => readJson(await readSecret(SECRET_NAME));

export const currentSession = () => session;

/**
 * Reads the session from the keychain. That can fail just after a reboot, so the device counts as
 * signed out and tries again.
 */
export const restoreSession = () =>
  keychainQueue(async () => {
    try {
      const stored = await load();
      adopt(stored);
      // A format 1 session does not name its server. It is tied to this build's, so that a later
      // build with another default cannot send its tokens there.
      if (session.refreshToken && !stored.serverUrl) await save(session).catch(reportCrash);
    } catch {
      nextRead = setTimeout(restoreSession, TIMING.keychainRetry);
    }
  });

export const updateSession = (changes) =>
  keychainQueue(async () => {
    const record = { ...session, ...changes };
    await save(record);
    clearTimeout(nextRead);
    adopt(record);
  });

/**
 * Applies changes from a server reply, unless the device has since left the session of
 * `refreshToken`. It resolves to whether they were applied. A failed keychain write is only
 * reported, because the server will send the same values again.
 */
export const amendSession = (refreshToken, changes) =>
  keychainQueue(async () => {
    if (session.refreshToken !== refreshToken) return false;
    if (Object.entries(changes).every(([name, value]) => session[name] === value)) return true;
    // Another browser tab may have signed in since, and its session must not be written over.
    const stored = await load().catch(() => null);
    if (stored && stored.refreshToken !== refreshToken) {
      adopt(stored);
      return false;
    }
    adopt({ ...session, ...changes });
    await save(session).catch(reportCrash);
    return true;
  });

/** Erases all but the server's address, which only this and a new session can change. */
export const forgetSession = (serverUrl = session.serverUrl) =>
  updateSession(validFields({ serverUrl }));
