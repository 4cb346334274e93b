import { useCallback, useEffect, useReducer, useRef } from 'react';
import { useSelector } from 'react-redux';
import { TIMING } from '../../constants/timing';
import { INITIAL_FLOW, kioskReducer, mustPause, typedNumber } from '../../domain/kioskFlow.js';
import { readPhone } from '../../domain/phone.js';
import { selectClub } from '../../redux/slices/club';
import { pause } from '../../services/api/timeout';
import { attemptCheckIn, leaveNumberForStaff, takeBackCheckIn } from '../../services/attempt';
import { ignoreApiError } from '../../services/background';
import { signalOutcome } from '../../services/outcomeSignals';
import { addToRoster, undoSignOut } from '../../services/roster';
import { noticeFor } from '../../utils/noticeFor';

/** The kiosk's state and the events that move it. Leaving a screen withdraws a check-in under way. */
export function useKioskFlow() {
  const [flow, send] = useReducer(kioskReducer, INITIAL_FLOW);
  const region = useSelector(selectClub)?.region;
  const asking = useRef(null);

  const stopAsking = useCallback(() => {
    asking.current?.abort();
    asking.current = null;
  }, []);
  useEffect(() => stopAsking, [stopAsking]);

  const leaveBy = useCallback(
    (event) => {
      stopAsking();
      send([event]);
    },
    [stopAsking],
  );
  const goHome = useCallback(() => leaveBy('wentHome'), [leaveBy]);
  const goBack = useCallback(() => leaveBy('wentBack'), [leaveBy]);

  const pressKey = useCallback((key) => send(['pressedKey', key]), []);
  const sayGoodbye = useCallback((signOut) => send(['memberLeft', signOut]), []);

  function show(event, reply) {
    send([event, reply]);
    if (reply.outcome === 'ok') addToRoster(reply);
    signalOutcome(reply.goalReached ? 'goalReached' : reply.outcome);
  }

  /** Runs `task(phoneE164, signal)` on the typed number, one at a time. A failure shows on the pad. */
  async function withNumber(task) {
    if (asking.current) return;
    const phoneE164 = readPhone(typedNumber(flow), region);
    if (!phoneE164) {
      send(['mistyped']);
      signalOutcome('mistyped');
      return;
    }
    const { signal } = (asking.current = new AbortController());
    send(['asked']);
    try {
      await task(phoneE164, signal);
    } catch (failure) {
      ignoreApiError(failure);
      if (signal.aborted) return;
      send(['failed', noticeFor(failure)]);
      signalOutcome('failed');
    }
    if (!signal.aborted) asking.current = null;
  }

  async function checkIn(phoneE164, signal) {
    if (mustPause(flow)) await pause(TIMING.missPause, signal);
    show(
      'answered',
      await attemptCheckIn({ phoneE164, language: flow.language ?? undefined }, signal),
    );
  }

  async function leaveNumber(phoneE164) {
    await leaveNumberForStaff(phoneE164);
    send(['leftNumber']);
  }

  return {
    ...flow,
    goHome,
    goBack,
    pressKey,
    submit: () => withNumber(checkIn),
    leaveNumber: () => withNumber(leaveNumber),
    takeBack: () => takeBackCheckIn(flow.member).then(() => send(['tookBack'])),
    undoSignOut: () => undoSignOut(flow.member).then(() => send(['memberStayed']), ignoreApiError),
    open: (screen) => send(['opened', screen]),
    chooseLanguage: (language) => send(['choseLanguage', language]),
    greetAfterPayment: (reply) => show('paid', reply),
    sayGoodbye,
  };
}
