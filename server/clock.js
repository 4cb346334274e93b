// A server cannot tell a clock that has jumped ahead from having been switched off. So after a long gap,
// whatever deletes by age goes by the time before the gap, until the new time has held for a week.
import { readNote, writeNote } from './db/notes.js';
import { DAY } from './time.js';

const LONG_GAP = 2 * DAY;
const DOUBTED_FOR = 7 * DAY;

/** What was last noted of the clock. With no note yet, the newest change to a member stands in. */
async function lastBelief(db) {
  const note = await readNote(db, 'clock');
  if (note) return note;
  const { at } = await db
    .selectFrom('members')
    .select(({ fn }) => fn.max('updatedAt').as('at'))
    .executeTakeFirst();
  return { trustedAt: at ? Date.parse(at) : Date.now() };
}

/** Resolves to `trustedAt`, the latest time that is believed, with `doubtedSince` while the clock's own is not. */
export async function judgeClock(db) {
  const now = Date.now();
  const { trustedAt, doubtedSince = now, seenAt } = await lastBelief(db);
  const hasHeld = now - doubtedSince >= DOUBTED_FOR;
  const believed = hasHeld ? seenAt : trustedAt;
  if (now - believed <= LONG_GAP) return { trustedAt: Math.max(now, believed) };
  return {
    trustedAt: believed,
    seenAt: now,
    doubtedSince: hasHeld ? now : Math.min(doubtedSince, now),
  };
}

export const noteClock = async (trx) => writeNote(trx, 'clock', await judgeClock(trx));

/** The time by which it is safe to delete, expire or close what is old. */
export const trustedTime = async (db) => Math.min(Date.now(), (await judgeClock(db)).trustedAt);
