import { globalRegex, regex } from '../regex.js';
import { NET_PRICE_PREFIX } from '../vocabulary/amounts.js';
import {
  CARD_ISSUER_LIST,
  CONDITION,
  CONDITION_NEGATION,
  CONDITION_SUFFIXES,
  CONDITIONS,
  NO_CONDITION,
  STANDALONE_CONDITION,
} from '../vocabulary/conditions.js';
import { findAmounts, isSameAmount } from './amounts.js';

const RULES = CONDITIONS.map(({ type, note, word, wordBesidePrice }) => ({
  condition: { type, note },
  pattern: regex`^${word}`,
  patternBesidePrice: regex`${wordBesidePrice}`,
}));

// A word of under four syllables must start a word, since it also occurs inside others.
const MENTION = globalRegex`(?:(?<![가-힣a-z])|(?=[가-힣]{4}))${CONDITION}${CONDITION_SUFFIXES}`;
/** Where a short form states a condition without being beside the price. */
const SHORT_MENTIONS = [
  // As a field of its own: (카드)
  regex`(?:^|[\n(\[,/]) ?${STANDALONE_CONDITION} ?(?:[\n)\]/]|$)|, ?토스\)`,
  // In a list that ends a field: 노트북 하나/롯데
  regex`${CARD_ISSUER_LIST}(?: ?[외등])? ?(?:[\n)]|$)`,
];
const NEGATED = regex`${NO_CONDITION}|${CONDITION_NEGATION}`;

/** What follows a card or membership that is mentioned for something other than the price. */
const OTHER_MEANINGS = [
  // Part of a longer word: 유클리드
  /^[가-힣]/,
  // Shipping: 네멤 무배
  /^ ?(?:무배|무료|n?배송)/i,
  // Points or a further discount: 네페 15% 적립, 삼카 5% 추가 할인
  /^ ?(?:최대 ?)?(?:\d+ ?% ?)?(?:적립|추가|페이백|포인트)/,
  // Not needed: 카드 할인 별도
  regex`^ ?${CONDITION_NEGATION}`,
  // The membership itself is on sale: 멤버십 6개월권
  /^ ?\d+ ?(?:개월|년)/,
  // Another amount: 삼카 164만, 네이버페이 2만
  regex`^ ?(?:최대 ?)?(?:${NET_PRICE_PREFIX}|[\d,.]+ ?[만천원]|\d+,\d{3}|\d+000|.?[만천]원)`,
];
const NET_PRICE_BRACKET = globalRegex`\([^(),]*${NET_PRICE_PREFIX}[^(),]*\)`;

function findBesidePrice(text) {
  if (text === '' || NEGATED.test(text)) return undefined;
  return RULES.find(({ patternBesidePrice }) => patternBesidePrice.test(text))?.condition;
}

function statesCondition(textAfterMention) {
  return !OTHER_MEANINGS.some((pattern) => pattern.test(textAfterMention));
}

function findMentioned(text) {
  const mentions = [...text.matchAll(MENTION)]
    .filter(({ 0: mention, index }) => statesCondition(text.slice(index + mention.length)))
    .map(([mention]) => mention);
  const rule = RULES.find(({ pattern }) => mentions.some((mention) => pattern.test(mention)));
  if (rule) return rule.condition;

  const shortMention = SHORT_MENTIONS.map((pattern) => pattern.exec(text)).find(Boolean);
  return findBesidePrice(shortMention?.[0] ?? '');
}

/** Removes the phrases that state a price condition from a product's name. */
export function removeConditions(text) {
  return text.replace(MENTION, (mention, index) =>
    statesCondition(text.slice(index + mention.length)) ? ' ' : mention,
  );
}

/**
 * Finds what `price` depends on, as `{ type: 'card' | 'membership' | null, note }`, or null.
 * A card or membership that belongs to another amount, to shipping or to points is ignored.
 */
export function findPriceCondition({ price, clause, labels, columns }) {
  if (!price?.value || price.form === 'net') return null;

  const qualifier = isSameAmount(clause.price?.value, price.value) ? clause.qualifier : '';
  const hasAlternativePrice = findAmounts(clause.tail).some(({ value }) => value >= 1000);
  const parts = [
    columns.mall,
    ...labels,
    clause.head,
    clause.terms,
    hasAlternativePrice ? '' : clause.tail,
  ];
  const conditions = [
    findBesidePrice(qualifier),
    findBesidePrice(columns.price.match(/^\D*/)[0]),
    findMentioned(parts.join('\n').replaceAll(NET_PRICE_BRACKET, '')),
  ].filter(Boolean);
  return conditions.find(({ type }) => type !== null) ?? conditions[0] ?? null;
}
