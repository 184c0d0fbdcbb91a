import { sortBy, uniqBy } from 'es-toolkit';
import { isFresh } from '../prices/listings.js';
import { SELLER_ORDER } from '../prices/pricing.js';

const MAX_OLDER_OFFER_COUNT = 10;

const isUnavailable = ({ price, exclusion }) =>
  !price || exclusion === 'sold_out' || exclusion === 'voided';

const getTermsKey = ({ mallName, price, exclusion }) => `${mallName}/${price}/${exclusion}`;

/** Lists the fresh sellers. Cross-posts, and a mall check that repeats a deal, make one row. */
export function listSellers({ dealListings, offerListings, now }) {
  const pricedDeals = dealListings.filter(({ price }) => price !== null);
  const fresh = [...pricedDeals, ...offerListings].filter((listing) => isFresh(listing, now));
  const bestInformed = sortBy(fresh, [({ shippingFee }) => shippingFee === null, ...SELLER_ORDER]);
  const sellers = sortBy(uniqBy(bestInformed, getTermsKey), [isUnavailable, ...SELLER_ORDER]);
  const lowest = sellers.find(({ exclusion }) => exclusion === null);
  return sellers.map((seller) => ({ ...seller, isLowest: seller === lowest }));
}

export function listOlderOffers({ offerListings, now }) {
  const stale = offerListings.filter((listing) => !isFresh(listing, now));
  return sortBy(stale, [({ checkedAt }) => -checkedAt]).slice(0, MAX_OLDER_OFFER_COUNT);
}
