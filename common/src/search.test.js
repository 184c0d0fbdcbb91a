import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { containsTerm, normalizeSearchText, splitSearchTerms } from './search.js';

const isMatch = (query, title) =>
  splitSearchTerms(query).every((term) => containsTerm(normalizeSearchText(title), term));

describe('search matching', () => {
  const matchingCases = [
    ['에어팟프로', '[쿠팡]에어팟 프로 2세대'],
    ['에어팟 프로', '애플 에어팟프로2'],
    ['프로 에어팟', '애플 에어팟 프로'],
    ['프로,에어팟', '애플 에어팟 프로'],
    ['ssd', '삼성 ＳＳＤ 1TB'],
    ['USB-C', 'usb c 케이블'],
    ['쌀', '햅쌀 10kg'],
    ['1++', '한우 1++ 등심'],
    ['100%', '100% 착즙 주스'],
    ['12,900', '생수 (12,900원/무료)'],
    ['한우'.normalize('NFD'), '한우 등심'],
  ];
  for (const [query, title] of matchingCases) {
    it(`finds "${query}" in "${title}"`, () => assert.equal(isMatch(query, title), true));
  }

  const nonMatchingCases = [
    ['한우', '소화편한 우유'],
    ['1++', '생수 1박스'],
    ['100%', '물티슈 100매'],
    ['1.5l', '생수 105l'],
    ['에어팟 맥스', '에어팟 프로'],
  ];
  for (const [query, title] of nonMatchingCases) {
    it(`does not find "${query}" in "${title}"`, () => assert.equal(isMatch(query, title), false));
  }

  it('yields no term for punctuation alone', () => {
    assert.deepEqual(splitSearchTerms(' [] / '), []);
  });
});
