import { subMilliseconds } from 'date-fns';
import { Op } from 'sequelize';
import { OFFER_FRESHNESS_MS } from '../../prices/listings.js';
import { findAlertableDeals } from '../alertableDeals.js';
import { describeDeal, describeMallOffer } from '../alertContent.js';

function findFreshOffers({ db, clock }, productPrices, transaction) {
  return db.select(
    `SELECT DISTINCT ON (product_id)
       product_id, name, price, shipping_fee, mall_name, verdicts.level AS verdict_level
     FROM unnest($productIds::uuid[], $prices::integer[]) AS input(product_id, price)
     JOIN seller_offers USING (product_id, price)
     LEFT JOIN verdicts USING (product_id)
     JOIN products ON products.id = product_id
     WHERE price_exclusion IS NULL AND checked_at > $freshSince
     ORDER BY product_id, checked_at DESC, shipping_fee`,
    {
      productIds: productPrices.map(({ productId }) => productId),
      prices: productPrices.map(({ price }) => price),
      freshSince: subMilliseconds(clock.now(), OFFER_FRESHNESS_MS),
    },
    transaction,
  );
}

/**
 * For each `{ productId, price }`, describes the newest deal at that price, or else a mall's offer.
 * Returns a Map by product id, without the products that only silent deals sell at that price.
 */
export async function describeSellers(context, productPrices, transaction) {
  const where = { [Op.or]: productPrices, priceExclusion: null };
  const deals = await findAlertableDeals(context, where, transaction);
  const offers = await findFreshOffers(context, productPrices, transaction);
  return new Map([
    ...offers.map((offer) => [offer.productId, describeMallOffer(offer)]),
    ...deals.map((deal) => [deal.productId, describeDeal(deal)]),
  ]);
}
