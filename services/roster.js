import { dayEndsAt } from '../domain/calendar.js';
import { selectClub, selectTimeZone } from '../redux/slices/club';
import { memberArrived, membersLeft, rosterReceived } from '../redux/slices/roster';
import { persistor, store } from '../redux/store';
import { singleFlight } from '../domain/concurrency.js';
import { getOpenVisits } from './api/visitCalls';
import { serverNow, serverTimestamp } from './clock';
import { drainOutbox } from './offline/delivery';
import { addToOutbox, readOutbox } from './offline/outbox';
import { currentSession } from './session';

/** The visits that the outbox has yet to take off the server's list, and those that it has to put back. */
export async function unsentRosterChanges() {
  const isListed = new Map();
  for (const { kind, id, visitId } of await readOutbox()) {
    if (visitId || kind === 'signOut' || kind === 'reopen')
      isListed.set(visitId ?? id, kind === 'reopen');
  }
  const ids = [...isListed.keys()];
  return {
    gone: ids.filter((id) => !isListed.get(id)),
    returned: ids.filter((id) => isListed.get(id)),
  };
}

export const refreshRoster = singleFlight(async () => {
  const { etag, revision } = store.getState().roster;
  const unsent = await unsentRosterChanges();
  const reply = await getOpenVisits(etag);
  if (reply) store.dispatch(rosterReceived({ ...reply, ...unsent, revision }));
});

/** Lists a member who was just greeted, without waiting for the next poll. */
export function addToRoster({ visitId: id, firstName, lastInitial, localDate: date }) {
  const state = store.getState();
  const club = selectClub(state);
  const endsAt =
    date === state.roster.date || !club
      ? state.roster.endsAt
      : +dayEndsAt(serverNow(), selectTimeZone(state));
  store.dispatch(memberArrived({ visit: { id, firstName, lastInitial }, date, endsAt }));
}

/** Resolves once the entry is on disk. It reaches the server now or on reconnect. */
async function queueChange(entry, rosterAction) {
  await addToOutbox({ ...entry, clubId: currentSession().clubId });
  store.dispatch(rosterAction);
  // The outbox drops an entry once it is sent. The list is saved first, or a power cut could bring
  // the old list back.
  persistor.flush().then(drainOutbox);
}

/** Resolves to the time of the tap, which `undoSignOut` needs. */
export async function signOutVisit(id) {
  const at = serverTimestamp();
  await queueChange({ kind: 'signOut', id, at }, membersLeft([id]));
  return at;
}

export const undoSignOut = ({ at, ...visit }) =>
  queueChange({ kind: 'reopen', id: visit.id, at }, memberArrived({ visit }));
