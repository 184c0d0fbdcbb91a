import { assessDeal, assessProduct } from '../verdicts/verdict.js';
import { buildVerdictLine } from '../verdicts/verdictLine.js';
import { formatDayNumber, getDayStartMs } from './dayNumbers.js';
import { DROP_LIFETIME_MS, findDrop } from './drops.js';
import { YEAR_WINDOW_DAYS } from './history.js';
import { getLowBadge } from './lowBadge.js';
import { buildPricing } from './pricing.js';

/** Returns the pricing columns of a deal. An ended deal cannot be bought, so it has no verdict. */
export function deriveDealBadges(pricing, listing) {
  return {
    verdictLevel: listing.deal.status === 'active' ? assessDeal(pricing, listing).level : null,
    lowBadge: getLowBadge(pricing.history, listing.sample),
    priceExclusion: listing.exclusion,
  };
}

/** Returns the pricing columns of a product. */
export function deriveProductLows({ history: { allTimeLow }, lowestSeller }) {
  return {
    lowestEver: allTimeLow?.price ?? null,
    lowestEverAt: allTimeLow ? formatDayNumber(allTimeLow.day) : null,
    currentLowest: lowestSeller?.price ?? null,
  };
}

function deriveVerdict(pricing) {
  const assessment = assessProduct(pricing);
  return (
    assessment.level && { level: assessment.level, line: buildVerdictLine(pricing, assessment) }
  );
}

/** Returns when time alone next changes the state: a seller, the drop or the year's low expires. */
function getNextRefreshTime({ eligibleSellers, history: { yearLow } }, drop) {
  const times = eligibleSellers.map((seller) => seller.staleAtMs);
  if (drop) times.push(drop.droppedAt.getTime() + DROP_LIFETIME_MS);
  if (yearLow) times.push(getDayStartMs(yearLow.day + YEAR_WINDOW_DAYS + 1));
  return times.length > 0 ? new Date(Math.min(...times)) : null;
}

/** Computes everything that is stored about a product's prices. */
export function deriveProductState({ deals, offers, tracked }, now) {
  const pricing = buildPricing({ deals, offers }, now);
  const drop = tracked ? findDrop(pricing) : null;
  const toBadgeEntry = (listing) => [listing.deal.id, deriveDealBadges(pricing, listing)];
  return {
    points: pricing.history.points,
    lows: deriveProductLows(pricing),
    verdict: deriveVerdict(pricing),
    drop,
    badgesByDealId: new Map(pricing.dealListings.map(toBadgeEntry)),
    nextRefreshAt: getNextRefreshTime(pricing, drop),
  };
}
