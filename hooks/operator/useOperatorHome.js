import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { shiftDate } from '../../domain/calendar.js';
import { selectClub } from '../../redux/slices/club';
import { selectIsOwner, selectOnline } from '../../redux/slices/connection';
import { getClubDay } from '../../services/api/visitCalls';
import { ignoreApiError } from '../../services/background';
import { refreshClub } from '../../services/clubSettings';
import { wakeLockProblem } from '../../services/device/wakeLock';
import { hasPin, lockKiosk } from '../../services/kioskLock';
import { drainOutbox } from '../../services/offline/delivery';
import { showFailure } from '../../services/toasts';
import { KEYS } from './queryKeys';
import { useClubToday } from './useClubToday';
import { useLiveQuery } from './useLiveQuery';
import { useOperatorTexts } from './useOperatorTexts';
import { loadStateOf } from './usePagedList';

/** Sign-outs that wait on this tablet go first, so the counts agree with the kiosk's list. */
async function readToday() {
  await drainOutbox();
  const [today] = await Promise.all([getClubDay(), refreshClub()]);
  return today;
}

const rowsOf = ({ visits = [], takenBack = [] } = {}) => [
  ...visits,
  ...takenBack.map((visit) => ({ ...visit, isTakenBack: true })),
];

export function useOperatorHome() {
  const t = useOperatorTexts();
  const navigation = useNavigation();
  const isShowing = useIsFocused();
  const club = useSelector(selectClub);
  const isOwner = useSelector(selectIsOwner);
  const online = useSelector(selectOnline);

  // Undefined stands for today, so that a screen left open follows midnight.
  const [earlierDate, setEarlierDate] = useState();
  const clubToday = useClubToday();

  const today = useLiveQuery({ queryKey: KEYS.day(), queryFn: readToday });
  const earlier = useLiveQuery({
    queryKey: KEYS.day(earlierDate ?? 'none'),
    queryFn: ({ signal }) => getClubDay(earlierDate, signal),
    enabled: earlierDate !== undefined,
  });
  const shown = earlierDate ? earlier : today;

  function stepDay(days) {
    const date = shiftDate(earlierDate ?? clubToday, days);
    setEarlierDate(date < clubToday ? date : undefined);
  }

  const wakeLock = useQuery({ queryKey: KEYS.wakeLock, queryFn: wakeLockProblem });

  const starting = useMutation({
    async mutationFn() {
      // Another device may have chosen or changed the PIN.
      if (online) await refreshClub().catch(ignoreApiError);
      if (hasPin()) await lockKiosk();
      else if (isOwner) navigation.navigate('ChoosePin');
      else showFailure(t('pin.ownerMustChoose'));
    },
    onError: ignoreApiError,
  });

  return {
    club,
    isShowing,
    today: today.data,
    day: { ...shown.data, earlierDate, onStep: stepDay },
    visits: { ...loadStateOf(t, shown), rows: rowsOf(shown.data) },
    mayDim: wakeLock.data,
    starting: starting.isPending,
    startKiosk: () => starting.mutate(),
    openMembers: () => navigation.navigate('Members'),
    openSettings: () => navigation.navigate('Settings'),
  };
}
