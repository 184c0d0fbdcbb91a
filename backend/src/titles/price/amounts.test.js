import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findAmounts } from './amounts.js';

function findValues(text) {
  return findAmounts(text).map(({ value, currency }) => [value, currency]);
}

describe('findAmounts', () => {
  for (const [text, value, currency = 'KRW'] of [
    ['12,900원', 12_900],
    ['12900 원', 12_900],
    ['1.234.500원', 1_234_500],
    ['12,900윈', 12_900],
    ['12,900월', 12_900],
    ['12900 KRW', 12_900],
    ['2만900원', 20_900],
    ['USD 89.1', 89.1, 'USD'],
    ['99元', 99, 'CNY'],
    ['₩ 12,900', 12_900],
    ['2.3만', 23_000],
    ['2.3발', 23_000],
    ['12만9,500원', 129_500],
    ['3천5백원', 3500],
    ['$1,299.99', 1299.99, 'USD'],
    ['19.99달러', 19.99, 'USD'],
    ['1,000엔', 1000, 'JPY'],
    ['€9,99', 9.99, 'EUR'],
  ]) {
    it(`parses ${text}`, () => {
      assert.deepEqual(findValues(text), [[value, currency]]);
    });
  }

  for (const text of ['12,90원', '1,2900원', '000원', '99,999,999,999원']) {
    it(`gives no value to ${text}`, () => {
      assert.deepEqual(findValues(text), [[null, 'KRW']]);
    });
  }

  for (const text of ['2 불고기', '3 원피스', '1만개 한정', '5 만두']) {
    it(`finds no currency at the start of the word in "${text}"`, () => {
      assert.deepEqual(findValues(text), []);
    });
  }
});
