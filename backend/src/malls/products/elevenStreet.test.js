import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseItem, renderJsonLd } from '../../../test/mallPages.js';

const PAGE_URL = 'https://www.11st.co.kr/products/7';

function parseScripts(productFields, otherScript = '') {
  const info = {
    prdNm: '생수',
    selPrc: 15000,
    finalDscPrc: 11900,
    selStatCd: '103',
    ...productFields,
  };
  return parseItem(
    PAGE_URL,
    `<script>var productPrdInfo = ${JSON.stringify(info)}; ${otherScript}</script>`,
  );
}

describe('11번가 product page', () => {
  it('takes the price after the instant discount', () => {
    assert.equal(parseScripts({}).price, 11900);
  });

  it('does not fall back on the price before the discount', () => {
    assert.equal(parseScripts({ finalDscPrc: null }), undefined);
  });

  it('falls back on JSON-LD', () => {
    const offers = { price: 11900, priceSpecification: { price: 15000 } };
    const html = renderJsonLd({ '@type': 'Product', productID: '7', name: '생수', offers });
    assert.equal(parseItem(PAGE_URL, html).price, 11900);
  });

  it('detects free shipping', () => {
    assert.equal(parseScripts({}, "var productOrdInfo = { dlvCstFreeYn: 'Y' };").shippingFee, 0);
  });

  it('leaves paid shipping unknown', () => {
    assert.equal(parseScripts({}, "var productOrdInfo = { dlvCstFreeYn: 'N' };").shippingFee, null);
  });

  it('reports any status other than on sale as sold out', () => {
    assert.equal(parseScripts({ selStatCd: '105' }).inStock, false);
  });

  it('reports an item without stock as sold out', () => {
    assert.equal(parseScripts({}, 'var productOptInfo = { totStockQty: 0 };').inStock, false);
  });

  it('marks a price that needs a minimum order as a from-price', () => {
    assert.equal(parseScripts({}, 'var productOrdInfo = { selMinLimitQty: 3 };').isFromPrice, true);
  });
});
