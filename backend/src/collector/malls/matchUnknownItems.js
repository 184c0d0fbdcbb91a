import { chunk, compact, limitAsync, pick, uniq } from 'es-toolkit';
import { upsertRows } from '../../core/bulkWrites.js';
import { lockCatalog } from '../../core/locks.js';
import { offloadToThread } from '../../core/threadPool.js';
import { findUnknownItems } from '../../observations/observedItems.js';
import { matchMallItems } from '../../products/matchMallItems.js';
import { propagateDealChanges } from '../propagateChanges.js';

// A poll waits for every batch that is ahead of it at the catalog lock, so batches are small and a
// process queues one at a time.
const BATCH_SIZE = 50;
const CONCURRENCY = 1;

async function matchItems(context, items, transaction) {
  await lockCatalog(context, transaction);
  const productIds = await matchMallItems(context, items, transaction);
  const rows = items.map((item, index) => ({
    ...pick(item, ['itemKey', 'name', 'isUsed']),
    productId: productIds[index],
    seenAt: context.clock.now(),
  }));
  await upsertRows(context.db.ObservedItem, rows, transaction);

  // A deal that had no product may have joined one of these.
  await propagateDealChanges(
    context,
    { productIds: uniq(compact(productIds)), isSilent: true },
    transaction,
  );
}

export function matchBatch(context, items) {
  return context.db.runTransaction((transaction) => matchItems(context, items, transaction));
}

const matchBatchInThread = limitAsync(offloadToThread(import.meta.url, matchBatch), CONCURRENCY);

/** Links the new and renamed ones of `items` to products. */
export async function matchUnknownItems(context, items) {
  const unknownItems = await findUnknownItems(context, items);
  for (const batch of chunk(unknownItems, BATCH_SIZE)) await matchBatchInThread(context, batch);
}
