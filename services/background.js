import { ApiError } from './api/ApiError';
import { reportCrash } from './device/crashReports';

/** An error handler that reports bugs as crashes, and ignores failed calls, which are routine. */
export function ignoreApiError(error) {
  if (!(error instanceof ApiError)) reportCrash(error);
}

/**
 * Runs `task` now, and again `intervalMs()` after each run ends, so runs never overlap. `runNow`
 * starts the next run early.
 */
export function startPolling(task, intervalMs) {
  let timer;
  let phase = 'waiting';

  async function runNow() {
    if (phase === 'running') phase = 'wanted again';
    if (phase !== 'waiting') return;
    clearTimeout(timer);
    phase = 'running';
    await task().catch(ignoreApiError);
    if (phase === 'stopped') return;
    timer = setTimeout(runNow, phase === 'wanted again' ? 0 : intervalMs());
    phase = 'waiting';
  }

  function stop() {
    phase = 'stopped';
    clearTimeout(timer);
  }

  runNow();
  return { runNow, stop };
}
