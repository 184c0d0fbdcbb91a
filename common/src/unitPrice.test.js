import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { calculateUnitPrice } from './unitPrice.js';

describe('calculateUnitPrice', () => {
  it('prices weight per 100 g', () => {
    assert.equal(calculateUnitPrice({ price: 5000, count: 2, unitSize: 500, unit: 'g' }), 500);
  });

  it('rounds to whole won', () => {
    assert.equal(calculateUnitPrice({ price: 27900, count: 48, unitSize: 355, unit: 'ml' }), 164);
  });

  it('ignores the unit size of pieces', () => {
    assert.equal(calculateUnitPrice({ price: 9000, count: 30, unitSize: 7, unit: 'piece' }), 300);
  });

  for (const field of ['price', 'count', 'unitSize']) {
    it(`returns null when ${field} is zero or missing`, () => {
      const input = { price: 5000, count: 2, unitSize: 500, unit: 'g' };
      assert.equal(calculateUnitPrice({ ...input, [field]: 0 }), null);
      assert.equal(calculateUnitPrice({ ...input, [field]: undefined }), null);
    });
  }
});
