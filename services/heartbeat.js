import Constants from 'expo-constants';
import { selectClub } from '../redux/slices/club';
import { selectIsKiosk } from '../redux/slices/lock';
import { store } from '../redux/store';
import { postHeartbeat } from './api/deviceCalls';
import { ignoreApiError } from './background';
import { correctClock } from './clock';
import { adoptClub } from './clubSettings';
import { readBattery } from './device/battery';
import { reportCrash } from './device/crashReports';
import { dueEntries } from './offline/delivery';
import { refreshRoster } from './roster';
import { currentSession } from './session';

/**
 * The one call that an idle device makes. It tells the server how this device is, and learns the
 * time, the club's settings and whether the list has changed.
 */
export async function sendHeartbeat() {
  const { refreshToken, pinHash } = currentSession();
  const shown = selectClub(store.getState());
  const kiosk = selectIsKiosk(store.getState());
  const [battery, due] = await Promise.all([readBattery(), dueEntries().catch(reportCrash)]);
  const { now, club, rosterTag, operatorPhone } = await postHeartbeat({
    kiosk,
    appVersion: Constants.expoConfig.version,
    unsent: due?.length,
    ...battery,
  });

  correctClock(now);
  // Settings that were saved here meanwhile are newer than this reply.
  const isNewest = shown === selectClub(store.getState()) && pinHash === currentSession().pinHash;
  if (isNewest) await adoptClub(refreshToken, club, { operatorPhone });
  if (kiosk && !store.getState().roster.etag?.includes(rosterTag))
    refreshRoster().catch(ignoreApiError);
}
