/**
 * A call that did not succeed. Its `kind` is one of:
 * - `refused`: our server said no, with its `code`, `message` and the rest of its `reply`;
 * - `server`: a 5xx, after the one retry;
 * - `unreachable`: no answer in time, or one that is not our server's, like a Wi-Fi portal's;
 * - `noSession`: this device has no session;
 * - `cancelled`: the caller stopped waiting.
 */
export class ApiError extends Error {
  constructor(kind, { status, reply } = {}) {
    super(reply?.message ?? kind);
    Object.assign(this, { name: 'ApiError', kind, status, reply, code: reply?.error });
  }
}
