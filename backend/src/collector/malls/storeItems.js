import { matchUnknownItems } from './matchUnknownItems.js';
import { recordBatch } from './recordBatch.js';

/**
 * Returns mall items, each with its `mallName`, as a batch for `recordBatch`. Only new and renamed
 * items go through matching, and a sold-out item creates no product.
 */
export async function prepareBatch(context, items) {
  const pricedItems = items.filter((item) => item.inStock && !item.isFromPrice);
  await matchUnknownItems(context, pricedItems);
  return { items, observedAt: context.clock.now() };
}

/** Stores the items of one page, and returns their counts by outcome. */
export async function storeItems(context, items) {
  return recordBatch(context, await prepareBatch(context, items));
}
