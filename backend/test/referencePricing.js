import { countDaysBetween, toKoreanDay } from '@salgak/common/koreanTime';
import { groupBy, median, minBy, orderBy } from 'es-toolkit';

// The rules of docs/prices.md in their slowest and plainest form, sharing no code with the server.
// A record is `{ time, source, mallName, price, freshHours }`.

const getHoursBetween = (left, right) => Math.abs(left - right) / 3_600_000;
const findLowest = (records) => minBy(records, ({ price }) => price);

function toPoints(records) {
  const groups = groupBy(records, ({ time, mallName }) => `${toKoreanDay(time)} ${mallName}`);
  return Object.values(groups).map(findLowest);
}

function isConfirmed(record, records) {
  const repeats = records.filter(
    ({ source, price }) => source === record.source && price === record.price,
  );
  return records
    .filter(
      ({ source, price }) =>
        source !== record.source && Math.abs(price - record.price) <= record.price / 10,
    )
    .some((other) => repeats.some(({ time }) => getHoursBetween(time, other.time) <= 7 * 24));
}

function removeOutliers(records) {
  const accepted = [];
  for (const record of orderBy(records, ['time', 'price'], ['asc', 'desc'])) {
    const earlierPrices = toPoints(accepted).map(({ price }) => price);
    const ratio = record.price / median(earlierPrices);
    const isFar = earlierPrices.length >= 3 && (ratio < 0.4 || ratio > 2.5);
    if (!isFar || isConfirmed(record, records)) accepted.push(record);
  }
  return accepted;
}

function getLevel(price, points, now) {
  if (price === null || points.length < 5) return null;
  const isInYear = ({ time }) => countDaysBetween(toKoreanDay(time), toKoreanDay(now)) <= 365;
  const ratio = price / findLowest(points.filter(isInYear)).price;
  if (ratio > 1.15) return 'wait';
  return ratio <= 1.03 ? 'good' : 'fair';
}

export function computeReferenceState(records, now) {
  const accepted = removeOutliers(records);
  const points = toPoints(accepted);
  const low = findLowest(accepted);
  const fresh = accepted.filter(({ time, freshHours }) => getHoursBetween(time, now) < freshHours);
  const currentLowest = findLowest(fresh)?.price ?? null;
  return {
    points: points
      .map(({ time, mallName, price }) => `${toKoreanDay(time)} ${mallName} ${price}`)
      .sort(),
    lowestEver: low?.price ?? null,
    lowestEverAt: low ? toKoreanDay(low.time) : null,
    currentLowest,
    level: getLevel(currentLowest, points, now),
  };
}
