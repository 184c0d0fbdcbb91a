import { DataTypes } from 'sequelize';
import { defineRequired, defineUuidKey } from '../core/columns.js';

const { BOOLEAN, DATE, DATEONLY, TEXT, UUID } = DataTypes;

export function defineCodeModels(sequelize) {
  const DiscountCode = sequelize.define('DiscountCode', {
    id: defineUuidKey(),
    kind: defineRequired(TEXT),
    site: defineRequired(TEXT),
    siteUrl: defineRequired(TEXT),
    code: defineRequired(TEXT),
    benefit: defineRequired(TEXT),
    startsAt: DATEONLY,
    expiresAt: DATEONLY,
    lastCheckedAt: defineRequired(DATEONLY),
    valid: defineRequired(BOOLEAN, true),
    isHidden: defineRequired(BOOLEAN, false),
    sourceType: defineRequired(TEXT),
    sourceUrl: TEXT,
    dealId: UUID,
  });

  const CodePageCheck = sequelize.define('CodePageCheck', {
    url: { type: TEXT, primaryKey: true },
    attemptedAt: defineRequired(DATE),
    succeededAt: DATE,
    lastError: TEXT,
  });

  return { DiscountCode, CodePageCheck };
}
