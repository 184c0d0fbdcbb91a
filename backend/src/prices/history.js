import { minBy } from 'es-toolkit';
import { toDayNumber } from './dayNumbers.js';
import { createConfirmationCheck, isFarFromMedian } from './outliers.js';
import { PointSeries } from './pointSeries.js';
import { listSamples } from './samples.js';

export const YEAR_WINDOW_DAYS = 365;

/** Returns the first item with the lowest price, or undefined when there is none. */
export function findLowest(items) {
  return minBy(items, (item) => item.price);
}

/** Builds a product's price history from its visible deals and its mall offers. */
export function buildHistory({ deals, offers }, now) {
  const candidates = listSamples({ deals, offers });
  const isConfirmed = createConfirmationCheck(candidates);
  const series = new PointSeries();
  const samples = [];
  for (const sample of candidates) {
    if (isFarFromMedian(sample.price, series) && !isConfirmed(sample)) continue;
    samples.push(sample);
    series.addSample(sample);
  }

  const { points } = series;
  const yearStartDay = toDayNumber(now) - YEAR_WINDOW_DAYS;
  const yearPoints = points.filter(({ day }) => day >= yearStartDay);
  return {
    samples,
    series,
    points,
    yearStartDay,
    yearPoints,
    allTimeLow: findLowest(points),
    yearLow: findLowest(yearPoints),
  };
}

function isSamePoint(left, right) {
  return left.day === right.day && left.price === right.price && left.mallName === right.mallName;
}

/**
 * Lists the samples that precede `sample`. Its cross-posts, and the same price at the same mall
 * earlier that day, are left out: a new low must not tie with itself.
 */
export function listEarlierSamples({ samples }, sample) {
  const groupId = sample.deal?.crossPostGroupId;
  const first = groupId ? samples.find(({ deal }) => deal?.crossPostGroupId === groupId) : sample;
  return samples.slice(0, samples.indexOf(first)).filter((other) => !isSamePoint(first, other));
}
