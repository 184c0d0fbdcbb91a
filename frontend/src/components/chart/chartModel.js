import {
  addKoreanDays,
  countDaysBetween,
  formatKoreanTime,
  fromKoreanTime,
} from '@salgak/common/koreanTime';
import { formatNumber, formatWon } from '@salgak/common/money';
import { keyBy, maxBy, range } from 'es-toolkit';
import { priceStrings } from '../../constants/strings/prices';
import { timeStrings } from '../../constants/strings/time';
import { formatDay } from '../../utils/formatDay';

const MIN_DAY_SPAN = 7;
const MAX_DAY_LABEL_SPAN = 190;
const MAX_MONTH_LABEL_SPAN = 366;
/** The price axis covers at least this share of the price, so that 2% does not look like a cliff. */
const MIN_PRICE_SPAN_RATIO = 0.2;
const PRICE_PADDING_RATIO = 0.08;

function calculateDaySpan({ points, to }) {
  return Math.max(countDaysBetween(points[0].day, to), MIN_DAY_SPAN);
}

/** Returns a row for every day up to today, so that days without a price keep their width. */
export function buildChartRows(history) {
  const daySpan = calculateDaySpan(history);
  const pointsByDay = keyBy(history.points, (point) => point.day);

  return range(daySpan + 1).map((dayIndex) => {
    const day = addKoreanDays(history.to, dayIndex - daySpan);
    return { day, price: null, ...pointsByDay[day], dayIndex };
  });
}

export function calculatePriceDomain({ points, allTimeLow }) {
  const highest = maxBy(points, (point) => point.price).price;
  const middle = (allTimeLow.price + highest) / 2;
  const paddedSpan = (highest - allTimeLow.price) * (1 + 2 * PRICE_PADDING_RATIO);
  const span = Math.max(paddedSpan, middle * MIN_PRICE_SPAN_RATIO);
  return [Math.max(0, middle - span / 2), middle + span / 2];
}

/** Adds to each point the `x` and `y` at which it is drawn in the rectangle `plot`. */
export function projectPoints(history, plot) {
  const daySpan = calculateDaySpan(history);
  const [minPrice, maxPrice] = calculatePriceDomain(history);

  return history.points.map((point) => ({
    ...point,
    x: plot.x + plot.width * (1 - countDaysBetween(point.day, history.to) / daySpan),
    y: plot.y + (plot.height * (maxPrice - point.price)) / (maxPrice - minPrice),
  }));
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
