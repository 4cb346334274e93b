import { useCallback, useEffect, useReducer, useRef } from 'react';
import { useSelector } from 'react-redux';
import { TIMING } from '../../constants/timing';
import { INITIAL_FLOW, kioskReducer, mustPause } from '../../domain/kioskFlow.js';
import { readPhone } from '../../domain/phone.js';
import { selectClub } from '../../redux/slices/club';
import { pause } from '../../services/api/timeout';
import { attemptCheckIn } from '../../services/attempt';
import { ignoreApiError } from '../../services/background';
import { outcomeHaptic } from '../../services/device/feedback';
import { addToRoster } from '../../services/roster';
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

  const goHome = useCallback(() => {
    stopAsking();
    send(['wentHome']);
  }, [stopAsking]);

  const pressKey = useCallback((key) => send(['pressedKey', key]), []);
  const sayGoodbye = useCallback((firstName) => send(['memberLeft', firstName]), []);

  function show(event, reply) {
    send([event, reply]);
    if (reply.outcome === 'ok') addToRoster(reply);
    if (reply.outcome === 'not_found') outcomeHaptic('warning');
  }

  async function submit() {
    if (asking.current) return;
    const phoneE164 = readPhone(flow.typed, region);
    if (!phoneE164) {
      send(['mistyped']);
      outcomeHaptic('warning');
      return;
    }
    const { signal } = (asking.current = new AbortController());
    send(['asked']);
    try {
      if (mustPause(flow)) await pause(TIMING.missPause, signal);
      show('answered', await attemptCheckIn(phoneE164, signal));
    } catch (failure) {
      ignoreApiError(failure);
      if (!signal.aborted) send(['failed', noticeFor(failure)]);
    }
    if (!signal.aborted) asking.current = null;
  }

  return {
    ...flow,
    goHome,
    pressKey,
    submit,
    open: (screen) => send(['opened', screen]),
    chooseLanguage: (language) => send(['choseLanguage', language]),
    greetAfterPayment: (reply) => show('paid', reply),
    sayGoodbye,
  };
}
