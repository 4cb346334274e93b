import { selectClub } from '../redux/slices/club';
import { kioskUnlocked, operatorModeChosen } from '../redux/slices/lock';
import { persistor, store } from '../redux/store';
import { postCode, postCodeRequest, postSignOut } from './api/authCalls';
import { CallFailure } from './api/CallFailure';
import { ignoreCallFailure } from './background';
import { secretsOf, showClub } from './clubSettings';
import { drainOutbox } from './offline/delivery';
import { currentSession, forgetSession, updateSession } from './session';

const isKiosk = () => store.getState().lock.mode === 'kiosk';

const notThisClub = () => new CallFailure('refused', { reply: { error: 'not_this_club' } });

/** A device that is offline keeps no copy of the token, so nobody is left to use it. */
const revoke = (refreshToken) => refreshToken && postSignOut(refreshToken).catch(ignoreCallFailure);

/** A kiosk sends a code to its own operator only; any other number is `not_this_club`. */
export async function sendSecurityCode(phoneE164) {
  const { operatorPhone } = currentSession();
  if (isKiosk() && operatorPhone && operatorPhone !== phoneE164) throw notThisClub();
  await postCodeRequest(phoneE164);
}

/** A kiosk that has lost its keychain no longer knows the number, but may still know its club. */
function ownsThisKiosk(operator, club) {
  const { operatorPhone, clubId } = currentSession();
  if (operatorPhone) return operatorPhone === operator.phoneE164;
  const knownId = selectClub(store.getState())?.id ?? clubId;
  return !knownId || knownId === club?.id;
}

/** Signs this device in, and opens the operator's side. */
export async function signInWithCode(phoneE164, code) {
  const { token, refreshToken, operator, club } = await postCode(phoneE164, code);
  if (isKiosk() && !ownsThisKiosk(operator, club)) {
    revoke(refreshToken);
    throw notThisClub();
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
  store.dispatch(kioskUnlocked());
}

/** Whatever the outbox could not deliver stays in it until that club signs in here again. */
export async function signOutOfDevice() {
  if (store.getState().link.online) await drainOutbox();
  revoke(currentSession().refreshToken);
  await forgetSession();
  store.dispatch(operatorModeChosen());
  showClub(null);
  await persistor.flush();
}
