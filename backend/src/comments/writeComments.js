import { COMMENT_INTERVAL_SECONDS } from '@salgak/common/comments';
import { differenceInSeconds } from 'date-fns';
import { withUserLock } from '../accounts/users.js';
import { ConflictError, ForbiddenError, NotFoundError, RateLimitError } from '../core/errors.js';
import { getVisibleDeal } from '../deals/getVisibleDeal.js';

const DELETED_FIELDS = { status: 'deleted', body: null, editedAt: null };

/** Deleted comments keep their row, so deleting one does not shorten the wait. */
async function assertIntervalElapsed({ db, clock }, userId, transaction) {
  const lastCreatedAt = await db.Comment.max('createdAt', { where: { userId }, transaction });
  if (!lastCreatedAt) return;

  const waitSeconds = COMMENT_INTERVAL_SECONDS - differenceInSeconds(clock.now(), lastCreatedAt);
  if (waitSeconds > 0) {
    const message = `댓글은 ${COMMENT_INTERVAL_SECONDS}초에 한 번만 쓸 수 있어요. 잠시 기다려 주세요.`;
    throw new RateLimitError(message, waitSeconds);
  }
}

export async function postComment(context, { dealId, userId, body }) {
  const { db, clock } = context;
  const deal = await getVisibleDeal(context, dealId);

  return withUserLock(context, userId, async (transaction) => {
    await assertIntervalElapsed(context, userId, transaction);
    const fields = { dealId: deal.id, userId, body, createdAt: clock.now() };
    return db.Comment.create(fields, { transaction });
  });
}

export async function lockComment({ db }, commentId, transaction) {
  const comment = await db.Comment.findByPk(commentId, { lock: true, transaction });
  if (!comment) throw new NotFoundError('댓글을 찾을 수 없어요.');
  return comment;
}

export function editComment(context, { commentId, userId, body }) {
  return context.db.runTransaction(async (transaction) => {
    const comment = await lockComment(context, commentId, transaction);
    if (comment.userId !== userId) throw new ForbiddenError('내가 쓴 댓글만 수정할 수 있어요.');
    if (comment.status !== 'visible') {
      throw new ConflictError('삭제되거나 가려진 댓글은 수정할 수 없어요.', 'comment_not_editable');
    }
    if (comment.body === body) return comment;
    return comment.update({ body, editedAt: context.clock.now() }, { transaction });
  });
}

export function deleteComment(context, { commentId, userId }) {
  return context.db.runTransaction(async (transaction) => {
    const comment = await lockComment(context, commentId, transaction);
    if (comment.userId !== userId) throw new ForbiddenError('내가 쓴 댓글만 삭제할 수 있어요.');
    return comment.update(DELETED_FIELDS, { transaction });
  });
}

export async function eraseUserComments({ db }, userId, transaction) {
  await db.Comment.update(DELETED_FIELDS, { where: { userId }, transaction });
}
