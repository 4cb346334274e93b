import { TIMING } from '../constants/timing';
import { reachabilityFound } from '../redux/slices/link';
import { store } from '../redux/store';
import { withinBudget } from './api/budget';
import { CallFailure } from './api/CallFailure';
import { postCheckIn } from './api/visitCalls';
import { newId } from './device/ids';
import { hurryWithdrawals, withdraw } from './offline/delivery';
import { putInOutbox, strikeFromOutbox } from './offline/outbox';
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
    const reply = await withinBudget(TIMING.callBudget, signal, async (budget) => {
      await Promise.all([putInOutbox(attempt), hurryWithdrawals(budget)]);
      return postCheckIn({ phoneE164, attemptId: attempt.id }, { clubId, signal: budget });
    });
    // Another browser tab, starting up, may have taken the attempt for an abandoned one.
    if (!(await strikeFromOutbox(attempt))) throw new CallFailure('server');
    if (signal?.aborted) throw new CallFailure('cancelled');
    return reply;
  } catch (failure) {
    if (failure.kind === 'unreachable') store.dispatch(reachabilityFound(false));
    await withdraw(attempt);
    throw failure;
  }
}
