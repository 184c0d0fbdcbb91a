import { findLowest, listEarlierSamples } from './history.js';
import { PointSeries } from './pointSeries.js';
import { getTotalPrice } from './samples.js';

const MIN_EARLIER_POINT_COUNT = 5;
const MIN_SPAN_DAYS = 14;

function hasEnoughHistory(points) {
  return (
    points.length >= MIN_EARLIER_POINT_COUNT && points.at(-1).day - points[0].day >= MIN_SPAN_DAYS
  );
}

/**
 * Decides the "역대 최저" badge of a sample. A later, lower price withdraws it.
 *
 * @returns {'new' | 'tie' | null}
 */
export function getLowBadge(history, sample) {
  if (!sample || sample.price > history.allTimeLow.price) return null;

  const earlierSamples = listEarlierSamples(history, sample);
  const series = new PointSeries(earlierSamples);
  if (!hasEnoughHistory(series.points) || sample.price >= series.getMedianPrice()) return null;

  const earlierLowPrice = findLowest(earlierSamples).price;
  const costsMoreWithShipping = earlierSamples.some(
    (earlier) =>
      earlier.price === earlierLowPrice && getTotalPrice(sample) > getTotalPrice(earlier),
  );
  if (costsMoreWithShipping) return null;
  return sample.price < earlierLowPrice ? 'new' : 'tie';
}
