import { compact } from 'es-toolkit';
import { NotFoundError } from '../../core/errors.js';
import { lockCatalog } from '../../core/locks.js';
import { propagatePriceChanges } from '../propagateChanges.js';

/** Voids or restores the price of a deal and its cross-posts. The choice outlasts later polls. */
export async function setDealPriceVoided(context, { dealId, isVoided }, transaction) {
  await lockCatalog(context, transaction);
  const [deal] = await context.db.select(
    `UPDATE deals SET is_price_voided = $isVoided
     WHERE id = $dealId
       OR cross_post_group_id = (SELECT cross_post_group_id FROM deals WHERE id = $dealId)
     RETURNING product_id`,
    { dealId, isVoided },
    transaction,
  );
  if (!deal) throw new NotFoundError('핫딜을 찾을 수 없어요.');
  await propagatePriceChanges(context, { productIds: compact([deal.productId]) }, transaction);
}

/** Voids or restores every observation of `price` at a mall, later ones included. */
export async function setMallPriceVoided(
  context,
  { productId, mallName, price, isVoided },
  transaction,
) {
  const offers = await context.db.select(
    `UPDATE seller_offers
     SET voided_prices = array_remove(voided_prices, $price::integer) || $addedPrices::integer[]
     WHERE product_id = $productId AND mall_name = $mallName
       AND (price = $price OR $price = ANY(observed_prices))
     RETURNING item_key`,
    { productId, mallName, price, addedPrices: isVoided ? [price] : [] },
    transaction,
  );
  if (offers.length === 0) throw new NotFoundError('그 쇼핑몰에서 확인한 적 없는 가격이에요.');
  await propagatePriceChanges(context, { productIds: [productId] }, transaction);
}
