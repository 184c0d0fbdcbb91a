import { formatWon } from '@salgak/common/money';
import { compact } from 'es-toolkit';
import { describeCheaperSeller, getStaleDayCount } from './caveats.js';
import { compareWithLow } from './priceComparison.js';

const MAX_LINE_LENGTH = 60;
const PRAISED_MIN_REACTION = 0.3;

const CONDITION_PREFIXES = { card: '카드 할인가 기준', membership: '멤버십가 기준' };

function buildPrefix({ basis, listing }) {
  if (basis === 'deal') return CONDITION_PREFIXES[listing.exclusion];
  return `${listing.mallName} ${formatWon(listing.price)}은`;
}

function buildEnding({ predicate, low }, { level, listing, reactionScore }) {
  if (reactionScore < 0) return `${predicate.but} 반응이 좋지 않아요`;
  if (listing.shippingFee > (low.shippingFee ?? 0)) {
    return `${predicate.but} 배송비 ${formatWon(listing.shippingFee)}이 붙어요`;
  }
  const isPraised = level === 'good' && reactionScore >= PRAISED_MIN_REACTION;
  return isPraised ? `${predicate.and} 반응도 좋아요` : predicate.final;
}

function describeAge(pricing, listing) {
  const dayCount = getStaleDayCount(pricing, listing);
  return dayCount && `${dayCount}일 전 가격이에요`;
}

/** Gives the reason for a verdict in the fullest wording that fits in 60 characters. */
export function buildVerdictLine(pricing, assessment) {
  const { listing } = assessment;
  const comparison = compareWithLow(pricing.history, assessment);
  const { phrase, shortPhrase, predicate } = comparison;
  const prefix = buildPrefix(assessment);
  const ending = buildEnding(comparison, assessment);
  const caveat = describeCheaperSeller(pricing, listing) ?? describeAge(pricing, listing);

  const joinLine = (words, nextSentence) =>
    compact([compact(words).join(' '), nextSentence]).join('. ');
  return [
    joinLine([prefix, phrase, ending], caveat),
    joinLine([prefix, shortPhrase, ending], caveat),
    joinLine([prefix, shortPhrase, predicate.final], caveat),
    joinLine([prefix, shortPhrase, ending]),
    joinLine([shortPhrase, predicate.final]),
  ].find((line) => line.length <= MAX_LINE_LENGTH);
}
