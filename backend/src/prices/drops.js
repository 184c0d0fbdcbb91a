import { millisecondsInDay } from 'date-fns/constants';
import { toDayNumber } from './dayNumbers.js';
import { findLowest } from './history.js';
import { getLowBadge } from './lowBadge.js';

export const DROP_LIFETIME_MS = millisecondsInDay;

const MIN_DROP_PERCENT = 5;
const MIN_DROP_WON = 10_000;
const MAX_MISSED_DAYS = 7;
const BASIS_POINTS_PER_UNIT = 10_000;

function isDrop(oldPrice, newPrice) {
  const difference = oldPrice - newPrice;
  return difference >= MIN_DROP_WON || difference * 100 >= oldPrice * MIN_DROP_PERCENT;
}

/**
 * Returns the lowest price of the day before `day`, or null when it has no point. If the check of
 * `seller` was missed that day, its last observed price applies, so that its return is no drop.
 */
function getPreviousDayPrice({ points, samples }, seller, day) {
  const previousLow = findLowest(points.filter((point) => point.day === day - 1));
  if (!previousLow) return null;

  const isFromSeller = ({ offer }) =>
    seller.offer ? offer === seller.offer : offer?.mallName === seller.mallName;
  const lastObserved = samples.findLast(
    (sample) => sample.day < day && sample.day >= day - 1 - MAX_MISSED_DAYS && isFromSeller(sample),
  );
  return Math.min(previousLow.price, lastObserved?.price ?? Infinity);
}

function findDropOnDay({ history, lowestSeller, now }, day) {
  const newPrice = lowestSeller.price;
  const oldPrice = getPreviousDayPrice(history, lowestSeller, day);
  if (oldPrice === null || !isDrop(oldPrice, newPrice)) return null;

  const lowerSamples = history.samples.filter(
    (sample) => sample.day === day && isDrop(oldPrice, sample.price),
  );
  const firstAtNewPrice = lowerSamples.find(({ price }) => price === newPrice);
  const start = firstAtNewPrice ?? lowerSamples[0];
  if (!start || now - start.timeMs >= DROP_LIFETIME_MS) return null;

  return {
    oldPrice,
    newPrice,
    basisPoints: Math.round(((oldPrice - newPrice) * BASIS_POINTS_PER_UNIT) / oldPrice),
    mallName: lowestSeller.mallName,
    lowBadge: getLowBadge(history, firstAtNewPrice ?? lowestSeller.sample),
    droppedAt: new Date(start.timeMs),
  };
}

/** Returns the drop of the last 24 hours that the current lowest price still upholds, or null. */
export function findDrop(pricing) {
  if (!pricing.lowestSeller) return null;
  const today = toDayNumber(pricing.now);
  return findDropOnDay(pricing, today) ?? findDropOnDay(pricing, today - 1);
}
