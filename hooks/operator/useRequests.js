import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { TIMING } from '../../constants/timing';
import { getRequests } from '../../services/api/requestCalls';
import { outcomeHaptic } from '../../services/device/feedback';
import { showCountInTitle } from '../../services/device/titleCount';
import { KEYS } from './queryKeys';

const NONE = [];

const REQUESTS = { queryKey: KEYS.requests, queryFn: ({ signal }) => getRequests(signal) };

/** The open requests, which `useRequestAlerts` keeps current. */
export const useRequests = () => useQuery(REQUESTS).data ?? NONE;

/**
 * Watches for requests on every operator's screen, also in a hidden tab. It counts them in the
 * tab's title, and gives a haptic for each new one.
 */
export function useRequestAlerts(enabled) {
  const { data: requests = NONE } = useQuery({
    ...REQUESTS,
    enabled,
    refetchInterval: TIMING.deskInterval,
    refetchIntervalInBackground: true,
  });
  const known = useRef(new Set());

  useEffect(() => showCountInTitle(requests.length), [requests.length]);
  useEffect(() => {
    // A renewal keeps its id when the member comes back, so its time is part of what is new.
    const keys = requests.map(({ id, at }) => `${id} ${at}`);
    if (keys.some((key) => !known.current.has(key))) outcomeHaptic('warning');
    known.current = new Set(keys);
  }, [requests]);
}
