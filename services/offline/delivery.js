import { TIMING } from '../../constants/timing';
import { singleFlight } from '../../utils/concurrency';
import { getHealth } from '../api/healthCalls';
import { withTimeout } from '../api/timeout';
import { deleteAttempt, postVisitClose } from '../api/visitCalls';
import { ignoreApiError } from '../background';
import { currentSession } from '../session';
import { addToOutbox, readOutbox, removeFromOutbox } from './outbox';

const SEND = {
  withdrawal: ({ id, clubId }, signal) => deleteAttempt(id, { clubId, signal }),
  signOut: ({ id, clubId, at }, signal) => postVisitClose(id, at, { clubId, signal }),
};

async function dueEntries() {
  const entries = await readOutbox();
  return entries.filter(({ kind, clubId }) => SEND[kind] && clubId === currentSession().clubId);
}

/** Sends one entry. It is removed on success, or when the server says that it can never succeed. */
async function deliver(entry, signal) {
  try {
    await SEND[entry.kind](entry, signal);
  } catch (failure) {
    if (failure.kind !== 'refused' || ![400, 404].includes(failure.status)) throw failure;
  }
  await removeFromOutbox(entry);
}

async function deliverInOrder() {
  const tried = new Set();
  const next = async () => (await dueEntries()).find(({ id }) => !tried.has(id));
  for (let entry = await next(); entry; entry = await next()) {
    tried.add(entry.id);
    try {
      await deliver(entry);
    } catch (failure) {
      if (failure.kind === 'noSession' || [401, 429].includes(failure.status)) throw failure;
      ignoreApiError(failure);
      // One failing entry must not block the rest. This throws if the whole server is down, and
      // otherwise the loop goes on to the next entry.
      await getHealth();
    }
  }
}

/** Sends what is due, oldest first. What fails stays for the next time. Never rejects. */
export const drainOutbox = singleFlight(() => deliverInOrder().catch(ignoreApiError));

/** Resolves once the withdrawal is on disk. If the disk fails, it is sent straight away instead. */
export function withdraw(attempt) {
  const withdrawal = { ...attempt, kind: 'withdrawal' };
  return addToOutbox(withdrawal).then(
    () => void drainOutbox(),
    () => void deliver(withdrawal).catch(ignoreApiError),
  );
}

/**
 * A member who tries again after a lost reply would be told "already checked in". So pending
 * withdrawals are sent just before a check-in, newest first, as that one is likely this member's.
 */
export const hurryWithdrawals = (outerSignal) =>
  withTimeout(TIMING.withdrawalHeadStart, outerSignal, async (signal) => {
    const withdrawals = (await dueEntries()).filter(({ kind }) => kind === 'withdrawal');
    await Promise.all(
      withdrawals.reverse().map((entry) => deliver(entry, signal).catch(ignoreApiError)),
    );
  }).catch(ignoreApiError);
