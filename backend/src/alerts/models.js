import { DataTypes } from 'sequelize';
import { defineRequired, defineUuidKey } from '../core/columns.js';

const { ARRAY, BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

export function defineAlertModels(sequelize) {
  const Keyword = sequelize.define('Keyword', {
    id: defineUuidKey(),
    userId: defineRequired(UUID),
    text: defineRequired(TEXT),
    normalized: defineRequired(TEXT),
    firstPrefix: defineRequired(TEXT),
    secondPrefix: defineRequired(TEXT),
    excludedWords: defineRequired(ARRAY(TEXT)),
    maxPrice: INTEGER,
    enabled: defineRequired(BOOLEAN),
    createdAt: defineRequired(DATE),
    updatedAt: defineRequired(DATE),
  });

  const PriceWatch = sequelize.define('PriceWatch', {
    id: defineUuidKey(),
    userId: defineRequired(UUID),
    productId: defineRequired(UUID),
    baselinePrice: defineRequired(INTEGER),
    lastNotifiedPrice: INTEGER,
    // The product's `currentLowest` at the last check. See `findDueWatches`.
    lastCheckedPrice: INTEGER,
    createdAt: defineRequired(DATE),
  });

  const AlertLog = sequelize.define('AlertLog', {
    id: defineUuidKey(),
    userId: defineRequired(UUID),
    kind: defineRequired(TEXT),
    // An alert refers to a deal or, when the price came from a mall, to a product.
    dealId: UUID,
    productId: UUID,
    keywordId: UUID,
    price: INTEGER,
    title: defineRequired(TEXT),
    summary: defineRequired(TEXT),
    reason: defineRequired(TEXT),
    sentAt: defineRequired(DATE),
    deferred: defineRequired(BOOLEAN),
    // Set only while the alert waits for its digest.
    digestDueAt: DATE,
  });

  return { Keyword, PriceWatch, AlertLog };
}
