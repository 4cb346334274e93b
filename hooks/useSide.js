import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectSide } from '../redux/selectSide';
import { holdScreenAwake } from '../services/device/wakeLock';
import { followStoredMode, relockIfKiosk } from '../services/kioskLock';
import { watchReachability } from '../services/offline/reachability';
import { restoreSession } from '../services/session';
import { useAppState } from './useAppState';

/** Which side of the app to mount, and what floats over it. */
export function useSide() {
  const side = useSelector(selectSide);
  const isKioskDevice = useSelector((state) => state.lock.mode === 'kiosk');
  const inUse = side !== 'signIn';

  useEffect(() => (inUse ? watchReachability() : undefined), [inUse]);
  // The screen also stays awake on the operator's side. A tablet that fell asleep there would be
  // dark when it locked itself again.
  useEffect(() => (isKioskDevice ? holdScreenAwake() : undefined), [isKioskDevice]);
  useAppState('background', relockIfKiosk);
  // Another browser tab may have started the kiosk, or signed in again.
  useAppState('active', () => followStoredMode().then(restoreSession));

  return { side, isKioskDevice };
}
