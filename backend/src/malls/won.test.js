import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findPrice, parsePrice } from './won.js';

describe('parsePrice', () => {
  for (const value of [19900, '19900', '19,900원', ' ₩ 19,900 ', '19900.00', '19900 KRW']) {
    it(`parses ${JSON.stringify(value)}`, () => {
      assert.equal(parsePrice(value), 19900);
    });
  }

  const invalidValues = [0, -1, 19.9, 1e10, '', '19.000', '19,9', '$19', '19 USD', [19900], null];
  for (const value of invalidValues) {
    it(`rejects ${JSON.stringify(value)}`, () => {
      assert.equal(parsePrice(value), null);
    });
  }
});

describe('findPrice', () => {
  const cases = [
    ['44% 최적가 66,640 \n 원', 66640],
    ['17,900원 (2,000원 할인)', 17900],
    ['66,640', 66640],
    ['44% 할인', null],
  ];
  for (const [text, expected] of cases) {
    it(`finds ${expected} in ${JSON.stringify(text)}`, () => {
      assert.equal(findPrice(text), expected);
    });
  }
});
