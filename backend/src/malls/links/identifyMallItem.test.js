import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { difference } from 'es-toolkit';
import { MALLS } from '../../titles/vocabulary/malls.js';
import { identifyMallItem } from './identifyMallItem.js';
import { MAJOR_MALLS } from './majorMalls.js';

const LINKS_BY_ITEM_KEY = {
  'gmarket:77': [
    'item.gmarket.co.kr/Item?goodscode=77&ver=1',
    'item.gmarket.co.kr/DetailView/Item.asp?goodsCode=77',
    'm.gmarket.co.kr/vi/product/77',
    'link.gmarket.co.kr/gate/pcs?item-no=77',
    'unsafelink.com/https://mitem.gmarket.co.kr/Item?goodscode=77',
  ],
  'auction:F77': [
    'itempage3.auction.co.kr/detailview.aspx?ItemNo=f77',
    'mitem.auction.co.kr/vip?itemNo=F77',
    'mobile.auction.co.kr/ego.aspx?t=vp&p=F77',
  ],
  '11st:77': [
    'www.11st.co.kr/products/77/share',
    'm.11st.co.kr/products/ma/77',
    'www.11st.co.kr/connect/Gateway.tmall?prdNo=77',
  ],
  'coupang:77': [
    'www.coupang.com/vp/products/77?itemId=1',
    'm.coupang.com/vm/products/77',
    'link.coupang.com/re/AFFSDP?pageKey=77',
  ],
  'naver:77': [
    'm.smartstore.naver.com/tea/products/77?NaPm=a',
    'brand.naver.com/tea/products/77',
    'shopping.naver.com/window-products/outlet/77',
  ],
  'ssg:77': ['emart.ssg.com/item/itemView.ssg?itemId=77&siteNo=6001'],
  'lotteon:LO77': [
    'www.lotteon.com/m/product/LO77?sitmNo=LO77_1',
    'www.lotteon.com/product/bundle/LO77',
  ],
  'ohouse:77': ['ohou.se/productions/77/selling', 'store.ohou.se/goods/77'],
  'musinsa:77': ['www.musinsa.com/app/goods/77', 'm.musinsa.com/products/77'],
  'himart:0077': ['m.e-himart.co.kr/app/goods/goodsDetail?goodsNo=0077>mPos=a'],
  'steam:app-77': ['store.steampowered.com/app/77/Some_Game/'],
  'tea.example:77': [
    'www.tea.example/product/detail.html?product_no=77&cate_no=3',
    'm.tea.example/product/녹차-100g/77/category/3/display/1/',
    'tea.example/goods/goods_view.php?goodsNo=77',
  ],
};

const LINKS_WITHOUT_ITEM = [
  'www.coupang.com',
  'www.gmarket.co.kr/n/search?keyword=77',
  'rpp.gmarket.co.kr/?exhib=77',
  'plan.11st.co.kr/plan/front/exhibitions/77/detail',
  'brand.naver.com/tea/category/77',
  'www.lotteon.com/display/planV2/planDetail/77',
  'tea.example/product/list.html?cate_no=77',
  'link.coupang.com/a/AbC123',
];

describe('identifyMallItem', () => {
  for (const [itemKey, links] of Object.entries(LINKS_BY_ITEM_KEY)) {
    const items = links.map((link) => identifyMallItem(`https://${link}`));

    it(`gives every link form of ${itemKey} that key`, () => {
      for (const item of items) assert.equal(item.itemKey, itemKey);
    });

    it(`builds canonical URLs that identify ${itemKey} again`, () => {
      for (const item of items) assert.deepEqual(identifyMallItem(item.canonicalUrl), item);
    });
  }

  for (const link of LINKS_WITHOUT_ITEM) {
    it(`finds no item in ${link}`, () => {
      assert.equal(identifyMallItem(`https://${link}`).itemKey, null);
    });
  }

  it('keeps only the option parameters in the canonical URL', () => {
    assert.deepEqual(
      identifyMallItem('http://m.coupang.com/vm/products/7?src=1&itemId=8&vendorItemId=9'),
      {
        mallName: '쿠팡',
        itemKey: 'coupang:7',
        canonicalUrl: 'https://www.coupang.com/vp/products/7?itemId=8&vendorItemId=9',
      },
    );
  });

  it('removes only tracking parameters from the link of an unknown shop', () => {
    assert.deepEqual(identifyMallItem('https://tea.example/view?no=7&utm_source=board#top'), {
      mallName: null,
      itemKey: null,
      canonicalUrl: 'https://tea.example/view?no=7',
    });
  });

  for (const host of ['notcoupang.com', 'coupang.com.shop.example']) {
    it(`does not take ${host} for a known mall`, () => {
      assert.equal(identifyMallItem(`https://${host}/vp/products/7`).mallName, null);
    });
  }

  it('returns null for an invalid link', () => {
    assert.equal(identifyMallItem('상품 링크'), null);
  });

  it('returns null for a host name over 253 characters, whose item key would fit no index', () => {
    assert.equal(identifyMallItem(`https://${'a'.repeat(250)}.example/products/1234`), null);
  });

  it('names the major malls as the title parser does', () => {
    const listNames = (malls) => malls.map((mall) => mall.name);
    assert.deepEqual(difference(listNames(MAJOR_MALLS), listNames(MALLS)), []);
  });
});
