import { calculateUnitPrice } from '@salgak/common/unitPrice';
import { getPriceNote } from './priceNotes.js';

const DELAYED_FAILURE_COUNT = 3;

export function serializeUnitPrice(price, pack) {
  const isSinglePiece = pack?.unit === 'piece' && pack.count === 1;
  if (!pack || isSinglePiece) return null;
  const unitPrice = calculateUnitPrice({ price, ...pack });
  return unitPrice ? { price: unitPrice, unit: pack.unit } : null;
}

export function serializeDealCard(deal) {
  return {
    id: deal.id,
    name: deal.name,
    title: deal.title,
    url: deal.url,
    imageUrl: deal.imageUrl,
    category: deal.category,
    tags: deal.tags,
    mallName: deal.mallName,
    price: deal.price,
    foreignPrice: deal.foreignPrice,
    priceCondition: deal.priceCondition,
    priceNote: getPriceNote(deal.priceExclusion, deal.priceNote),
    priceExclusion: deal.priceExclusion,
    shippingFee: deal.shippingFee,
    shippingNote: deal.shippingNote,
    pack: deal.pack,
    unitPrice: serializeUnitPrice(deal.price, deal.pack),
    isUsed: deal.isUsed,
    productId: deal.productId,
    verdictLevel: deal.verdictLevel,
    lowBadge: deal.lowBadge,
    status: deal.status,
    postedAt: deal.postedAt,
    source: { id: deal.sourceId, name: deal.sourceName },
    crossPostCount: deal.crossPostCount,
    upvotes: deal.upvotes,
    sourceComments: deal.sourceComments,
  };
}

export function serializeSource(source) {
  return {
    id: source.id,
    name: source.name,
    lastCheckedAt: source.lastSucceededAt,
    isDelayed: source.consecutiveFailures >= DELAYED_FAILURE_COUNT,
  };
}
