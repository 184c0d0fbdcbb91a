import { compact, groupBy, isEqual, partition, uniq, uniqBy } from 'es-toolkit';
import { updateRows, upsertRows } from '../../core/bulkWrites.js';
import { buildIndexedLookup } from '../../core/indexedLookup.js';
import { describeProduct } from '../describeProduct.js';
import { findConflict } from '../identity/conflicts.js';
import { lockProducts } from '../lockProducts.js';
import { assignProducts } from './assignProducts.js';
import { indexListings } from './candidateIndex.js';

const indexById = (keys) => new Map(keys.map((key) => [key.id, key]));

/** Returns the products that the listings might join. Most candidates are ruled out cheaply. */
function listReachableProductIds(listings, keys) {
  const keysById = indexById(keys);
  const productIds = listings.flatMap(({ keyId, signature, candidateIds, previousProductId }) => {
    // A key keeps the signature of its first listing.
    if (!keysById.has(keyId)) keysById.set(keyId, { signature });
    const candidates = candidateIds
      .map((id) => keysById.get(id))
      .filter(
        (key) => key?.productId && !findConflict(keysById.get(keyId).signature, key.signature),
      );
    return [previousProductId, ...candidates.map((key) => key.productId)];
  });
  return uniq(compact(productIds));
}

function findKeys({ db }, keyIds, transaction) {
  return db.select(
    `SELECT * FROM product_keys WHERE ${buildIndexedLookup('id', '$keyIds::bigint[]')}`,
    { keyIds: uniq(keyIds) },
    transaction,
  );
}

async function loadCatalog(context, { listings, ownKeys }, transaction) {
  const candidateIds = listings.flatMap((listing) => listing.candidateIds);
  const candidates = [...ownKeys, ...(await findKeys(context, candidateIds, transaction))];
  const exemplars = await context.db.select(
    `SELECT * FROM product_keys
     WHERE ${buildIndexedLookup('product_id', '$productIds::uuid[]')} AND is_exemplar`,
    { productIds: listReachableProductIds(listings, candidates) },
    transaction,
  );
  const keys = uniqBy([...exemplars, ...candidates], (key) => key.id);
  return {
    keys: indexById(keys),
    exemplars: new Map(Object.entries(groupBy(exemplars, (key) => key.productId))),
    newProducts: new Map(),
    extendedProductIds: new Set(),
    resolvedDeals: new Map(),
  };
}

async function saveProducts({ db }, { exemplars, newProducts, extendedProductIds }, transaction) {
  const rows = [...extendedProductIds].map((id) => ({ id, ...describeProduct(exemplars.get(id)) }));
  const [newRows, renamedRows] = partition(rows, ({ id }) => newProducts.has(id));
  const addCategory = (row) => ({ ...row, category: newProducts.get(row.id) });
  await upsertRows(db.Product, newRows.map(addCategory), transaction);
  await updateRows(db.Product, renamedRows, transaction);
}

/**
 * Returns a product id or null for each listing. Stores their keys, creates products, and links
 * earlier deals that were waiting for a second listing. The number of queries is constant.
 */
export async function matchListings(context, listings, transaction) {
  if (listings.length === 0) return [];
  const { db } = context;
  const ownKeys = await findKeys(
    context,
    listings.map(({ keyId }) => keyId),
    transaction,
  );
  const indexedListings = await indexListings(
    context,
    { listings, storedKeys: indexById(ownKeys) },
    transaction,
  );
  const catalog = await loadCatalog(context, { listings: indexedListings, ownKeys }, transaction);
  const storedKeys = new Map([...catalog.keys].map(([id, key]) => [id, { ...key }]));

  const productIds = assignProducts(catalog, indexedListings);

  const changedKeys = [...catalog.keys.values()].filter(
    (key) => !isEqual(key, storedKeys.get(key.id)),
  );
  const resolvedDeals = [...catalog.resolvedDeals].map(([id, productId]) => ({ id, productId }));
  // Renaming some now and pricing all later would lock them out of order.
  await lockProducts(context, compact(productIds), transaction);
  await saveProducts(context, catalog, transaction);
  await upsertRows(db.ProductKey, changedKeys, transaction);
  await updateRows(db.Deal, resolvedDeals, transaction);
  return productIds;
}
