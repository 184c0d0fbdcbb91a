import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseItem } from '../../../test/mallPages.js';

function parsePage({ itemFields = '', html = '' }) {
  return parseItem(
    'https://www.ssg.com/item/itemView.ssg?itemId=7',
    `<span class="cdtl_old_price"><em class="ssg_price">20,000</em></span>
     <span class="cdtl_new_price">40% <em class="ssg_price">11,900</em> 원</span>${html}
     <script>var resultItemObj = {
       itemNm: '생수', sellprc: '15000', bestAmt: parseInt('11900', 10) || 0, // 최적가
       soldOut: 'N', ${itemFields}
     };</script>`,
  );
}

describe('SSG product page', () => {
  it('takes the price after the instant discount', () => {
    assert.equal(parsePage({}).price, 11900);
  });

  it('charges shipping under the free threshold', () => {
    const html =
      '<dl class="cdtl_delivery_fee"><dt>배송비</dt> <dd>3,000원 (4만원 이상 무료)</dd></dl>';
    assert.equal(parsePage({ html }).shippingFee, 3000);
  });

  it('detects a temporarily sold-out item although soldOut is "N"', () => {
    assert.equal(parsePage({ itemFields: "soldOutPass: 'Y'" }).inStock, false);
  });

  it('detects a sold-out buy button', () => {
    assert.equal(parsePage({ html: '<div class="cdtl_btn_wrap3">일시품절</div>' }).inStock, false);
  });

  it('marks the price as a from-price when options differ in price', () => {
    assert.equal(parsePage({ itemFields: "uitemSamePrcYn: 'N'" }).isFromPrice, true);
  });
});
