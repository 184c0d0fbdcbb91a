import { findMall } from '../links/identifyMallItem.js';
import { extractCafe24CategoryId, isCafe24ProductUrl } from '../links/independentShops.js';
import {
  findCafe24Categories,
  findCafe24NextPage,
  parseCafe24Listing,
} from '../listings/cafe24.js';
import { parseElevenStreetListing } from '../listings/elevenStreet.js';
import { parseGmarketListing } from '../listings/gmarket.js';
import { parseOhouseListing } from '../listings/ohouse.js';
import { parseSsgListing } from '../listings/ssg.js';
import { parseCafe24Product } from '../products/cafe24.js';
import { parseCoupangProduct } from '../products/coupang.js';
import { parseElevenStreetProduct } from '../products/elevenStreet.js';
import { parseGmarketProduct } from '../products/gmarket.js';
import { parseMusinsaProduct } from '../products/musinsa.js';
import { parseNaverProduct } from '../products/naver.js';
import { parseSsgProduct } from '../products/ssg.js';
import { parseSchemaOrgProduct } from '../schemaOrg/parseSchemaOrgProduct.js';

/** Malls whose pages state only the price before instant discounts, which nobody pays. */
export const LIST_PRICE_ONLY_MALL_IDS = ['lotteon'];

const PRODUCT_PARSERS = new Map([
  ['11st', parseElevenStreetProduct],
  ['auction', parseGmarketProduct],
  ['coupang', parseCoupangProduct],
  ['gmarket', parseGmarketProduct],
  ['musinsa', parseMusinsaProduct],
  ['naver', parseNaverProduct],
  ['ssg', parseSsgProduct],
]);

const LISTING_PARSERS = [
  { mallId: '11st', path: /\/(DealAction|BestSeller)\.tmall/, parse: parseElevenStreetListing },
  { mallId: 'gmarket', path: /^\/n\/(best|superdeal)/, parse: parseGmarketListing },
  { mallId: 'ohouse', path: /\/today_deals/, parse: parseOhouseListing },
  { mallId: 'ssg', path: /\/SpecialPrice/, parse: parseSsgListing },
];

// Cafe24 serves only UTF-8, but some shop skins declare iso-8859-1 in an XML prologue.
const CAFE24_CHARSET = 'utf-8';

const CAFE24_PRODUCT_PARSER = {
  parse: parseCafe24Product,
  findListingUrls: findCafe24Categories,
  charset: CAFE24_CHARSET,
};

const CAFE24_LISTING_PARSER = {
  parse: parseCafe24Listing,
  findListingUrls: findCafe24NextPage,
  charset: CAFE24_CHARSET,
};

/** Returns the parser for the listing at `url`, or undefined if it is no supported listing. */
export function findListingParser(url) {
  const mall = findMall(url);
  if (mall.name === null && extractCafe24CategoryId(url)) return CAFE24_LISTING_PARSER;
  return LISTING_PARSERS.find(({ mallId, path }) => mallId === mall.id && path.test(url.pathname));
}

/** Returns the parser for the product page at `url`. */
export function findProductParser(url, itemKey) {
  const mall = findMall(url);
  if (LIST_PRICE_ONLY_MALL_IDS.includes(mall.id)) return { parse: () => null };
  if (mall.name === null && isCafe24ProductUrl(url)) return CAFE24_PRODUCT_PARSER;
  const mallParser = itemKey === null ? undefined : PRODUCT_PARSERS.get(mall.id);
  return { parse: mallParser ?? parseSchemaOrgProduct };
}
