import { DataTypes } from 'sequelize';
import { defineRequired, defineUuidKey } from '../core/columns.js';

export function defineObservationModels(sequelize) {
  /** A product page, listing or feed that is fetched on a schedule. */
  const ObservationTarget = sequelize.define('ObservationTarget', {
    id: defineUuidKey(),
    url: defineRequired(DataTypes.TEXT),
    host: defineRequired(DataTypes.TEXT),
    kind: defineRequired(DataTypes.TEXT),
    mallName: defineRequired(DataTypes.TEXT),
    itemKey: DataTypes.TEXT,
    feedOptions: DataTypes.JSONB,
    feedExtent: DataTypes.JSONB,
    isConfigured: defineRequired(DataTypes.BOOLEAN, false),
    isPriority: defineRequired(DataTypes.BOOLEAN, false),
    dueAt: defineRequired(DataTypes.DATE),
    leasedUntil: DataTypes.DATE,
    expiresAt: defineRequired(DataTypes.DATE),
    missCount: defineRequired(DataTypes.INTEGER, 0),
    lastCheckedAt: DataTypes.DATE,
    lastOutcome: DataTypes.TEXT,
    lastError: DataTypes.TEXT,
  });

  /** The result of matching a mall item under one name. `productId` is null if it is no product. */
  const ObservedItem = sequelize.define('ObservedItem', {
    itemKey: { type: DataTypes.TEXT, primaryKey: true },
    name: { type: DataTypes.TEXT, primaryKey: true },
    isUsed: { type: DataTypes.BOOLEAN, primaryKey: true },
    productId: DataTypes.UUID,
    feedId: DataTypes.UUID,
    seenAt: defineRequired(DataTypes.DATE),
  });

  const MallOutcome = sequelize.define('MallOutcome', {
    day: { type: DataTypes.DATEONLY, primaryKey: true },
    mallName: { type: DataTypes.TEXT, primaryKey: true },
    outcome: { type: DataTypes.TEXT, primaryKey: true },
    count: defineRequired(DataTypes.INTEGER),
  });

  return { ObservationTarget, ObservedItem, MallOutcome };
}
