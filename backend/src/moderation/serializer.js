import { serializeCode } from '../codes/serializer.js';

export function serializeReport(row) {
  return {
    id: row.id,
    reason: row.reason,
    note: row.note,
    status: row.status,
    createdAt: row.createdAt,
    closedAt: row.closedAt,
    reporter: { id: row.reporterId, nickname: row.reporterNickname },
    deal: {
      id: row.dealId,
      title: row.title,
      url: row.url,
      price: row.price,
      status: row.dealStatus,
      productId: row.productId,
    },
    comment: row.commentId && {
      id: row.commentId,
      body: row.body,
      reportedBody: row.reportedBody,
      status: row.commentStatus,
      authorId: row.authorId,
      editedAt: row.editedAt,
    },
  };
}

export function serializeAction(row) {
  return {
    id: row.id,
    action: row.action,
    targetId: row.targetId,
    details: row.details,
    note: row.note,
    moderator: row.moderatorId && { id: row.moderatorId, nickname: row.moderatorNickname },
    createdAt: row.createdAt,
  };
}

export function serializeAdminCode(code) {
  return { ...serializeCode(code), startsAt: code.startsAt, isHidden: code.isHidden };
}
