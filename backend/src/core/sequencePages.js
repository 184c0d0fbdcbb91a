import { DataTypes } from 'sequelize';
import { z } from 'zod';
import { defineRequired } from './columns.js';
import { buildPage, createCursorSchema, createLimitSchema } from './pagination.js';

// Newest-first pages over a table's `sequence` column: `WHERE sequence < $cursor ORDER BY
// sequence DESC LIMIT $limit + 1`. Unlike a timestamp, a sequence has no ties.

const FIRST_PAGE_CURSOR = 2 ** 31 - 1;

export function defineSequence() {
  return { ...defineRequired(DataTypes.INTEGER), autoIncrement: true };
}

export function createSequencePageSchema(defaultLimit) {
  return z.object({
    limit: createLimitSchema(defaultLimit),
    cursor: createCursorSchema(z.int32()).default(FIRST_PAGE_CURSOR),
  });
}

export function buildSequencePage(rows, limit) {
  return buildPage(rows, limit, (row) => row.sequence);
}
