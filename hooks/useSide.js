import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectSide } from '../redux/selectSide';
import { selectHasSession } from '../redux/slices/connection';
import { selectIsKiosk } from '../redux/slices/lock';
import { holdScreenAwake } from '../services/device/wakeLock';
import { followStoredMode, relockOnLeaving } from '../services/kioskLock';
import { watchReachability } from '../services/offline/reachability';
import { restoreSession } from '../services/session';
import { useAppState } from './useAppState';

/** Which side of the app to mount, and what floats over it. */
export function useSide() {
  const side = useSelector(selectSide);
  const isKioskDevice = useSelector(selectIsKiosk);
  const hasSession = useSelector(selectHasSession);
  const inUse = side !== 'signIn';

  // Starting afresh sends a heartbeat at once, so a new kiosk or session does not wait for its list.
  useEffect(() => (inUse ? watchReachability() : undefined), [inUse, isKioskDevice, hasSession]);
  // The screen also stays awake on the operator's side. A tablet that fell asleep there would be
  // dark when it locked itself again.
  useEffect(() => (isKioskDevice ? holdScreenAwake() : undefined), [isKioskDevice]);
  useAppState('background', relockOnLeaving);
  // Another browser tab may have started the kiosk, or signed in again.
  useAppState('active', () => followStoredMode().then(restoreSession));

  return { side, isKioskDevice };
}
