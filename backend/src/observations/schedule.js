import { addKoreanDays, fromKoreanTime, toKoreanDay } from '@salgak/common/koreanTime';
import { addHours, addMinutes } from 'date-fns';
import { clamp } from 'es-toolkit';

// After the malls' nightly feed exports, and before most users wake up.
const DAILY_CHECK_TIME = '05:00';
const PRIORITY_INTERVAL_HOURS = 3;
const FIRST_RETRY_MINUTES = 30;
const MAX_RETRY_COUNT = 3;
const MAX_BACKOFF_DAYS = 7;

function getDailyCheckTime(now, dayCount) {
  return fromKoreanTime(addKoreanDays(toKoreanDay(now), dayCount), DAILY_CHECK_TIME);
}

/**
 * Returns when a target is due again after a check at `now`. `missCount` is the number of checks
 * in a row, this one included, that gave no price.
 */
export function computeDueAt({ lastOutcome, missCount, isPriority, isConfigured }, now) {
  const hasFailed = lastOutcome === 'failed';
  if (hasFailed && missCount <= MAX_RETRY_COUNT) {
    return addMinutes(now, FIRST_RETRY_MINUTES * 2 ** (missCount - 1));
  }
  if (isPriority && ['ok', 'sold-out'].includes(lastOutcome)) {
    return addHours(now, PRIORITY_INTERVAL_HOURS);
  }
  const missedDayCount = hasFailed ? missCount - MAX_RETRY_COUNT : missCount;
  const backoffDays = clamp(2 ** (missedDayCount - 1), 1, MAX_BACKOFF_DAYS);
  return getDailyCheckTime(now, isConfigured ? 1 : backoffDays);
}
