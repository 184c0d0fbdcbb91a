import { formatNumber } from '@salgak/common/money';
import { markup, renderScriptJson } from '../markup.js';
import {
  describeShipping,
  getListPrice,
  renderJsonLd,
  renderNextData,
  renderProductDocument,
} from './documents.js';

const SUGGESTION = markup`<div class="recommend"><a href="/">HDMI 케이블 <strong class="price_real">9,900원</strong></a></div>`;

export function renderShellProduct(item) {
  return renderProductDocument(item, {});
}

export function renderSchemaOrgProduct(item) {
  const head = renderJsonLd(item, {
    priceSpecification: {
      priceType: 'https://schema.org/StrikethroughPrice',
      price: getListPrice(item),
    },
    shippingDetails: { shippingRate: { value: item.shippingFee, currency: 'KRW' } },
  });
  return renderProductDocument(item, { head });
}

export function renderLotteOnProduct(item) {
  return renderProductDocument(item, { head: renderJsonLd(item, { price: getListPrice(item) }) });
}

export function renderGmarketProduct(item) {
  const renderOption = ({ name, price, inStock = true }) =>
    markup`<li><a data-optionprice="${price - item.price}" data-optionvalue1="${name}">
      ${name} - ${inStock ? '재고 : 99개' : '품절'}</a></li>`;
  const price = item.inStock
    ? markup`<strong class="price_real">${formatNumber(item.price)}<span class="unit">원</span></strong>`
    : markup`<strong class="price_real text__soldout">SOLD OUT</strong>`;

  const body = markup`<div class="item-topinfo">
    <h1 class="itemtit">${item.name}</h1>
    <p class="price"><del class="price_original">${formatNumber(getListPrice(item))}원</del> ${price}</p>
    <ul><li class="delivery"><em class="txt_emp">${describeShipping(item)}</em></li></ul>
    <div id="optOrderSel_0"><ul>${item.options.map(renderOption)}</ul></div>
  </div>${SUGGESTION}`;
  return renderProductDocument(item, { body });
}

export function renderElevenStreetProduct(item) {
  const productInfo = {
    prdNo: item.id,
    prdNm: item.name,
    selPrc: getListPrice(item),
    finalDscPrc: item.price,
    selStatCd: item.inStock ? '103' : '104',
  };
  const head = markup`${renderJsonLd(item)}<script>
    var productPrdInfo = ${renderScriptJson(productInfo)};
    var productOrdInfo = { dlvCstFreeYn: '${item.shippingFee === 0 ? 'Y' : 'N'}', selMinLimitQty: 0 };
  </script>`;
  return renderProductDocument(item, { head });
}

export function renderNaverProduct(item) {
  const product = {
    id: item.id,
    name: item.name,
    salePrice: getListPrice(item),
    benefitsView: { discountedSalePrice: item.price },
    productStatusType: item.inStock ? 'SALE' : 'OUTOFSTOCK',
    stockQuantity: item.inStock ? 99 : 0,
    representativeImageUrl: item.imageUrl,
    productDeliveryInfo: {
      deliveryFeeType: item.shippingFee === 0 ? 'FREE' : 'PAID',
      baseFee: item.shippingFee,
    },
  };
  const head = markup`<script>window.__PRELOADED_STATE__={
    "product":{"A":{"id":undefined,"salePrice":0,"soldout":false}},
    "simpleProductForDetailPage":{"A":${renderScriptJson(product)}}}</script>`;
  return renderProductDocument(item, { head });
}

export function renderSsgProduct(item) {
  const head = markup`${renderJsonLd(item, { availability: undefined })}<script>var resultItemObj = {
    itemNm: ${renderScriptJson(item.name)}, sellprc: '${getListPrice(item)}',
    bestAmt: parseInt('${item.price}', 10) || 0, // 최적가
    soldOut: 'N', soldOutPass: '${item.inStock ? 'N' : 'Y'}'
  };</script>`;
  const body = markup`<h2><span class="cdtl_info_tit_txt">${item.name}</span></h2>
    <span class="cdtl_new_price"><em class="ssg_price">${formatNumber(item.price)}</em> 원</span>
    <dl class="cdtl_delivery_fee"><dd>${describeShipping(item)}</dd></dl>
    <div class="cdtl_btn_wrap3">${item.inStock ? '바로구매' : '일시품절'}</div>`;
  return renderProductDocument(item, { head, body });
}

export function renderMusinsaProduct(item) {
  const data = {
    goodsNo: item.id,
    goodsNm: item.name,
    thumbnailImageUrl: item.imageUrl,
    goodsPrice: {
      salePrice: item.price,
      normalPrice: getListPrice(item),
      finalPrice: item.price - 100,
    },
    isOutOfStock: !item.inStock,
  };
  return renderProductDocument(item, { head: renderNextData({ meta: { data } }) });
}
