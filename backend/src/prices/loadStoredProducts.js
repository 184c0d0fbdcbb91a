import { lockProducts } from '../products/lockProducts.js';
import { findOffers, findPricingDeals } from './queries.js';

const DERIVED_ROW_QUERIES = {
  verdict: 'SELECT product_id, level, line FROM verdicts',
  drop: 'SELECT * FROM price_drops',
  refresh: 'SELECT * FROM price_refreshes',
};

/** Locks the products, and returns `{ product, deals, offers, verdict, drop, refresh }` for each. */
export async function loadStoredProducts(context, productIds, transaction) {
  // The lock comes first, so that the reads see what its previous holder committed.
  const products = await lockProducts(context, productIds, transaction);
  const storedById = new Map(
    products.map((product) => [product.id, { product, deals: [], offers: [] }]),
  );

  for (const deal of await findPricingDeals(context, productIds, transaction)) {
    storedById.get(deal.productId).deals.push(deal);
  }
  for (const offer of await findOffers(context, productIds, transaction)) {
    storedById.get(offer.productId).offers.push(offer);
  }
  for (const [field, query] of Object.entries(DERIVED_ROW_QUERIES)) {
    const sql = `${query} WHERE product_id = ANY($productIds::uuid[])`;
    for (const row of await context.db.select(sql, { productIds }, transaction)) {
      storedById.get(row.productId)[field] = row;
    }
  }
  return [...storedById.values()];
}
