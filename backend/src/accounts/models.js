import { DataTypes } from 'sequelize';
import { defineRequired, defineUuidKey } from '../core/columns.js';

const { BOOLEAN, DATE, INTEGER, TEXT, TIME, UUID, UUIDV4 } = DataTypes;

export function defineAccountModels(sequelize) {
  const User = sequelize.define('User', {
    id: defineUuidKey(),
    authSub: defineRequired(TEXT, UUIDV4),
    email: TEXT,
    passwordHash: TEXT,
    nickname: defineRequired(TEXT),
    role: defineRequired(TEXT, 'user'),
    quietStart: TIME,
    quietEnd: TIME,
    pushEnabled: defineRequired(BOOLEAN, true),
    createdAt: defineRequired(DATE),
    deletedAt: DATE,
  });

  const Session = sequelize.define('Session', {
    id: defineUuidKey(),
    userId: defineRequired(UUID),
    // Counts the token pairs issued, and the last of them that the client is known to have.
    generation: defineRequired(INTEGER, 0),
    confirmedGeneration: defineRequired(INTEGER, 0),
    rotatedAt: defineRequired(DATE),
    expiresAt: defineRequired(DATE),
  });

  const OneTimeCode = sequelize.define('OneTimeCode', {
    email: { type: TEXT, primaryKey: true },
    codeHash: defineRequired(TEXT),
    attemptCount: defineRequired(INTEGER, 0),
    expiresAt: defineRequired(DATE),
  });

  return { User, Session, OneTimeCode };
}
