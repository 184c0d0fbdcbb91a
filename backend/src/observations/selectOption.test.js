import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { selectOption } from './selectOption.js';

/** The first of `pricesByOption` is the price in the page's heading. */
function selectPrice(referenceName, itemName, pricesByOption) {
  const options = Object.entries(pricesByOption).map(([name, price]) => ({
    name,
    price,
    inStock: true,
  }));
  const item = { name: itemName, price: options[0].price, isUsed: false, options };
  return selectOption(item, { name: referenceName, price: null, isUsed: false })?.price;
}

describe('selectOption', () => {
  it('selects by count, although the heading states another', () => {
    const prices = { '24병': 9900, '72병': 27900 };
    assert.equal(
      selectPrice('트레비 탄산수 350ml 72병', '트레비 탄산수 350ml 24병', prices),
      27900,
    );
  });

  it('selects by size from a heading that lists several', () => {
    const prices = { '3kg': 5900, '5kg': 8900, '10kg': 14900 };
    assert.equal(
      selectPrice('무안 황토 햇양파 5kg', '무안 황토 햇양파 3kg/5kg/10kg', prices),
      8900,
    );
  });

  it('selects by the full name on a page of assorted products', () => {
    const prices = { '칠성사이다 210ml 30캔': 12900, '펩시 제로 라임 210ml 30캔': 14900 };
    assert.equal(
      selectPrice('펩시 제로 라임 210ml 30캔', '칠성사이다/펩시/밀키스 모음', prices),
      14900,
    );
  });

  it("prefers the heading's price to a cheaper option that also fits", () => {
    const prices = { 화이트: 59000, 블랙: 49000 };
    assert.equal(selectPrice('신일 선풍기 SIF1400', '신일 선풍기 SIF1400', prices), 59000);
  });

  it('selects nothing when no option is the product', () => {
    const prices = { '24병': 9900, '72병': 27900 };
    assert.equal(selectPrice('트레비 탄산수 350ml 48병', '트레비 탄산수 350ml', prices), undefined);
  });

  it('selects nothing when the price of the option is unknown', () => {
    const prices = { '24병': 9900, '72병': null };
    assert.equal(selectPrice('트레비 탄산수 350ml 72병', '트레비 탄산수 350ml', prices), undefined);
  });
});
