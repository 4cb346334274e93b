import { useCallback, useEffect, useReducer, useRef } from 'react';
import { useSelector } from 'react-redux';
import { TIMING } from '../../constants/timing';
import { advanceKiosk, AT_REST, mustPause } from '../../domain/kioskFlow.js';
import { readPhone } from '../../domain/phone.js';
import { selectClub } from '../../redux/slices/club';
import { pause } from '../../services/api/budget';
import { attemptCheckIn } from '../../services/attempt';
import { ignoreCallFailure } from '../../services/background';
import { feelOutcome } from '../../services/device/feedback';
import { addToRoster } from '../../services/roster';
import { noticeFor } from '../../utils/noticeFor';

/** The kiosk's state and the events that move it. Leaving a screen withdraws a check-in under way. */
export function useKioskFlow() {
  const [flow, send] = useReducer(advanceKiosk, AT_REST);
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
  const sayGoodbye = useCallback((firstName) => send(['signedOut', firstName]), []);

  function show(event, reply) {
    send([event, reply]);
    if (reply.outcome === 'ok') addToRoster(reply);
    if (reply.outcome === 'not_found') feelOutcome('warning');
  }

  async function submit() {
    if (asking.current) return;
    const phoneE164 = readPhone(flow.typed, region);
    if (!phoneE164) {
      send(['mistyped']);
      feelOutcome('warning');
      return;
    }
    const { signal } = (asking.current = new AbortController());
    send(['asked']);
    try {
      if (mustPause(flow)) await pause(TIMING.missPause, signal);
      show('answered', await attemptCheckIn(phoneE164, signal));
    } catch (failure) {
      ignoreCallFailure(failure);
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
    welcomeAfterPayment: (reply) => show('paid', reply),
    sayGoodbye,
  };
}
