import { memo, Suspense, use } from 'react';
import { TIMING } from '../../constants/timing';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { Greeting } from './Greeting';

const ANY_DAY = '2000-01-03';
const NOBODY = {
  attemptId: 'none',
  firstName: '',
  visitsLeft: 1,
  expiresOn: ANY_DAY,
  localDate: ANY_DAY,
  weekDates: [ANY_DAY],
  weekCount: 1,
  weeklyGoal: 1,
  goalReached: true,
};

const NEVER = new Promise(() => {});
const Unfinished = () => use(NEVER);

/**
 * Runs the greeting's code once soon after a start, so that the first member does not wait for its modules,
 * styles and date formats. React discards a tree that suspends, so nothing is shown and no effect runs.
 */
export const GreetingRehearsal = memo(function GreetingRehearsal() {
  if (!useDelayedFlag(true, TIMING.preloadDelay)) return null;
  return (
    <Suspense fallback={null}>
      <Greeting flow={{ member: NOBODY }} />
      <Unfinished />
    </Suspense>
  );
});
