import { splitSearchTerms } from '@salgak/common/search';
import { countBy, orderBy } from 'es-toolkit';
import { NotFoundError } from '../core/errors.js';
import { buildSearchParameters } from '../core/textSearch.js';
import { createDealListing } from './matching/listings.js';

const MAX_OTHER_PACK_COUNT = 12;
const MAX_MALL_ITEM_PRODUCT_COUNT = 30;
// The last value that the database generates for `products.search_rank`.
const MAX_SEARCH_RANK = 30;

const PRODUCT_COLUMNS =
  'id, name, image_url, category, tags, pack, lowest_ever, lowest_ever_at, current_lowest, tracked';
const PRICED_FIRST = 'current_lowest IS NULL, lowest_ever IS NULL';

/** Returns the product, or the one that it was merged into, or null. */
export async function findProduct({ db }, productId, transaction) {
  const [product] = await db.select(
    `SELECT ${PRODUCT_COLUMNS} FROM products
     WHERE id = (SELECT coalesce(merged_into_id, id) FROM products WHERE id = $productId)`,
    { productId },
    transaction,
  );
  return product ?? null;
}

/** Like `findProduct`, but throws a NotFoundError for an unknown id. */
export async function getProduct(context, productId, transaction) {
  const product = await findProduct(context, productId, transaction);
  if (!product) throw new NotFoundError('상품을 찾을 수 없어요.');
  return product;
}

/** Returns the products that are the same item in another pack, with a comparable unit price. */
export function findOtherPacks({ db }, productId) {
  return db.select(
    `SELECT ${PRODUCT_COLUMNS} FROM products
     WHERE id = ANY(ARRAY(
         SELECT relative.product_id
         FROM product_keys AS own JOIN product_keys AS relative USING (family_id)
         WHERE own.product_id = $productId AND relative.product_id <> $productId
       ))
       AND EXISTS (
         SELECT FROM products AS original
         WHERE original.id = $productId AND original.pack IS DISTINCT FROM products.pack
           AND coalesce(original.pack, products.pack) -> 'unit' = products.pack -> 'unit'
       )
     ORDER BY ${PRICED_FIRST}, pack -> 'unitSize', pack -> 'count', id
     LIMIT $limit`,
    { productId, limit: MAX_OTHER_PACK_COUNT },
  );
}

/** Returns the products whose name has every term of `query`: on sale first, then short names. */
export async function searchProducts({ db }, { query, limit }) {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return [];
  // The index is read one rank at a time until the page is full. OFFSET 0 rules out other plans.
  return db.select(
    `SELECT ${PRODUCT_COLUMNS}
     FROM generate_series(0, ${MAX_SEARCH_RANK}) WITH ORDINALITY AS ranks(rank, rank_number),
     LATERAL (
       SELECT * FROM products
       WHERE add_rank_to_grams(search_grams, search_rank) @> add_rank_to_grams($grams, rank)
       OFFSET 0
     ) AS product
     WHERE search_text ~ ALL($patterns::text[]) AND merged_into_id IS NULL
     ORDER BY rank_number, length(name), id
     LIMIT $limit`,
    { ...buildSearchParameters(terms), limit },
  );
}

/** Returns the products seen under a mall item id. One item can sell several options. */
export function findProductsByMallItem({ db }, itemKey) {
  return db.select(
    `SELECT ${PRODUCT_COLUMNS} FROM products
     WHERE id = ANY(ARRAY(
       SELECT product_id FROM product_keys
       WHERE item_keys @> ARRAY[$itemKey::text] AND product_id IS NOT NULL
     ))
     ORDER BY ${PRICED_FIRST}, name, id
     LIMIT $limit`,
    { itemKey, limit: MAX_MALL_ITEM_PRODUCT_COUNT },
  );
}

/** Returns the wordings of a product for a moderator, the most used first. */
export async function listProductKeys({ db }, productId) {
  const [keys, deals] = await Promise.all([
    db.ProductKey.findAll({ where: { productId }, raw: true }),
    db.Deal.findAll({ where: { productId }, raw: true }),
  ]);
  const dealCounts = countBy(deals, (deal) => createDealListing(deal).keyId);
  const rows = keys.map(({ id, normalizedKey, name }) => ({
    normalizedKey,
    name,
    dealCount: dealCounts[id] ?? 0,
  }));
  return orderBy(rows, ['dealCount', 'normalizedKey'], ['desc', 'asc']);
}
