import { formatWon } from '@salgak/common/money';
import { compact } from 'es-toolkit';
import { CONDITION_LABELS } from '../deals/priceNotes.js';
import { getTotalPrice } from '../prices/samples.js';
import {
  describeCheaperSeller,
  describeLowerConditionalPrice,
  getStaleDayCount,
} from './caveats.js';
import { compareWithLow } from './priceComparison.js';
import { compareWithUsualPrice } from './usualPrice.js';

const MAX_LINE_LENGTH = 60;
const PRAISED_MIN_REACTION = 0.3;

function buildPrefix({ basis, listing }) {
  if (basis === 'deal') return listing.exclusion && `${CONDITION_LABELS[listing.exclusion]}로는`;
  return `${listing.mallName} ${formatWon(listing.price)}은`;
}

// The level leaves shipping apart, so the line says where shipping changes the comparison.
function buildEnding({ predicate, low }, { level, listing, reactionScore }) {
  const { price, shippingFee } = listing;
  if (reactionScore < 0) return `${predicate.beforeDrawback} 반응이 좋지 않아요`;
  if (shippingFee > (low.shippingFee ?? 0)) {
    return `${predicate.beforeDrawback} 배송비 ${formatWon(shippingFee)}이 붙어요`;
  }
  const totalSaving = getTotalPrice(low) - getTotalPrice(listing);
  if (shippingFee !== null && price >= low.price && totalSaving > 0) {
    return `${predicate.beforeBenefit} 배송비까지 치면 ${formatWon(totalSaving)} 싸요`;
  }
  const isPraised = level === 'good' && reactionScore >= PRAISED_MIN_REACTION;
  return isPraised ? `${predicate.beforeBenefit} 반응도 좋아요` : predicate.final;
}

function describeAge(pricing, listing) {
  const dayCount = getStaleDayCount(pricing, listing);
  return dayCount && `${dayCount}일 전 가격이에요`;
}

/** One exceptional low makes every later price a `wait`, even a better one than usual. */
function describeSavingOnUsualPrice({ history }, { level, listing: { price } }) {
  if (level !== 'wait' || price <= history.yearLow.price) return null;
  const { usualPrice, gapPercent, label } = compareWithUsualPrice(history, price);
  return price < usualPrice && gapPercent > 0 ? `${label}보다는 ${gapPercent}% 싸요` : null;
}

function selectCaveat(pricing, assessment) {
  const { listing } = assessment;
  return (
    describeCheaperSeller(pricing, listing) ??
    describeAge(pricing, listing) ??
    describeLowerConditionalPrice(pricing, listing) ??
    describeSavingOnUsualPrice(pricing, assessment)
  );
}

/** Gives the reason for a verdict in the fullest wording that fits in 60 characters. */
export function buildVerdictLine(pricing, assessment) {
  const comparison = compareWithLow(pricing.history, assessment);
  const { phrase, shortPhrase, predicate } = comparison;
  const prefix = buildPrefix(assessment);
  const ending = buildEnding(comparison, assessment);
  const caveat = selectCaveat(pricing, assessment);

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
