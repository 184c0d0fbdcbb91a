import { findQuantities } from './quantities.js';
import { GIFT_WORDS } from './vocabulary.js';

const GIFT = `(?:${GIFT_WORDS.join('|')})`;
const ITEM_BEFORE_GIFT = `[^+]*\\d\\d[캔개팩병입] (?!추가|랜덤|무료|${GIFT})[가-힣]{2}`;

const GIFT_PATTERNS = [
  // "+ (증정) 칫솔 1개"
  /\+ ?[([]증정?[)\]][^+]*/g,
  // "+ 토마토 400g(증정)"
  /\+ ?\p{L}[^+(]*\(증정\)/gu,
  // "(소스 2개 증정)"
  new RegExp(`[([][^()[\\]]*${GIFT}[^()[\\]]*[)\\]]`, 'g'),
  // "+ 미니 샴푸 80ml 2개 증정", but not the plus of "1+1" or of "+ 사이다 24캔 키링 증정"
  new RegExp(`\\+(?!\\s*\\d+(?:\\s|$)|${ITEM_BEFORE_GIFT})[^+]*${GIFT}[^+]*`, 'g'),
  // "+ 막창소스 3팩", unless sauce is the product
  /\+(?<!소스.*) ?[가-힣]*소스 ?\d+[봉팩개]/g,
  // "/ 미니 샴푸 증정"
  new RegExp(` / [^/]*${GIFT}[^/]*`, 'g'),
  // "물티슈 30매 증정"
  new RegExp(`(?<=^|[\\s,/)])(?:[^\\s\\d]+\\s*(?:\\d+[가-힣]{1,2}\\s*)?)?${GIFT}\\S*`, 'g'),
];

const OTHER_PRODUCTS_PATTERN = /(?<=[ a-z\d)]|\d[가-힣]{1,2})(?<!내)[외外](?![가-힣])/i;

function removeGifts(text) {
  return GIFT_PATTERNS.reduce((result, pattern) => result.replace(pattern, ' '), text);
}

/** Cuts "우유 24팩 외 두유, 주스" at 외, unless the quantities follow it: "우유 외 3종 24팩". */
function removeOtherProducts(text) {
  const index = text.search(OTHER_PRODUCTS_PATTERN);
  if (index === -1) return text;
  const [head, tail] = [text.slice(0, index), text.slice(index + 1)];
  const hasQuantities = (part) => findQuantities(part.toLowerCase()).length > 0;
  const describesHead = hasQuantities(tail) && (!hasQuantities(head) || /^ ?\d/.test(tail));
  return describesHead ? text : head;
}

/** Removes the free gifts and the other products that a name mentions, with their quantities. */
export function removeExtras(name) {
  return removeOtherProducts(removeGifts(name));
}
