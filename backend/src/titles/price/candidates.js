import { findBracketGroups } from '../brackets.js';
import { regex } from '../regex.js';
import {
  NET_PRICE_PREFIX,
  NON_PRICE_PREFIX,
  NON_PRICE_SUFFIX,
  VARIED_PRICE,
  VOUCHER,
} from '../vocabulary/amounts.js';
import { SHIPPING_WORD } from '../vocabulary/shipping.js';
import { findAmounts, FREE_PRICE, isRoundAmount, isSameAmount } from './amounts.js';
import { applyImpliedUnit, isBarePrice } from './bareNumbers.js';

/** Boards whose writers drop the 만, so that "2.9" is 29,000 won. */
const IMPLIED_UNIT_BOARDS = ['eomisae'];

const ROUND_FEE = String.raw`0|\d[,.]?\d00|[1-4]\d[,.]?[05]00`;
// What follows the slash of a price: a shipping word, a truncation mark or a round fee.
const SHIPPING_FIELD = String.raw`(?:[^/()]{0,14}${SHIPPING_WORD}| ?…| ?(?:무|${ROUND_FEE}) ?원? ?(?:[)\]…]|$))`;
const SHIPPING_FIELD_FOLLOWS = regex`^(?: ?(?:~|부터|대|원))* ?/${SHIPPING_FIELD}`;

// In "15% 적립 79,000원" the prefix belongs to the rate.
const NON_PRICE_BEFORE = regex`(?:(?<!% ?)${NON_PRICE_PREFIX}|${NET_PRICE_PREFIX})[ :]*(?:약 ?)?$`;
const NON_PRICE_AFTER = regex`^ ?${NON_PRICE_SUFFIX}(?!가|중| ?적용[/)])`;
const DISCOUNT_LIMIT_BEFORE = /최[대소] ?$/;
const VOUCHER_PATTERN = regex`${VOUCHER}`;
// The amount after a face value is the price, unless it continues a list: "5만원/3만원".
const EARLIER_FACE_VALUE = /(?:[\d만천] ?원|만 ?권)(?!권?[/·])/;
// 1만원 9,090원
const FACE_VALUE_THEN_PRICE = /^\d+[만천]원 \d[\d,]{3}/;
// Both amounts are discounts in "피자 8천원, 치킨 7천원 할인".
const LISTED_DISCOUNT = /^\d+[만천]원 ?[,/&] ?[^()]+ \d+[만천]원 ?할인/;
const FREE_SHIPPING_THRESHOLD = /^\d{1,2}만 ?원? ?(?:무배|무료)/;

/** Words that stand in place of an amount. */
const PRICE_WORDS = [
  // 가격 다양
  [{ form: 'varied' }, regex`가격 ?[은별]? ?${VARIED_PRICE}`],
  // 다양/무료
  [{ form: 'varied' }, regex`${VARIED_PRICE}(?= ?[/,]${SHIPPING_FIELD})`],
  // (제품별 상이)
  [{ form: 'varied' }, regex`(?<=[(\[/] ?(?:\S{1,4}별 ?)?)${VARIED_PRICE}(?= ?(?:[)\]]|$))`],
  // (무료/무료)
  [FREE_PRICE, /(?<=[([] ?)(?:무료|공짜)(?= ?\/)/],
];

/** Whether a round amount is part of the name, as in a voucher or a gift of points. */
function isFaceValue(candidate, columnPrice) {
  const { text, value, form, before, after, bracket, hasShippingField } = candidate;
  if (hasShippingField || !isRoundAmount(value)) return false;
  if (FACE_VALUE_THEN_PRICE.test(text + after)) return true;
  const isVoucher = VOUCHER_PATTERN.test(before + after);
  if (!columnPrice?.value) return isVoucher && !bracket && !EARLIER_FACE_VALUE.test(before);
  return isVoucher || (!bracket && form === 'exact' && !isSameAmount(value, columnPrice.value));
}

function isPrice(candidate, columnPrice) {
  const { text, before, after, hasUnit, hasShippingField } = candidate;
  if (!hasUnit && !isBarePrice(candidate)) return false;
  if (NON_PRICE_BEFORE.test(before) || NON_PRICE_AFTER.test(after)) return false;
  if (LISTED_DISCOUNT.test(text + after)) return false;
  if (DISCOUNT_LIMIT_BEFORE.test(before) && !hasShippingField) return false;
  if (/[(/] ?$/.test(before) && FREE_SHIPPING_THRESHOLD.test(text + after)) return false;
  return !isFaceValue(candidate, columnPrice);
}

function findPriceWords(text) {
  return PRICE_WORDS.flatMap(([price, pattern]) => {
    const match = pattern.exec(text);
    if (!match) return [];
    const start = match.index;
    const end = start + match[0].length;
    return { start, end, before: text.slice(0, start), after: text.slice(end), ...price };
  });
}

/**
 * Finds the amounts and words in `text` that could be its price, in order. Face values, discounts,
 * points, unit prices and fees are excluded.
 */
export function findPriceCandidates(text, { board, columnPrice }) {
  const brackets = findBracketGroups(text);
  const createCandidate = (token) => ({
    bracket: brackets.find(({ start, end }) => start < token.start && token.end <= end),
    hasShippingField: SHIPPING_FIELD_FOLLOWS.test(token.after),
    ...token,
  });

  const amounts = findAmounts(text)
    .map((amount) => (IMPLIED_UNIT_BOARDS.includes(board) ? applyImpliedUnit(amount) : amount))
    .map(createCandidate)
    .filter((candidate) => isPrice(candidate, columnPrice));
  const words = findPriceWords(text).map(createCandidate);
  return [...amounts, ...words].sort((first, second) => first.start - second.start);
}
