import { containsTerm, normalizeSearchText, splitSearchTerms } from '@salgak/common/search';

export function hasActiveFilters({ malls = [], ...otherFilters }) {
  return malls.length > 0 || Object.values(otherFilters).some(Boolean);
}

/** Applies the feed's `filters` on the device, for cached deals. The order stays newest first. */
export function filterDeals(deals, filters) {
  const { query = '', category, malls = [], tag, hideEnded, goodOnly } = filters;
  const terms = splitSearchTerms(query);

  return deals.filter(
    (deal) =>
      (!category || deal.category === category) &&
      (malls.length === 0 || malls.includes(deal.mallName)) &&
      (!tag || deal.tags.includes(tag)) &&
      (!hideEnded || deal.status === 'active') &&
      (!goodOnly || deal.verdictLevel === 'good') &&
      terms.every((term) => containsTerm(normalizeSearchText(deal.title), term)),
  );
}
