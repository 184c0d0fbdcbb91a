import { fromKoreanTime, toKoreanDay } from '@salgak/common/koreanTime';
import { millisecondsInDay } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

// The rules number Korean days from 1970-01-01, since a daily refresh compares millions of them.
const FIRST_DAY_START_MS = fromKoreanTime('1970-01-01').getTime();

export function toDayNumber(time) {
  return Math.floor((time - FIRST_DAY_START_MS) / millisecondsInDay);
}

export function getDayStartMs(dayNumber) {
  return FIRST_DAY_START_MS + dayNumber * millisecondsInDay;
}

/** Formats a day number as `YYYY-MM-DD`. */
export const formatDayNumber = memoize((dayNumber) => toKoreanDay(getDayStartMs(dayNumber)));
