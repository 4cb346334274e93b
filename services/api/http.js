import axios from 'axios';
import { ApiError } from './ApiError';

const PORTAL_STATUS = 511;

// The server sets no cookie. Unless told so, axios waits for the browser's cookie store before every request.
export const http = axios.create({ validateStatus: null, withXSRFToken: false });

function checkResponse(response, { expectField, expectType }) {
  const { status, data, headers } = response;
  if (
    status === 304 ||
    (status === 200 && expectType && headers['content-type']?.startsWith(expectType)) ||
    (expectField ? status < 300 && data?.[expectField] !== undefined : status === 204)
  ) {
    return response;
  }
  const reply =
    typeof data?.error === 'string' && typeof data.message === 'string' ? data : undefined;
  if (status >= 500 && status !== PORTAL_STATUS) throw new ApiError('server', { status, reply });
  if (status >= 400 && reply) throw new ApiError('refused', { status, reply });
  throw new ApiError('unreachable');
}

/**
 * Sends one request. A Wi-Fi login page can answer 200 in our server's place, so the reply counts
 * only if it has the field named in `expectField`, or the content type `expectType`. With neither it must be a 204.
 */
export const sendRequest = ({ expectField, expectType, ...request }) =>
  http.request(request).then(
    (response) => checkResponse(response, { expectField, expectType }),
    () => Promise.reject(new ApiError(request.signal.aborted ? 'cancelled' : 'unreachable')),
  );
