import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseItem } from '../../../test/mallPages.js';

const GMARKET_URL = 'https://item.gmarket.co.kr/Item?goodscode=7';
const AUCTION_URL = 'https://itempage3.auction.co.kr/DetailView.aspx?itemno=F7';
const PRICE = '<del class="price_original">15,000원</del><b class="price_real">11,900원</b>';

function parseSummary(html, url = GMARKET_URL) {
  const suggestion = '<aside><b class="price_real">990원</b></aside>';
  return parseItem(
    url,
    `${suggestion}<div class="item-topinfo"><h1 class="itemtit">생수</h1>${html}</div>`,
  );
}

describe('G마켓 product page', () => {
  it('takes the selling price and not the list or coupon price', () => {
    const coupon = '<p class="price_innerwrap-coupon"><b class="price_real">9,900원</b></p>';
    assert.equal(parseSummary(coupon + PRICE).price, 11900);
  });

  it('finds the shipping fee among the delivery notes', () => {
    const notes =
      '<span class="text__branch">내일 도착</span><span class="text__branch">배송비 3,000원</span>';
    assert.equal(parseSummary(PRICE + notes).shippingFee, 3000);
  });

  it('adds the surcharge of each option to the price', () => {
    const options = `<div id="optOrderSel_0">
      <a data-optionprice="-5000" data-optionvalue1="6병">6병 (품절)</a>
      <a data-optionprice="0" data-optionvalue1="12병">12병</a></div>`;
    assert.deepEqual(parseSummary(PRICE + options).options, [
      { name: '6병', price: 6900, inStock: false },
      { name: '12병', price: 11900, inStock: true },
    ]);
  });

  it('detects the sold-out label', () => {
    assert.equal(parseSummary('<b class="price_real text__soldout">일시품절</b>').inStock, false);
  });

  it('detects the sold-out flag in a script', () => {
    const script = '<script>var goods = {"IsOutOfStock":true};</script>';
    assert.equal(parseSummary(PRICE + script).inStock, false);
  });

  it('P3: takes no price from a suggestion', () => {
    assert.equal(parseSummary(''), undefined);
  });
});

describe('옥션 product page', () => {
  it('takes the selling price and not the coupon price', () => {
    const coupon = '<p class="price_coupon"><b class="price_real">9,900원</b></p>';
    assert.equal(parseSummary(coupon + PRICE, AUCTION_URL).price, 11900);
  });

  it('detects an availability of OutOfStock', () => {
    const script = '<script>var data = {"availability": "http://schema.org/OutOfStock"};</script>';
    assert.equal(parseSummary(PRICE + script, AUCTION_URL).inStock, false);
  });
});
