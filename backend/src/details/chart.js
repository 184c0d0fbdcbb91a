import { chunk, groupBy, maxBy, sortBy } from 'es-toolkit';
import { toDayNumber } from '../prices/dayNumbers.js';
import { findLowest, YEAR_WINDOW_DAYS } from '../prices/history.js';

const RANGE_DAYS = { '1m': 30, '3m': 90, '1y': YEAR_WINDOW_DAYS };
const MAX_POINT_COUNT = 400;

/** Picks each day's lowest sample. At an equal price a deal is picked, so that it gets its mark. */
function listDailyLows(samples) {
  return Object.values(groupBy(samples, ({ day }) => day)).map(
    (samplesOfDay) => sortBy(samplesOfDay, ['price', ({ deal }) => deal === null])[0],
  );
}

/** Keeps both ends, and the lowest and the highest point of each of a number of equal buckets. */
function thinPoints(points) {
  if (points.length <= MAX_POINT_COUNT) return points;
  const bucketCount = (MAX_POINT_COUNT - 2) / 2;
  const extremes = chunk(points, Math.ceil(points.length / bucketCount)).flatMap((bucket) => [
    findLowest(bucket),
    maxBy(bucket, ({ price }) => price),
  ]);
  const keptPoints = new Set([points[0], ...extremes, points.at(-1)]);
  return points.filter((point) => keptPoints.has(point));
}

export function buildChart({ history: { samples, allTimeLow }, now }, range) {
  const toDay = toDayNumber(now);
  const fromDay = range === 'all' ? (samples[0]?.day ?? toDay) : toDay - RANGE_DAYS[range];
  const samplesInRange = samples.filter(({ day }) => day >= fromDay && day <= toDay);
  return { range, fromDay, toDay, points: thinPoints(listDailyLows(samplesInRange)), allTimeLow };
}
