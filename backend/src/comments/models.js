import { DataTypes } from 'sequelize';
import { defineRequired, defineUuidKey } from '../core/columns.js';
import { defineSequence } from '../core/sequencePages.js';

const { DATE, TEXT, UUID } = DataTypes;

export function defineCommentModels(sequelize) {
  const Comment = sequelize.define('Comment', {
    id: defineUuidKey(),
    sequence: defineSequence(),
    dealId: defineRequired(UUID),
    userId: UUID,
    body: TEXT,
    status: defineRequired(TEXT, 'visible'),
    createdAt: defineRequired(DATE),
    editedAt: DATE,
  });

  const UserBlock = sequelize.define('UserBlock', {
    userId: { type: UUID, primaryKey: true },
    blockedUserId: { type: UUID, primaryKey: true },
    createdAt: defineRequired(DATE),
  });

  return { Comment, UserBlock };
}
