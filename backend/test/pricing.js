import { randomUUID } from 'node:crypto';
import { milliseconds, millisecondsToMinutes } from 'date-fns';
import { sortBy } from 'es-toolkit';
import { buildPricing } from '../src/prices/pricing.js';

// Builders for tests of the pure price rules. `ago` is a date-fns duration before `NOW`.

export const NOW = new Date('2027-01-08T12:00:00+09:00');

const getTimeAgo = (ago = {}) => new Date(NOW - milliseconds(ago));

export function buildDeal({ ago, ...fields }) {
  return {
    id: randomUUID(),
    sourceId: 1,
    crossPostGroupId: null,
    postedAt: getTimeAgo(ago),
    status: 'active',
    mallName: 'G마켓',
    shippingFee: 0,
    upvotes: 0,
    downvotes: 0,
    ...fields,
  };
}

/** Builds an offer from `checks`, each `{ price, ago, shippingFee }`, oldest first. */
export function buildOffer(checks, { mallName = '11번가', ...fields } = {}) {
  const { ago, price, shippingFee = 0 } = checks.at(-1);
  return {
    mallName,
    price,
    shippingFee,
    checkedAt: getTimeAgo(ago),
    priceExclusion: null,
    voidedPrices: [],
    observedUnixMinutes: checks.map((check) =>
      millisecondsToMinutes(getTimeAgo(check.ago).getTime()),
    ),
    observedPrices: checks.map((check) => check.price),
    observedShippingFees: checks.map((check) => check.shippingFee ?? 0),
    ...fields,
  };
}

/** Builds an offer that had `prices`, one a day, the last of them yesterday. */
export function buildDailyOffer(prices, fields) {
  return buildOffer(
    prices.map((price, index) => ({ price, ago: { days: prices.length - index } })),
    fields,
  );
}

export function buildTestPricing({ deals = [], offers = [] }) {
  return buildPricing({ deals: sortBy(deals, ['postedAt']), offers }, NOW);
}

/** Adds a deal with `fields` to a product's other deals and offers, and returns its listing. */
export function buildDealPricing(fields, { deals = [], offers } = {}) {
  const deal = buildDeal(fields);
  const pricing = buildTestPricing({ deals: [...deals, deal], offers });
  return { pricing, listing: pricing.dealListings.find((listing) => listing.deal.id === deal.id) };
}
