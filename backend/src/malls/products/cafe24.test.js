import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseHtml, parseItem } from '../../../test/mallPages.js';

const PAGE_URL = 'https://tea.example/product/녹차/7/';
const PAGE = `<meta property="og:title" content="녹차">
  <meta property="product:sale_price:amount" content="20000">
  <span id="span_product_price_custom">25,000원</span>
  <strong id="span_product_price_text">20,000원</strong>`;
const TIMED_DISCOUNT = '<span id="span_product_price_sale">18,000원 (2,000원 할인)</span>';

function renderOptions(...options) {
  const stock = { use_stock: true, use_soldout: 'T', stock_number: 5, option_price: 20000 };
  const json = JSON.stringify({ ...options.map((option) => ({ ...stock, ...option })) });
  return `<script>var option_stock_data = ${JSON.stringify(json)};</script>`;
}

const parseWith = (html) => parseItem(PAGE_URL, html + PAGE);

describe('Cafe24 product page', () => {
  it('takes the selling price and not the list price', () => {
    assert.equal(parseWith('').price, 20000);
  });

  it('applies a timed discount', () => {
    assert.equal(parseWith(TIMED_DISCOUNT).price, 18000);
  });

  it('compares the free shipping threshold with the discounted price', () => {
    const shipping = '<span class="delv_price_B">3,000원 (20,000원 이상 구매 시 무료)</span>';
    assert.equal(parseWith(TIMED_DISCOUNT + shipping).shippingFee, 3000);
  });

  it('leaves the discounted price of a dearer option unknown', () => {
    const options = renderOptions(
      { option_value: '100g' },
      { option_value: '200g', option_price: 38000 },
    );
    assert.deepEqual(parseWith(TIMED_DISCOUNT + options).options, [
      { name: '100g', price: 18000, inStock: true },
      { name: '200g', price: null, inStock: true },
    ]);
  });

  it('detects the sold-out flag', () => {
    assert.equal(parseWith("<script>var is_soldout_icon = 'T';</script>").inStock, false);
  });

  it('reports an item as sold out when every option is', () => {
    assert.equal(parseWith(renderOptions({ stock_number: 0 }, { is_selling: 'F' })).inStock, false);
  });

  it('ignores the stock count of a shop that does not manage stock', () => {
    assert.equal(parseWith(renderOptions({ stock_number: 0, use_stock: false })).inStock, true);
  });

  it('decodes UTF-8 despite a wrong XML prologue', () => {
    assert.equal(parseWith('<?xml version="1.0" encoding="iso-8859-1"?>').name, '녹차');
  });

  it('takes no price from a shop in another currency', () => {
    assert.equal(
      parseWith('<meta property="product:sale_price:currency" content="JPY">'),
      undefined,
    );
  });

  it("finds the shop's own categories", () => {
    const navigation = `<nav class="xans-layout-category">
      <a href="/product/list.html?cate_no=3&sort_method=5"></a><a href="/category/선물/4/"></a>
      <a href="/category/차/3/"></a><a href="https://other.example/category/차/5/"></a></nav>`;
    assert.deepEqual(parseHtml(PAGE_URL, navigation + PAGE).listingUrls, [
      'https://tea.example/product/list.html?cate_no=3',
      'https://tea.example/product/list.html?cate_no=4',
    ]);
  });
});
