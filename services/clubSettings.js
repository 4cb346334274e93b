import { clubReceived, selectClub } from '../redux/slices/club';
import { logoReceived, selectLogo } from '../redux/slices/logo';
import { rosterCleared } from '../redux/slices/roster';
import { store } from '../redux/store';
import { singleFlight } from '../domain/concurrency.js';
import { getClub, getLogo, putClub } from './api/clubCalls';
import { ignoreApiError } from './background';
import { setCrashClub } from './device/crashReports';
import { amendSession, currentSession } from './session';

/** Puts a club, or null, in the store. If the club differs, the last club's list is cleared. */
export function showClub(club) {
  const { kioskPinHash, ...settings } = club ?? {};
  if (settings.id !== selectClub(store.getState())?.id) store.dispatch(rosterCleared());
  store.dispatch(clubReceived(club ? settings : null));
  setCrashClub(settings.id);
}

/** The parts of a club that belong in the keychain. */
export const secretsOf = (club) => ({
  clubId: club?.id ?? null,
  pinHash: club?.kioskPinHash ?? null,
});

const fetchMissingLogo = singleFlight(async () => {
  const state = store.getState();
  if (selectClub(state)?.logoTag && !selectLogo(state))
    store.dispatch(logoReceived(await getLogo()));
});

/** Keeps a club from a reply, unless the device has since left the session of `refreshToken`. */
export async function adoptClub(refreshToken, club, otherSecrets) {
  if (!(await amendSession(refreshToken, { ...secretsOf(club), ...otherSecrets }))) return;
  showClub(club);
  fetchMissingLogo().catch(ignoreApiError);
}

async function adoptFrom(call) {
  const { refreshToken } = currentSession();
  const club = await call();
  await adoptClub(refreshToken, club);
  return club;
}

export const refreshClub = () => adoptFrom(getClub);

export const saveClub = (changes) => adoptFrom(() => putClub(changes));
