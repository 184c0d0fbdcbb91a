import { DataTypes } from 'sequelize';
import { defineRequired } from './columns.js';

export function defineCoreModels(sequelize) {
  const WorkerHeartbeat = sequelize.define('WorkerHeartbeat', {
    poolId: { type: DataTypes.TEXT, primaryKey: true },
    updatedAt: defineRequired(DataTypes.DATE),
  });

  const RateLimit = sequelize.define('RateLimit', {
    key: { type: DataTypes.TEXT, primaryKey: true },
    points: defineRequired(DataTypes.INTEGER, 0),
    expire: DataTypes.BIGINT,
  });

  return { WorkerHeartbeat, RateLimit };
}
