import { compact } from 'es-toolkit';
import { parseTitle } from '../titles/parseTitle.js';
import { createListing, isMatchable } from './matching/listings.js';
import { matchListings } from './matching/matchListings.js';
import { addMissingPictures } from './pictures.js';

function createItemListing({ name, itemKey, mallName, price, isUsed, category }) {
  const parsed = parseTitle({ title: name, boardMall: mallName });
  if (!isMatchable(parsed)) return null;
  const listing = createListing({
    ...parsed,
    itemKey,
    price,
    isUsed: isUsed || parsed.isUsed,
    category: category ?? parsed.category,
  });
  // Observations are stored by product id, so the key must stay with that product.
  return { ...listing, isPinned: true };
}

/**
 * Finds or creates the product of each mall item. The caller must hold the catalog lock.
 *
 * @returns {Promise<(string | null)[]>} A product id per item, or null where it is not one product.
 */
export async function matchMallItems(context, items, transaction) {
  const listings = items.map(createItemListing);
  const matchedIds = await matchListings(context, compact(listings), transaction);
  const links = new Map(compact(listings).map((listing, index) => [listing, matchedIds[index]]));
  const productIds = listings.map((listing) => links.get(listing) ?? null);

  const pictures = items
    .map(({ imageUrl }, index) => ({ productId: productIds[index], imageUrl }))
    .filter(({ productId, imageUrl }) => productId && imageUrl);
  await addMissingPictures(context, pictures, transaction);
  return productIds;
}
