import { CONDITION_LABELS } from '../deals/priceNotes.js';

/**
 * Returns why the price of a deal or a mall observation is excluded from history, or null when it
 * is eligible. Outliers depend on the history, so `buildHistory` finds those.
 */
export function getPriceExclusion(listing) {
  if (listing.isPriceVoided) return 'voided';
  if (listing.inStock === false) return 'sold_out';
  if (listing.price == null) return listing.foreignPrice ? 'foreign_currency' : 'no_price';
  if (listing.price === 0) return 'zero';
  if (listing.isUsed) return 'used';
  return listing.priceCondition ?? null;
}

/** A card or membership price stays out of the history, but can still be compared with it. */
export function isComparablePrice(exclusion) {
  return exclusion === null || exclusion in CONDITION_LABELS;
}
