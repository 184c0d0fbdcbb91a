import { findBracketGroups } from '../brackets.js';
import { globalRegex, regex } from '../regex.js';
import {
  NET_PRICE_PREFIX,
  NON_PRICE_PREFIX,
  NON_PRICE_SUFFIX,
  VARIED_PRICE,
  VOUCHER,
} from '../vocabulary/amounts.js';
import { SHIPPING_WORD } from '../vocabulary/shipping.js';
import { findAmounts, parseImpliedTenThousands } from './amounts.js';

/** Boards whose writers drop the 만, so that "2.9" is 29,000 won. */
const IMPLIED_UNIT_BOARDS = ['eomisae'];
const IMPLIED_UNIT_FIGURE = /^\d{1,2}\.[1-9]$/;
const IMPLIED_UNIT_SUFFIX = /^(?:$|,|~|부터| ?\(| (?:외|등|무배|유배))/;
const VERSION_PREFIX = /(?:[^ ]|블루투스 |usb |hdmi |ver\.? |사이즈 |us |uk )$/i;

const SHIPPING_FIELD = String.raw`(?:[^/()]{0,14}${SHIPPING_WORD}| ?(?:무|0|\d{1,2}[,.]?\d00) ?원? ?(?:[)\]…]|$))`;
const SHIPPING_FIELD_FOLLOWS = regex`^(?: ?(?:~|부터|대|원))* ?/${SHIPPING_FIELD}`;
const SHIPPING_WORD_FOLLOWS = /^[ ~,(]*(?:무배|무료|유배|배송비)/;

const NON_PRICE_BEFORE = regex`(?:${NON_PRICE_PREFIX}|${NET_PRICE_PREFIX})[ :]*(?:약 ?)?$`;
const NON_PRICE_AFTER = regex`^ ?${NON_PRICE_SUFFIX}`;
const VOUCHER_PATTERN = regex`${VOUCHER}`;
const FREE_SHIPPING_THRESHOLD = /^\d{1,2}만 ?원? ?(?:무배|무료)/;

const PRICE_WORDS = [
  ['varied', globalRegex`가격 ?[은별]? ?${VARIED_PRICE}`],
  ['varied', globalRegex`${VARIED_PRICE}(?= ?[/,]${SHIPPING_FIELD})`],
  ['varied', globalRegex`(?<=[(\[/] ?(?:\S{1,4}별 ?)?)${VARIED_PRICE}(?= ?(?:[)\]]|$))`],
  ['free', /(?<=[([] ?)(?:무료|공짜)(?= ?\/)/g],
];

/** Whether a number without a currency is written the way prices are, not models and sizes. */
function isBarePrice({ text, value, before, after, bracket, hasShippingField }) {
  if (value === null) return false;
  if (bracket && hasShippingField) return value === 0 || value >= 100;
  if (value < 1000) return false;
  if (hasShippingField || SHIPPING_WORD_FOLLOWS.test(after)) return /[,.]|0$/.test(text);
  // "Warhammer 40,000" and "10,000 루멘" are round, so a round number needs a delimiter.
  if (text.includes(',')) return value % 1000 !== 0 || /[([/] ?$/.test(before);
  return after === '' && value % 10 === 0 && / \/ ?$/.test(before);
}

function isFaceValue({ value, before, after, bracket, hasShippingField }) {
  if (bracket || hasShippingField || value % 1000 !== 0) return false;
  return VOUCHER_PATTERN.test(before + after) && !/[\d만천] ?원|만 ?권/.test(before);
}

function isPrice(candidate) {
  const { text, before, after, hasUnit } = candidate;
  if (!hasUnit && !isBarePrice(candidate)) return false;
  if (NON_PRICE_BEFORE.test(before) || NON_PRICE_AFTER.test(after)) return false;
  if (/[(/] ?$/.test(before) && FREE_SHIPPING_THRESHOLD.test(text + after)) return false;
  return !isFaceValue(candidate);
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

/** Tells an exact price from a band ("3만원대") and a lower bound ("9,900원~") by what follows. */
export function getPriceForm(textAfterAmount) {
  if (/^(?:대| ?(?:초반|중반|후반|언더))/.test(textAfterAmount)) return 'band';
  return /^ ?(?:~(?! ?\d{1,2}[/.월]\d)|부터)/.test(textAfterAmount) ? 'from' : 'exact';
}

function findPriceWords(text) {
  return PRICE_WORDS.flatMap(([form, pattern]) =>
    Array.from(text.matchAll(pattern), ({ 0: word, index }) => ({
      start: index,
      end: index + word.length,
      form,
    })),
  );
}

/**
 * Finds the amounts and words in `text` that could be its price, in order, each with its
 * surroundings. Face values, discounts, points, unit prices and fees are excluded.
 */
export function findPriceCandidates(text, board) {
  const brackets = findBracketGroups(text);
  const addSurroundings = (token) => ({
    ...token,
    before: text.slice(0, token.start),
    after: text.slice(token.end),
    bracket: brackets.find(({ start, end }) => start < token.start && token.end <= end),
    hasShippingField: SHIPPING_FIELD_FOLLOWS.test(text.slice(token.end)),
  });

  const amounts = findAmounts(text)
    .map(addSurroundings)
    .map((amount) => (IMPLIED_UNIT_BOARDS.includes(board) ? applyImpliedUnit(amount) : amount))
    .filter(isPrice)
    .map((amount) => ({ ...amount, form: getPriceForm(amount.after) }));
  const words = findPriceWords(text).map(addSurroundings);
  return [...amounts, ...words].sort((first, second) => first.start - second.start);
}
