import { formatNumber } from '@salgak/common/money';
import { markup } from '../markup.js';
import { describeShipping, getListPrice, renderDocument, renderNextData } from './documents.js';

function renderQueryPage(title, queryKey, data) {
  const queries = [{ queryKey: [queryKey], state: { data } }];
  return renderDocument({ title, body: renderNextData({ dehydratedState: { queries } }) });
}

export function renderGmarketListing(items) {
  const itemData = items
    .filter((item) => item.inStock)
    .map((item) => ({
      goodsCode: String(item.id),
      goodsName: item.name,
      discountPrice: formatNumber(item.price),
      price: formatNumber(getListPrice(item)),
      deliveryText: describeShipping(item),
      imageUrl: item.imageUrl,
      isStartPrice: item.options.length > 0,
    }));
  const body = renderNextData({ serverData: { home: { itemData } } });
  return renderDocument({ title: 'G마켓 베스트', body });
}

export function renderElevenStreetListing(items) {
  const renderCard = (item) => markup`<li><div class="c-card-item">
    <a class="c-card-item__anchor" href="${item.url}"><dl>
      <div class="c-card-item__name"><dt>상품명</dt><dd>${item.name}</dd></div>
      <dd class="c-card-item__price"><span class="value">${formatNumber(item.price)}</span>원</dd>
      <dd class="c-card-item__price-delivery">${describeShipping(item)}</dd>
    </dl></a></div></li>`;
  const cards = items.filter((item) => item.inStock).map(renderCard);
  return renderDocument({ title: '쇼킹딜', body: markup`<ul>${cards}</ul>` });
}

export function renderOhouseListing(items) {
  const slots = items.map((item) => ({
    type: 'DEAL',
    deal: {
      id: String(item.id),
      name: item.name,
      imageUrl: item.imageUrl,
      isSoldOut: !item.inStock,
      price: {
        representativeOriginalPrice: String(getListPrice(item)),
        representativeSellingPrice: String(item.price),
      },
      badgeProperties: { isFreeDelivery: item.shippingFee === 0 },
    },
    bestDiscountPrice: { price: String(item.price - 100) },
  }));
  return renderQueryPage('오늘의딜', 'today-deal-feed', { todayDealFeed: { slots } });
}

export function renderSsgListing(items) {
  const itemList = items
    .filter((item) => item.inStock)
    .map((item) => ({
      itemId: String(item.id),
      itemName: item.name,
      itemImgUrl: item.imageUrl,
      finalPrice: formatNumber(item.price),
      strikeOutPrice: formatNumber(getListPrice(item)),
    }));
  return renderQueryPage('쓱특가', 'page', { pages: [{ areaList: [[{ itemList }]] }] });
}
