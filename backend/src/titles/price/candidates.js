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
import { findAmounts, FREE_PRICE, isSameAmount, parseImpliedTenThousands } from './amounts.js';

/** Boards whose writers drop the 만, so that "2.9" is 29,000 won. */
const IMPLIED_UNIT_BOARDS = ['eomisae'];
const IMPLIED_UNIT_FIGURE = /^\d{1,2}\.[1-9]$/;
const IMPLIED_UNIT_SUFFIX = /^(?:$|,| ?~|부터| ?\(| (?:외|등|무배|유배))/;
const VERSION_PREFIX = /(?:[^ ]|블루투스 |usb |hdmi |ver\.? |사이즈 |us |uk )$/i;

// What follows the slash of a price: a shipping word, a truncation mark or a fee.
const SHIPPING_FIELD = String.raw`(?:[^/()]{0,14}${SHIPPING_WORD}| ?…| ?(?:무|0|\d{1,2}[,.]?\d00) ?원? ?(?:[)\]…]|$))`;
const SHIPPING_FIELD_FOLLOWS = regex`^(?: ?(?:~|부터|대|원))* ?/${SHIPPING_FIELD}`;
const SHIPPING_WORD_FOLLOWS = /^[ ~,(]*(?:무배|무료|유배|배송비)/;

// In "15% 적립 79,000원" the prefix belongs to the rate.
const NON_PRICE_BEFORE = regex`(?:(?<!% ?)${NON_PRICE_PREFIX}|${NET_PRICE_PREFIX})[ :]*(?:약 ?)?$`;
const NON_PRICE_AFTER = regex`^ ?${NON_PRICE_SUFFIX}(?!가|중| ?적용[/)])`;
const DISCOUNT_LIMIT_BEFORE = /최[대소] ?$/;
const VOUCHER_PATTERN = regex`${VOUCHER}`;
const EARLIER_FACE_VALUE = /[\d만천] ?원|만 ?권/;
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

/** Whether a number without a currency is written the way prices are, not models and sizes. */
function isBarePrice({ text, value, before, after, bracket, hasShippingField }) {
  if (bracket && hasShippingField) return text === '0' || /\d{3}/.test(text);
  if (value === null || value < 1000) return false;
  if (hasShippingField || SHIPPING_WORD_FOLLOWS.test(after)) return /[,.]|0$/.test(text);
  // "Warhammer 40,000" and "10,000 루멘" are round, so a round number needs a delimiter.
  if (/,|\..+\./.test(text)) return value % 1000 !== 0 || /[([/] ?$|[가-힣]$/.test(before);
  return after === '' && value % 10 === 0 && / \/ ?$/.test(before);
}

/** Whether a round amount is part of the name, as in a voucher or a gift of points. */
function isFaceValue({ value, form, before, after, bracket, hasShippingField }, columnPrice) {
  if (hasShippingField || value % 1000 !== 0) return false;
  const isVoucher = VOUCHER_PATTERN.test(before + after);
  if (!columnPrice?.value) return isVoucher && !bracket && !EARLIER_FACE_VALUE.test(before);
  return isVoucher || (!bracket && form === 'exact' && !isSameAmount(value, columnPrice.value));
}

function isPrice(candidate, columnPrice) {
  const { text, before, after, hasUnit, hasShippingField } = candidate;
  if (!hasUnit && !isBarePrice(candidate)) return false;
  if (NON_PRICE_BEFORE.test(before) || NON_PRICE_AFTER.test(after)) return false;
  if (DISCOUNT_LIMIT_BEFORE.test(before) && !hasShippingField) return false;
  if (/[(/] ?$/.test(before) && FREE_SHIPPING_THRESHOLD.test(text + after)) return false;
  return !isFaceValue(candidate, columnPrice);
}

function applyImpliedUnit(candidate) {
  const { text, before, after } = candidate;
  const isImplied =
    IMPLIED_UNIT_FIGURE.test(text) &&
    IMPLIED_UNIT_SUFFIX.test(after) &&
    !VERSION_PREFIX.test(before);
  return isImplied
    ? { ...candidate, value: parseImpliedTenThousands(text), hasUnit: true }
    : candidate;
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
