import { TIMING } from '../../constants/timing';
import { reachabilityFound } from '../../redux/slices/link';
import { store } from '../../redux/store';
import { shared } from '../../utils/oneAtATime';
import { currentSession, dropTokens, updateSession } from '../session';
import { withinBudget } from './budget';
import { CallFailure } from './CallFailure';
import { exchange } from './exchange';

/** Calls that meet an expired token share one refresh, which outlives any of them giving up. */
const renewToken = shared(async () => {
  const { refreshToken } = currentSession();
  const isStillCurrent = () => currentSession().refreshToken === refreshToken;
  try {
    const request = { method: 'POST', url: '/auth/refresh', data: { refreshToken } };
    const { token } = await callServer({ ...request, gives: 'token', anonymous: true });
    if (isStillCurrent()) await updateSession({ token });
  } catch (failure) {
    if (failure.status !== 401 || failure.code !== 'session_expired') throw failure;
    if (isStillCurrent()) await dropTokens();
  }
});

async function exchangeWithToken(request, clubId) {
  const send = () => {
    const session = currentSession();
    if (!session.token || session.clubId !== clubId) throw new CallFailure('signedOut');
    return exchange({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${session.token}` },
    });
  };
  const { token } = currentSession();
  try {
    return await send();
  } catch (failure) {
    if (failure.status !== 401) throw failure;
    if (currentSession().token === token) await renewToken();
    return send();
  }
}

/**
 * The rules of every call: one time budget, one retry of a 5xx, and one token refresh. It is sent
 * only under the token of `clubId`, by default the club signed in when it was made. It resolves
 * to the whole response, or rejects with a CallFailure.
 */
export async function requestFromServer({
  anonymous = false,
  clubId = currentSession().clubId,
  budgetMs = TIMING.callBudget,
  mayRetry = () => true,
  signal: callerSignal,
  ...request
}) {
  try {
    const response = await withinBudget(budgetMs, callerSignal, (signal) => {
      const send = () => (anonymous ? exchange : exchangeWithToken)({ ...request, signal }, clubId);
      return send().catch((failure) =>
        failure.kind === 'server' && mayRetry(failure) ? send() : Promise.reject(failure),
      );
    });
    store.dispatch(reachabilityFound(true));
    return response;
  } catch (failure) {
    if (failure.kind === 'unreachable') store.dispatch(reachabilityFound(false));
    throw failure;
  }
}

/** The same, resolving to the reply's body. */
export const callServer = async (request) => (await requestFromServer(request)).data;
