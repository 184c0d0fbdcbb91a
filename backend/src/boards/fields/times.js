import { addKoreanDays, fromKoreanTime, toKoreanDay } from '@salgak/common/koreanTime';
import { isValid, min, parseISO } from 'date-fns';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';

// A board whose clock runs ahead of ours must not have its newest post dated yesterday.
const MAX_CLOCK_SKEW_MS = 10 * millisecondsInMinute;
const UNIT_DURATIONS_MS = {
  초: millisecondsInSecond,
  분: millisecondsInMinute,
  시간: millisecondsInHour,
  일: millisecondsInDay,
};

const ISO_TIME = /^20\d\d-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:?\d\d)$/;
const RELATIVE_TIME = /^(\d{1,3}) ?(초|분|시간|일) ?전$/;
const FULL_DATE = /\b(?:20)?(\d\d)[./-](\d\d)[./-](\d\d)\b/;
const MONTH_AND_DAY = /\b(\d\d)[./-](\d\d)\b/;
const CLOCK_TIME = /\b\d\d:\d\d(:\d\d)?\b/;

function parseDay(text, today) {
  const fullDate = text.match(FULL_DATE);
  if (fullDate) return `20${fullDate.slice(1).join('-')}`;

  const monthAndDay = text.match(MONTH_AND_DAY)?.slice(1).join('-');
  if (!monthAndDay) return undefined;
  const year = Number(today.slice(0, 4));
  return `${`${year}-${monthAndDay}` <= today ? year : year - 1}-${monthAndDay}`;
}

function parseKoreanTime(text, now) {
  const latestTime = new Date(now.getTime() + MAX_CLOCK_SKEW_MS);
  const today = toKoreanDay(latestTime);
  const day = parseDay(text, today);
  const clockTime = text.match(CLOCK_TIME)?.[0];

  if (day && clockTime) return fromKoreanTime(day, clockTime);
  if (day) return min([fromKoreanTime(day, '23:59:59'), now]);
  if (!clockTime) return undefined;
  const isToday = fromKoreanTime(today, clockTime) <= latestTime;
  return fromKoreanTime(isToday ? today : addKoreanDays(today, -1), clockTime);
}

/**
 * Parses a time in any of the boards' notations, or returns undefined. A day without a clock time
 * gives the latest possible instant, because an unseen post is most likely minutes old.
 */
export function parsePostTime(text, now) {
  if (typeof text !== 'string') return undefined;
  if (text.startsWith('방금')) return now;

  const relativeTime = text.match(RELATIVE_TIME);
  if (relativeTime) return new Date(now - relativeTime[1] * UNIT_DURATIONS_MS[relativeTime[2]]);

  const time = ISO_TIME.test(text) ? parseISO(text) : parseKoreanTime(text, now);
  return isValid(time) ? time : undefined;
}
