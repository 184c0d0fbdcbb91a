import { sortBy } from 'es-toolkit';
import { serializeDealCard, serializeUnitPrice } from '../deals/serializer.js';
import { buildDealOutboundUrl } from '../prices/affiliateUrls.js';
import { formatDayNumber } from '../prices/dayNumbers.js';
import { deriveProductLows } from '../prices/deriveProductState.js';
import { findLowest } from '../prices/history.js';
import { buildNoVerdictMessage } from '../verdicts/noVerdictMessage.js';
import { buildVerdictLine } from '../verdicts/verdictLine.js';
import { serializePastDeal, serializePost, serializeSeller } from './listingSerializer.js';
import { listOlderOffers, listSellers } from './sellers.js';

export function serializeProductCard(product) {
  return {
    id: product.id,
    name: product.name,
    imageUrl: product.imageUrl,
    category: product.category,
    tags: product.tags,
    pack: product.pack,
    currentLowest: product.currentLowest,
    unitPrice: serializeUnitPrice(product.currentLowest, product.pack),
    lowestEver: product.lowestEver,
    lowestEverAt: product.lowestEverAt,
  };
}

function serializePoint({ day, price, mallName }) {
  return { day: formatDayNumber(day), price, mallName };
}

function serializeProduct(product, pricing) {
  const { points } = pricing.history;
  const lastPoint = findLowest(points.filter(({ day }) => day === points.at(-1).day));
  return {
    ...serializeProductCard({ ...product, ...deriveProductLows(pricing) }),
    currentLowestMallName: pricing.lowestSeller?.mallName ?? null,
    lastPrice: lastPoint ? serializePoint(lastPoint) : null,
    observedSince: points.length > 0 ? formatDayNumber(points[0].day) : null,
    pointCount: points.length,
  };
}

function serializeVerdict(pricing, assessment) {
  const { level, reason, basis, listing, reactionScore } = assessment;
  if (!level) {
    const message = buildNoVerdictMessage(pricing, reason);
    return { verdict: null, noVerdictReason: { code: reason, message } };
  }
  const line = buildVerdictLine(pricing, assessment);
  const yearLow = pricing.history.yearLow.price;
  return {
    verdict: { level, line, basis, price: listing.price, yearLow, reactionScore },
    noVerdictReason: null,
  };
}

function serializeOtherPack(product) {
  const price = product.currentLowest ?? product.lastPrice;
  return {
    ...serializeProductCard(product),
    price,
    priceDay: product.currentLowest === null ? product.lastPriceDay : null,
    unitPrice: serializeUnitPrice(price, product.pack),
  };
}

function serializeSharedSections(config, { product, pricing, assessment, analysis, otherPacks }) {
  const serializeListing = (listing) => serializeSeller(config, listing);
  return {
    product: product && serializeProduct(product, pricing),
    ...serializeVerdict(pricing, assessment),
    sellers: product ? listSellers(pricing).map(serializeListing) : [],
    olderOffers: listOlderOffers(pricing).map(serializeListing),
    analysis,
    otherPacks: sortBy(otherPacks.map(serializeOtherPack), [
      ({ unitPrice }) => unitPrice?.price ?? Infinity,
    ]),
  };
}

export function serializeDealDetail(config, detail) {
  return {
    deal: serializeDealCard(detail.card),
    outboundUrl:
      detail.posts.map((post) => buildDealOutboundUrl(config, post)).find(Boolean) ?? null,
    posts: detail.posts.map(serializePost),
    priorDeals: detail.priorDeals.map(serializePastDeal),
    ...serializeSharedSections(config, detail),
  };
}

export function serializeProductDetail(config, detail) {
  return {
    ...serializeSharedSections(config, detail),
    recentDeals: detail.recentDeals.map(serializePastDeal),
  };
}

export function serializeChart({ range, fromDay, toDay, points, allTimeLow }) {
  const serializeChartPoint = (point) => ({
    ...serializePoint(point),
    dealId: point.deal?.id ?? null,
  });
  return {
    range,
    from: formatDayNumber(fromDay),
    to: formatDayNumber(toDay),
    points: points.map(serializeChartPoint),
    rangeLow: points.length > 0 ? serializeChartPoint(findLowest(points)) : null,
    allTimeLow: allTimeLow ? serializePoint(allTimeLow) : null,
  };
}

export function serializeDrop(row) {
  return {
    product: serializeProductCard(row),
    oldPrice: row.oldPrice,
    newPrice: row.newPrice,
    percent: Math.round(row.basisPoints / 10) / 10,
    mallName: row.mallName,
    lowBadge: row.lowBadge,
    droppedAt: row.droppedAt,
  };
}
