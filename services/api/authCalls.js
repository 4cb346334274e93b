import { callServer } from './client';

const post = (url, data, options) =>
  callServer({ method: 'POST', url, data, anonymous: true, ...options });

/** A gateway's failure is an answer: asking again would outlast the call's budget. */
export const postCodeRequest = (phoneE164) =>
  post('/auth/code', { phoneE164 }, { mayRetry: ({ code }) => code !== 'sms_failed' });

/** A code works once, so this is the one call that is not safe to repeat. */
export const postCode = (phoneE164, code) =>
  post('/auth/verify', { phoneE164, code }, { gives: 'refreshToken', mayRetry: () => false });

export const postSignOut = (refreshToken) => post('/auth/signout', { refreshToken });
