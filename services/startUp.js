import { selectClub } from '../redux/slices/club';
import { membersLeft } from '../redux/slices/roster';
import { store, storeIsRead } from '../redux/store';
import { reportCrash, setCrashClub } from './device/crashReports';
import { lockKiosk } from './kioskLock';
import { abandonAttempts, readOutbox } from './offline/outbox';
import { currentSession, restoreSession } from './session';

async function recoverOutbox() {
  await abandonAttempts();
  // The outbox is written before the list is, so it may know of a tap that the list does not.
  const signOuts = (await readOutbox()).filter(({ kind }) => kind === 'signOut');
  store.dispatch(membersLeft(signOuts.map(({ id }) => id)));
}

/** Reads all that the tablet has stored. It needs no network, and damage never stops it. */
export async function restoreDevice() {
  await storeIsRead;
  await Promise.all([restoreSession(), recoverOutbox().catch(reportCrash)]);
  const club = selectClub(store.getState());
  setCrashClub(club?.id);
  // A device that has been in use but has lost its mode may be a kiosk, so it becomes one.
  const hasBeenUsed = club || Object.values(currentSession()).some(Boolean);
  if (store.getState().lock.mode === null && hasBeenUsed) lockKiosk();
}
