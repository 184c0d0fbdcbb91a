import { millisecondsInMinute } from 'date-fns/constants';
import { toDayNumber } from './dayNumbers.js';
import { getPriceExclusion } from './exclusions.js';

export const UNKNOWN_MALL_NAME = '기타 판매처';

/**
 * @typedef {object} Sample One sighting of an eligible price, in a deal post or at a mall.
 * @property {number} timeMs
 * @property {number} day A day number.
 * @property {string} mallName
 * @property {number} price
 * @property {number | null} shippingFee
 * @property {object | null} deal
 * @property {object | null} offer
 */

function createDealSample(deal) {
  return {
    timeMs: deal.postedAt.getTime(),
    day: toDayNumber(deal.postedAt),
    mallName: deal.mallName ?? UNKNOWN_MALL_NAME,
    price: deal.price,
    shippingFee: deal.shippingFee,
    deal,
    offer: null,
  };
}

function createOfferSamples(offer) {
  const { mallName, observedUnixMinutes, observedPrices, observedShippingFees } = offer;
  return observedPrices
    .map((price, index) => {
      const timeMs = observedUnixMinutes[index] * millisecondsInMinute;
      const shippingFee = observedShippingFees[index];
      return { timeMs, day: toDayNumber(timeMs), mallName, price, shippingFee, deal: null, offer };
    })
    .filter(({ price }) => !offer.voidedPrices.includes(price));
}

/**
 * Lists a product's samples, oldest first. Among simultaneous ones the lowest price comes last,
 * so that it is checked against the others.
 *
 * @returns {Sample[]}
 */
export function listSamples({ deals, offers }) {
  return deals
    .filter((deal) => getPriceExclusion(deal) === null)
    .map(createDealSample)
    .concat(...offers.map(createOfferSamples))
    .sort((left, right) => left.timeMs - right.timeMs || right.price - left.price);
}

/** Adds the shipping fee where it is known. */
export function getTotalPrice({ price, shippingFee }) {
  return price === null ? null : price + (shippingFee ?? 0);
}
