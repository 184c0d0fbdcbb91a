import { offloadToThread } from '../../core/threadPool.js';
import { detachMissingItems } from '../../observations/observedItems.js';
import { withdrawOffers } from './recordBatch.js';

const BATCH_SIZE = 200;

export function withdrawBatch(context, criteria) {
  return context.db.runTransaction(async (transaction) => {
    const rows = await detachMissingItems(context, { ...criteria, limit: BATCH_SIZE }, transaction);
    const offers = rows.filter((row) => row.productId !== null);
    await withdrawOffers(context, offers, transaction);
    return { hasMore: rows.length === BATCH_SIZE, offerCount: offers.length };
  });
}

const withdrawBatchInThread = offloadToThread(import.meta.url, withdrawBatch);

/**
 * Withdraws the offers that the feed `feedId` has not listed `since` a time, except those of
 * `keptItemKeys`. Returns their number.
 */
export async function withdrawMissingItems(context, { feedId, since, keptItemKeys }) {
  let offerCount = 0;
  let batch;
  do {
    batch = await withdrawBatchInThread(context, { feedId, since, keptItemKeys });
    offerCount += batch.offerCount;
  } while (batch.hasMore);
  return offerCount;
}
