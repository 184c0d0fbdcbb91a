import { GIFT_WORDS } from './vocabulary.js';

const GIFT = `(?:${GIFT_WORDS.join('|')})`;

const GIFT_PATTERNS = [
  // "+ (증정) 칫솔 1개"
  /\+ ?[([]증정?[)\]][^+]*/g,
  // "(소스 2개 증정)"
  new RegExp(`[([][^()[\\]]*${GIFT}[^()[\\]]*[)\\]]`, 'g'),
  // "+ 미니 샴푸 80ml 2개 증정", but not the plus of "1+1"
  new RegExp(`\\+(?!\\s*\\d+(?:\\s|$))[^+]*${GIFT}[^+]*`, 'g'),
  // "/ 미니 샴푸 증정"
  new RegExp(` / [^/]*${GIFT}[^/]*`, 'g'),
  // "물티슈 30매 증정"
  new RegExp(`(?<=^|[\\s,/)])(?:[^\\s\\d]+\\s*(?:\\d+[가-힣]{1,2}\\s*)?)?${GIFT}\\S*`, 'g'),
];

/** Removes the free gifts that `text` names, with their quantities. */
export function removeGifts(text) {
  return GIFT_PATTERNS.reduce((result, pattern) => result.replace(pattern, ' '), text);
}
