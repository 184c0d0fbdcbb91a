import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseItem } from '../../../test/mallPages.js';

const PRODUCT = {
  name: '생수',
  salePrice: 15000,
  benefitsView: { discountedSalePrice: 11900 },
  productStatusType: 'SALE',
};

function parseDetail(detail) {
  const state = `{"product":{"A":{"id":undefined,"salePrice":0,"soldout":false}},
    "simpleProductForDetailPage":${JSON.stringify(detail)}}`;
  return parseItem(
    'https://brand.naver.com/tea/products/7',
    `<script>window.__PRELOADED_STATE__=${state}</script>`,
  );
}

const parseProduct = (fields) => parseDetail({ A: { ...PRODUCT, ...fields } });

describe('네이버 product page', () => {
  it('takes the discounted price and not the list price', () => {
    assert.equal(parseProduct({}).price, 11900);
  });

  it('parses a state without the "A" level', () => {
    assert.equal(parseDetail(PRODUCT).price, 11900);
  });

  it('does not fall back on the list price', () => {
    assert.equal(parseProduct({ benefitsView: {} }), undefined);
  });

  for (const productStatusType of ['OUTOFSTOCK', 'SUSPENSION', 'CLOSE', 'PROHIBITION']) {
    it(`reports ${productStatusType} as sold out`, () => {
      assert.equal(parseProduct({ productStatusType }).inStock, false);
    });
  }

  it('adds the surcharge of an option to the discounted price', () => {
    const optionCombinations = [{ optionName1: '2L', optionName2: '24병', price: 10000 }];
    assert.deepEqual(parseProduct({ optionCombinations }).options, [
      { name: '2L 24병', price: 21900, inStock: true },
    ]);
  });

  const shippingCases = [
    [{ deliveryFeeType: 'FREE', baseFee: 0 }, 0],
    [{ deliveryFeeType: 'UNIT_QUANTITY_PAID', baseFee: 10000 }, 10000],
    [{ deliveryFeeType: 'CONDITIONAL_FREE', baseFee: 3000, freeConditionalAmount: 11900 }, 0],
    [{ deliveryFeeType: 'CONDITIONAL_FREE', baseFee: 3000, freeConditionalAmount: 12000 }, 3000],
    [{ deliveryFeeType: 'CONDITIONAL_FREE', baseFee: 3000 }, null],
    [{ baseFee: 0 }, null],
  ];
  for (const [productDeliveryInfo, expected] of shippingCases) {
    it(`gives a shipping fee of ${expected} for ${JSON.stringify(productDeliveryInfo)}`, () => {
      assert.equal(parseProduct({ productDeliveryInfo }).shippingFee, expected);
    });
  }
});
