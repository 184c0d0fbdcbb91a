import { CAFE24_LISTING_PATH, renderCafe24Listing, renderCafe24Product } from './cafe24Pages.js';
import * as listingPages from './listingPages.js';
import * as productPages from './productPages.js';

// An item's URL is `itemUrlPrefix` followed by its id.
const SITES_BY_MALL_NAME = {
  G마켓: {
    itemUrlPrefix: 'https://item.gmarket.co.kr/Item?goodscode=',
    renderProduct: productPages.renderGmarketProduct,
    listingUrl: 'https://www.gmarket.co.kr/n/best',
    renderListing: listingPages.renderGmarketListing,
  },
  '11번가': {
    itemUrlPrefix: 'https://www.11st.co.kr/products/',
    renderProduct: productPages.renderElevenStreetProduct,
    listingUrl: 'https://deal.11st.co.kr/browsing/DealAction.tmall?method=getShockingDealMain',
    renderListing: listingPages.renderElevenStreetListing,
  },
  SSG: {
    itemUrlPrefix: 'https://www.ssg.com/item/itemView.ssg?itemId=',
    renderProduct: productPages.renderSsgProduct,
    listingUrl: 'https://www.ssg.com/page/pc/SpecialPrice/happybuy.ssg',
    renderListing: listingPages.renderSsgListing,
  },
  오늘의집: {
    itemUrlPrefix: 'https://store.ohou.se/goods/',
    renderProduct: productPages.renderShellProduct,
    listingUrl: 'https://ohou.se/commerces/today_deals',
    renderListing: listingPages.renderOhouseListing,
  },
  옥션: {
    itemUrlPrefix: 'https://itempage3.auction.co.kr/DetailView.aspx?itemno=F',
    renderProduct: productPages.renderGmarketProduct,
  },
  쿠팡: {
    itemUrlPrefix: 'https://www.coupang.com/vp/products/',
    renderProduct: productPages.renderSchemaOrgProduct,
  },
  네이버: {
    itemUrlPrefix: 'https://smartstore.naver.com/main/products/',
    renderProduct: productPages.renderNaverProduct,
  },
  무신사: {
    itemUrlPrefix: 'https://www.musinsa.com/products/',
    renderProduct: productPages.renderMusinsaProduct,
  },
  롯데온: {
    itemUrlPrefix: 'https://www.lotteon.com/p/product/LO',
    renderProduct: productPages.renderLotteOnProduct,
  },
  롯데홈쇼핑: {
    itemUrlPrefix: 'https://www.lotteimall.com/goods/viewGoodsDetail.lotte?goods_no=',
    renderProduct: productPages.renderSchemaOrgProduct,
  },
  컬리: {
    itemUrlPrefix: 'https://www.kurly.com/goods/',
    renderProduct: productPages.renderShellProduct,
  },
  올리브영: {
    itemUrlPrefix: 'https://www.oliveyoung.co.kr/store/goods/getGoodsDetail.do?goodsNo=A',
    renderProduct: productPages.renderShellProduct,
  },
  하이마트: {
    itemUrlPrefix: 'https://www.e-himart.co.kr/app/goods/goodsDetail?goodsNo=',
    renderProduct: productPages.renderShellProduct,
  },
};

export const SIMULATED_MALL_NAMES = Object.keys(SITES_BY_MALL_NAME);

/** Describes a mall's site. A `mallName` such as "tea.example" is the host of a Cafe24 shop. */
export function describeMallSite(mallName) {
  if (SIMULATED_MALL_NAMES.includes(mallName)) return SITES_BY_MALL_NAME[mallName];
  if (!mallName.endsWith('.example')) {
    throw new Error(
      `Unknown mallName=${mallName}: expected a ".example" host or one of ${SIMULATED_MALL_NAMES}`,
    );
  }
  return {
    itemUrlPrefix: `https://${mallName}/product/detail.html?product_no=`,
    renderProduct: renderCafe24Product,
    listingUrl: `https://${mallName}${CAFE24_LISTING_PATH}`,
    renderListing: renderCafe24Listing,
  };
}
