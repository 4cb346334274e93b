import { callServer, requestFromServer } from './client';

const post = (url, data, options) =>
  callServer({ method: 'POST', url, data, anonymous: true, ...options });

/** Resolves to the seconds until a new code can be sent, or to 0 if one was sent. */
export async function postCodeRequest(phoneE164, language) {
  const { headers } = await requestFromServer({
    method: 'POST',
    url: '/auth/code',
    data: { phoneE164 },
    headers: { 'Accept-Language': language },
    anonymous: true,
    // Waiting for a failed gateway twice would take longer than the request's timeout.
    mayRetry: ({ code }) => code !== 'sms_failed',
  });
  return Number(headers['retry-after'] ?? 0);
}

export const getSignInOptions = (signal) =>
  callServer({ url: '/auth/options', anonymous: true, expectField: 'codesGoTo', signal });

/** A code works only once, so a retry would be refused. */
const ONE_TRY = { expectField: 'refreshToken', mayRetry: () => false };

export const postCode = (baseURL, data) => post('/auth/verify', data, { baseURL, ...ONE_TRY });

export const postPairingCode = (baseURL, data) => post('/auth/pair', data, { baseURL, ...ONE_TRY });

export const postSignOut = ({ serverUrl: baseURL, refreshToken }) =>
  post('/auth/signout', { refreshToken }, { baseURL });
