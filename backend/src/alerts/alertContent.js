import {
  formatDealPrice,
  formatShipping,
  LOW_BADGE_LABELS,
  UNKNOWN_PRICE_LABEL,
  USED_LABEL,
  VERDICT_LABELS,
} from '@salgak/common/dealText';
import { formatWon } from '@salgak/common/money';
import { compact } from 'es-toolkit';
import { CONDITION_LABELS, PRICE_WARNINGS } from '../deals/priceNotes.js';

// An alert's draft is the content, which all its recipients share, plus one user's reason.

function buildSummary(offer) {
  return compact([
    PRICE_WARNINGS[offer.priceExclusion],
    formatDealPrice(offer) ?? UNKNOWN_PRICE_LABEL,
    offer.priceNote ?? CONDITION_LABELS[offer.priceExclusion],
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

export function draftKeywordAlert(content, { id, userId, text }) {
  return { userId, kind: 'keyword', keywordId: id, reason: `키워드 ‘${text}’`, ...content };
}

export function draftWatchAlert(content, { userId, baselinePrice }) {
  const saving = baselinePrice - content.price;
  const reason = `목표가 ${formatWon(baselinePrice)}보다 ${formatWon(saving)} 낮아요`;
  return { userId, kind: 'price', keywordId: null, reason, ...content };
}
