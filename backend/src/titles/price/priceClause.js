import { maxBy } from 'es-toolkit';
import { isNotice } from '../notices.js';
import { regex } from '../regex.js';
import { PRICE_PREFIX } from '../vocabulary/amounts.js';
import { CONDITION, CONDITION_BESIDE_PRICE, CONDITION_SUFFIXES } from '../vocabulary/conditions.js';
import { isRoundAmount } from './amounts.js';
import { findPriceCandidates } from './candidates.js';

const ENDS_WITH_CONDITION = regex`${CONDITION_BESIDE_PRICE}${CONDITION_SUFFIXES} ?$`;

const QUALIFIER_WORDS = `(?:(?:${CONDITION}${CONDITION_SUFFIXES}|${PRICE_PREFIX}) ?){1,3}`;
// Outside brackets a short form ("카드") may end the product's name, so it counts as a qualifier
// only when it touches the amount or follows a slash.
const SHORT_QUALIFIER = `${CONDITION_BESIDE_PRICE}|(?<=/ ?)${CONDITION_BESIDE_PRICE} `;
const LOOSE_QUALIFIER = regex`(?<=^|[ /,])(?:${QUALIFIER_WORDS}|${SHORT_QUALIFIER})$`;

/** An extra ("+ 파우치") or a size, either of which continues the name after the price. */
const PRODUCT_DETAIL = regex`^ ?\+ ?[가-힣a-z]|^ [^/,외]*\d(?:gb|tb|kg|g|ml)`;

/** A smaller amount that follows the price after a slash or a comma is the shipping fee. */
const MAX_USUAL_SHIPPING_FEE = 6000;
/** Furniture costs more to ship, but no more than this share of its price. */
const MAX_SHIPPING_FEE_RATIO = 0.15;
// 버거 3900원, 콜라 1500원
const NAME_BETWEEN_PRICES =
  /[,/+&·].*[가-힣a-z\d][가-힣a-z]|^ [가-힣a-z]{2,}.* $|^\) [가-힣a-z]{2,}.*\($|^ \/ \d+ $/i;
// 648,000원, 688,000원
const SEPARATOR_BETWEEN_PRICES = /^ ?[,/| ] ?$/;

/** Whether a bracket only comments on the amount before it: "$89 (약 12만원)", "9,900원 (1개 330원)". */
function isRemark({ bracket, currency }, previous) {
  if (!previous?.hasUnit || previous.bracket || bracket.start - previous.end > 1) return false;
  return previous.currency !== currency || !isRoundAmount(previous.value);
}

/** The more of the textbook form "(9,900원/무료)" a candidate has, the likelier it is the price. */
function scoreCandidate(candidate, previous) {
  const { before, bracket, hasShippingField } = candidate;
  if (hasShippingField) return bracket ? 3 : 2;
  if (!bracket || ENDS_WITH_CONDITION.test(before)) return 0;
  return isRemark(candidate, previous) ? -1 : 1;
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
    : NAME_BETWEEN_PRICES.test(textBetween);
}

function selectPrice(text, candidates) {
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

/** Returns the text that describes the product: what precedes the price, and extras after it. */
function buildDescription(head, tail) {
  if (!/[\p{L}\d]/u.test(head)) return tail;
  if (PRODUCT_DETAIL.test(tail) && !isNotice(tail)) return `${head} ${tail}`;
  return /^ ?(?:외|등(?![가-힣]))/.test(tail) ? `${head.replace(/[ ,/]+$/, '')} 외` : head;
}

/**
 * Splits a title's body around its price. For "생수 2L (카드 9,900원/무료) 외 2종", `head` is
 * "생수 2L ", `qualifier` "카드 ", `terms` "/무료)", `tail` " 외 2종" and `description`
 * "생수 2L 외". Without a price, `price` is null and `head` is the whole body.
 */
export function splitAtPrice(body, { board, columnPrice }) {
  const candidates = findPriceCandidates(body, { board, columnPrice });
  if (candidates.length === 0) {
    return { head: body, qualifier: '', price: null, terms: '', tail: '', description: body };
  }

  const price = selectPrice(body, candidates);
  const start = price.bracket?.start ?? LOOSE_QUALIFIER.exec(price.before)?.index ?? price.start;
  const end = price.bracket?.end ?? price.end;
  const head = body.slice(0, start);
  const tail = body.slice(end);
  return {
    head,
    qualifier: body.slice(start, price.start).replace(/^[([]/, ''),
    price,
    terms: body.slice(price.end, end),
    tail,
    description: price.form === 'several' ? body : buildDescription(head, tail),
  };
}
