import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { TIMING } from '../../constants/timing';
import { reachabilityFound, selectOnline } from '../../redux/slices/link';
import { store } from '../../redux/store';
import { getHealth } from '../api/healthCalls';
import { keepRepeating } from '../background';
import { correctClock } from '../clock';
import { SERVER_URL } from '../device/serverAddress';
import { drainOutbox } from './delivery';

// NetInfo only prompts our own probe. Its probe, which by default calls Google, never runs.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });

async function probe() {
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
  const gapMs = () =>
    selectOnline(store.getState()) ? TIMING.probeGapOnline : TIMING.probeGapOffline;
  const { hurry, stop } = keepRepeating(probe, gapMs);
  const stopNetInfo = NetInfo.addEventListener(hurry);
  const appState = AppState.addEventListener('change', hurry);
  return () => {
    stop();
    stopNetInfo();
    appState.remove();
  };
}
