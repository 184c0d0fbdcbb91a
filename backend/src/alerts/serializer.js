import { serializeProductCard } from '../details/serializer.js';

export function serializeKeyword(keyword, weeklyAlertCount = 0) {
  return {
    id: keyword.id,
    text: keyword.text,
    excludedWords: keyword.excludedWords,
    maxPrice: keyword.maxPrice,
    enabled: keyword.enabled,
    weeklyAlertCount,
    createdAt: keyword.createdAt,
  };
}

export function serializeWatch({ watch, product }) {
  return {
    id: watch.id,
    product: serializeProductCard(product),
    baselinePrice: watch.baselinePrice,
    lastNotifiedPrice: watch.lastNotifiedPrice,
    createdAt: watch.createdAt,
  };
}

/** Returns the in-app path that an alert opens. */
export function getAlertUrl({ dealId, productId }) {
  return dealId ? `/deals/${dealId}` : `/products/${productId}`;
}

export function serializeAlert(alert) {
  return {
    id: alert.id,
    kind: alert.kind,
    refId: alert.dealId ?? alert.productId,
    url: alert.dealStatus === 'deleted' ? null : getAlertUrl(alert),
    title: alert.title,
    summary: alert.summary,
    reason: alert.reason,
    imageUrl: alert.imageUrl,
    category: alert.category,
    dealStatus: alert.dealStatus,
    deferred: alert.deferred,
    sentAt: alert.sentAt,
  };
}

// PostgreSQL returns a `time` as HH:mm:ss.
const serializeClockTime = (time) => time?.slice(0, 'HH:mm'.length) ?? null;

export function serializeAlertPreferences(user) {
  return {
    quietStart: serializeClockTime(user.quietStart),
    quietEnd: serializeClockTime(user.quietEnd),
    pushEnabled: user.pushEnabled,
  };
}
