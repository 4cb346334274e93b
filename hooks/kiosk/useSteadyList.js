import { useEffect, useMemo, useRef, useState } from 'react';
import { TIMING } from '../../constants/timing';
import { fingerProps } from '../../utils/fingerProps';
import { noteInput } from '../../utils/personInput';

/**
 * Gives `latest` as a list that is safe to aim at. It holds still while a finger is on it or it is
 * scrolling, and for a moment after. When a change does move tiles it is briefly `settling`, and
 * takes no taps, since a finger already on its way would land on somebody else.
 */
export function useSteadyList(latest) {
  const [shown, setShown] = useState(latest);
  const [held, setHeld] = useState(false);
  const [settling, setSettling] = useState(false);

  if (latest !== shown && !held) {
    setShown(latest);
    if (shown.some(({ id }, place) => latest[place] && latest[place].id !== id)) setSettling({});
  }

  useEffect(() => {
    if (!settling) return undefined;
    const timer = setTimeout(setSettling, TIMING.aim, false);
    return () => clearTimeout(timer);
  }, [settling]);

  const finger = useRef({ down: false, timer: null });
  useEffect(() => () => clearTimeout(finger.current.timer), []);

  const handlers = useMemo(() => {
    function hold(down) {
      clearTimeout(finger.current.timer);
      finger.current = { down, timer: down ? null : setTimeout(setHeld, TIMING.doubleTap, false) };
      setHeld(true);
    }
    return {
      onDown: () => hold(true),
      onUp: () => finger.current.down && hold(false),
      onScroll() {
        noteInput();
        hold(finger.current.down);
      },
    };
  }, []);

  return {
    shown,
    settling: Boolean(settling),
    touchProps: fingerProps(handlers),
    onScroll: handlers.onScroll,
  };
}
