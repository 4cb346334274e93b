import { singleFlight } from '../../domain/concurrency.js';
import { getHealth } from '../api/healthCalls';
import { postLeftNumber } from '../api/requestCalls';
import { deleteAttempt, postVisitClose, postVisitReopen } from '../api/visitCalls';
import { ignoreApiError } from '../background';
import { currentSession } from '../session';
import { addToOutbox, readOutbox, removeFromOutbox } from './outbox';

const SEND = {
  withdrawal: ({ id, clubId }) => deleteAttempt(id, { clubId }),
  signOut: ({ id, clubId, at }) => postVisitClose(id, at, { clubId }),
  reopen: ({ id, clubId, at }) => postVisitReopen(id, at, { clubId }),
  leftNumber: ({ id, clubId, phoneE164, at }) => postLeftNumber({ id, phoneE164, at }, { clubId }),
};

/** What the outbox has to send for the club that is signed in. */
export async function dueEntries() {
  const entries = await readOutbox();
  return entries.filter(({ kind, clubId }) => SEND[kind] && clubId === currentSession().clubId);
}

/** Sends one entry. It is removed on success, or when the server says that it can never succeed. */
async function deliver(entry) {
  try {
    await SEND[entry.kind](entry);
  } catch (failure) {
    if (failure.kind !== 'refused' || ![400, 404].includes(failure.status)) throw failure;
  }
  await removeFromOutbox(entry);
}

async function deliverInOrder() {
  // A failed entry holds back later ones about the same visit, so that they keep their order.
  const heldBack = new Set();
  const next = async () =>
    (await dueEntries()).find(({ id, kind }) => !heldBack.has(id) && !heldBack.has(kind));
  for (let entry = await next(); entry; entry = await next()) {
    try {
      await deliver(entry);
    } catch (failure) {
      heldBack.add(failure.code === 'requests_full' ? entry.kind : entry.id);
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
