import { addKoreanDays, fromKoreanTime, toKoreanDay } from '@salgak/common/koreanTime';

/** Returns the first instant after `now` at which Korean clocks show `clockTime`. */
function getNextOccurrence(clockTime, now) {
  const today = toKoreanDay(now);
  const timeToday = fromKoreanTime(today, clockTime);
  return timeToday > now ? timeToday : fromKoreanTime(addKoreanDays(today, 1), clockTime);
}

/** Returns when quiet hours next begin, or null if they are off (both times null, or equal). */
export function getNextQuietStart({ quietStart, quietEnd }, now) {
  return quietStart === quietEnd ? null : getNextOccurrence(quietStart, now);
}

/** Returns when the quiet hours that contain `now` end, or null if `now` is outside them. */
export function getQuietEnd(quietHours, now) {
  const nextStart = getNextQuietStart(quietHours, now);
  if (!nextStart) return null;
  const nextEnd = getNextOccurrence(quietHours.quietEnd, now);
  return nextEnd < nextStart ? nextEnd : null;
}

/** Quiet hours include their start and exclude their end. */
export function isQuietTime(quietHours, now) {
  return getQuietEnd(quietHours, now) !== null;
}
