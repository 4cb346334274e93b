import { useSelector } from 'react-redux';
import { selectIsOwner } from '../../redux/slices/connection';
import { getDevices } from '../../services/api/deviceCalls';
import { serverNow } from '../../services/clock';
import { KEYS } from './queryKeys';
import { useLiveQuery } from './useLiveQuery';
import { useOperatorTexts } from './useOperatorTexts';
import { loadStateOf } from './usePagedList';

/** Silence is counted up to the reply, so that this device's own outage is not blamed on the others. */
async function readDevices({ signal }) {
  const devices = await getDevices(signal);
  return devices.map((device) => ({
    ...device,
    silentMinutes:
      device.lastSeenAt && Math.floor((serverNow() - Date.parse(device.lastSeenAt)) / 60_000),
  }));
}

/** The club's devices as a list's `rows`, kept current. Only the owner may ask. */
export function useDevices() {
  const t = useOperatorTexts();
  const isOwner = useSelector(selectIsOwner);
  const query = useLiveQuery({ queryKey: KEYS.devices, queryFn: readDevices, enabled: isOwner });
  return { ...loadStateOf(t, query), rows: (isOwner && query.data) || [] };
}
