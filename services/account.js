import { LIMITS } from '../domain/limits.js';
import { selectClub } from '../redux/slices/club';
import {
  kioskLocked,
  kioskUnlocked,
  operatorModeChosen,
  selectIsKiosk,
} from '../redux/slices/lock';
import { persistor, store } from '../redux/store';
import { ApiError } from './api/ApiError';
import { postCode, postCodeRequest, postPairingCode, postSignOut } from './api/authCalls';
import { getHealth } from './api/healthCalls';
import { ignoreApiError } from './background';
import { serverNow } from './clock';
import { secretsOf, showClub } from './clubSettings';
import { newId } from './device/ids';
import { drainOutbox, dueEntries } from './offline/delivery';
import { currentSession, forgetSession, updateSession } from './session';

const isKiosk = () => selectIsKiosk(store.getState());

const notThisClub = () => new ApiError('refused', { reply: { error: 'not_this_club' } });

/**
 * Asks the server to end a session, and carries on if the server cannot be told. That is safe: the
 * caller erases the only copy of the token.
 */
const revoke = (session) => session.refreshToken && postSignOut(session).catch(ignoreApiError);

let awaitedCode = null;

/**
 * The number that a code is on its way to, while that code is valid. The kiosk's idle rule can close
 * the sign-in before the text arrives, and asking again would use up the operator's codes.
 */
export const numberAwaitingCode = () =>
  serverNow() < awaitedCode?.until ? awaitedCode.phoneE164 : null;

export const forgetAwaitedCode = () => void (awaitedCode = null);

/**
 * Resolves to `{ waitSeconds }`, which is 0 if a new code was sent, or to `{ isSlow }` if it may still come.
 * A kiosk sends a code to its own operator only; any other number is `not_this_club`.
 */
export async function sendSecurityCode(phoneE164, language) {
  const { operatorPhone } = currentSession();
  if (isKiosk() && operatorPhone && operatorPhone !== phoneE164) throw notThisClub();
  const outcome = await postCodeRequest(phoneE164, language).then(
    (waitSeconds) => ({ waitSeconds }),
    (failure) => (failure.reply?.mayArrive ? { isSlow: true } : Promise.reject(failure)),
  );
  // The id lets Verify be repeated after a lost reply.
  awaitedCode = { phoneE164, attemptId: newId(), until: serverNow() + LIMITS.codeMinutes * 60_000 };
  return outcome;
}

const knownClubId = () => selectClub(store.getState())?.id ?? currentSession().clubId ?? undefined;

/**
 * Whether this operator may unlock the kiosk. The number that signed it in decides. If the keychain
 * has lost that number, the operator must own the club that the kiosk last showed.
 */
function ownsThisKiosk(operator, club) {
  const { operatorPhone } = currentSession();
  if (operatorPhone) return operatorPhone === operator.phoneE164;
  return !knownClubId() || knownClubId() === club?.id;
}

/** Ends this device's session, and keeps the new one in its place. */
async function replaceSession({ club, ...session }) {
  revoke(currentSession());
  showClub(club);
  await persistor.flush();
  await updateSession({ ...session, ...secretsOf(club) });
}

/**
 * Signs this device in, and opens the operator's side. `signal` aborts when the operator leaves the
 * screen, since a late reply must not open their side to the next member.
 */
export async function signInWithCode(phoneE164, code, { signal, needsNewPin } = {}) {
  const { serverUrl } = currentSession();
  const { token, refreshToken, operator, club } = await postCode(serverUrl, {
    phoneE164,
    code,
    attemptId: awaitedCode?.attemptId,
  });
  const session = {
    serverUrl,
    token,
    refreshToken,
    club,
    role: 'owner',
    operatorPhone: operator.phoneE164,
  };
  forgetAwaitedCode();
  if (signal?.aborted || (isKiosk() && !ownsThisKiosk(operator, club))) {
    revoke(session);
    throw signal?.aborted ? new ApiError('cancelled') : notThisClub();
  }
  if (!isKiosk()) store.dispatch(operatorModeChosen());
  await replaceSession(session);
  if (!isKiosk() || !signal?.aborted) store.dispatch(kioskUnlocked({ needsNewPin }));
}

/**
 * Makes this a staff device, of the server at `linkedUrl` if a link named one. A kiosk keeps to its
 * own server and club, or anyone could take it over with a code of their own.
 */
export async function pairWithCode(code, { linkedUrl, signal } = {}) {
  const serverUrl = (!isKiosk() && linkedUrl) || currentSession().serverUrl || linkedUrl;
  const clubId = isKiosk() ? knownClubId() : undefined;
  const { token, refreshToken, club, kiosk } = await postPairingCode(serverUrl, { code, clubId });
  const session = { serverUrl, token, refreshToken, club, role: 'staff', operatorPhone: null };
  if (signal?.aborted) {
    revoke(session);
    throw new ApiError('cancelled');
  }
  // In this order a kiosk never shows the operator's side, even after a power cut.
  if (kiosk) store.dispatch(kioskLocked());
  await replaceSession(session);
  if (!kiosk) store.dispatch(operatorModeChosen());
  await persistor.flush();
}

/** Points a signed-out app at another server, once that has answered. */
export async function chooseServer(url) {
  await getHealth(url);
  forgetAwaitedCode();
  await forgetSession(url);
}

/** Sends what it can of the outbox, and resolves to the number of entries that are left. */
export async function countUnsent() {
  if (store.getState().connection.online) await drainOutbox();
  return (await dueEntries()).length;
}

/**
 * Signs this device out. Outbox entries that cannot be sent now are kept, and go out when the same
 * club signs in here again.
 */
export async function signOutOfDevice() {
  revoke(currentSession());
  await forgetSession();
  store.dispatch(operatorModeChosen());
  showClub(null);
  await persistor.flush();
}
