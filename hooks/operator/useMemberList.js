import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { LIMITS } from '../../domain/limits.js';
import { cleanName } from '../../domain/names.js';
import { selectClub } from '../../redux/slices/club';
import { getMembers } from '../../services/api/memberCalls';
import { KEYS } from './queryKeys';
import { useClubToday } from './useClubToday';
import { usePagedList } from './usePagedList';

const TYPING_PAUSE_MS = 200;

export function useMemberList() {
  const navigation = useNavigation();
  const { region } = useSelector(selectClub);
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState();

  useEffect(() => {
    const text = [...cleanName(typed)].slice(0, 2 * LIMITS.nameLength).join('');
    const timer = setTimeout(setSearch, TYPING_PAUSE_MS, text);
    return () => clearTimeout(timer);
  }, [typed]);

  const members = usePagedList({
    queryKey: KEYS.list(search, filter),
    listed: 'members',
    fetchPage: (cursor, signal) => getMembers({ search, filter, cursor }, signal),
  });

  return {
    members,
    region,
    today: useClubToday(),
    typed,
    setTyped,
    filter,
    setFilter,
    // A list with a new key starts at its top.
    listKey: `${filter} ${search}`,
    isWholeClub: search === '' && !filter && !members.outdated,
    openMember: (id) => navigation.navigate('Member', { id }),
  };
}
