import { TIMING } from '../../constants/timing';
import { reachabilityFound } from '../../redux/slices/link';
import { store } from '../../redux/store';
import { shared } from '../../utils/oneAtATime';
import { amendSession, currentSession } from '../session';
import { withinBudget } from './budget';
import { CallFailure } from './CallFailure';
import { exchange } from './exchange';

let successes = 0;

/** Calls that meet an expired token share one refresh, which outlives any of them giving up. */
const renewToken = shared(async () => {
  const { refreshToken } = currentSession();
  try {
    const request = { method: 'POST', url: '/auth/refresh', data: { refreshToken } };
    // A 5xx here is retried by the call that needed the token.
    const rules = { gives: 'token', anonymous: true, mayRetry: () => false };
    const { token } = await callServer({ ...request, ...rules });
    await amendSession(refreshToken, { token });
  } catch (failure) {
    if (failure.status !== 401 || failure.code !== 'session_expired') throw failure;
    await amendSession(refreshToken, { token: null, refreshToken: null });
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
  const successesBefore = successes;
  try {
    const response = await withinBudget(budgetMs, callerSignal, (signal) => {
      const send = () => (anonymous ? exchange : exchangeWithToken)({ ...request, signal }, clubId);
      return send().catch((failure) =>
        failure.kind === 'server' && mayRetry(failure) ? send() : Promise.reject(failure),
      );
    });
    successes += 1;
    store.dispatch(reachabilityFound(true));
    return response;
  } catch (failure) {
    // If another call has got through since this one left, its failure is old news.
    if (failure.kind === 'unreachable' && successes === successesBefore) {
      store.dispatch(reachabilityFound(false));
    }
    throw failure;
  }
}

/** The same, resolving to the reply's body. */
export const callServer = async (request) => (await requestFromServer(request)).data;
