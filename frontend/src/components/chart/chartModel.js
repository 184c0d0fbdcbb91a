import {
  addKoreanDays,
  countDaysBetween,
  formatKoreanTime,
  fromKoreanTime,
} from '@salgak/common/koreanTime';
import { formatNumber, formatWon } from '@salgak/common/money';
import { maxBy, minBy, range } from 'es-toolkit';
import { priceStrings } from '../../constants/strings/prices';
import { timeStrings } from '../../constants/strings/time';
import { formatDay } from '../../utils/formatDay';

const MIN_DAY_SPAN = 7;
const MAX_DAY_LABEL_SPAN = 190;
const MAX_MONTH_LABEL_SPAN = 366;
/** The price axis covers at least this share of the price, so that 2% does not look like a cliff. */
const MIN_PRICE_SPAN_RATIO = 0.2;
const PRICE_PADDING_RATIO = 0.08;

/**
 * Returns a row for every day up to today, so that days without a price keep their width. Each row
 * also names the nearest day that has a price, which a touch selects.
 */
export function buildChartRows({ points, to }) {
  const daySpan = Math.max(countDaysBetween(points[0].day, to), MIN_DAY_SPAN);
  const indexedPoints = points.map((point) => ({
    ...point,
    dayIndex: daySpan - countDaysBetween(point.day, to),
  }));

  return range(daySpan + 1).map((dayIndex) => {
    const nearest = minBy(indexedPoints, (point) => Math.abs(point.dayIndex - dayIndex));
    const emptyDay = { dayIndex, day: addKoreanDays(to, dayIndex - daySpan), price: null };
    const row = nearest.dayIndex === dayIndex ? nearest : emptyDay;
    return { ...row, nearestDayIndex: nearest.dayIndex, nearestPrice: nearest.price };
  });
}

export function calculatePriceDomain({ points, allTimeLow }) {
  const highest = maxBy(points, (point) => point.price).price;
  const middle = (allTimeLow.price + highest) / 2;
  const paddedSpan = (highest - allTimeLow.price) * (1 + 2 * PRICE_PADDING_RATIO);
  const span = Math.max(paddedSpan, middle * MIN_PRICE_SPAN_RATIO);
  return [Math.max(0, middle - span / 2), middle + span / 2];
}

export function formatAxisPrice(price) {
  return price < 10_000
    ? formatNumber(price)
    : priceStrings.tenThousands(formatNumber(price / 10_000));
}

function getAxisPattern(daySpan) {
  if (daySpan <= MAX_DAY_LABEL_SPAN) return priceStrings.axisPatterns.day;
  if (daySpan <= MAX_MONTH_LABEL_SPAN) return priceStrings.axisPatterns.month;
  return priceStrings.axisPatterns.year;
}

export function buildDayLabels(rows) {
  const pattern = getAxisPattern(rows.length - 1);
  const labels = rows.slice(0, -1).map(({ day }) => formatKoreanTime(fromKoreanTime(day), pattern));
  return [...labels, timeStrings.today];
}

/** Summarizes the chart for a screen reader. */
export function describeChart({ points, rangeLow }) {
  return priceStrings.chartSummary({
    since: formatDay(points[0].day),
    lowest: formatWon(rangeLow.price),
    lowestDate: formatDay(rangeLow.day),
    highest: formatWon(maxBy(points, (point) => point.price).price),
    latest: formatWon(points.at(-1).price),
  });
}
