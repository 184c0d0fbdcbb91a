import { toObjectList } from '../pages/pageData.js';
import { parsePrice, parseWon } from '../won.js';
import { getTermName } from './productNodes.js';

const UNAVAILABLE_TERMS = ['OutOfStock', 'SoldOut', 'Discontinued', 'InStoreOnly'];
const USED_TERMS = ['UsedCondition', 'RefurbishedCondition', 'DamagedCondition'];

const isWonCurrency = (currency) => getTermName(currency).toUpperCase() === 'KRW';

/** Rules out list prices, member prices and prices per unit of measure. */
function isPublicPrice(specification) {
  return (
    ['', 'SalePrice'].includes(getTermName(specification.priceType)) &&
    !specification.validForMemberTier &&
    !specification.referenceQuantity
  );
}

function findOfferPrice(offer) {
  const specification = toObjectList(offer.priceSpecification).find(isPublicPrice);
  // Korean shops often omit the currency; overseas ones state it.
  if (!isWonCurrency(offer.priceCurrency ?? specification?.priceCurrency ?? 'KRW')) return null;
  return parsePrice(offer.price) ?? parsePrice(specification?.price) ?? parsePrice(offer.lowPrice);
}

function findShippingFee(offer) {
  const [details] = toObjectList(offer.shippingDetails);
  const [rate] = toObjectList(details?.shippingRate);
  return rate && isWonCurrency(rate.currency ?? 'KRW') ? parseWon(rate.value) : null;
}

/** Parses a schema.org Offer or AggregateOffer. A price in another currency is null. */
export function parseOffer(offer) {
  const price = findOfferPrice(offer);
  return {
    price,
    shippingFee: findShippingFee(offer),
    inStock: !UNAVAILABLE_TERMS.includes(getTermName(offer.availability)),
    isUsed: USED_TERMS.includes(getTermName(offer.itemCondition)),
    isFromPrice: offer.lowPrice !== undefined && parsePrice(offer.highPrice) !== price,
  };
}
