import { millisecondsInHour } from 'date-fns/constants';
import { toDayNumber } from './dayNumbers.js';
import { getPriceExclusion } from './exclusions.js';
import { UNKNOWN_MALL_NAME } from './samples.js';

export const OFFER_FRESHNESS_MS = 48 * millisecondsInHour;
const DEAL_FRESHNESS_MS = 24 * millisecondsInHour;

/**
 * @typedef {object} Listing The stated price of a deal, or the latest price of a mall offer.
 * @property {string} mallName
 * @property {number | null} price
 * @property {number | null} shippingFee
 * @property {string | null} exclusion
 * @property {Date} checkedAt
 * @property {number} staleAtMs
 * @property {import('./samples.js').Sample | undefined} sample Defined when `exclusion` is null.
 * @property {object | null} deal
 * @property {object | null} offer
 */

// An otherwise eligible price is missing from the history only when it is an outlier.
const getOutlierExclusion = (sample) => (sample ? null : 'outlier');

/** @returns {Listing[]} */
export function createDealListings(deals, history) {
  const dealSamples = history.samples.filter((sample) => sample.deal);
  const samplesByDeal = new Map(dealSamples.map((sample) => [sample.deal, sample]));
  return deals.map((deal) => ({
    mallName: deal.mallName ?? UNKNOWN_MALL_NAME,
    price: deal.price,
    shippingFee: deal.shippingFee,
    exclusion: getPriceExclusion(deal) ?? getOutlierExclusion(samplesByDeal.get(deal)),
    checkedAt: deal.postedAt,
    staleAtMs: deal.postedAt.getTime() + DEAL_FRESHNESS_MS,
    sample: samplesByDeal.get(deal),
    deal,
    offer: null,
  }));
}

/** @returns {Listing} */
export function createOfferListing(offer, history) {
  const { mallName, price, shippingFee, checkedAt } = offer;
  const exclusion = offer.voidedPrices.includes(price) ? 'voided' : offer.priceExclusion;
  const day = toDayNumber(checkedAt);
  const isLatestSample = (sample) =>
    sample.offer === offer && sample.price === price && sample.day === day;
  const sample = exclusion ? undefined : history.samples.findLast(isLatestSample);
  return {
    mallName,
    price,
    shippingFee,
    exclusion: exclusion ?? getOutlierExclusion(sample),
    checkedAt,
    staleAtMs: checkedAt.getTime() + OFFER_FRESHNESS_MS,
    sample,
    deal: null,
    offer,
  };
}

export function isFresh({ deal, staleAtMs }, now) {
  return now.getTime() < staleAtMs && (deal === null || deal.status === 'active');
}
