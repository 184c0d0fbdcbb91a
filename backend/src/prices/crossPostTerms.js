import { groupBy, maxBy } from 'es-toolkit';

function inheritTerms(deal, group) {
  const conditional = group.find(({ priceCondition }) => priceCondition);
  const withHighestFee = maxBy(
    group.filter(({ shippingFee }) => shippingFee !== null),
    ({ shippingFee }) => shippingFee,
  );
  return {
    ...deal,
    priceCondition: deal.priceCondition ?? conditional?.priceCondition ?? null,
    shippingFee: deal.shippingFee ?? withHighestFee?.shippingFee ?? null,
  };
}

/** Fills in the price condition and the shipping fee that a deal omits and a cross-post states. */
export function shareCrossPostTerms(deals) {
  const groups = groupBy(deals, (deal) => deal.crossPostGroupId);
  return deals.map((deal) =>
    deal.crossPostGroupId ? inheritTerms(deal, groups[deal.crossPostGroupId]) : deal,
  );
}
