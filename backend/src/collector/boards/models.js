import { DataTypes } from 'sequelize';
import { defineRequired } from '../../core/columns.js';

const { BOOLEAN, DATE, JSONB, SMALLINT, TEXT } = DataTypes;

export function defineBoardModels(sequelize) {
  // The collector's state for a deal that a poll has seen. Imported deals have none.
  const TrackedPost = sequelize.define('TrackedPost', {
    sourceId: { type: SMALLINT, primaryKey: true },
    sourcePostId: { type: TEXT, primaryKey: true },
    listSnapshot: defineRequired(JSONB),
    pageSnapshot: JSONB,
    isListed: defineRequired(BOOLEAN),
    nextVisitAt: DATE,
  });

  return { TrackedPost };
}
