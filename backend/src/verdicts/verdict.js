import { MIN_VERDICT_POINT_COUNT } from '@salgak/common/prices';
import { isComparablePrice } from '../prices/exclusions.js';
import { isFarFromMedian } from '../prices/outliers.js';
import { listCrossPosts } from '../prices/pricing.js';
import { summarizeReaction } from './reaction.js';

const GOOD_MAX_PERCENT_OF_LOW = 103;
const FAIR_MAX_PERCENT_OF_LOW = 115;
const GOOD_MIN_REACTION = 0;
const FAIR_MIN_REACTION = -0.3;

/**
 * @typedef {object} Assessment A verdict, or the reason why there is none.
 * @property {'good' | 'fair' | 'wait' | null} level
 * @property {string} [reason] Set when `level` is null.
 * @property {'deal' | 'currentLowest'} [basis]
 * @property {import('../prices/listings.js').Listing} [listing] The price that was assessed.
 * @property {number} [reactionScore]
 */

export function getVerdictLevel({ price, yearLow, reactionScore }) {
  const isWithin = (percent) => price * 100 <= yearLow * percent;
  if (!isWithin(FAIR_MAX_PERCENT_OF_LOW) || reactionScore < FAIR_MIN_REACTION) return 'wait';
  return isWithin(GOOD_MAX_PERCENT_OF_LOW) && reactionScore >= GOOD_MIN_REACTION ? 'good' : 'fair';
}

function findNoVerdictReason(history, listing) {
  if (!listing) return 'no_current_price';
  const { exclusion, price } = listing;
  if (!isComparablePrice(exclusion)) return exclusion;
  // A conditional price never enters the history, so it has not been checked against it.
  if (exclusion && isFarFromMedian(price, history.series)) return 'outlier';
  if (history.points.length < MIN_VERDICT_POINT_COUNT) return 'few_points';
  return history.yearLow ? null : 'no_recent_points';
}

function assessListing({ history }, { basis, listing, posts }) {
  const reason = findNoVerdictReason(history, listing);
  if (reason) return { level: null, reason };

  const reactionScore = summarizeReaction(posts).score;
  const level = getVerdictLevel({
    price: listing.price,
    yearLow: history.yearLow.price,
    reactionScore,
  });
  return { level, basis, listing, reactionScore };
}

/**
 * Assesses the current lowest price, with the reaction to the fresh deals at that price.
 *
 * @returns {Assessment}
 */
export function assessProduct(pricing) {
  const { eligibleSellers, lowestSeller } = pricing;
  const posts = eligibleSellers
    .filter(({ deal, price }) => deal && price === lowestSeller.price)
    .map(({ deal }) => deal);
  return assessListing(pricing, { basis: 'currentLowest', listing: lowestSeller, posts });
}

/**
 * Assesses an active deal's own price, with the reaction to all of its cross-posts.
 *
 * @returns {Assessment}
 */
export function assessDeal(pricing, listing) {
  const posts = listCrossPosts(pricing, listing.deal);
  return assessListing(pricing, { basis: 'deal', listing, posts });
}
