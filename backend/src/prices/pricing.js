import { sortBy } from 'es-toolkit';
import { shareCrossPostTerms } from './crossPostTerms.js';
import { buildHistory, findLowest } from './history.js';
import { createDealListings, createOfferListing, isFresh } from './listings.js';
import { getTotalPrice } from './samples.js';

/** Sort criteria for listings: by price with shipping, then known shipping, then the most recent. */
export const SELLER_ORDER = [
  getTotalPrice,
  ({ shippingFee }) => shippingFee === null,
  ({ checkedAt }) => -checkedAt,
];

/**
 * Derives a product's prices at `now` from its deals and mall offers. The collector stores what
 * follows from the result and the detail routes present it, so the two cannot disagree.
 */
export function buildPricing({ deals, offers }, now) {
  const visibleDeals = shareCrossPostTerms(deals.filter((deal) => deal.status !== 'deleted'));
  const history = buildHistory({ deals: visibleDeals, offers }, now);
  const dealListings = createDealListings(visibleDeals, history);
  const offerListings = offers.map((offer) => createOfferListing(offer, history));
  const eligibleSellers = sortBy(
    [...dealListings, ...offerListings].filter(
      (listing) => !listing.exclusion && isFresh(listing, now),
    ),
    SELLER_ORDER,
  );
  return {
    now,
    history,
    dealListings,
    offerListings,
    eligibleSellers,
    lowestSeller: findLowest(eligibleSellers),
  };
}

/** Lists a deal and its cross-posts, oldest first. */
export function listCrossPosts({ dealListings }, deal) {
  if (deal.crossPostGroupId === null) return [deal];
  return dealListings
    .map((listing) => listing.deal)
    .filter((other) => other.crossPostGroupId === deal.crossPostGroupId);
}

export function getPostGroupId(deal) {
  return deal.crossPostGroupId ?? deal.id;
}
