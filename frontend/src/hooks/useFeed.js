import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { fetchDeals, fetchMalls, fetchNewDealCount, fetchSources } from '../services/dealsApi';
import { cacheNewestDeals } from '../services/feedCache';
import { useFeedCacheStore } from '../stores/feedCacheStore';
import { filterDeals, hasActiveFilters } from '../utils/feedFilters';
import { cursorPaging } from '../utils/paging';

const POLL_INTERVAL_MS = 30_000;
/** A refetch requests every loaded page in turn, which is too costly for a long list. */
const MAX_REFETCHED_PAGES = 5;

export const feedKeys = {
  lists: ['feed', 'list'],
  list: (filters) => [...feedKeys.lists, filters],
  newCount: (filters, snapshot) => ['feed', 'newCount', filters, snapshot],
  malls: ['feed', 'malls'],
  sources: ['feed', 'sources'],
};

const getSnapshot = (data) => data?.pages[0].snapshot;

/** Keeping the snapshot updates the loaded cards in place, and leaves new deals out. */
function buildFeedOptions(filters, { keepsSnapshot }) {
  // A refetch would reorder the popular list under the user's finger.
  const canRefetch = ({ state }) =>
    !state.data || (!filters.isPopular && state.data.pages.length <= MAX_REFETCHED_PAGES);

  async function fetchPage({ client, queryKey, pageParam: cursor, signal }) {
    const snapshot = keepsSnapshot ? getSnapshot(client.getQueryData(queryKey)) : undefined;
    const page = await fetchDeals(filters, { cursor, snapshot, signal });
    if (!cursor && !hasActiveFilters(filters)) cacheNewestDeals(page).catch(noop);
    return page;
  }

  return {
    ...cursorPaging,
    queryKey: feedKeys.list(filters),
    queryFn: fetchPage,
    gcTime: 0,
    refetchOnWindowFocus: canRefetch,
    refetchOnReconnect: canRefetch,
  };
}

/**
 * Loads the deals that match `filters`. `refresh` restarts the list from the newest deal.
 * `cachedDeals` is set when the first page failed, and holds the matching offline deals.
 */
export function useFeed(filters) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery(buildFeedOptions(filters, { keepsSnapshot: true }));

  const storedDeals = useFeedCacheStore((state) => state.deals);
  const isUnavailable = !query.data && query.errorUpdateCount > 0;
  const cachedDeals = isUnavailable ? filterDeals(storedDeals, filters) : undefined;

  async function refresh() {
    const options = buildFeedOptions(filters, { keepsSnapshot: false });
    queryClient.invalidateQueries({ queryKey: feedKeys.sources });
    await queryClient.cancelQueries({ queryKey: options.queryKey, exact: true });
    // A failure reaches the screen through `query`.
    await queryClient.infiniteQuery({ ...options, pages: 1, staleTime: 0 }).catch(noop);
  }

  return { filters, query, cachedDeals, refresh };
}

/** Counts the deals that a refresh would add to `feed`, while its screen is in front. */
export function useNewDealCount({ filters, query }) {
  const snapshot = getSnapshot(query.data);
  const { data: count = 0 } = useQuery({
    queryKey: feedKeys.newCount(filters, snapshot),
    queryFn: () => fetchNewDealCount(filters, snapshot),
    enabled: useIsFocused() && snapshot !== undefined && !filters.isPopular,
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
  });
  return count;
}

export function useMalls() {
  return useQuery({ queryKey: feedKeys.malls, queryFn: fetchMalls });
}

export function useSources() {
  const { data: sources = [] } = useQuery({
    queryKey: feedKeys.sources,
    queryFn: fetchSources,
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return sources;
}
