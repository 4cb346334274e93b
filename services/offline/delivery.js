import { TIMING } from '../../constants/timing';
import { shared } from '../../utils/oneAtATime';
import { withinBudget } from '../api/budget';
import { getHealth } from '../api/healthCalls';
import { deleteAttempt, postVisitClose } from '../api/visitCalls';
import { ignoreCallFailure } from '../background';
import { currentSession } from '../session';
import { putInOutbox, readOutbox, strikeFromOutbox } from './outbox';

const SEND = {
  withdrawal: ({ id, clubId }, signal) => deleteAttempt(id, { clubId, signal }),
  signOut: ({ id, clubId, at }, signal) => postVisitClose(id, at, { clubId, signal }),
};

async function dueEntries() {
  const entries = await readOutbox();
  return entries.filter(({ kind, clubId }) => SEND[kind] && clubId === currentSession().clubId);
}

/** An entry leaves on success, or when our server says that it never can succeed. */
async function deliver(entry, signal) {
  try {
    await SEND[entry.kind](entry, signal);
  } catch (failure) {
    if (failure.kind !== 'refused' || ![400, 404].includes(failure.status)) throw failure;
  }
  await strikeFromOutbox(entry);
}

async function deliverInOrder() {
  const tried = new Set();
  const next = async () => (await dueEntries()).find(({ id }) => !tried.has(id));
  for (let entry = await next(); entry; entry = await next()) {
    tried.add(entry.id);
    try {
      await deliver(entry);
    } catch (failure) {
      if (failure.kind === 'signedOut' || [401, 429].includes(failure.status)) throw failure;
      ignoreCallFailure(failure);
      // If the server is well, the trouble is this entry's alone, and the rest go past it.
      await getHealth();
    }
  }
}

/** Sends what is due, oldest first. What fails stays for the next time. Never rejects. */
export const drainOutbox = shared(() => deliverInOrder().catch(ignoreCallFailure));

/** Resolves once the withdrawal is on disk. If the disk fails, it is sent straight away instead. */
export function withdraw(attempt) {
  const withdrawal = { ...attempt, kind: 'withdrawal' };
  return putInOutbox(withdrawal).then(
    () => void drainOutbox(),
    () => void deliver(withdrawal).catch(ignoreCallFailure),
  );
}

/**
 * Gives pending withdrawals a short head start on a check-in, so that a member who tries again
 * gets Welcome. They skip the queue, newest first, since that one is likely this member's.
 */
export const hurryWithdrawals = (outerSignal) =>
  withinBudget(TIMING.withdrawalHeadStart, outerSignal, async (signal) => {
    const withdrawals = (await dueEntries()).filter(({ kind }) => kind === 'withdrawal');
    await Promise.all(
      withdrawals.reverse().map((entry) => deliver(entry, signal).catch(ignoreCallFailure)),
    );
  }).catch(ignoreCallFailure);
