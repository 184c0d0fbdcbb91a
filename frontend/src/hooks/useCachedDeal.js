import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useFeedCacheStore } from '../stores/feedCacheStore';
import { getItems } from '../utils/paging';
import { feedKeys } from './useFeed';

/** Returns the card of `dealId` from a loaded feed or the offline cache, or undefined. */
export function useCachedDeal(dealId) {
  const queryClient = useQueryClient();
  const offlineDeals = useFeedCacheStore((state) => state.deals);

  return useMemo(() => {
    const feeds = queryClient.getQueriesData({ queryKey: feedKeys.lists });
    const loadedDeals = feeds.flatMap(([, data]) => getItems(data));
    return [...loadedDeals, ...offlineDeals].find((deal) => deal.id === dealId);
  }, [queryClient, offlineDeals, dealId]);
}
