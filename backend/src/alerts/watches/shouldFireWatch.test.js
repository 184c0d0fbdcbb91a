import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { shouldFireWatch } from './shouldFireWatch.js';

describe('shouldFireWatch with a baseline of 100,000', () => {
  const cases = [
    { lastNotifiedPrice: null, price: 100000, expected: false },
    { lastNotifiedPrice: null, price: 99999, expected: true },
    { lastNotifiedPrice: null, price: null, expected: false },
    { lastNotifiedPrice: 95000, price: 96000, expected: false },
    { lastNotifiedPrice: 95000, price: 94051, expected: false },
    { lastNotifiedPrice: 95000, price: 94050, expected: true },
  ];
  for (const { lastNotifiedPrice, price, expected } of cases) {
    it(`is ${expected} for price=${price} and lastNotifiedPrice=${lastNotifiedPrice}`, () => {
      assert.equal(shouldFireWatch({ baselinePrice: 100000, lastNotifiedPrice }, price), expected);
    });
  }
});
