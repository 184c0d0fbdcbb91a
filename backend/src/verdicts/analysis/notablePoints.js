import { formatWon } from '@salgak/common/money';
import { daysInWeek } from 'date-fns/constants';
import { compact, maxBy, uniqBy } from 'es-toolkit';
import { toDayNumber } from '../../prices/dayNumbers.js';
import { getPostGroupId } from '../../prices/pricing.js';
import { compareWithUsualPrice } from '../usualPrice.js';

const MIN_RECURRING_DAY_COUNT = 3;
const DAYS_IN_MONTH = 30;

function describeUsualPriceGap({ pricing, listing, level }) {
  if (!level) return null;
  const { usualPrice, gapPercent, label } = compareWithUsualPrice(pricing.history, listing.price);
  if (gapPercent === 0) return null;
  const predicate = listing.price < usualPrice ? '싸요' : '비싸요';
  return `${label} ${formatWon(Math.round(usualPrice))}보다 ${gapPercent}% ${predicate}`;
}

function describePriceRange({ history: { yearPoints, yearLow }, now }) {
  if (yearPoints.length < 2) return null;
  const dayCount = toDayNumber(now) - yearPoints[0].day;
  const subject = `${dayCount > 0 ? `지난 ${dayCount}일 동안` : '오늘'} 확인한 가격은`;
  const highPrice = maxBy(yearPoints, ({ price }) => price).price;
  return highPrice === yearLow.price
    ? `${subject} 모두 ${formatWon(highPrice)}이었어요`
    : `${subject} ${formatWon(yearLow.price)}~${formatWon(highPrice)}이었어요`;
}

function formatInterval(dayCount) {
  if (dayCount < 1.5) return '하루';
  if (dayCount < 2 * daysInWeek) return `${Math.round(dayCount)}일`;
  if (dayCount < 2 * DAYS_IN_MONTH) return `${Math.round(dayCount / daysInWeek)}주`;
  return `${Math.round(dayCount / DAYS_IN_MONTH)}개월`;
}

function describeRecurrence({ dealListings }) {
  const deals = uniqBy(
    dealListings.map(({ deal }) => deal),
    getPostGroupId,
  );
  const days = [...new Set(deals.map((deal) => toDayNumber(deal.postedAt)))];
  const spanDays = days.at(-1) - days[0];
  // The posts of a single week are more likely one sale than a pattern.
  if (days.length < MIN_RECURRING_DAY_COUNT || spanDays <= daysInWeek) return null;
  const interval = formatInterval(spanDays / (days.length - 1));
  return `핫딜은 지금까지 ${deals.length}번, ${interval}에 한 번꼴로 올라왔어요`;
}

export function listNotablePoints(evidence) {
  const { pricing } = evidence;
  return compact([
    describeUsualPriceGap(evidence),
    describePriceRange(pricing),
    describeRecurrence(pricing),
  ]);
}
