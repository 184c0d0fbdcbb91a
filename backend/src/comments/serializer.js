const PLACEHOLDERS = { deleted: '삭제된 댓글', hidden: '운영 정책에 따라 가려진 댓글' };

/** `comment` is a `comments` row with its author's `nickname`. */
export function serializeComment(comment, viewerId) {
  const isVisible = comment.status === 'visible';
  return {
    id: comment.id,
    status: comment.status,
    body: isVisible ? comment.body : PLACEHOLDERS[comment.status],
    author: isVisible ? { id: comment.userId, nickname: comment.nickname } : null,
    isMine: isVisible && comment.userId === viewerId,
    createdAt: comment.createdAt,
    editedAt: isVisible ? comment.editedAt : null,
  };
}

export function serializeOwnComment(comment, user) {
  return serializeComment({ ...comment.get(), nickname: user.nickname }, user.id);
}

export function serializeBlock(block) {
  return { userId: block.blockedUserId, nickname: block.nickname, createdAt: block.createdAt };
}
