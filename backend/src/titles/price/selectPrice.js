import { maxBy } from 'es-toolkit';
import { regex } from '../regex.js';
import { CONDITION_BESIDE_PRICE, CONDITION_SUFFIXES } from '../vocabulary/conditions.js';
import { isRoundAmount } from './amounts.js';

/** A smaller amount that follows the price after a slash or a comma is the shipping fee. */
const MAX_USUAL_SHIPPING_FEE = 6000;
/** Furniture costs more to ship, but no more than this share of its price. */
const MAX_SHIPPING_FEE_RATIO = 0.15;

/** The more of the textbook form "(9,900원/무료)" a candidate has, the likelier it is the price. */
const SCORES = { textbook: 4, shippingField: 3, bracket: 2, plain: 1, remark: 0 };

const ENDS_WITH_CONDITION = regex`${CONDITION_BESIDE_PRICE}${CONDITION_SUFFIXES} ?$`;

/** The ways that another product's name stands between two prices. */
const NAME_BETWEEN_PRICES = [
  /[,/+&·].*[가-힣a-z\d][가-힣a-z]/i, // 버거 3900원, 콜라 1500원
  /^ [가-힣a-z]{2,}.* $/i, // 본편 1550원 합본 5300원
  /^\) [가-힣a-z]{2,}.*\($/i, // 버거(3900원) 콜라(1500원)
  /^ \/ \d+ $/, // 993 $119 / 997 $103
];
// 648,000원, 688,000원
const SEPARATOR_BETWEEN_PRICES = /^ ?[,/| ] ?$/;

/** Whether a bracket only comments on the amount before it: "$89 (약 12만원)", "9,900원 (1개 330원)". */
function isRemark({ bracket, currency }, previous) {
  if (!previous?.hasUnit || previous.bracket || bracket.start - previous.end > 1) return false;
  return previous.currency !== currency || !isRoundAmount(previous.value);
}

function scoreCandidate(candidate, previous) {
  const { before, bracket, hasShippingField } = candidate;
  if (hasShippingField) return bracket ? SCORES.textbook : SCORES.shippingField;
  if (!bracket || ENDS_WITH_CONDITION.test(before)) return SCORES.plain;
  return isRemark(candidate, previous) ? SCORES.remark : SCORES.bracket;
}

function isShippingFee(price, other, separator) {
  if (price.hasShippingField) return true;
  if (other.currency !== 'KRW') return separator.includes('/');
  const maxFee = Math.max(MAX_USUAL_SHIPPING_FEE, price.value * MAX_SHIPPING_FEE_RATIO);
  return /[,/]/.test(separator) && other.value <= maxFee;
}

/** Whether `other` prices another product or option, rather than the same one under a condition. */
function isAnotherProduct(text, price, other) {
  if (other.currency !== price.currency) return false;
  // The rest of a textbook bracket is about shipping: "(9,900원/무료, 제주 3,000원)".
  if (price.bracket && price.hasShippingField && !other.hasShippingField) return false;
  if ([price, other].some(({ before }) => ENDS_WITH_CONDITION.test(before))) return false;

  const textBetween = text.slice(price.end, other.start);
  return SEPARATOR_BETWEEN_PRICES.test(textBetween)
    ? !isShippingFee(price, other, textBetween)
    : NAME_BETWEEN_PRICES.some((pattern) => pattern.test(textBetween));
}

/** Selects the price among `candidates`. Its form is 'several' if other products have their own. */
export function selectPrice(text, candidates) {
  const scored = candidates.map((candidate, index) => ({
    ...candidate,
    score: scoreCandidate(candidate, candidates[index - 1]),
  }));
  const best = maxBy(scored, ({ score }) => score);
  // In "(9,900원/카드 9,400원/무료)" the second amount has the shipping field; the first is for anyone.
  const price = scored.find(({ bracket }) => bracket && bracket === best.bracket) ?? best;
  const hasSeveralPrices = scored
    .filter(({ score, bracket }) => score === best.score || bracket === best.bracket)
    .some((other) => isAnotherProduct(text, price, other));
  return hasSeveralPrices ? { ...price, form: 'several' } : price;
}
