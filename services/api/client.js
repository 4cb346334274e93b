import { TIMING } from '../../constants/timing';
import { reachabilityFound } from '../../redux/slices/connection';
import { store } from '../../redux/store';
import { singleFlight } from '../../domain/concurrency.js';
import { eraseRemovedDevice } from '../removal';
import { amendSession, currentSession } from '../session';
import { ApiError } from './ApiError';
import { sendRequest } from './http';
import { withTimeout } from './timeout';

let successes = 0;

/**
 * Gets a new access token. Calls that find the token expired at the same time share one refresh,
 * and it goes on even if they are cancelled.
 */
export const renewToken = singleFlight(async () => {
  const { refreshToken, serverUrl: baseURL } = currentSession();
  try {
    const request = { method: 'POST', baseURL, url: '/auth/refresh', data: { refreshToken } };
    // A 5xx here is retried by the call that needed the token.
    const rules = { expectField: 'token', anonymous: true, mayRetry: () => false };
    const { token } = await callServer({ ...request, ...rules });
    await amendSession(refreshToken, { token });
  } catch (failure) {
    if (failure.status !== 401 || failure.code !== 'session_expired') throw failure;
    const isCurrent = await amendSession(refreshToken, { token: null });
    if (isCurrent && failure.reply.removed) await eraseRemovedDevice(refreshToken);
  }
});

async function sendWithToken(request, clubId) {
  const send = () => {
    const session = currentSession();
    if (!session.token || session.clubId !== clubId) throw new ApiError('noSession');
    return sendRequest({
      ...request,
      baseURL: session.serverUrl,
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
 * Sends a request with the rules that every call follows: one timeout, one retry of a 5xx, and one
 * token refresh. It is sent only with the token of `clubId`, by default the club that was signed in
 * when the call was made. It resolves to the whole response, or rejects with an ApiError.
 */
export async function requestFromServer({
  anonymous = false,
  clubId = currentSession().clubId,
  timeoutMs = TIMING.requestTimeout,
  mayRetry = () => true,
  signal: callerSignal,
  ...request
}) {
  const successesBefore = successes;
  const { baseURL = currentSession().serverUrl } = request;
  try {
    const response = await withTimeout(timeoutMs, callerSignal, (signal) => {
      const send = () =>
        (anonymous ? sendRequest : sendWithToken)({ ...request, baseURL, signal }, clubId);
      return send().catch((failure) =>
        failure.kind === 'server' && mayRetry(failure) ? send() : Promise.reject(failure),
      );
    });
    successes += 1;
    store.dispatch(reachabilityFound(true));
    return response;
  } catch (failure) {
    // A slow call can time out after a newer one has succeeded. That must not mark the server as
    // offline again.
    if (failure.kind === 'unreachable' && successes === successesBefore) {
      store.dispatch(reachabilityFound(false));
    }
    throw failure;
  }
}

/** The same, resolving to the reply's body. */
export const callServer = async (request) => (await requestFromServer(request)).data;
