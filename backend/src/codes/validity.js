import { addKoreanDays, countDaysBetween, toKoreanDay } from '@salgak/common/koreanTime';

const MAX_UNCONFIRMED_DAYS = 7;
const MAX_UNDATED_POST_AGE_DAYS = 14;
const RETENTION_DAYS = 30;
const SOURCE_RANKS = { community: 0, official: 1, moderator: 2 };

function isUnconfirmed(code, today) {
  return countDaysBetween(code.lastCheckedAt, today) >= MAX_UNCONFIRMED_DAYS;
}

/** Applies the dates as well as the stored flag, so a code ends at midnight without any job. */
export function isCodeValid(code, today) {
  const isExpired = code.expiresAt !== null && code.expiresAt < today;
  return code.valid && !isExpired && !isUnconfirmed(code, today);
}

export function hasStarted({ startsAt }, today) {
  return startsAt === null || startsAt <= today;
}

/** A post stays online long after its code has ended, so an undated code has an age limit. */
export function isPostCurrent({ dealStatus, postedAt, expiresAt }, today) {
  const isRecent = countDaysBetween(toKoreanDay(postedAt), today) < MAX_UNDATED_POST_AGE_DAYS;
  return dealStatus === 'active' && (expiresAt !== null || isRecent);
}

/** Codes last confirmed before the returned day are no longer listed. */
export function getRetentionStart(today) {
  return addKoreanDays(today, -RETENTION_DAYS);
}

/** Decides whether what `source` says about a code overwrites the stored row of that code. */
export function canReplaceCode(stored, source, today) {
  if (stored.isHidden) return false;
  if (source.sourceType === stored.sourceType) {
    return source.sourceUrl === stored.sourceUrl || !isCodeValid(stored, today);
  }
  const isHigherRank = SOURCE_RANKS[source.sourceType] > SOURCE_RANKS[stored.sourceType];
  return isHigherRank || isUnconfirmed(stored, today);
}
