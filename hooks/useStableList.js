import { useEffect, useState } from 'react';
import { TIMING } from '../constants/timing';
import { touchHandlers } from '../utils/touchHandlers';
import { reportActivity } from '../utils/userActivity';
import { useBriefFlag } from './useBriefFlag';

function followFinger(setHeld) {
  let isDown = false;
  let timer;
  const stop = () => clearTimeout(timer);
  function hold(down) {
    stop();
    isDown = down;
    setHeld(true);
    if (!down) timer = setTimeout(setHeld, TIMING.listHold, false);
  }
  function onScroll() {
    reportActivity();
    hold(isDown);
  }
  const touchProps = touchHandlers({ onDown: () => hold(true), onUp: () => isDown && hold(false) });
  return { touchProps, onScroll, stop };
}

/**
 * Gives `latest` as a list that is safe to aim at. It holds still while a finger is on it or it is
 * scrolling, and for a moment after. When a change does move tiles it is briefly `settling`, and
 * takes no taps, since a finger already on its way would land on somebody else. `moves` counts those changes.
 */
export function useStableList(latest) {
  const [shown, setShown] = useState(latest);
  const [held, setHeld] = useState(false);
  const [moves, setMoves] = useState(0);
  const [settling, startSettling] = useBriefFlag(TIMING.tileSettle);

  if (latest !== shown && !held) {
    setShown(latest);
    if (shown.some(({ id }, place) => latest[place] && latest[place].id !== id)) {
      setMoves(moves + 1);
      startSettling();
    }
  }

  const [{ touchProps, onScroll, stop }] = useState(() => followFinger(setHeld));
  useEffect(() => stop, [stop]);

  return { shown, moves, settling, touchProps, onScroll };
}
