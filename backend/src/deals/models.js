import { DataTypes } from 'sequelize';
import { defineRequired, defineUuidKey } from '../core/columns.js';
import { defineSequence } from '../core/sequencePages.js';

const { ARRAY, BOOLEAN, DATE, INTEGER, JSONB, SMALLINT, TEXT, UUID } = DataTypes;

export function defineDealModels(sequelize) {
  const Source = sequelize.define('Source', {
    id: { type: SMALLINT, primaryKey: true },
    board: defineRequired(TEXT),
    name: defineRequired(TEXT),
    baseUrl: defineRequired(TEXT),
    active: defineRequired(BOOLEAN, true),
    lastPolledAt: DATE,
    lastSucceededAt: DATE,
    lastError: TEXT,
    consecutiveFailures: defineRequired(INTEGER, 0),
  });

  const Deal = sequelize.define('Deal', {
    id: defineUuidKey(),
    sequence: defineSequence(),
    sourceId: defineRequired(SMALLINT),
    sourcePostId: defineRequired(TEXT),
    postedAt: defineRequired(DATE),
    fetchedAt: defineRequired(DATE),
    isSilent: defineRequired(BOOLEAN),

    // What the source says.
    url: defineRequired(TEXT),
    title: defineRequired(TEXT),
    postStatus: defineRequired(TEXT),
    shopUrl: TEXT,
    resolvedShopUrl: TEXT,
    imageUrl: TEXT,
    boardCategory: TEXT,
    boardPrice: TEXT,
    boardMall: TEXT,
    boardShipping: TEXT,
    upvotes: defineRequired(INTEGER),
    downvotes: INTEGER,
    sourceComments: defineRequired(INTEGER),
    commentSummary: JSONB,

    // What `deriveDealFields` computes from that.
    status: defineRequired(TEXT),
    name: defineRequired(TEXT),
    normalizedKey: defineRequired(TEXT),
    mallName: TEXT,
    mallItemKey: TEXT,
    price: INTEGER,
    foreignPrice: JSONB,
    priceCondition: TEXT,
    priceNote: TEXT,
    shippingFee: INTEGER,
    shippingNote: TEXT,
    pack: JSONB,
    isUsed: defineRequired(BOOLEAN),
    isSingleProduct: defineRequired(BOOLEAN),
    category: defineRequired(TEXT),
    tags: defineRequired(ARRAY(TEXT)),
    searchText: defineRequired(TEXT),
    searchGrams: defineRequired(ARRAY(INTEGER)),

    // What matching, moderation and pricing add.
    productId: UUID,
    crossPostGroupId: UUID,
    isProductLocked: defineRequired(BOOLEAN, false),
    isPriceVoided: defineRequired(BOOLEAN, false),
    isMarkedEnded: defineRequired(BOOLEAN, false),
    verdictLevel: TEXT,
    lowBadge: TEXT,
    priceExclusion: TEXT,
  });

  return { Source, Deal };
}
