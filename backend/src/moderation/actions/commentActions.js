import { lockComment } from '../../comments/writeComments.js';
import { ConflictError } from '../../core/errors.js';
import { closeReports } from '../reports.js';

async function setCommentStatus(context, { id, status }, transaction) {
  const comment = await lockComment(context, id, transaction);
  if (comment.status === 'deleted') throw new ConflictError('작성자가 삭제한 댓글이에요.');
  await comment.update({ status }, { transaction });
}

async function hideComment(context, { id }, transaction) {
  await setCommentStatus(context, { id, status: 'hidden' }, transaction);
  await closeReports(context, { commentId: id }, transaction);
}

function restoreComment(context, { id }, transaction) {
  return setCommentStatus(context, { id, status: 'visible' }, transaction);
}

export const commentActions = [
  { name: 'hide_comment', path: '/comments/:id/hide', apply: hideComment },
  { name: 'restore_comment', path: '/comments/:id/restore', apply: restoreComment },
];
