import { ARRAY_COLUMNS } from './offerSql.js';

/** The columns of `deals` that `buildPricing` and the verdict read. `deals_by_product` has all. */
export const PRICING_DEAL_COLUMNS = `
  id, product_id, source_id, cross_post_group_id, posted_at, status, mall_name, price,
  foreign_price, price_condition, shipping_fee, is_used, is_price_voided, upvotes, downvotes,
  comment_summary, verdict_level, low_badge, price_exclusion`;

export function findPricingDeals({ db }, productIds, transaction) {
  return db.select(
    `SELECT ${PRICING_DEAL_COLUMNS} FROM deals
     WHERE product_id = ANY($productIds::uuid[]) ORDER BY product_id, posted_at, sequence`,
    { productIds },
    transaction,
  );
}

export function findOffers({ db }, productIds, transaction) {
  // The driver parses JSON several times faster than an array literal.
  return db.select(
    `SELECT product_id, item_key, mall_name, url, price, shipping_fee, price_exclusion, checked_at,
       ${ARRAY_COLUMNS.map((column) => `to_json(${column}) AS ${column}`).join(', ')}
     FROM seller_offers WHERE product_id = ANY($productIds::uuid[]) ORDER BY product_id, item_key`,
    { productIds },
    transaction,
  );
}
