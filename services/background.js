import { CallFailure } from './api/CallFailure';
import { reportCrash } from './device/crashReports';

/** For work that nobody waits on: a failed call is ordinary, and anything else is a bug. */
export function ignoreCallFailure(error) {
  if (!(error instanceof CallFailure)) reportCrash(error);
}

/**
 * Runs `task` now and again `gapMs()` after each run ends, so runs never overlap. `hurry` brings
 * the next run forward.
 */
export function keepRepeating(task, gapMs) {
  let timer;
  let phase = 'waiting';

  async function hurry() {
    if (phase === 'running') phase = 'wanted again';
    if (phase !== 'waiting') return;
    clearTimeout(timer);
    phase = 'running';
    await task().catch(ignoreCallFailure);
    if (phase === 'stopped') return;
    timer = setTimeout(hurry, phase === 'wanted again' ? 0 : gapMs());
    phase = 'waiting';
  }

  function stop() {
    phase = 'stopped';
    clearTimeout(timer);
  }

  hurry();
  return { hurry, stop };
}
