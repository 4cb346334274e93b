import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { TIMING } from '../../constants/timing';
import { failureText } from '../../utils/operatorText';
import { useOperatorTexts } from './useOperatorTexts';

/** What a list needs to know of its query to draw the loading and failed states. */
export const loadStateOf = (t, { isPending, error, refetch }) => ({
  loading: isPending,
  failure: error && failureText(t, error),
  retry: () => refetch(),
});

/** A list that comes in pages, and stays current. `listed` names the field that holds a page's rows. */
export function usePagedList({ queryKey, listed, fetchPage }) {
  const t = useOperatorTexts();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    // A refresh fetches every loaded page again, so a long list is refreshed less often.
    refetchInterval: ({ state }) => TIMING.deskInterval * (state.data?.pages.length ?? 1),
  });
  return {
    ...loadStateOf(t, query),
    rows: query.data?.pages.flatMap((page) => page[listed]) ?? [],
    fetching: query.isFetchingNextPage,
    outdated: query.isPlaceholderData,
    more: query.hasNextPage
      ? () => query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage })
      : undefined,
  };
}
