import { extractItemId, inPath, inQuery } from './idExtractors.js';

const CAFE24_EXTRACTORS = [
  inQuery('product_no', /\/product\/detail\.html$/),
  inPath(/^\/product\/(?!detail\/|view\/|list\/|category\/)[^/]+\/(\d+)(?:\/|$)/),
];

const PRODUCT_PATH = /(goods|product|prd|item)\w*[/_-]?(view|detail)/i;

// Godomall, Makeshop, Youngcart, and the conventions that custom shops share.
const GENERIC_EXTRACTORS = [
  inQuery('branduid'),
  inQuery('it_id', /\/item\.php$/),
  ...['goodsNo', 'goods_id', 'productNo', 'productId', 'productCode', 'prdCode'].map((name) =>
    inQuery(name, PRODUCT_PATH),
  ),
  inPath(
    /^(?:\/m|\/shop)?\/(?:products?|goods)(?:\/detail|\/view)?\/(\w*\d{4}\w*)(?:\/detail)?\/?$/i,
  ),
];

/** Tells whether `url` is a product page of a shop that runs on Cafe24. */
export function isCafe24ProductUrl(url) {
  return extractItemId(url, CAFE24_EXTRACTORS) !== null;
}

/** Describes the shop at `url`, which is in no mall table, in the shape of `MAJOR_MALLS`. */
export function describeIndependentShop(url) {
  const shop = { id: url.hostname.replace(/^(www|m)\./, ''), name: null };
  if (!isCafe24ProductUrl(url)) return { ...shop, extractors: GENERIC_EXTRACTORS };

  const origin = url.origin.replace('//m.', '//');
  return {
    ...shop,
    extractors: CAFE24_EXTRACTORS,
    buildUrl: (id) => `${origin}/product/detail.html?product_no=${id}`,
    optionParameters: ['item_code'],
  };
}
