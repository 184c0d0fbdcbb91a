import { groupBy, minBy, uniq } from 'es-toolkit';
import { offloadToThread } from '../../core/threadPool.js';
import { markItemsSeen } from '../../observations/observedItems.js';
import { recordObservations } from '../../prices/recordObservations.js';
import { propagatePriceChanges } from '../propagateChanges.js';

const isInStock = (item) => item.inStock;

/** Sizes and colours share a product and an item key. The cheapest one in stock is the offer. */
function selectBestVariants(items) {
  const variantGroups = groupBy(items, ({ productId, itemKey }) => `${productId}/${itemKey}`);
  const getRank = (item) => (item.inStock ? item.price : Number.MAX_VALUE);
  return Object.values(variantGroups).map((variants) => minBy(variants, getRank));
}

async function recordOffers(context, { offers, observedAt }, transaction) {
  await recordObservations(
    context,
    offers.map((offer) => ({ observedAt, ...offer })),
    transaction,
  );
  const productIds = uniq(offers.map((offer) => offer.productId));
  await propagatePriceChanges(context, { productIds, isSilent: false }, transaction);
}

/**
 * Records the prices of a batch, and returns its item counts by outcome. Safe to repeat, and to
 * overlap with other batches. `feedId` is the full feed that lists the items, if any.
 */
export async function recordBatch(context, { items: allItems, observedAt }, feedId) {
  const items = allItems.filter((item) => !item.isFromPrice);
  const pricedCount = await context.db.runTransaction(async (transaction) => {
    const matchedItems = await markItemsSeen(context, { items, feedId }, transaction);
    const offers = selectBestVariants(matchedItems);
    await recordOffers(context, { offers, observedAt }, transaction);
    return matchedItems.filter(isInStock).length;
  });

  const inStockCount = items.filter(isInStock).length;
  return {
    ok: pricedCount,
    'sold-out': items.length - inStockCount,
    'no-price': allItems.length - items.length,
    unmatched: inStockCount - pricedCount,
  };
}

export const recordBatchInThread = offloadToThread(import.meta.url, recordBatch);

/** Marks stored offers, each `{ productId, itemKey, mallName, url }`, as no longer on sale. */
export function withdrawOffers(context, storedOffers, transaction) {
  const offers = storedOffers.map((offer) => ({ ...offer, price: null, inStock: false }));
  return recordOffers(context, { offers, observedAt: context.clock.now() }, transaction);
}
