import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isShortLink } from './isShortLink.js';

describe('isShortLink', () => {
  const cases = [
    ['https://naver.me/AbC123', true],
    ['https://link.coupang.com/a/AbC123', true],
    ['https://link.gmarket.co.kr/AbC123', true],
    ['https://musinsa.onelink.me/AbCd/e1f2', true],
    ['https://www.dealbada.com/bbs/link.php?wr_id=7&no=1', true],
    ['https://link.coupang.com/re/AFFSDP?pageKey=7', false],
    ['https://link.gmarket.co.kr/gate/pcs?item-no=7', false],
    ['https://www.11st.co.kr/products/7', false],
    ['https://naver.me/', false],
    ['not a link', false],
  ];
  for (const [link, expected] of cases) {
    it(`is ${expected} for ${link}`, () => {
      assert.equal(isShortLink(link), expected);
    });
  }
});
