import { normalizeKey } from './normalize.js';
import { isNotice } from './notices.js';
import { regex } from './regex.js';
import { CATEGORY_VOCABULARIES } from './vocabulary/categories/index.js';
import {
  BRAND_STORE_SUFFIX,
  MALL_PLACEHOLDERS,
  PAYMENT_SERVICE_SUFFIX,
  STOREFRONT_SUFFIX,
} from './vocabulary/malls.js';

// A lone jamo or other punctuation is a slip of the keyboard: 쿠핀ㅇ.
const WELL_FORMED_NAME = /^(?=.*[가-힣a-z])[가-힣a-z\d &.-]{2,20}$/i;
const TEXT_AFTER_NAME = / ?[,/(+?].*/;
const TRAILING_STOREFRONT = regex` ?${STOREFRONT_SUFFIX}$`;
const TRAILING_BRAND_STORE = regex`${BRAND_STORE_SUFFIX}$`;
const PAYMENT_SERVICE = regex`${PAYMENT_SERVICE_SUFFIX}$`;
const COLLABORATION = /[가-힣] ?x ?[가-힣]/i;

function listSpellings({ name, aliases }) {
  return [name, ...aliases].map(normalizeKey);
}

const BRAND_BY_KEY = new Map(
  CATEGORY_VOCABULARIES.flatMap(({ brands, productLines }) => [...brands, ...productLines]).flatMap(
    (brand) => listSpellings(brand).map((key) => [key, brand.name]),
  ),
);

/** Placeholders, and the categories and kinds that writers label a title with: [생활], [PS5]. */
const NON_MALL_KEYS = new Set([
  ...MALL_PLACEHOLDERS,
  ...CATEGORY_VOCABULARIES.flatMap(({ boardCategories }) => boardCategories.map(normalizeKey)),
  ...CATEGORY_VOCABULARIES.flatMap(({ kinds }) => kinds.flatMap(listSpellings)),
]);

function isMallName(name) {
  if (!WELL_FORMED_NAME.test(name) || NON_MALL_KEYS.has(normalizeKey(name))) return false;
  return !isNotice(name) && !PAYMENT_SERVICE.test(name) && !COLLABORATION.test(name);
}

/**
 * Names the mall of a label that is in no mall table, or returns null if the label names no mall.
 * Spellings of one mall get one name, which keeps near-duplicates out of the mall filter: [쿠쿠],
 * [쿠쿠몰] and [CUCKOO 공홈] are all 쿠쿠공식몰.
 */
export function parseUnlistedMall(label) {
  if (NON_MALL_KEYS.has(normalizeKey(label))) return null;
  const name = label.replace(TEXT_AFTER_NAME, '').replace(TRAILING_STOREFRONT, '');
  if (!isMallName(name)) return null;

  const key = normalizeKey(name);
  const brand = BRAND_BY_KEY.get(key) ?? BRAND_BY_KEY.get(key.replace(TRAILING_BRAND_STORE, ''));
  return brand ? `${brand}공식몰` : name.replace(/(?<=[가-힣]) | (?=[가-힣])/g, '').toUpperCase();
}
