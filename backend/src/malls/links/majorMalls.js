import { matchPath, matchQuery } from './idExtractors.js';

const NAVER_STORE_PATH = /(smartstore|brand)\.naver\.com\/[\w-]+\/products\//;

function buildNaverUrl(id, url) {
  const storePath = (url.hostname + url.pathname).match(NAVER_STORE_PATH)?.[0];
  // The store "main" redirects to whichever store sells the item.
  return `https://${storePath ?? 'smartstore.naver.com/main/products/'}${id}`;
}

/**
 * The malls that most deals link to.
 *
 * - `id` prefixes item keys, which are stored: changing it needs a data migration.
 * - `name` equals the canonical mall name of the title parser.
 * - `buildUrl(id, url)` returns the desktop product page.
 * - `optionParameters` select one option of an item, and stay in the canonical URL.
 */
export const MAJOR_MALLS = [
  {
    id: 'gmarket',
    name: 'G마켓',
    domains: ['gmarket.co.kr'],
    extractors: [
      matchQuery('goodscode', /item/i),
      matchQuery('item-no'),
      matchPath(/^\/vi\/product\/(\d+)/),
    ],
    buildUrl: (id) => `https://item.gmarket.co.kr/Item?goodscode=${id}`,
  },
  {
    id: 'auction',
    name: '옥션',
    domains: ['auction.co.kr'],
    extractors: [
      matchQuery('itemno', /detailview|vip/i),
      matchQuery('item-no'),
      matchQuery('p', /^\/ego\.aspx/i),
    ],
    normalizeId: (id) => id.toUpperCase(),
    buildUrl: (id) => `https://itempage3.auction.co.kr/DetailView.aspx?itemno=${id}`,
  },
  {
    id: '11st',
    name: '11번가',
    domains: ['11st.co.kr', '11st.kr'],
    extractors: [
      matchPath(/^\/products\/(?:(?:ma|m|pa)\/)?(\d+)/),
      matchQuery('prdNo', /gateway|product/i),
    ],
    buildUrl: (id) => `https://www.11st.co.kr/products/${id}`,
  },
  {
    id: 'coupang',
    name: '쿠팡',
    domains: ['coupang.com', 'coupa.ng'],
    extractors: [matchPath(/^\/v[pm]\/products\/(\d+)/), matchQuery('pageKey', /^\/re\/\w*SDP/)],
    buildUrl: (id) => `https://www.coupang.com/vp/products/${id}`,
    optionParameters: ['itemId', 'vendorItemId'],
  },
  {
    id: 'naver',
    name: '네이버',
    domains: [
      'smartstore.naver.com',
      'brand.naver.com',
      'shopping.naver.com',
      'shoppinglive.naver.com',
    ],
    extractors: [
      matchPath(/^(?:\/[\w-]+)?\/products\/(\d+)/),
      matchQuery('p', /^\/inflow\/outlink\/product/),
      matchPath(/^\/window-products\/[\w-]+\/(\d+)/),
    ],
    buildUrl: buildNaverUrl,
  },
  {
    id: 'ssg',
    name: 'SSG',
    domains: ['ssg.com'],
    extractors: [matchQuery('itemId', /^\/item\/(deal)?itemView/i)],
    buildUrl: (id, url) => `https://www.ssg.com${url.pathname}?itemId=${id}`,
  },
  {
    id: 'lotteon',
    name: '롯데온',
    domains: ['lotteon.com'],
    extractors: [matchPath(/^(?:\/[pm])?\/product\/(?:bundle\/|spd\/)?([A-Z]{2}\w+)/)],
    buildUrl: (id, url) =>
      `https://www.lotteon.com/p/product/${url.pathname.includes('/bundle/') ? 'bundle/' : ''}${id}`,
    optionParameters: ['sitmNo'],
  },
  {
    id: 'ohouse',
    name: '오늘의집',
    domains: ['ohou.se', 'ozip.me'],
    extractors: [matchPath(/^\/(?:goods|productions)\/(\d+)/)],
    buildUrl: (id) => `https://store.ohou.se/goods/${id}`,
  },
  {
    id: 'musinsa',
    name: '무신사',
    domains: ['musinsa.com', 'musinsa.onelink.me', 'mss.kr'],
    extractors: [matchPath(/^\/(?:products|app\/goods)\/(\d+)/)],
    buildUrl: (id) => `https://www.musinsa.com/products/${id}`,
  },
  {
    id: 'kurly',
    name: '컬리',
    domains: ['kurly.com'],
    extractors: [matchPath(/^\/(?:goods|products)\/(\d+)/)],
    buildUrl: (id) => `https://www.kurly.com/goods/${id}`,
  },
  {
    id: 'oliveyoung',
    name: '올리브영',
    domains: ['oliveyoung.co.kr', 'oy.run'],
    extractors: [matchQuery('goodsNo', /\/(getGoodsDetail|G)\.do$/)],
    buildUrl: (id) => `https://www.oliveyoung.co.kr/store/goods/getGoodsDetail.do?goodsNo=${id}`,
  },
  {
    id: 'himart',
    name: '하이마트',
    domains: ['e-himart.co.kr'],
    // Boards decode the "&gt" of a following "&gtmPos=" as an entity, which glues it to the id.
    extractors: [(url) => matchQuery('goodsNo', /goodsDetail/)(url)?.match(/^\d+/)?.[0]],
    buildUrl: (id) => `https://www.e-himart.co.kr/app/goods/goodsDetail?goodsNo=${id}`,
  },
  {
    id: 'kakao-store',
    name: '카카오',
    domains: ['store.kakao.com', 'clink.kakao.com', 'shoppinglive.kakao.com'],
    extractors: [matchPath(/^\/[\w-]+\/products\/(\d+)/)],
  },
  {
    id: 'kakao-gift',
    name: '카카오',
    domains: ['gift.kakao.com'],
    extractors: [matchPath(/^\/product\/(\d+)/)],
  },
  {
    id: 'toss',
    name: '토스쇼핑',
    domains: ['service.toss.im', 'toss.shopping'],
    extractors: [matchPath(/^(?:\/shopping(?:-discovery)?)?\/c\/(\d+)/)],
    buildUrl: (id) => `https://service.toss.im/shopping/c/${id}`,
  },
  {
    id: 'aliexpress',
    name: '알리익스프레스',
    domains: ['aliexpress.com', 'aliexpress.us'],
    extractors: [matchPath(/^\/item\/(\d+)\.html/)],
    buildUrl: (id) => `https://ko.aliexpress.com/item/${id}.html`,
  },
  {
    id: 'steam',
    name: '스팀',
    domains: ['store.steampowered.com'],
    // Apps, packages and bundles are numbered separately.
    extractors: [(url) => matchPath(/^\/((?:app|sub|bundle)\/\d+)/)(url)?.replace('/', '-')],
    buildUrl: (id) => `https://store.steampowered.com/${id.replace('-', '/')}/`,
  },
];
