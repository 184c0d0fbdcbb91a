import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseItem, renderNextData } from '../../../test/mallPages.js';

function parseProduct(fields) {
  const data = {
    goodsNm: '반팔 티셔츠',
    brandInfo: { brandName: '온새미' },
    goodsPrice: { normalPrice: 39000, salePrice: 21900, couponPrice: 19900, finalPrice: 19500 },
    ...fields,
  };
  return parseItem('https://www.musinsa.com/products/7', renderNextData({ meta: { data } }));
}

describe('무신사 product page', () => {
  it('takes the sale price and not a conditional one', () => {
    assert.equal(parseProduct({}).price, 21900);
  });

  it('puts the brand before the name', () => {
    assert.equal(parseProduct({}).name, '온새미 반팔 티셔츠');
  });

  it('does not repeat a brand that the name has', () => {
    assert.equal(parseProduct({ goodsNm: '[온새미] 티셔츠' }).name, '[온새미] 티셔츠');
  });

  it('detects a sold-out item', () => {
    assert.equal(parseProduct({ isOutOfStock: true }).inStock, false);
  });
});
