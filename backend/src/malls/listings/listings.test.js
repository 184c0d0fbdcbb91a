import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseHtml, parseItem, renderNextData } from '../../../test/mallPages.js';

const summarizeItem = ({ itemKey, name, price, shippingFee }) => [
  itemKey,
  name,
  price,
  shippingFee,
];
const renderQuery = (key, data) =>
  renderNextData({ dehydratedState: { queries: [{ queryKey: [key], state: { data } }] } });

describe('G마켓 listing', () => {
  const item = {
    goodsCode: '7',
    goodsName: '생수',
    discountPrice: '11,900',
    price: '15,000',
    deliveryText: '배송비 3,000원',
  };
  const parseItems = (itemData) =>
    parseHtml(
      'https://www.gmarket.co.kr/n/best',
      renderNextData({ serverData: { home: { itemData } } }),
    ).items;

  it('parses an item with its discounted price', () => {
    assert.deepEqual(parseItems([item]).map(summarizeItem), [['gmarket:7', '생수', 11900, 3000]]);
  });

  it('lists a repeated item once', () => {
    assert.equal(parseItems([item, item]).length, 1);
  });

  it('marks an assortment as a from-price', () => {
    const [assortment] = parseItems([{ ...item, goodsName: '봄 신상 셔츠/원피스/자켓/바지' }]);
    assert.equal(assortment.isFromPrice, true);
  });

  it('skips a rental', () => {
    assert.deepEqual(parseItems([{ ...item, itemPriceType: 'Rental' }]), []);
  });
});

describe('11번가 listing', () => {
  const parseDealCard = (priceText) =>
    parseItem(
      'https://deal.11st.co.kr/browsing/DealAction.tmall?method=getTimeDeal',
      `<div class="c-card-item"><a href="//www.11st.co.kr/products/7?trTypeCd=1"><dl>
         <div class="c-card-item__name"><dt>상품명</dt><dd>생수</dd></div>
         <dd class="c-card-item__rate"><span class="value">20</span>%</dd>
         <dd class="c-card-item__price">${priceText}</dd>
         <dd class="c-card-item__price-delivery">배송비 무료</dd>
       </dl></a></div>`,
    );

  it('parses a deal card', () => {
    assert.deepEqual(summarizeItem(parseDealCard('11,900원')), ['11st:7', '생수', 11900, 0]);
  });

  it('marks a price with a tilde as a from-price', () => {
    assert.equal(parseDealCard('11,900원~').isFromPrice, true);
  });

  it('parses a best-seller card', () => {
    const item = parseItem(
      'https://www.11st.co.kr/browsing/BestSeller.tmall?method=getBestSellerMain',
      `<div id="bestPrdList"><ul><li><a href="/products/7"><div class="pname"><p>생수</p>
         <div class="price_info"><s>15,000원</s><strong class="sale_price">11,900</strong>원</div>
       </div></a></li></ul></div>`,
    );
    assert.deepEqual(summarizeItem(item), ['11st:7', '생수', 11900, null]);
  });
});

describe('오늘의집 listing', () => {
  const deal = {
    id: '7',
    name: '수건 10장',
    brand: { name: '보송' },
    price: { representativeOriginalPrice: '39000', representativeSellingPrice: '21900' },
    badgeProperties: { isFreeDelivery: true },
  };
  const parseSlot = (slot, queryKey = 'today-deal-feed') =>
    parseItem(
      'https://store.ohou.se/today_deals',
      renderQuery(queryKey, { todayDealFeed: { slots: [slot] } }),
    );

  it('takes the selling price and not the conditional one', () => {
    const item = parseSlot({ deal, bestDiscountPrice: { price: '19900' } });
    assert.deepEqual(summarizeItem(item), ['ohouse:7', '보송 수건 10장', 21900, 0]);
  });

  it('parses a slot that holds a single product', () => {
    assert.equal(parseSlot({ goods: { ...deal, price: { sellingPrice: '9900' } } }).price, 9900);
  });

  it('detects a sold-out deal', () => {
    assert.equal(parseSlot({ deal: { ...deal, isSoldOut: true } }).inStock, false);
  });

  it('ignores the deals of other page modules', () => {
    assert.equal(parseSlot({ deal }, 'banner'), undefined);
  });
});

describe('SSG listing', () => {
  function parseCard(fields) {
    const itemList = [
      { itemId: '7', itemName: '생수', finalPrice: '11,900', strikeOutPrice: '15,000', ...fields },
    ];
    const html = renderQuery('page', { pages: [{ areaList: [[{ banners: [] }, { itemList }]] }] });
    return parseItem('https://www.ssg.com/page/pc/SpecialPrice/happybuy.ssg', html);
  }

  it('parses an item with its final price', () => {
    assert.deepEqual(summarizeItem(parseCard({})), ['ssg:7', '생수', 11900, null]);
  });

  it('marks a bundle of items as a from-price', () => {
    const itemUrl = 'https://www.ssg.com/item/dealItemView.ssg?itemId=7';
    assert.equal(parseCard({ itemUrl }).isFromPrice, true);
  });
});

describe('Cafe24 listing', () => {
  const LISTING_URL = 'https://tea.example/product/list.html?cate_no=3';
  const renderCard = (html = '') => `<ul class="prdList"><li id="anchorBoxId_7">
    <strong class="name"><a><span class="title">상품명 :</span> 녹차</a></strong>
    <ul><li>소비자가 : 25,000원</li><li>판매가 : 20,000원</li>${html}</ul></li></ul>`;

  it('takes the selling price and not the list price', () => {
    assert.deepEqual(summarizeItem(parseItem(LISTING_URL, renderCard())), [
      'tea.example:7',
      '녹차',
      20000,
      null,
    ]);
  });

  it('applies a timed discount', () => {
    assert.equal(parseItem(LISTING_URL, renderCard('<li>할인판매가 : 18,000원</li>')).price, 18000);
  });

  it('detects the sold-out icon', () => {
    assert.equal(parseItem(LISTING_URL, renderCard('<img alt="품절">')).inStock, false);
  });

  it('finds the next page', () => {
    const html = `${renderCard()}<a href="?cate_no=3&page=2">2</a><a href="?cate_no=3&page=3">3</a>`;
    assert.deepEqual(parseHtml(LISTING_URL, html).listingUrls, [`${LISTING_URL}&page=2`]);
  });

  it('stops after the tenth page', () => {
    const html = `${renderCard()}<a href="?cate_no=3&page=11">11</a>`;
    assert.deepEqual(parseHtml(`${LISTING_URL}&page=10`, html).listingUrls, []);
  });
});
