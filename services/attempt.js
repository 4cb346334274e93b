import { TIMING } from '../constants/timing';
import { LIMITS } from '../domain/limits.js';
import { reachabilityFound } from '../redux/slices/connection';
import { membersLeft } from '../redux/slices/roster';
import { store } from '../redux/store';
import { ApiError } from './api/ApiError';
import { withTimeout } from './api/timeout';
import { postCheckIn } from './api/visitCalls';
import { serverTimestamp } from './clock';
import { newId } from './device/ids';
import { drainOutbox, withdraw } from './offline/delivery';
import { addToOutbox, removeFromOutbox } from './offline/outbox';
import { currentSession } from './session';

/**
 * A member who tries again after a lost reply would be told "already checked in". So each check-in
 * carries the newest pending withdrawals, which the server makes first.
 */
const withdrawalsIn = (entries, clubId) =>
  entries
    .filter((entry) => entry.kind === 'withdrawal' && entry.clubId === clubId)
    .slice(-LIMITS.withdrawalsPerCheckIn)
    .map(({ id }) => id);

/**
 * Checks a member in, and resolves to the server's answer, which the caller must show. If it
 * rejects, for any reason, the attempt is withdrawn: a member who saw no answer pays nothing.
 * `signal` aborts when the member leaves the screen.
 */
export async function attemptCheckIn(fields, signal) {
  const { clubId } = currentSession();
  const attempt = { kind: 'attempt', id: newId(), clubId };
  try {
    const reply = await withTimeout(TIMING.requestTimeout, signal, async (timeoutSignal) => {
      const withdraws = withdrawalsIn(await addToOutbox(attempt), clubId);
      return postCheckIn(
        { ...fields, attemptId: attempt.id, withdraws },
        { clubId, signal: timeoutSignal },
      );
    });
    // A browser tab that starts up withdraws every attempt in the outbox. If one has withdrawn this
    // attempt, the visit is being given back, so the member must not be greeted.
    if (!(await removeFromOutbox(attempt))) throw new ApiError('server');
    if (signal?.aborted) throw new ApiError('cancelled');
    return { ...reply, attemptId: attempt.id };
  } catch (failure) {
    if (failure.kind === 'unreachable') store.dispatch(reachabilityFound(false));
    await withdraw(attempt);
    throw failure;
  }
}

/** Withdraws a check-in that greeted the wrong member. It needs no network. */
export async function takeBackCheckIn({ attemptId, visitId }) {
  await withdraw({ id: attemptId, clubId: currentSession().clubId, visitId });
  store.dispatch(membersLeft([visitId]));
}

/** Resolves once the number is on disk. It reaches staff now or on reconnect. */
export async function leaveNumberForStaff(phoneE164) {
  await addToOutbox({
    kind: 'leftNumber',
    id: newId(),
    clubId: currentSession().clubId,
    phoneE164,
    at: serverTimestamp(),
  });
  drainOutbox();
}
