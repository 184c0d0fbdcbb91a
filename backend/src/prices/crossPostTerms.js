import { groupBy, maxBy } from 'es-toolkit';
import { isProbableCrossPost } from '../deals/probableCrossPosts.js';

function inheritTerms(deal, crossPosts) {
  const findStated = (field) => crossPosts.find((other) => other[field])?.[field];
  const withHighestFee = maxBy(
    crossPosts.filter(({ shippingFee }) => shippingFee !== null),
    ({ shippingFee }) => shippingFee,
  );
  return {
    ...deal,
    mallName: deal.mallName ?? findStated('mallName') ?? null,
    priceCondition: deal.priceCondition ?? findStated('priceCondition') ?? null,
    shippingFee: deal.shippingFee ?? withHighestFee?.shippingFee ?? null,
  };
}

/** Fills in the mall, price condition and shipping fee that a deal omits and a cross-post states. */
export function shareCrossPostTerms(deals) {
  const dealsByPrice = groupBy(deals, (deal) => deal.price);
  return deals.map((deal) => {
    const crossPosts = dealsByPrice[deal.price].filter((other) => isProbableCrossPost(deal, other));
    return crossPosts.length > 0 ? inheritTerms(deal, crossPosts) : deal;
  });
}
