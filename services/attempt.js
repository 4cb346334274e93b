import { TIMING } from '../constants/timing';
import { reachabilityFound } from '../redux/slices/connection';
import { store } from '../redux/store';
import { ApiError } from './api/ApiError';
import { withTimeout } from './api/timeout';
import { postCheckIn } from './api/visitCalls';
import { newId } from './device/ids';
import { hurryWithdrawals, withdraw } from './offline/delivery';
import { addToOutbox, removeFromOutbox } from './offline/outbox';
import { currentSession } from './session';

/**
 * Checks a member in, and resolves to the server's answer, which the caller must show. If it
 * rejects, for any reason, the attempt is withdrawn: a member who saw no answer pays nothing.
 * `signal` aborts when the member leaves the screen.
 */
export async function attemptCheckIn(phoneE164, signal) {
  const { clubId } = currentSession();
  const attempt = { kind: 'attempt', id: newId(), clubId };
  try {
    const reply = await withTimeout(TIMING.requestTimeout, signal, async (timeoutSignal) => {
      await Promise.all([addToOutbox(attempt), hurryWithdrawals(timeoutSignal)]);
      return postCheckIn({ phoneE164, attemptId: attempt.id }, { clubId, signal: timeoutSignal });
    });
    // A browser tab that starts up withdraws every attempt in the outbox. If one has withdrawn this
    // attempt, the visit is being given back, so the member must not be greeted.
    if (!(await removeFromOutbox(attempt))) throw new ApiError('server');
    if (signal?.aborted) throw new ApiError('cancelled');
    return reply;
  } catch (failure) {
    if (failure.kind === 'unreachable') store.dispatch(reachabilityFound(false));
    await withdraw(attempt);
    throw failure;
  }
}
