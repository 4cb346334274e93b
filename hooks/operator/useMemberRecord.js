import { getMember, getMemberHistory, getMemberVisits } from '../../services/api/memberCalls';
import { KEYS } from './queryKeys';
import { useLiveQuery } from './useLiveQuery';
import { useOperatorTexts } from './useOperatorTexts';
import { loadStateOf, usePagedList } from './usePagedList';

/** A member as they are now. A page never starts from the list's copy, whose balance may be old. */
export function useMemberRecord(id) {
  const t = useOperatorTexts();
  const query = useLiveQuery({
    queryKey: KEYS.member(id, 'record'),
    queryFn: ({ signal }) => getMember(id, signal),
    enabled: id !== undefined,
  });
  const state = loadStateOf(t, query);
  return query.error?.code === 'not_found'
    ? { ...state, failure: t('member.gone') }
    : { ...state, member: query.data };
}

/** The member's latest visit: null if they have none, and undefined until that is known. */
export const useLastVisit = (id) =>
  useLiveQuery({
    queryKey: KEYS.member(id, 'lastVisit'),
    queryFn: async ({ signal }) =>
      (await getMemberVisits(id, { limit: 1 }, signal)).visits[0] ?? null,
  }).data;

/** The first page is short, so that the member's fields stay within reach below it. */
const pageFrom = (cursor) => ({ cursor, limit: cursor ? 20 : 5 });

export const useHistory = (id) =>
  usePagedList({
    queryKey: KEYS.member(id, 'history'),
    listed: 'entries',
    fetchPage: (cursor, signal) => getMemberHistory(id, pageFrom(cursor), signal),
  });

export const useVisitsBeforeHistory = (id) =>
  usePagedList({
    queryKey: KEYS.member(id, 'beforeHistory'),
    listed: 'visits',
    fetchPage: (cursor, signal) =>
      getMemberVisits(id, { ...pageFrom(cursor), beforeHistory: true }, signal),
  });
