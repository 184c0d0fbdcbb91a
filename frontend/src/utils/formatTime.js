import { formatKoreanTime } from '@salgak/common/koreanTime';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';
import { timeStrings } from '../constants/strings/time';

/** Returns "11월 22일" within the current Korean year, and "25년 11월 22일" otherwise. */
export function formatDate(time, now = Date.now()) {
  const isThisYear = formatKoreanTime(time, 'yyyy') === formatKoreanTime(now, 'yyyy');
  const pattern = isThisYear ? timeStrings.monthDayPattern : timeStrings.fullDatePattern;
  return formatKoreanTime(time, pattern);
}

/** Returns "3분 전" for up to a week, and the date after that. */
export function formatAge(time, now) {
  const elapsedMs = now - new Date(time);
  const countUnits = (unitMs) => Math.floor(elapsedMs / unitMs);

  if (elapsedMs >= millisecondsInWeek) return formatDate(time, now);
  if (elapsedMs >= millisecondsInDay) return timeStrings.daysAgo(countUnits(millisecondsInDay));
  if (elapsedMs >= millisecondsInHour) return timeStrings.hoursAgo(countUnits(millisecondsInHour));
  if (elapsedMs < millisecondsInMinute) return timeStrings.justNow;
  return timeStrings.minutesAgo(countUnits(millisecondsInMinute));
}
