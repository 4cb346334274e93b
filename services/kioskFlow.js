import { configureStore } from '@reduxjs/toolkit';
import { TIMING } from '../constants/timing';
import { INITIAL_FLOW, kioskReducer, mustPause, typedNumber } from '../domain/kioskFlow.js';
import { readPhone } from '../domain/phone.js';
import { selectClub } from '../redux/slices/club';
import { store } from '../redux/store';
import { afterPaint } from '../utils/afterPaint';
import { noticeFor } from '../utils/noticeFor';
import { pause } from './api/timeout';
import { attemptCheckIn, leaveNumberForStaff, takeBackCheckIn } from './attempt';
import { ignoreApiError } from './background';
import { signalOutcome } from './outcomeSignals';
import { addToRoster, undoSignOut } from './roster';

/**
 * The kiosk's state and the events that move it. Leaving a screen withdraws a check-in under way. It has
 * a store of its own, which is never saved and goes with the kiosk's screen.
 */
export function createKioskFlow() {
  const { getState, subscribe, dispatch } = configureStore({
    reducer: (flow = INITIAL_FLOW, { event }) => (event ? kioskReducer(flow, event) : flow),
    devTools: false,
  });
  const send = (...event) => void dispatch({ type: 'kiosk', event });
  let asking = null;

  function leaveBy(event) {
    asking?.abort();
    asking = null;
    send(event);
  }

  function show(event, reply) {
    send(event, reply);
    if (reply.outcome === 'ok') afterPaint(() => addToRoster(reply));
    signalOutcome(reply.goalReached ? 'goalReached' : reply.outcome);
  }

  /** Runs `task(phoneE164, signal)` on the typed number, one at a time. A failure shows on the pad. */
  async function withNumber(task) {
    if (asking) return;
    const phoneE164 = readPhone(typedNumber(getState()), selectClub(store.getState())?.region);
    if (!phoneE164) {
      send('mistyped');
      signalOutcome('mistyped');
      return;
    }
    const { signal } = (asking = new AbortController());
    send('asked');
    try {
      await task(phoneE164, signal);
    } catch (failure) {
      ignoreApiError(failure);
      if (signal.aborted) return;
      send('failed', noticeFor(failure));
      signalOutcome('failed');
    }
    if (!signal.aborted) asking = null;
  }

  async function checkIn(phoneE164, signal) {
    if (mustPause(getState())) await pause(TIMING.missPause, signal);
    const language = getState().language ?? undefined;
    show('answered', await attemptCheckIn({ phoneE164, language }, signal));
  }

  async function leaveNumber(phoneE164) {
    await leaveNumberForStaff(phoneE164);
    send('leftNumber');
  }

  return {
    getState,
    subscribe,
    goHome: () => leaveBy('wentHome'),
    goBack: () => leaveBy('wentBack'),
    open: (screen) => send('opened', screen),
    chooseLanguage: (language) => send('choseLanguage', language),
    pressKey: (key) => send('pressedKey', key),
    submit: () => withNumber(checkIn),
    leaveNumber: () => withNumber(leaveNumber),
    takeBack: () => takeBackCheckIn(getState().member).then(() => send('tookBack')),
    greetAfterPayment: (reply) => show('paid', reply),
    sayGoodbye: (signOut) => send('memberLeft', signOut),
    undoSignOut: () =>
      undoSignOut(getState().member).then(() => send('memberStayed'), ignoreApiError),
  };
}
