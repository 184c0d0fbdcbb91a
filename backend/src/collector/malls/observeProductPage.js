import { findItemOffers, findItemReferences } from '../../observations/observedItems.js';
import { selectOption } from '../../observations/selectOption.js';
import { addShopListings } from '../../observations/targets.js';
import { fetchMallPage } from './fetchMallPage.js';
import { withdrawOffers } from './recordBatch.js';
import { storeItems } from './storeItems.js';

const REMOVED_STATUSES = [404, 410];
// 옥션 redirects a removed item here.
const REMOVED_ITEM_PATH = /NoItem/i;
const MAX_REFERENCE_COUNT = 20;

function isRemovedItemPage({ status, url }) {
  return REMOVED_STATUSES.includes(status) || REMOVED_ITEM_PATH.test(new URL(url).pathname);
}

function withdrawItem(context, itemKey) {
  return context.db.runTransaction(async (transaction) => {
    const offers = await findItemOffers(context, itemKey, transaction);
    await withdrawOffers(context, offers, transaction);
  });
}

/** Returns one item for each of our products that is an option of `item`, under our name for it. */
async function expandOptions(context, item) {
  const references = await findItemReferences(context, {
    itemKey: item.itemKey,
    limit: MAX_REFERENCE_COUNT,
  });
  return references.flatMap((reference) => {
    const option = selectOption(item, reference);
    return option ? [{ ...item, ...option, name: reference.name, isFromPrice: false }] : [];
  });
}

/**
 * The item is matched by the name on its page, never by the deal that links to it, since that
 * link may be a wrong pick from the post.
 */
export async function observeProductPage(context, { url, itemKey, mallName }) {
  const page = await fetchMallPage(context, url);
  // A redirect may have led to another item.
  const pageItem = page.items.find((item) => item.itemKey === itemKey);
  if (pageItem ? !pageItem.inStock : isRemovedItemPage(page)) {
    await withdrawItem(context, itemKey);
    return { counts: { 'sold-out': 1 } };
  }
  if (!pageItem) return { counts: { 'no-price': 1 } };

  await addShopListings(context, page.listingUrls);
  const item = { ...pageItem, url, mallName };
  const hasPricedOptions = item.isFromPrice && item.options.length > 0;
  const items = hasPricedOptions ? await expandOptions(context, item) : [item];
  return { counts: items.length > 0 ? await storeItems(context, items) : { unmatched: 1 } };
}
