import {
  formatDealPrice,
  formatShipping,
  LOW_BADGE_LABELS,
  USED_LABEL,
  VERDICT_LABELS,
} from '@salgak/common/dealText';
import { formatWon } from '@salgak/common/money';
import { compact } from 'es-toolkit';

// An alert is the content, which all its recipients share, plus one user's match.

function buildSummary(offer) {
  return compact([
    offer.priceExclusion === 'outlier' && '가격 확인 필요',
    formatDealPrice(offer) ?? '가격 미확인',
    offer.priceNote,
    offer.isUsed && USED_LABEL,
    formatShipping(offer),
    offer.mallName,
    VERDICT_LABELS[offer.verdictLevel],
    LOW_BADGE_LABELS[offer.lowBadge],
  ]).join(' · ');
}

function describeOffer(offer) {
  return { title: offer.name, summary: buildSummary(offer), price: offer.price };
}

export function describeDeal(deal) {
  return { ...describeOffer(deal), dealId: deal.id, productId: null };
}

export function describeMallOffer(offer) {
  return { ...describeOffer(offer), dealId: null, productId: offer.productId };
}

export function describeKeywordMatch({ id, userId, text }) {
  return { userId, kind: 'keyword', keywordId: id, reason: `키워드 ‘${text}’` };
}

export function describeWatchMatch({ userId, baselinePrice }, price) {
  const reason = `목표가 ${formatWon(baselinePrice)}보다 ${formatWon(baselinePrice - price)} 낮아요`;
  return { userId, kind: 'price', keywordId: null, reason };
}
