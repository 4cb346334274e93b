import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { TIMING } from '../../constants/timing';
import { selectClub } from '../../redux/slices/club';
import { selectOnline } from '../../redux/slices/connection';
import { getTodaysVisits } from '../../services/api/visitCalls';
import { ignoreApiError } from '../../services/background';
import { refreshClub } from '../../services/clubSettings';
import { wakeLockProblem } from '../../services/device/wakeLock';
import { hasPin, lockKiosk } from '../../services/kioskLock';
import { drainOutbox } from '../../services/offline/delivery';
import { KEYS } from './queryKeys';
import { useOperatorTexts } from './useOperatorTexts';
import { loadStateOf } from './usePagedList';

/** Sign-outs that wait on this tablet go first, so the counts agree with the kiosk's list. */
async function readToday() {
  await drainOutbox();
  const [today] = await Promise.all([getTodaysVisits(), refreshClub()]);
  return today;
}

export function useOperatorHome() {
  const t = useOperatorTexts();
  const navigation = useNavigation();
  const isShowing = useIsFocused();
  const club = useSelector(selectClub);
  const online = useSelector(selectOnline);

  const today = useQuery({
    queryKey: KEYS.today,
    queryFn: readToday,
    enabled: isShowing,
    refetchInterval: TIMING.rosterInterval,
  });
  const wakeLock = useQuery({ queryKey: KEYS.wakeLock, queryFn: wakeLockProblem });

  const starting = useMutation({
    async mutationFn() {
      // Another device may have chosen or changed the PIN.
      if (online) await refreshClub().catch(ignoreApiError);
      if (hasPin()) await lockKiosk();
      else navigation.navigate('ChoosePin');
    },
    onError: ignoreApiError,
  });

  return {
    club,
    isShowing,
    today: today.data,
    visits: { ...loadStateOf(t, today), rows: today.data?.visits ?? [] },
    mayDim: wakeLock.data,
    starting: starting.isPending,
    startKiosk: () => starting.mutate(),
    openMembers: () => navigation.navigate('Members'),
    openSettings: () => navigation.navigate('Settings'),
  };
}
