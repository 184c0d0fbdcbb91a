import { formatWon } from '@salgak/common/money';
import { markup, renderScriptJson } from '../markup.js';
import {
  describeShipping,
  getListPrice,
  renderDocument,
  renderProductDocument,
} from './documents.js';

export const CAFE24_LISTING_PATH = '/product/list.html?cate_no=24';

function buildOptionStockData(options) {
  const entries = options.map(({ name, price, inStock = true }, index) => [
    `P000${index}`,
    {
      option_value: name,
      option_price: price,
      stock_number: inStock ? 99 : 0,
      use_stock: true,
      use_soldout: 'T',
    },
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

export function renderCafe24Product(item) {
  const head = markup`<meta property="product:sale_price:amount" content="${item.price}">
    <meta property="product:sale_price:currency" content="KRW">`;
  const body = markup`<nav class="xans-layout-category"><a href="${CAFE24_LISTING_PATH}">전체 상품</a></nav>
    <div class="xans-product-detail">
      <h1>${item.name}</h1>
      <span id="span_product_price_custom"><strike>${formatWon(getListPrice(item))}</strike></span>
      <strong id="span_product_price_text">${formatWon(item.price)}</strong>
      <span class="delv_price_B">${describeShipping(item)}</span>
    </div>
    <script>
      var product_name = ${renderScriptJson(item.name)};
      var is_soldout_icon = '${item.inStock ? 'F' : 'T'}';
      var option_stock_data = ${renderScriptJson(buildOptionStockData(item.options))};
    </script>`;
  return renderProductDocument(item, { head, body });
}

export function renderCafe24Listing(items, nextPageNumber) {
  const renderCard = (item) => markup`<li id="anchorBoxId_${item.id}"><div class="description">
    <strong class="name"><a href="${item.url}">
      <span class="title displaynone">상품명 :</span> <span>${item.name}</span></a></strong>
    <ul class="spec">
      <li><strong class="title">소비자가 :</strong> <span>${formatWon(getListPrice(item))}</span></li>
      <li><strong class="title">판매가 :</strong> <span>${formatWon(item.price)}</span></li>
    </ul>
    ${item.inStock ? '' : markup`<img alt="품절" src="/ico_product_soldout.gif">`}
  </div></li>`;
  const nextLink = nextPageNumber
    ? markup`<a href="${CAFE24_LISTING_PATH}&amp;page=${nextPageNumber}">다음</a>`
    : '';
  const body = markup`<ul class="prdList">${items.map(renderCard)}</ul>${nextLink}`;
  return renderDocument({ title: '전체 상품', body });
}
