import { buildPricing } from '../prices/pricing.js';
import { findOffers, PRICING_DEAL_COLUMNS } from '../prices/queries.js';
import { findOtherPacks } from '../products/queries.js';

function findDeals({ db }, condition, bind) {
  return db.select(
    `SELECT ${PRICING_DEAL_COLUMNS}, title, url, shop_url, resolved_shop_url, price_note,
       shipping_note, source_comments,
       (SELECT name FROM sources WHERE id = deals.source_id) AS source_name
     FROM deals WHERE ${condition} ORDER BY posted_at, sequence`,
    bind,
  );
}

export async function loadProductPricing(context, productId) {
  const [deals, offers] = await Promise.all([
    findDeals(context, 'product_id = $productId', { productId }),
    findOffers(context, [productId]),
  ]);
  return buildPricing({ deals, offers }, context.clock.now());
}

/** Loads the pricing of a deal's product, or of the deal alone when it has none. */
export async function loadDealPricing(context, { id, productId }) {
  if (productId) return loadProductPricing(context, productId);
  const deals = await findDeals(context, 'id = $id', { id });
  return buildPricing({ deals, offers: [] }, context.clock.now());
}

/** Returns the product's other packs, each with the `lastPrice` and `lastPriceDay` on record. */
export async function findPricedOtherPacks(context, productId) {
  const products = await findOtherPacks(context, productId);
  if (products.length === 0) return [];
  const lastPrices = await context.db.select(
    `SELECT id, price AS last_price, observed_at AS last_price_day
     FROM unnest($productIds::uuid[]) AS id LEFT JOIN LATERAL (
       SELECT price, observed_at FROM price_points WHERE product_id = id
       ORDER BY observed_at DESC, price LIMIT 1
     ) AS point ON true`,
    { productIds: products.map(({ id }) => id) },
  );
  return products.map((product) => ({
    ...product,
    ...lastPrices.find(({ id }) => id === product.id),
  }));
}
