import { findMarketplace, findRetailer } from './mall.js';
import { normalizeKey } from './normalize.js';
import { isNotice } from './notices.js';
import { removeConditions } from './price/condition.js';
import { globalRegex, regex } from './regex.js';
import { GIVEAWAY, NET_PRICE_PREFIX } from './vocabulary/amounts.js';
import { CARD_ISSUER_LIST } from './vocabulary/conditions.js';
import { MALL_PRODUCT } from './vocabulary/malls.js';
import { SALES_WORD } from './vocabulary/notices.js';
import { FREE_SHIPPING, PAID_SHIPPING, SHIPPING_MEMBERSHIP } from './vocabulary/shipping.js';

const WORD_START = '(?<![가-힣a-z0-9])';
const WORD_END = '(?![가-힣a-z0-9])[_.!]*';
const FIGURE = String.raw`\d[\d,.]* ?[만천]?원?(?:대| ?언더)?`;

/** Phrases about the deal that writers mix into a product's name. */
const DEAL_PHRASES = [
  // 체감가 89만
  globalRegex`(?:(?:live|라이브|최대|최종)[ _]?)?${NET_PRICE_PREFIX} ?${FIGURE}`,
  // 개당 300원
  globalRegex`${WORD_START}[개병캔팩장봉]당 ?[\d,]+원대?`,
  // 네멤 무배
  globalRegex`${WORD_START}(?:네이버 ?)?${SHIPPING_MEMBERSHIP}? ?(?:${FREE_SHIPPING}|${PAID_SHIPPING})${WORD_END}`,
  // 최대 70% 할인
  globalRegex`(?:최대 ?)?[~-]?\d[\d.]{0,3} ?(?:%|퍼) ?(?:추가 ?)?(?:할인|세일|적립|쿠폰|off)${WORD_END}`,
  // 5,000원 쿠폰 적용
  globalRegex`${WORD_START}${FIGURE} ?쿠폰(?: ?적용)?${WORD_END}`,
  // -75%
  globalRegex`(?: -|/ ?)\d{1,2}% *$`,
  // 일시 무료, but not 3개월 무료
  globalRegex`${GIVEAWAY}${WORD_END}|(?<!개월|달) 무료 *$`,
  // 30,000원 ->
  globalRegex`${FIGURE} ?(?:[-=]?>|→) *$`,
  // 농협 신한
  globalRegex`${CARD_ISSUER_LIST} *$`,
  // 특가
  globalRegex`${WORD_START}${SALES_WORD}${WORD_END}`,
];

const BRACKET_GROUP = /[([]([^()[\]]*)(?:[)\]]|$)/g;
const FIRST_WORD = regex`^([^ /]+) (?:/ )?(?!${MALL_PRODUCT}|\d+[만천]?원)`;
const GIFT_LABEL = /증정|제공|사은품|특전/;
const BONUS_COUNT = /(?<![\d,])\d{1,2}\+\d{1,2}(?![\d,%])/;
const TOTAL_COUNT = /총 ?\d+[가-힣]{1,2}(?<![원만])/;

/** Punctuation that removing text leaves behind, each pattern with its replacement. */
const PUNCTUATION_FIXES = [
  [/[\s_]+/g, ' '],
  [/ ?[(/[] ?…$/, ''],
  [/ ([+/,])(?: [+/,])+(?= )/g, ' $1'],
  [/^[ ,./:+&|~!·>)\]-]+|(?:[ ,/:&|~!·([-]| \+)+$/g, ''],
  [/[ ,+]+…$/, '…'],
];

function fixPunctuation(text) {
  return PUNCTUATION_FIXES.reduce((result, [pattern, fix]) => result.replace(pattern, fix), text);
}

/** Returns the part of a notice that describes the pack, as in "1+1 행사", or ''. */
function extractPackText(notice) {
  return (notice.match(TOTAL_COUNT) ?? notice.match(BONUS_COUNT))?.[0] ?? '';
}

function removeNoticeBrackets(text) {
  return text.replace(BRACKET_GROUP, (group, content) => {
    const isEmptyOrTruncated = /^ ?$|…$/.test(content);
    if (!isEmptyOrTruncated && !isNotice(content) && !findMarketplace(content)) return group;
    const packText = extractPackText(content);
    return packText ? `(${packText})` : ' ';
  });
}

function removeDealPhrases(text) {
  return removeConditions(
    DEAL_PHRASES.reduce((result, phrase) => result.replace(phrase, ' '), text),
  );
}

function removeLeadingMarketplace(text) {
  return text.replace(FIRST_WORD, (match, word) => (findMarketplace(word) ? '' : match));
}

function isProductLabel(label) {
  return !isNotice(label) && !findRetailer(label) && !GIFT_LABEL.test(label);
}

/** Returns the labels that belong to the product, such as a brand, a platform or "1+1". */
function selectProductLabels({ labels, mallLabel, description }) {
  return labels
    .filter((label) => label !== mallLabel || BONUS_COUNT.test(label))
    .map((label) => (isProductLabel(label) ? label : extractPackText(label)))
    .filter((label) => !normalizeKey(description).includes(normalizeKey(label)));
}

/**
 * Builds the name that a card shows, or '' if nothing is left. A sale or a coupon is named by its
 * terms, so deal phrases are removed only from the name of a single product.
 */
export function buildName({ labels, mallLabel, description, isSingleProduct }) {
  const productLabels = selectProductLabels({ labels, mallLabel, description });
  const text = [...productLabels, removeNoticeBrackets(description)].join(' ');
  if (!isSingleProduct) return fixPunctuation(text);
  return fixPunctuation(removeDealPhrases(removeLeadingMarketplace(text))) || fixPunctuation(text);
}
