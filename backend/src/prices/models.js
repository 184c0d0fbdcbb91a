import { DataTypes } from 'sequelize';
import { defineRequired } from '../core/columns.js';

const { ARRAY, DATE, DATEONLY, INTEGER, TEXT, UUID } = DataTypes;

const defineKey = (type) => ({ type, primaryKey: true });

export function definePriceModels(sequelize) {
  const SellerOffer = sequelize.define('SellerOffer', {
    productId: defineKey(UUID),
    itemKey: defineKey(TEXT),
    mallName: defineRequired(TEXT),
    url: defineRequired(TEXT),
    price: INTEGER,
    shippingFee: INTEGER,
    priceExclusion: TEXT,
    checkedAt: defineRequired(DATE),
    voidedPrices: defineRequired(ARRAY(INTEGER), []),
    observedUnixMinutes: defineRequired(ARRAY(INTEGER), []),
    observedPrices: defineRequired(ARRAY(INTEGER), []),
    observedShippingFees: defineRequired(ARRAY(INTEGER), []),
  });

  // `refreshProducts` derives the remaining models from seller offers and deals.
  const PricePoint = sequelize.define('PricePoint', {
    productId: defineKey(UUID),
    observedAt: defineKey(DATEONLY),
    mallName: defineKey(TEXT),
    price: defineRequired(INTEGER),
  });

  const Verdict = sequelize.define('Verdict', {
    productId: defineKey(UUID),
    level: defineRequired(TEXT),
    line: defineRequired(TEXT),
    computedAt: defineRequired(DATE),
  });

  const PriceDrop = sequelize.define('PriceDrop', {
    productId: defineKey(UUID),
    oldPrice: defineRequired(INTEGER),
    newPrice: defineRequired(INTEGER),
    basisPoints: defineRequired(INTEGER),
    mallName: defineRequired(TEXT),
    lowBadge: TEXT,
    droppedAt: defineRequired(DATE),
  });

  const PriceRefresh = sequelize.define('PriceRefresh', {
    productId: defineKey(UUID),
    pointCount: defineRequired(INTEGER),
    pointsChecksum: defineRequired(INTEGER),
    nextRefreshAt: DATE,
  });

  return { SellerOffer, PricePoint, Verdict, PriceDrop, PriceRefresh };
}
