import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { failureText } from '../../utils/operatorText';
import { useOperatorTexts } from './useOperatorTexts';

/** What a list needs to know of its query to draw the loading and failed states. */
export const loadStateOf = (t, { isPending, error, refetch }) => ({
  loading: isPending,
  failure: error && failureText(t, error),
  retry: () => refetch(),
});

/** A list that the server gives in pages. `listed` names the field of a page that holds its rows. */
export function usePagedList({ queryKey, listed, fetchPage }) {
  const t = useOperatorTexts();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  return {
    ...loadStateOf(t, query),
    rows: query.data?.pages.flatMap((page) => page[listed]) ?? [],
    fetching: query.isFetching,
    outdated: query.isPlaceholderData,
    more: query.hasNextPage ? () => query.fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}
