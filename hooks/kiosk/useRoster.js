import { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { TIMING } from '../../constants/timing';
import { selectPresent } from '../../redux/slices/roster';
import { ignoreApiError, startPolling } from '../../services/background';
import { serverNow } from '../../services/clock';
import { refreshRoster, signOutVisit } from '../../services/roster';
import { afterPaint } from '../../utils/afterPaint';
import { useClockValue } from '../useClockValue';

const NOBODY = [];

const refreshOncePainted = () => new Promise(afterPaint).then(refreshRoster);

/** Who is checked in, from what the tablet knows and then from the server, and signing one out. */
export function useRoster({ sayGoodbye }) {
  const present = useSelector(selectPresent);
  const endsAt = useSelector((state) => state.roster.endsAt);
  const dayIsOver = useClockValue(() => serverNow() >= endsAt);
  const [failed, setFailed] = useState(false);
  const leaving = useRef(false);

  useEffect(() => startPolling(refreshOncePainted, () => TIMING.rosterInterval).stop, []);

  // The same function each time, or every tile would be drawn again with the screen.
  const signOut = useCallback(
    async (visit) => {
      if (leaving.current) return;
      leaving.current = true;
      try {
        sayGoodbye({ ...visit, at: await signOutVisit(visit.id) });
      } catch (error) {
        ignoreApiError(error);
        leaving.current = false;
        setFailed(true);
      }
    },
    [sayGoodbye],
  );

  return { visits: dayIsOver ? NOBODY : present, signOut, failed };
}
