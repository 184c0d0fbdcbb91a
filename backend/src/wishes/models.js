import { DataTypes } from 'sequelize';
import { defineRequired, defineUuidKey } from '../core/columns.js';
import { defineSequence } from '../core/sequencePages.js';

const { DATE, INTEGER, UUID } = DataTypes;

export function defineWishModels(sequelize) {
  const Wish = sequelize.define('Wish', {
    id: defineUuidKey(),
    sequence: defineSequence(),
    userId: defineRequired(UUID),
    dealId: UUID,
    productId: UUID,
    savedPrice: INTEGER,
    createdAt: defineRequired(DATE),
  });

  return { Wish };
}
