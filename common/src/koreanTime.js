import { UTCDate } from '@date-fns/utc';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { ko } from 'date-fns/locale/ko';

// Korea has no daylight saving time, so a fixed offset is exact. It also needs no time zone
// support from Intl, which Hermes provides only through polyfills.
const KOREA_OFFSET_MS = 9 * millisecondsInHour;

const toKoreanWallClock = (time) => new UTCDate(new Date(time).getTime() + KOREA_OFFSET_MS);

/** Returns the Korean calendar day of `time` as `YYYY-MM-DD`. */
export function toKoreanDay(time) {
  return toKoreanWallClock(time).toISOString().slice(0, 10);
}

/** Returns the instant at which Korean clocks show `clockTime` (`HH:mm` or `HH:mm:ss`) on `day`. */
export function fromKoreanTime(day, clockTime = '00:00') {
  return new Date(`${day}T${clockTime}+09:00`);
}

export function addKoreanDays(day, dayCount) {
  return toKoreanDay(fromKoreanTime(day).getTime() + dayCount * millisecondsInDay);
}

export function countDaysBetween(earlierDay, laterDay) {
  return (fromKoreanTime(laterDay) - fromKoreanTime(earlierDay)) / millisecondsInDay;
}

/** Formats `time` with a date-fns `pattern` in Korean time, whatever the local time zone. */
export function formatKoreanTime(time, pattern) {
  return format(toKoreanWallClock(time), pattern, { locale: ko });
}
