import { groupBy, takeWhile } from 'es-toolkit';
import { isComparablePrice } from '../prices/exclusions.js';
import { getPostGroupId } from '../prices/pricing.js';

const MAX_PAST_DEAL_COUNT = 20;

// Used goods are a product of their own, so their prices compare with each other.
const hasUsablePrice = ({ exclusion }) => isComparablePrice(exclusion) || exclusion === 'used';

function getDifference(listing, reference) {
  return reference && hasUsablePrice(listing) && hasUsablePrice(reference)
    ? listing.price - reference.price
    : null;
}

function groupCrossPosts(dealListings) {
  return Object.values(groupBy(dealListings, ({ deal }) => getPostGroupId(deal)));
}

function foldLatestGroups(groups, reference) {
  return groups
    .slice(-MAX_PAST_DEAL_COUNT)
    .reverse()
    .map(([first, ...crossPosts]) => ({
      ...first,
      crossPostCount: crossPosts.length,
      difference: getDifference(first, reference),
    }));
}

/** Lists the deals posted before `listing` and its cross-posts, newest first. */
export function listPriorDeals({ dealListings }, listing) {
  const groups = takeWhile(groupCrossPosts(dealListings), (group) => !group.includes(listing));
  return foldLatestGroups(groups, listing);
}

export function listRecentDeals({ dealListings, lowestSeller }) {
  return foldLatestGroups(groupCrossPosts(dealListings), lowestSeller);
}
