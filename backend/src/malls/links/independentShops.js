import { extractItemId, matchPath, matchQuery } from './idExtractors.js';

const CAFE24_SLUG_PATH = /^\/product\/(?!(?:detail|view|show|list|category)\/)[^/]+\/(\d+)(?=\/|$)/;
const CAFE24_EXTRACTORS = [
  matchQuery('product_no', /\/product\/detail\.html$/),
  matchPath(CAFE24_SLUG_PATH),
];
const CAFE24_CATEGORY_EXTRACTORS = [
  matchQuery('cate_no', /^\/product\/list\.html$/),
  matchPath(/^\/category\/[^/]+\/(\d+)\/?$/),
];

const PRODUCT_PATH = /(goods|product|prd|item)\w*[/_-]?(view|detail)/i;

// Godomall, Makeshop, Youngcart, Shopify, and the conventions that custom shops share.
const GENERIC_EXTRACTORS = [
  matchQuery('branduid'),
  matchQuery('it_id', /\/item\.php$/),
  ...['goodsNo', 'goods_id', 'productNo', 'productId', 'productCode', 'prdCode'].map((name) =>
    matchQuery(name, PRODUCT_PATH),
  ),
  matchPath(
    /^(?:\/m|\/shop)?\/(?:products?|goods)(?:\/detail|\/view)?\/(\w*\d{4}\w*)(?:\/detail)?\/?$/i,
  ),
  matchPath(/^\/products\/(\w+(?:-\w+)+)\/?$/),
];

/** Tells whether `url` is a product page of a shop that runs on Cafe24. */
export function isCafe24ProductUrl(url) {
  return extractItemId(url, CAFE24_EXTRACTORS) !== null;
}

/** Returns the category number if `url` is a Cafe24 product list, or null. */
export function extractCafe24CategoryId(url) {
  return extractItemId(url, CAFE24_CATEGORY_EXTRACTORS);
}

/** Keeps a slug path, because a shop that merely resembles Cafe24 has no detail.html. */
function buildCafe24Url(id, url) {
  const origin = url.origin.replace('//m.', '//');
  const slugPath = url.pathname.match(CAFE24_SLUG_PATH)?.[0];
  return slugPath ? `${origin}${slugPath}/` : `${origin}/product/detail.html?product_no=${id}`;
}

/** Describes the shop at `url`, which is in no mall table, in the shape of `MAJOR_MALLS`. */
export function describeIndependentShop(url) {
  const shop = { id: url.hostname.replace(/^(www|m)\./, ''), name: null };
  return isCafe24ProductUrl(url)
    ? { ...shop, extractors: CAFE24_EXTRACTORS, buildUrl: buildCafe24Url }
    : { ...shop, extractors: GENERIC_EXTRACTORS };
}
