import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { TIMING } from '../../constants/timing';

/** A query that stays current for as long as its screen is the one showing. */
export function useLiveQuery({ enabled = true, ...options }) {
  const isShowing = useIsFocused();
  return useQuery({
    ...options,
    enabled: enabled && isShowing,
    refetchInterval: TIMING.deskInterval,
  });
}
