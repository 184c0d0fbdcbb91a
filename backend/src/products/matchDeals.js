import { compact, sortBy, uniq } from 'es-toolkit';
import { updateRows } from '../core/bulkWrites.js';
import { buildIndexedLookup } from '../core/indexedLookup.js';
import { createDealListing, isMatchable } from './matching/listings.js';
import { matchListings } from './matching/matchListings.js';
import { copyDealPictures } from './pictures.js';

const MATCH_INPUT_FIELDS = ['normalizedKey', 'price', 'isUsed', 'mallItemKey', 'imageUrl'];

/** Whether `deal` is new, or differs from its `previous` version in a way that matching uses. */
export function needsMatching({ deal, previous }) {
  if (!previous || isMatchable(deal) !== isMatchable(previous)) return true;
  return MATCH_INPUT_FIELDS.some((field) => deal[field] !== previous[field]);
}

/** Deletes the keys that only these deals use, so that a deal never confirms its own old title. */
export async function deletePendingKeys({ db }, dealIds, transaction) {
  await db.execute(
    `DELETE FROM product_keys
     WHERE ${buildIndexedLookup('pending_deal_id', '$dealIds::uuid[]')}`,
    { dealIds },
    transaction,
  );
}

/**
 * Matches `listings`, and stores the product of each deal's listing, or null where it has none.
 * Returns the ids of the products that the deals had or now have.
 */
export async function linkDeals(context, { deals, listings }, transaction) {
  const productIds = await matchListings(context, listings, transaction);

  const links = new Map(listings.map(({ dealId }, index) => [dealId, productIds[index]]));
  const getProductId = (deal) => links.get(deal.id) ?? null;
  const changedRows = deals
    .filter((deal) => getProductId(deal) !== deal.productId)
    .map((deal) => ({ id: deal.id, productId: getProductId(deal) }));
  await updateRows(context.db.Deal, changedRows, transaction);
  await copyDealPictures(context, uniq(compact(productIds)), transaction);

  return uniq(compact([...deals.map((deal) => deal.productId), ...productIds]));
}

/**
 * Links new and changed deals to products, and unlinks those that no longer name one. Deals that
 * a moderator linked are skipped. The caller must hold the catalog lock.
 *
 * @returns {Promise<string[]>} The ids of the products that the deals had or now have.
 */
export async function matchDeals(context, deals, transaction) {
  const unlockedDeals = deals.filter((deal) => !deal.isProductLocked);
  if (unlockedDeals.length === 0) return [];
  const dealIds = unlockedDeals.map((deal) => deal.id);
  await deletePendingKeys(context, dealIds, transaction);

  const listings = sortBy(unlockedDeals.filter(isMatchable), ['postedAt']).map(createDealListing);
  return linkDeals(context, { deals: unlockedDeals, listings }, transaction);
}
