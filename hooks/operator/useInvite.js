import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { postInvite } from '../../services/api/deviceCalls';
import { serverTimestamp } from '../../services/clock';
import { useClockValue } from '../useClockValue';
import { KEYS } from './queryKeys';
import { useDevices } from './useDevices';
import { useOperatorTexts } from './useOperatorTexts';
import { loadStateOf } from './usePagedList';

/**
 * A pairing code for a kiosk or for a staff phone, made anew when that choice changes. It calls
 * `onPaired(device)` when a device has joined.
 */
export function useInvite({ kiosk, onPaired }) {
  const t = useOperatorTexts();
  const query = useQuery({
    queryKey: KEYS.invite(kiosk),
    queryFn: () =>
      postInvite({ name: t(kiosk ? 'invite.doorTablet' : 'invite.staffPhone'), kiosk }),
    staleTime: Infinity,
  });
  const hasExpired = useClockValue(() => serverTimestamp() >= query.data?.expiresAt);

  const { rows } = useDevices();
  const [before, setBefore] = useState(null);
  if (!before && rows.length > 0) setBefore(rows.map(({ id }) => id));
  const joined = before && rows.find(({ id }) => !before.includes(id));
  const announce = useEffectEvent(() => onPaired(joined));
  useEffect(() => {
    if (joined?.id) announce();
  }, [joined?.id]);

  return { ...loadStateOf(t, query), invite: !hasExpired && query.data, hasExpired };
}
