import AsyncStorage from '@react-native-async-storage/async-storage';
import { serialQueue } from '../../domain/concurrency.js';
import { readJson } from '../../utils/readJson';

/**
 * What this tablet still owes the server, oldest first. An entry is `{ kind, id, clubId }`:
 * - `attempt`: a check-in under way, by its attempt id;
 * - `withdrawal`: an attempt whose answer the member never saw, or took back, with its `visitId`;
 * - `signOut`: a tapped name, by its visit id, with the time of the tap in `at`.
 * - `reopen`: the Undo of the sign-out with the same `id` and `at`;
 * - `leftNumber`: a `phoneE164` that someone left for staff at `at`.
 * The disk is the only copy. It holds no names, and no other numbers.
 */
const STORAGE_KEY = 'club-kiosk.outbox';
const FORMAT = 2;
const KINDS = ['attempt', 'withdrawal', 'signOut', 'reopen', 'leftNumber'];

const diskQueue = serialQueue();

const isEntry = (entry) =>
  KINDS.includes(entry?.kind) && typeof entry.id === 'string' && typeof entry.clubId === 'string';

async function load() {
  const entries = readJson(await AsyncStorage.getItem(STORAGE_KEY))?.entries;
  return Array.isArray(entries) ? entries.filter(isEntry) : [];
}

/** Resolves, once the change is on disk, to the entries as they were before it. */
const rewrite = (change) =>
  diskQueue(async () => {
    const before = await load();
    await AsyncStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ format: FORMAT, entries: change(before) }),
    );
    return before;
  });

const isSame = (a) => (b) => a.id === b.id && a.kind === b.kind && a.at === b.at;

export const readOutbox = () => diskQueue(load);

/** Adds an entry, in place of any attempt with its id. Resolves to the entries before it. */
export const addToOutbox = (entry) =>
  rewrite((entries) => [
    ...entries.filter((other) => !isSame({ kind: 'attempt', id: entry.id })(other)),
    entry,
  ]);

/** Resolves to whether the entry was still there as given. */
export async function removeFromOutbox(entry) {
  const before = await rewrite((entries) => entries.filter((other) => !isSame(entry)(other)));
  return before.some(isSame(entry));
}

/**
 * Run at start-up. An attempt that is still in the outbox was never answered on screen, so it
 * becomes a withdrawal.
 */
export const abandonAttempts = () =>
  rewrite((entries) =>
    entries.map((entry) => (entry.kind === 'attempt' ? { ...entry, kind: 'withdrawal' } : entry)),
  );

export const eraseLeftNumbers = () =>
  rewrite((entries) => entries.filter(({ kind }) => kind !== 'leftNumber'));
