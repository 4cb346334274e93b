import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectSide } from '../redux/selectSide';
import { holdScreenAwake } from '../services/device/wakeLock';
import { followStoredMode } from '../services/kioskLock';
import { watchReachability } from '../services/offline/reachability';
import { useAppState } from './useAppState';

/** Which side of the app to mount, and what floats over it. */
export function useSide() {
  const side = useSelector(selectSide);
  const isKioskDevice = useSelector((state) => state.lock.mode === 'kiosk');
  const inUse = side !== 'signedOut';

  useEffect(() => (inUse ? watchReachability() : undefined), [inUse]);
  // Also behind the PIN: a tablet that slept there would be dark when it went back to the kiosk.
  useEffect(() => (isKioskDevice ? holdScreenAwake() : undefined), [isKioskDevice]);
  useAppState('active', followStoredMode);

  return { side, isKioskDevice };
}
