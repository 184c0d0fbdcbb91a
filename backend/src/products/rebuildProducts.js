import { compact, difference, groupBy, uniq, uniqBy } from 'es-toolkit';
import { updateRows } from '../core/bulkWrites.js';
import { redirectProduct } from './corrections.js';
import { buildSignature } from './identity/signature.js';
import { linkDeals } from './matchDeals.js';
import { createKey, deriveKeyFields, recordEvidence } from './matching/keys.js';
import { createDealListing, isMatchable } from './matching/listings.js';

const MAX_SIBLING_COUNT = 16;

function createPinnedListing({ id, normalizedKey, name, signature, productId }) {
  return {
    keyId: id,
    normalizedKey,
    name,
    signature: { ...buildSignature({ name }), qualifiers: signature.qualifiers },
    price: null,
    itemKey: null,
    isPinned: true,
    previousProductId: productId,
  };
}

/** Brings the signatures of the products' pinned keys up to date, and returns them as listings. */
async function refreshPinnedKeys({ db }, productIds, transaction) {
  const where = { productId: productIds, isPinned: true };
  const keys = await db.ProductKey.findAll({ where, raw: true, transaction });
  const listings = keys.map(createPinnedListing);
  const rows = listings.map(({ keyId, signature }) => ({
    id: keyId,
    ...deriveKeyFields(signature),
  }));
  await updateRows(db.ProductKey, rows, transaction);
  return listings;
}

function createReplayListings(changes, pinnedListings) {
  const pinnedKeyIds = new Set(pinnedListings.map(({ keyId }) => keyId));
  return changes
    .filter(({ deal }) => isMatchable(deal))
    .map(({ deal, previous }) => ({
      ...createDealListing(deal),
      previousProductId: deal.productId,
      // New parsing rules can change a deal's key. The new key inherits the pin.
      isPinned: pinnedKeyIds.has(createDealListing(previous).keyId),
    }));
}

function toKey(listing) {
  const key = createKey(listing);
  recordEvidence(key, listing);
  return key;
}

/** Orders the listings product by product, so that none meets a half-rebuilt product. */
function groupSiblings(listings) {
  const groups = Object.values(groupBy(listings, (listing) => listing.previousProductId));
  return groups.flatMap((group) => {
    const keys = uniqBy(group, ({ keyId }) => keyId)
      .slice(0, MAX_SIBLING_COUNT)
      .map(toKey);
    return group.map((listing) => ({
      ...listing,
      siblings: keys.filter(({ id }) => id !== listing.keyId),
    }));
  });
}

async function findEmptyProductIds({ db }, productIds, transaction) {
  const where = { productId: productIds };
  const keys = await db.ProductKey.findAll({ attributes: ['productId'], where, transaction });
  return difference(
    productIds,
    keys.map((key) => key.productId),
  );
}

/** Redirects a product that lost all its deals to the one that took the earliest of them. */
async function followDeals(context, { sourceId, deals }, transaction) {
  const [successor] = await context.db.select(
    `SELECT product_id FROM deals WHERE id = ANY($dealIds::uuid[]) AND product_id IS NOT NULL
     ORDER BY posted_at LIMIT 1`,
    { dealIds: deals.filter((deal) => deal.productId === sourceId).map((deal) => deal.id) },
    transaction,
  );
  if (!successor) return null;
  return redirectProduct(context, { sourceId, targetId: successor.productId }, transaction);
}

/**
 * Matches the products' deals as if they were new. `changes` must hold every one of those deals,
 * oldest first. A product's id stays with its pinned keys, or else with the first deal that
 * fits no other product. The caller must hold the catalog lock.
 *
 * @returns {Promise<{affectedIds: string[], redirects: {sourceId: string, targetId: string}[]}>}
 */
export async function rebuildProducts(context, { productIds, changes }, transaction) {
  const unlockedChanges = changes.filter(({ deal }) => !deal.isProductLocked);
  const deals = unlockedChanges.map(({ deal }) => deal);
  // A product without deals keeps its keys, since nothing would recreate them.
  const rebuiltIds = uniq(deals.map((deal) => deal.productId));
  const where = { productId: rebuiltIds, isPinned: false };
  await context.db.ProductKey.destroy({ where, transaction });

  const pinnedListings = await refreshPinnedKeys(context, productIds, transaction);
  const replayListings = groupSiblings(createReplayListings(unlockedChanges, pinnedListings));
  const listings = [...pinnedListings, ...replayListings];
  const affectedIds = await linkDeals(context, { deals, listings }, transaction);

  const redirects = [];
  for (const sourceId of await findEmptyProductIds(context, rebuiltIds, transaction)) {
    redirects.push(await followDeals(context, { sourceId, deals }, transaction));
  }
  return { affectedIds, redirects: compact(redirects) };
}
