import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { TIMING } from '../../constants/timing';
import { reachabilityFound, selectOnline } from '../../redux/slices/connection';
import { store } from '../../redux/store';
import { getHealth } from '../api/healthCalls';
import { startPolling } from '../background';
import { correctClock, followAppState, saveClockJump } from '../clock';
import { SERVER_URL } from '../device/serverAddress';
import { drainOutbox } from './delivery';

// By default NetInfo checks the connection by calling Google, so its check is turned off. Its
// events only trigger our own probe.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });

async function probe() {
  saveClockJump();
  try {
    correctClock((await getHealth()).now);
  } catch (failure) {
    store.dispatch(reachabilityFound(failure.kind === 'refused'));
    throw failure;
  }
  drainOutbox();
}

/** Keeps asking whether our server answers, until the returned function is called. */
export function watchReachability() {
  const intervalMs = () =>
    selectOnline(store.getState()) ? TIMING.probeIntervalOnline : TIMING.probeIntervalOffline;
  const { runNow, stop } = startPolling(probe, intervalMs);
  const stopNetInfo = NetInfo.addEventListener(runNow);
  const appState = AppState.addEventListener('change', (state) => {
    followAppState(state);
    runNow();
  });
  return () => {
    stop();
    stopNetInfo();
    appState.remove();
  };
}
