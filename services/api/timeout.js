import { ApiError } from './ApiError';

/**
 * Runs `task(signal)` for at most `ms`, or until the `outer` signal aborts. It rejects at that
 * moment whatever the task is waiting for, so a late result is never seen.
 */
export function withTimeout(ms, outer, task) {
  if (outer?.aborted) return Promise.reject(new ApiError('cancelled'));
  const controller = new AbortController();
  let timer;
  let cancel;
  return new Promise((resolve, reject) => {
    const giveUp = (kind) => {
      reject(new ApiError(kind));
      controller.abort();
    };
    timer = setTimeout(giveUp, ms, 'unreachable');
    cancel = () => giveUp('cancelled');
    outer?.addEventListener('abort', cancel);
    task(controller.signal).then(resolve, reject);
  }).finally(() => {
    clearTimeout(timer);
    outer?.removeEventListener('abort', cancel);
  });
}

/** Waits `ms`, and rejects as `cancelled` if the signal aborts first. */
export const pause = (ms, signal) =>
  withTimeout(ms, signal, () => new Promise(() => {})).catch((failure) => {
    if (failure.kind === 'cancelled') throw failure;
  });
