import { callServer } from './client';

const post = (url, data, options) =>
  callServer({ method: 'POST', url, data, anonymous: true, ...options });

/**
 * A failed SMS gateway gives a 5xx, which is normally retried. This one is not, because waiting for
 * the gateway twice would take longer than the request's timeout.
 */
export const postCodeRequest = (phoneE164) =>
  post('/auth/code', { phoneE164 }, { mayRetry: ({ code }) => code !== 'sms_failed' });

/** A security code works only once, so a retry would be refused. This call is never retried. */
export const postCode = (phoneE164, code) =>
  post('/auth/verify', { phoneE164, code }, { expectField: 'refreshToken', mayRetry: () => false });

export const postSignOut = (refreshToken) => post('/auth/signout', { refreshToken });
