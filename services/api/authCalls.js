import { callServer } from './client';

const post = (url, data, options) =>
  callServer({ method: 'POST', url, data, anonymous: true, ...options });

/**
 * A failed SMS gateway gives a 5xx, which is normally retried. This one is not, because waiting for
 * the gateway twice would take longer than the request's timeout.
 */
export const postCodeRequest = (phoneE164, language) =>
  post(
    '/auth/code',
    { phoneE164 },
    { headers: { 'Accept-Language': language }, mayRetry: ({ code }) => code !== 'sms_failed' },
  );

export const getSignInOptions = (signal) =>
  callServer({ url: '/auth/options', anonymous: true, expectField: 'codesGoTo', signal });

/** A code works only once, so a retry would be refused. */
const ONE_TRY = { expectField: 'refreshToken', mayRetry: () => false };

export const postCode = (baseURL, data) => post('/auth/verify', data, { baseURL, ...ONE_TRY });

export const postPairingCode = (baseURL, data) => post('/auth/pair', data, { baseURL, ...ONE_TRY });

export const postSignOut = ({ serverUrl: baseURL, refreshToken }) =>
  post('/auth/signout', { refreshToken }, { baseURL });
