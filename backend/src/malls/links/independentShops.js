import { extractItemId, inPath, inQuery } from './idExtractors.js';

const CAFE24_SLUG_PATH = /^\/product\/(?!(?:detail|view|show|list|category)\/)[^/]+\/(\d+)(?=\/|$)/;
const CAFE24_EXTRACTORS = [
  inQuery('product_no', /\/product\/detail\.html$/),
  inPath(CAFE24_SLUG_PATH),
];
const CAFE24_CATEGORY_EXTRACTORS = [
  inQuery('cate_no', /^\/product\/list\.html$/),
  inPath(/^\/category\/[^/]+\/(\d+)\/?$/),
];

const PRODUCT_PATH = /(goods|product|prd|item)\w*[/_-]?(view|detail)/i;

// Godomall, Makeshop, Youngcart, Shopify, and the conventions that custom shops share.
const GENERIC_EXTRACTORS = [
  inQuery('branduid'),
  inQuery('it_id', /\/item\.php$/),
  ...['goodsNo', 'goods_id', 'productNo', 'productId', 'productCode', 'prdCode'].map((name) =>
    inQuery(name, PRODUCT_PATH),
  ),
  inPath(
    /^(?:\/m|\/shop)?\/(?:products?|goods)(?:\/detail|\/view)?\/(\w*\d{4}\w*)(?:\/detail)?\/?$/i,
  ),
  inPath(/^\/products\/(\w+(?:-\w+)+)\/?$/),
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
