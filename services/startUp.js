import { selectClub } from '../redux/slices/club';
import { membersLeft } from '../redux/slices/roster';
import { store, storeIsRead } from '../redux/store';
import { reportCrash, setCrashClub } from './device/crashReports';
import { lockKiosk } from './kioskLock';
import { abandonAttempts } from './offline/outbox';
import { unsentRosterChanges } from './roster';
import { currentSession, restoreSession } from './session';

async function recoverOutbox() {
  await abandonAttempts();
  // A power cut can fall between storing a sign-out and saving the list, so the list is corrected
  // from the outbox.
  store.dispatch(membersLeft((await unsentRosterChanges()).gone));
}

/** Reads all that the tablet has stored. It needs no network, and damage never stops it. */
export async function restoreDevice() {
  await storeIsRead;
  await Promise.all([restoreSession(), recoverOutbox().catch(reportCrash)]);
  const club = selectClub(store.getState());
  setCrashClub(club?.id);
  // If the stored mode was damaged, this device may have been a kiosk. Locking it is the safe
  // guess.
  const { serverUrl, ...secrets } = currentSession();
  const hasBeenUsed = club || Object.values(secrets).some(Boolean);
  if (store.getState().lock.mode === null && hasBeenUsed) lockKiosk();
}
