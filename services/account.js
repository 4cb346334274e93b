import { LIMITS } from '../domain/limits.js';
import { selectClub } from '../redux/slices/club';
import { kioskUnlocked, operatorModeChosen } from '../redux/slices/lock';
import { persistor, store } from '../redux/store';
import { ApiError } from './api/ApiError';
import { postCode, postCodeRequest, postSignOut } from './api/authCalls';
import { ignoreApiError } from './background';
import { serverNow } from './clock';
import { secretsOf, showClub } from './clubSettings';
import { drainOutbox, dueEntries } from './offline/delivery';
import { currentSession, forgetSession, updateSession } from './session';

const isKiosk = () => store.getState().lock.mode === 'kiosk';

const notThisClub = () => new ApiError('refused', { reply: { error: 'not_this_club' } });

/**
 * Asks the server to end a session, and carries on if the server cannot be told. That is safe: the
 * caller erases the only copy of the token.
 */
const revoke = (refreshToken) => refreshToken && postSignOut(refreshToken).catch(ignoreApiError);

let awaitedCode = null;

/**
 * The number that a code is on its way to, while that code is valid. The kiosk's idle rule can close
 * the sign-in before the text arrives, and asking again would use up the operator's codes.
 */
export const numberAwaitingCode = () =>
  serverNow() < awaitedCode?.until ? awaitedCode.phoneE164 : null;

export const forgetAwaitedCode = () => void (awaitedCode = null);

/** A kiosk sends a code to its own operator only; any other number is `not_this_club`. */
export async function sendSecurityCode(phoneE164) {
  const { operatorPhone } = currentSession();
  if (isKiosk() && operatorPhone && operatorPhone !== phoneE164) throw notThisClub();
  await postCodeRequest(phoneE164);
  awaitedCode = { phoneE164, until: serverNow() + LIMITS.codeMinutes * 60_000 };
}

/**
 * Whether this operator may unlock the kiosk. The number that signed it in decides. If the keychain
 * has lost that number, the operator must own the club that the kiosk last showed.
 */
function ownsThisKiosk(operator, club) {
  const { operatorPhone, clubId } = currentSession();
  if (operatorPhone) return operatorPhone === operator.phoneE164;
  const knownId = selectClub(store.getState())?.id ?? clubId;
  return !knownId || knownId === club?.id;
}

/**
 * Signs this device in, and opens the operator's side. `signal` aborts when the operator leaves the
 * screen, since a late reply must not open their side to the next member.
 */
export async function signInWithCode(phoneE164, code, { signal, needsNewPin } = {}) {
  const { token, refreshToken, operator, club } = await postCode(phoneE164, code);
  forgetAwaitedCode();
  if (signal?.aborted || (isKiosk() && !ownsThisKiosk(operator, club))) {
    revoke(refreshToken);
    throw signal?.aborted ? new ApiError('cancelled') : notThisClub();
  }
  revoke(currentSession().refreshToken);
  if (!isKiosk()) store.dispatch(operatorModeChosen());
  showClub(club);
  await persistor.flush();
  await updateSession({
    token,
    refreshToken,
    operatorPhone: operator.phoneE164,
    ...secretsOf(club),
  });
  if (!isKiosk() || !signal?.aborted) store.dispatch(kioskUnlocked({ needsNewPin }));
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
  revoke(currentSession().refreshToken);
  await forgetSession();
  store.dispatch(operatorModeChosen());
  showClub(null);
  await persistor.flush();
}
