import { addShopListings } from '../../observations/targets.js';
import { fetchMallPage } from './fetchMallPage.js';
import { storeItems } from './storeItems.js';

const MAX_ITEM_COUNT = 1000;

/** An item that leaves a listing may still be on sale, so a listing withdraws nothing. */
export async function observeListing(context, { url, mallName }) {
  const page = await fetchMallPage(context, url);
  if (page.items.length === 0) {
    return { counts: { 'no-price': 1 }, error: `found no items, status=${page.status}` };
  }

  await addShopListings(context, page.listingUrls);
  const items = page.items.slice(0, MAX_ITEM_COUNT).map((item) => ({ ...item, mallName }));
  return { counts: await storeItems(context, items) };
}
