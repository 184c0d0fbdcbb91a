import { millisecondsInWeek } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

const MIN_POINT_COUNT = 3;
const MIN_PERCENT_OF_MEDIAN = 40;
const MAX_PERCENT_OF_MEDIAN = 250;
const CONFIRMATION_TOLERANCE_PERCENT = 10;
const CONFIRMATION_WINDOW_MS = millisecondsInWeek;

export function isFarFromMedian(price, series) {
  if (series.points.length < MIN_POINT_COUNT) return false;
  const median = series.getMedianPrice();
  return (
    price * 100 < median * MIN_PERCENT_OF_MEDIAN || price * 100 > median * MAX_PERCENT_OF_MEDIAN
  );
}

const getSourceKey = ({ deal, mallName }) => (deal ? `board:${deal.sourceId}` : `mall:${mallName}`);

function isConfirmedBy(sample, other) {
  return (
    Math.abs(other.timeMs - sample.timeMs) <= CONFIRMATION_WINDOW_MS &&
    Math.abs(other.price - sample.price) * 100 <= sample.price * CONFIRMATION_TOLERANCE_PERCENT &&
    getSourceKey(other) !== getSourceKey(sample)
  );
}

/**
 * Creates a predicate that tells whether a second source among `samples` confirms a sample's
 * price. A confirmed price stays confirmed when its source repeats it.
 */
export function createConfirmationCheck(samples) {
  const isConfirmed = (sample) =>
    samples
      .filter(
        (other) => other.price === sample.price && getSourceKey(other) === getSourceKey(sample),
      )
      .some((repeat) => samples.some((other) => isConfirmedBy(repeat, other)));
  return memoize(isConfirmed, {
    getCacheKey: (sample) => `${getSourceKey(sample)}/${sample.price}`,
  });
}
