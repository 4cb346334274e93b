import { escapeMarkup, fillTemplate } from '../template.js';
import { SECOND } from '../time.js';

const GATEWAY_TIMEOUT = 60 * SECOND;

const escapeJson = (text) => JSON.stringify(text).slice(1, -1);

function escapeFor(contentType) {
  if (/json/i.test(contentType)) return escapeJson;
  if (/xml/i.test(contentType)) return escapeMarkup;
  if (/x-www-form-urlencoded/i.test(contentType)) return encodeURIComponent;
  return String;
}

const refusal = (code) => Object.assign(new Error('Refused'), { code });

function gatewaySender({ url, body, headers: given, success }) {
  const headers = {
    ...(body && { 'content-type': 'application/x-www-form-urlencoded' }),
    ...given,
  };
  return async ({ to, text }) => {
    const response = await fetch(fillTemplate(url, { to, text }, encodeURIComponent), {
      method: body ? 'POST' : 'GET',
      headers,
      body: body && fillTemplate(body, { to, text }, escapeFor(headers['content-type'])),
      // Following a redirect would hand the code and the credentials to another address.
      redirect: 'manual',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT),
    });
    const answer = await response.text();
    if (!response.ok) throw refusal(`HTTP_${response.status}`);
    if (success && !success.test(answer)) throw refusal('NOT_SMS_SUCCESS');
  };
}

async function consoleSender({ to, text }) {
  console.log(`SMS to ${to}: ${text}`);
}

/** Gives `sendSms({ to, text })`, which rejects if the message was not accepted. */
export const smsSender = (gateway) => (gateway ? gatewaySender(gateway) : consoleSender);
