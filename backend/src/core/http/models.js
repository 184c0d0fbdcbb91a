import { DataTypes } from 'sequelize';
import { defineRequired } from '../columns.js';

const { BLOB, DATE, INTEGER, TEXT, UUID } = DataTypes;

export function defineHttpModels(sequelize) {
  const Host = sequelize.define('Host', {
    name: { type: TEXT, primaryKey: true },
    leaseId: UUID,
    availableAt: defineRequired(DATE),
    reservedUntil: DATE,
    consecutiveFailures: defineRequired(INTEGER, 0),
    backoffUntil: DATE,
    robotsBody: BLOB,
    robotsFetchedAt: DATE,
  });

  const CachedPage = sequelize.define('CachedPage', {
    url: { type: TEXT, primaryKey: true },
    etag: TEXT,
    lastModified: TEXT,
    charset: TEXT,
    body: defineRequired(BLOB),
  });

  return { Host, CachedPage };
}
