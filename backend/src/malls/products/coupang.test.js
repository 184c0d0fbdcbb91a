import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseItem, renderJsonLd } from '../../../test/mallPages.js';

const PAGE_URL = 'https://www.coupang.com/vp/products/7?itemId=8';
const JSON_LD = renderJsonLd({
  '@type': 'Product',
  sku: '7-8',
  name: '생수, 2L, 12개',
  offers: { price: '9900', priceSpecification: { priceType: 'StrikethroughPrice', price: 15000 } },
});

describe('쿠팡 product page', () => {
  it('takes the offer price and not the struck-through one', () => {
    assert.equal(parseItem(PAGE_URL, JSON_LD).price, 9900);
  });

  it('takes the price for non-members when 와우 members pay less', () => {
    const prices =
      '<b class="sales-price-amount">11,900원</b><b class="final-price-amount">9,900원</b>';
    assert.equal(parseItem(PAGE_URL, JSON_LD + prices).price, 11900);
  });

  it('takes no price when the page shows another option than the link names', () => {
    assert.equal(parseItem('https://www.coupang.com/vp/products/7?itemId=9', JSON_LD), undefined);
  });
});
