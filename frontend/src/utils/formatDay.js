import {
  countDaysBetween,
  formatKoreanTime,
  fromKoreanTime,
  toKoreanDay,
} from '@salgak/common/koreanTime';
import { timeStrings } from '../constants/strings/time';
import { formatDate } from './formatTime';

/** Formats a Korean day (`YYYY-MM-DD`) as "오늘", "어제" or a date. */
export function formatDay(day, now = Date.now()) {
  const daysAgo = countDaysBetween(day, toKoreanDay(now));
  if (daysAgo === 0) return timeStrings.today;
  if (daysAgo === 1) return timeStrings.yesterday;
  return formatDate(fromKoreanTime(day), now);
}

/** Returns "오늘 06:10". */
export function formatDayAndTime(time, now = Date.now()) {
  return `${formatDay(toKoreanDay(time), now)} ${formatKoreanTime(time, 'HH:mm')}`;
}

export function isToday(day) {
  return day === toKoreanDay(Date.now());
}
