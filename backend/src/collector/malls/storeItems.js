import { chunk, compact, groupBy, minBy, pick, uniq } from 'es-toolkit';
import { upsertRows } from '../../core/bulkWrites.js';
import { lockCatalog } from '../../core/locks.js';
import { findUnknownItems, markItemsSeen } from '../../observations/observedItems.js';
import { recordObservations } from '../../prices/recordObservations.js';
import { matchMallItems } from '../../products/matchMallItems.js';
import { propagateDealChanges, propagatePriceChanges } from '../propagateChanges.js';

// Polls wait for the catalog lock while a batch is matched, so batches stay small.
const MATCH_BATCH_SIZE = 50;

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

async function matchUnknownItems(context, items) {
  const unknownItems = await findUnknownItems(context, items);
  for (const batch of chunk(unknownItems, MATCH_BATCH_SIZE)) {
    await context.db.runTransaction((transaction) => matchItems(context, batch, transaction));
  }
}

/** Sizes and colours share a product and an item key. The cheapest one in stock is the offer. */
function selectBestVariants(items) {
  const variantGroups = groupBy(items, ({ productId, itemKey }) => `${productId}/${itemKey}`);
  const getRank = (item) => (item.inStock ? item.price : Number.MAX_VALUE);
  return Object.values(variantGroups).map((variants) => minBy(variants, getRank));
}

async function recordOffers(context, offers, transaction) {
  const observedAt = context.clock.now();
  await recordObservations(
    context,
    offers.map((offer) => ({ ...offer, observedAt })),
    transaction,
  );
  const productIds = uniq(offers.map((offer) => offer.productId));
  await propagatePriceChanges(context, { productIds, isSilent: false }, transaction);
}

/**
 * Records a batch of mall items, each with its `mallName`, and returns their counts by outcome.
 * Only new and renamed items go through matching, and a sold-out item creates no product.
 * Safe to repeat. `feedId` is the full feed that lists the items, if any.
 */
export async function storeItems(context, allItems, feedId) {
  const items = allItems.filter((item) => !item.isFromPrice);
  const availableItems = items.filter((item) => item.inStock);
  await matchUnknownItems(context, availableItems);

  const pricedCount = await context.db.runTransaction(async (transaction) => {
    const matchedItems = await markItemsSeen(context, { items, feedId }, transaction);
    await recordOffers(context, selectBestVariants(matchedItems), transaction);
    return matchedItems.filter((item) => item.inStock).length;
  });

  return {
    ok: pricedCount,
    'sold-out': items.length - availableItems.length,
    'no-price': allItems.length - items.length,
    unmatched: availableItems.length - pricedCount,
  };
}

/** Marks stored offers, each `{ productId, itemKey, mallName, url }`, as no longer on sale. */
export function withdrawOffers(context, offers, transaction) {
  const soldOutOffers = offers.map((offer) => ({ ...offer, price: null, inStock: false }));
  return recordOffers(context, soldOutOffers, transaction);
}
