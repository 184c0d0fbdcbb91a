import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseTitle } from './parseTitle.js';

describe('ended markers', () => {
  for (const title of [
    '종료 [쿠팡] 우유',
    '[품절][쿠팡] 우유',
    '[쿠팡] (판매 종료) 우유',
    '[쿠팡] 우유 (9,900원/무료) (마감)',
    '[쿠팡] 우유 (9,900원/무료) 품절',
  ]) {
    it(`ends "${title}"`, () => {
      assert.equal(parseTitle({ title }).isEnded, true);
    });
  }

  for (const title of [
    '품절임박 우유',
    '품절 임박 우유',
    '품절 풀림 우유',
    '한우 채끝',
    '에어컨 (마감키트 포함)',
    '배수구 세정제 드릴펑',
    '유니폼 (XL품절)',
    '선착순 쿠폰 (7/5 세일 종료)',
  ]) {
    it(`T4: does not end "${title}"`, () => {
      assert.equal(parseTitle({ title }).isEnded, false);
    });
  }
});

describe('used markers', () => {
  for (const [title, expected] of [
    ['모니터 리퍼', true],
    ['[중고] 모니터', true],
    ['모니터 (전시 상품 30% 할인)', true],
    ['욕실 슬리퍼', false],
    ['중고등 참고서', false],
  ]) {
    it(`marks "${title}" as ${expected ? 'used' : 'new'}`, () => {
      assert.equal(parseTitle({ title }).isUsed, expected);
    });
  }
});
