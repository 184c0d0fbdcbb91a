import { DataTypes } from 'sequelize';
import { defineRequired, defineUuidKey } from '../core/columns.js';

const { ARRAY, BIGINT, BOOLEAN, DATEONLY, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export function defineProductModels(sequelize) {
  const Product = sequelize.define('Product', {
    id: defineUuidKey(),
    name: defineRequired(TEXT),
    normalizedKey: defineRequired(TEXT),
    imageUrl: TEXT,
    category: defineRequired(TEXT, 'etc'),
    tags: defineRequired(ARRAY(TEXT), []),
    pack: JSONB,
    searchText: defineRequired(TEXT, ''),
    searchGrams: defineRequired(ARRAY(INTEGER), []),
    // Products are never deleted, so that links to a merged product still open.
    mergedIntoId: UUID,
    lowestEver: INTEGER,
    lowestEverAt: DATEONLY,
    currentLowest: INTEGER,
    tracked: defineRequired(BOOLEAN, true),
  });

  // One wording of a product. Until a second listing agrees with it, a key has no product and
  // remembers its only deal in `pendingDealId`.
  const ProductKey = sequelize.define('ProductKey', {
    id: { type: BIGINT, primaryKey: true },
    normalizedKey: defineRequired(TEXT),
    name: defineRequired(TEXT),
    signature: defineRequired(JSONB),
    // Equal for wordings that differ only in pack size.
    familyId: defineRequired(BIGINT),
    prices: defineRequired(ARRAY(INTEGER)),
    itemKeys: defineRequired(ARRAY(TEXT)),
    productId: UUID,
    pendingDealId: UUID,
    // One of the product's first keys, which no new key may contradict.
    isExemplar: defineRequired(BOOLEAN),
    // Assigned by a moderator or used by a mall item, so re-matching never moves it.
    isPinned: defineRequired(BOOLEAN),
  });

  // The inverted index for candidate look-up: the newest keys that have a term.
  const ProductTerm = sequelize.define('ProductTerm', {
    id: { type: BIGINT, primaryKey: true },
    keyIds: defineRequired(ARRAY(BIGINT)),
  });

  return { Product, ProductKey, ProductTerm };
}
