import { offloadToThread } from '../../core/threadPool.js';
import { propagatePriceChanges } from '../propagateChanges.js';

const BATCH_SIZE = 200;

async function findDueProductIds({ db }, dueAt) {
  const rows = await db.select(
    `SELECT product_id FROM price_refreshes WHERE next_refresh_at <= $dueAt
     ORDER BY next_refresh_at LIMIT $limit`,
    { dueAt, limit: BATCH_SIZE },
  );
  return rows.map((row) => row.productId);
}

export function refreshBatch(context, productIds) {
  return context.db.runTransaction((transaction) =>
    propagatePriceChanges(context, { productIds }, transaction),
  );
}

const refreshBatchInThread = offloadToThread(import.meta.url, refreshBatch);

/** Refreshes the products that have changed with time alone, such as by an offer going stale. */
export async function refreshDueProducts(context, abortSignal) {
  // A refresh always schedules the next one after the current time, so the loop ends.
  const dueAt = context.clock.now();
  while (!abortSignal?.aborted) {
    const productIds = await findDueProductIds(context, dueAt);
    if (productIds.length === 0) return;
    await refreshBatchInThread(context, productIds);
  }
}
