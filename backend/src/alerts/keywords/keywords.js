import { keywordSchema, MAX_KEYWORD_COUNT } from '@salgak/common/alerts';
import {
  addKoreanDays,
  formatKoreanTime,
  fromKoreanTime,
  toKoreanDay,
} from '@salgak/common/koreanTime';
import { without } from 'es-toolkit';
import { withUserLock } from '../../accounts/users.js';
import { ConflictError, NotFoundError } from '../../core/errors.js';
import { parseInput } from '../../core/validation.js';
import { deriveKeywordFields } from './keywordTerms.js';

const NOT_FOUND_MESSAGE = '키워드를 찾을 수 없어요.';

function getKoreanWeekStart(now) {
  const daysSinceMonday = Number(formatKoreanTime(now, 'i')) - 1;
  return fromKoreanTime(addKoreanDays(toKoreanDay(now), -daysSinceMonday));
}

/** Maps the id of each of the user's keywords that has alerted since Monday to its alert count. */
export async function countWeeklyAlerts({ db, clock }, userId) {
  const rows = await db.select(
    `SELECT keyword_id, count(*)::integer AS alert_count FROM alert_logs
     WHERE user_id = $userId AND sent_at >= $weekStart GROUP BY keyword_id`,
    { userId, weekStart: getKoreanWeekStart(clock.now()) },
  );
  return new Map(rows.map((row) => [row.keywordId, row.alertCount]));
}

export function listKeywords({ db }, userId, transaction) {
  return db.Keyword.findAll({
    where: { userId },
    order: [['createdAt', 'DESC'], 'normalized'],
    transaction,
  });
}

function assertDistinct({ normalized }, otherKeywords) {
  if (otherKeywords.some((keyword) => keyword.normalized === normalized)) {
    throw new ConflictError('이미 등록한 키워드예요.', 'duplicate_keyword');
  }
}

function buildColumns(fields, now) {
  return { ...fields, ...deriveKeywordFields(fields.text), updatedAt: now };
}

export function createKeyword(context, userId, fields) {
  const now = context.clock.now();
  const columns = buildColumns(fields, now);
  return withUserLock(context, userId, async (transaction) => {
    const keywords = await listKeywords(context, userId, transaction);
    assertDistinct(columns, keywords);
    if (keywords.length >= MAX_KEYWORD_COUNT) {
      const message = `키워드는 ${MAX_KEYWORD_COUNT}개까지 등록할 수 있어요.`;
      throw new ConflictError(message, 'keyword_limit');
    }
    return context.db.Keyword.create({ ...columns, userId, createdAt: now }, { transaction });
  });
}

/** Applies unvalidated `changes`. The rules span fields, so they are checked on the merged result. */
export function updateKeyword(context, { userId, keywordId }, changes) {
  return withUserLock(context, userId, async (transaction) => {
    const keywords = await listKeywords(context, userId, transaction);
    const keyword = keywords.find(({ id }) => id === keywordId);
    if (!keyword) throw new NotFoundError(NOT_FOUND_MESSAGE);

    const fields = parseInput(keywordSchema, { ...keyword.get(), ...changes });
    const columns = buildColumns(fields, context.clock.now());
    assertDistinct(columns, without(keywords, keyword));
    return keyword.update(columns, { transaction });
  });
}

export async function deleteKeyword({ db }, { userId, keywordId }) {
  const deletedCount = await db.Keyword.destroy({ where: { id: keywordId, userId } });
  if (deletedCount === 0) throw new NotFoundError(NOT_FOUND_MESSAGE);
}
