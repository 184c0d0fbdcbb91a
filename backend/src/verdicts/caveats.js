import { formatWon } from '@salgak/common/money';
import { toDayNumber } from '../prices/dayNumbers.js';
import { CONDITION_LABELS } from '../deals/priceNotes.js';
import { findLowest } from '../prices/history.js';
import { isFarFromMedian } from '../prices/outliers.js';
import { getTotalPrice } from '../prices/samples.js';

const MIN_STALE_DAYS = 2;

// Unknown shipping is not free shipping, so such a seller is compared by price alone.
function isCheaper(seller, listing) {
  return seller.shippingFee === null
    ? seller.price < listing.price
    : getTotalPrice(seller) < getTotalPrice(listing);
}

/** Names a fresh seller that is cheaper than `listing`, or returns null. */
export function describeCheaperSeller({ eligibleSellers }, listing) {
  const seller = eligibleSellers.find((candidate) => isCheaper(candidate, listing));
  if (!seller) return null;

  const areTotalsKnown = seller.shippingFee !== null && listing.shippingFee !== null;
  if (areTotalsKnown && seller.mallName !== listing.mallName) {
    const saving = getTotalPrice(listing) - getTotalPrice(seller);
    return `${seller.mallName}에서 ${formatWon(saving)} 더 싸요`;
  }
  return `${seller.mallName}에 ${formatWon(getTotalPrice(seller))}짜리도 있어요`;
}

/** Qualifies a price at the year's low that a card or membership price has beaten, or returns null. */
export function describeLowerConditionalPrice({ history, dealListings }, { price }) {
  if (price > history.yearLow.price) return null;
  const isCandidate = (other) =>
    other.exclusion in CONDITION_LABELS &&
    other.price < price &&
    toDayNumber(other.checkedAt) >= history.yearStartDay &&
    !isFarFromMedian(other.price, history.series);
  const lowest = findLowest(dealListings.filter(isCandidate));
  if (!lowest) return null;
  return `${CONDITION_LABELS[lowest.exclusion]}는 ${formatWon(lowest.price)}도 있었어요`;
}

/** Returns the age of a deal's price in days, or null while it is too recent to mention. */
export function getStaleDayCount({ now }, listing) {
  const dayCount = toDayNumber(now) - toDayNumber(listing.checkedAt);
  return listing.deal && dayCount >= MIN_STALE_DAYS ? dayCount : null;
}
