import { dayEndsAt } from '../domain/calendar.js';
import { selectClub } from '../redux/slices/club';
import { memberArrived, membersLeft, rosterReceived } from '../redux/slices/roster';
import { persistor, store } from '../redux/store';
import { singleFlight } from '../utils/concurrency';
import { getOpenVisits } from './api/visitCalls';
import { serverNow } from './clock';
import { drainOutbox } from './offline/delivery';
import { addToOutbox } from './offline/outbox';
import { currentSession } from './session';

export const refreshRoster = singleFlight(async () => {
  const { etag, arrivals } = store.getState().roster;
  const reply = await getOpenVisits(etag);
  if (reply) store.dispatch(rosterReceived({ ...reply, arrivals }));
});

/** Lists a member who was just welcomed, without waiting for the next poll. */
export function addToRoster({ visitId: id, firstName, lastInitial, localDate: date }) {
  const state = store.getState();
  const club = selectClub(state);
  const endsAt =
    date === state.roster.date || !club
      ? state.roster.endsAt
      : +dayEndsAt(serverNow(), club.timeZone);
  store.dispatch(memberArrived({ visit: { id, firstName, lastInitial }, date, endsAt }));
}

/** Resolves once the tap is on disk. It reaches the server now or on reconnect. */
export async function signOutVisit(id) {
  const at = new Date(serverNow()).toISOString();
  await addToOutbox({ kind: 'signOut', id, clubId: currentSession().clubId, at });
  store.dispatch(membersLeft([id]));
  // The outbox drops a sign-out once it is sent. The list is saved first, or a power cut could
  // bring the name back.
  persistor.flush().then(drainOutbox);
}
