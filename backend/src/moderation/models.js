import { DataTypes } from 'sequelize';
import { defineRequired, defineUuidKey } from '../core/columns.js';
import { defineSequence } from '../core/sequencePages.js';

const { DATE, JSONB, TEXT, UUID } = DataTypes;

export function defineModerationModels(sequelize) {
  const Report = sequelize.define('Report', {
    id: defineUuidKey(),
    sequence: defineSequence(),
    reporterId: defineRequired(UUID),
    dealId: defineRequired(UUID),
    commentId: UUID,
    reason: defineRequired(TEXT),
    note: TEXT,
    reportedBody: TEXT,
    status: defineRequired(TEXT, 'open'),
    createdAt: defineRequired(DATE),
    closedAt: DATE,
  });

  const ModerationAction = sequelize.define('ModerationAction', {
    id: defineUuidKey(),
    sequence: defineSequence(),
    moderatorId: UUID,
    action: defineRequired(TEXT),
    targetId: defineRequired(UUID),
    details: defineRequired(JSONB, {}),
    note: TEXT,
    createdAt: defineRequired(DATE),
  });

  return { Report, ModerationAction };
}
