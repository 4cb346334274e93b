import axios from 'axios';
import { SERVER_URL } from '../device/serverAddress';
import { CallFailure } from './CallFailure';

const PORTAL_STATUS = 511;

export const http = axios.create({ baseURL: SERVER_URL, validateStatus: null });

function judge(response, gives) {
  const { status, data } = response;
  if (status === 304 || (gives ? status < 300 && data?.[gives] !== undefined : status === 204)) {
    return response;
  }
  const reply =
    typeof data?.error === 'string' && typeof data.message === 'string' ? data : undefined;
  if (status >= 500 && status !== PORTAL_STATUS) throw new CallFailure('server', { status, reply });
  if (status >= 400 && reply) throw new CallFailure('refused', { status, reply });
  throw new CallFailure('unreachable');
}

/**
 * One request and its reply. `gives` names a field that our server's reply always has, which
 * tells it from a portal's; without one the reply must be a 204.
 */
export const exchange = ({ gives, ...request }) =>
  http.request(request).then(
    (response) => judge(response, gives),
    () => Promise.reject(new CallFailure(request.signal.aborted ? 'cancelled' : 'unreachable')),
  );
