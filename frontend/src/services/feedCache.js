import { uniqBy } from 'es-toolkit';
import { useFeedCacheStore } from '../stores/feedCacheStore';
import { fetchDeals } from './dealsApi';

const CACHED_DEAL_COUNT = 100;

function saveDeals(deals) {
  useFeedCacheStore.setState({
    deals: uniqBy(deals, (deal) => deal.id).slice(0, CACHED_DEAL_COUNT),
  });
}

/** Saves the newest 100 deals for offline use: `firstPage` and the deals that follow it. */
export async function cacheNewestDeals({ items, nextCursor }) {
  if (!nextCursor) {
    saveDeals(items);
    return;
  }
  // Earlier deals stay until their replacements arrive, in case the connection drops first.
  saveDeals([...items, ...useFeedCacheStore.getState().deals]);
  const nextPage = await fetchDeals(
    {},
    { cursor: nextCursor, limit: CACHED_DEAL_COUNT - items.length },
  );
  saveDeals([...items, ...nextPage.items]);
}
