import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseShippingFee } from './shipping.js';

describe('parseShippingFee', () => {
  const cases = [
    ['무료배송', 9900, 0],
    ['배송비 2,500원', 9900, 2500],
    ['무료배송 (제주 3,000원 추가)', 9900, 0],
    ['배송비 무료 도서산간 5,000원', 9900, 0],
    ['3,000원 (30,000원 이상 구매 시 무료)', 29999, 3000],
    ['3,000원 (30,000원 이상 구매 시 무료)', 30000, 0],
    ['3,000원 (1만 5천원 이상 무료)', 14900, 3000],
    ['3,000원 (1.5만원 이상 무료)', 15000, 0],
    ['4만원 이상 무료배송', 9900, null],
    ['멤버십 회원 1만원 이상 무료', 20000, null],
    ['무료배송 (와우 회원)', 9900, null],
    ['무료 (2개 이상 구매 시)', 9900, null],
    ['무료반품', 9900, null],
    ['조건부 무료', 9900, null],
    ['2,500원 ~ 5,000원', 9900, null],
    ['착불', 9900, null],
    ['', 9900, null],
  ];
  for (const [text, price, expected] of cases) {
    it(`gives ${expected} for "${text}" at a price of ${price}`, () => {
      assert.equal(parseShippingFee(text, price), expected);
    });
  }
});
