import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { TIMING } from '../../constants/timing';
import { reachabilityFound } from '../../redux/slices/connection';
import { store } from '../../redux/store';
import { renewToken } from '../api/client';
import { getHealth } from '../api/healthCalls';
import { startPolling } from '../background';
import { followAppState, saveClockJump } from '../clock';
import { DEFAULT_SERVER_URL } from '../device/serverAddress';
import { sendHeartbeat } from '../heartbeat';
import { currentSession } from '../session';
import { drainOutbox } from './delivery';

// By default NetInfo checks the connection by calling Google, so its check is turned off. Its
// events only trigger our own probe.
NetInfo.configure({
  reachabilityUrl: `${DEFAULT_SERVER_URL}/health`,
  reachabilityShouldRun: () => false,
});

/** A session that was refused is tried again, since the fault may have been the server's. */
function askServer() {
  const { token, refreshToken } = currentSession();
  if (token) return sendHeartbeat();
  return refreshToken ? renewToken() : getHealth();
}

function intervalMs() {
  const { online, hasSession } = store.getState().connection;
  if (!online) return TIMING.probeIntervalOffline;
  return hasSession ? TIMING.probeIntervalOnline : TIMING.sessionRetry;
}

async function probe() {
  saveClockJump();
  try {
    await askServer();
  } catch (failure) {
    store.dispatch(reachabilityFound(failure.kind === 'refused'));
    throw failure;
  }
  drainOutbox();
}

/** Keeps asking whether our server answers, until the returned function is called. */
export function watchReachability() {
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
