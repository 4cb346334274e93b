import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { selectClub } from '../../redux/slices/club';
import { getMember, getMemberVisits } from '../../services/api/memberCalls';
import { KEYS } from './queryKeys';
import { useOperatorTexts } from './useOperatorTexts';
import { loadStateOf, usePagedList } from './usePagedList';

/** A member as they are now. A form never starts from the list's copy, whose balance may be old. */
export function useMemberRecord(id) {
  const t = useOperatorTexts();
  const query = useQuery({
    queryKey: KEYS.member(id),
    queryFn: ({ signal }) => getMember(id, signal),
    enabled: id !== undefined,
    gcTime: 0,
  });
  return {
    ...loadStateOf(t, query),
    ...(query.error?.code === 'not_found' && { failure: t('member.gone') }),
    member: query.data,
  };
}

export function useVisitHistory(id) {
  const { timeZone } = useSelector(selectClub);
  const visits = usePagedList({
    queryKey: KEYS.history(id),
    listed: 'visits',
    fetchPage: (cursor, signal) => getMemberVisits(id, { cursor, limit: 10 }, signal),
  });
  return { visits, timeZone };
}
