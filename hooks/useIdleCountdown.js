import { useEffect, useEffectEvent, useState } from 'react';
import { watchActivity } from '../utils/userActivity';

/**
 * Calls `onIdle` after `timeoutMs` without a person's input. Gives the seconds left during the
 * last `warningMs`, 0 once idle, and otherwise null.
 */
export function useIdleCountdown({ timeoutMs, warningMs = 0, onIdle = () => {} }) {
  const [secondsLeft, setSecondsLeft] = useState(null);
  const becomeIdle = useEffectEvent(onIdle);

  useEffect(() => {
    let timers = [];
    function countDown(seconds) {
      setSecondsLeft(seconds);
      if (seconds > 1) timers[0] = setTimeout(countDown, 1000, seconds - 1);
    }
    function expire() {
      stop();
      setSecondsLeft(0);
      becomeIdle();
    }
    function start() {
      timers = [
        setTimeout(countDown, timeoutMs - warningMs, warningMs / 1000),
        setTimeout(expire, timeoutMs),
      ];
    }
    const stop = () => timers.forEach((timer) => clearTimeout(timer));

    start();
    const stopWatching = watchActivity(() => {
      stop();
      setSecondsLeft(null);
      start();
    });
    return () => {
      stop();
      stopWatching();
    };
  }, [timeoutMs, warningMs]);

  return secondsLeft;
}
