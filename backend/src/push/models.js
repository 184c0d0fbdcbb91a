import { DataTypes } from 'sequelize';
import { defineRequired, defineUuidKey } from '../core/columns.js';

export function definePushModels(sequelize) {
  const Device = sequelize.define('Device', {
    id: defineUuidKey(),
    userId: defineRequired(DataTypes.UUID),
    sessionId: defineRequired(DataTypes.UUID),
    // The APNs or FCM token.
    pushInterestId: defineRequired(DataTypes.TEXT),
    platform: defineRequired(DataTypes.TEXT),
    lastSeen: defineRequired(DataTypes.DATE),
  });

  return { Device };
}
