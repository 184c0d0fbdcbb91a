import { findMarketplace } from '../mall.js';
import { regex } from '../regex.js';
import {
  FREE_ITEM,
  FREE_SERVICE,
  GIVEAWAY,
  NET_PRICE_PREFIX,
  VARIED_PRICE,
} from '../vocabulary/amounts.js';
import { ANNOUNCEMENT, ROUNDUP } from '../vocabulary/postTypes.js';
import { SHIPPING_MEMBERSHIP } from '../vocabulary/shipping.js';
import { findAmounts, FREE_PRICE, isSameAmount } from './amounts.js';

/** Writers fill a mandatory price column with 1 or 10 when there is no price. */
const MAX_PLACEHOLDER_PRICE = 10;
/** A column this many times above or below the title's price has a missing or extra digit. */
const TYPO_RATIO = 5;

const VARIED_PATTERN = regex`${VARIED_PRICE}`;
const SALE_PATTERN = regex`${ANNOUNCEMENT}|${ROUNDUP}|특가`;
const GIVEAWAY_PATTERN = regex`${GIVEAWAY}`;
// 무료 is about the item when no service precedes it, and it ends a phrase or a deadline follows.
const NOT_AFTER_SERVICE = `(?<!(?:${FREE_SERVICE}|${SHIPPING_MEMBERSHIP}) ?)`;
const PHRASE_END = String.raw` ?[()\]…:~\d]|[ !.]*$`;
const LONE_FREE_WORD = regex`${NOT_AFTER_SERVICE}무료(?:${PHRASE_END}| ?${FREE_ITEM})|\(free\)`;
const NET_PRICE = regex`${NET_PRICE_PREFIX} ?(?=\d)`;

/** Parses a board's price column, which is free text, or returns null if it states no price. */
export function parsePriceColumn(column) {
  const [amount] = findAmounts(column);
  if (!amount) {
    if (VARIED_PATTERN.test(column)) return { form: 'varied' };
    return column.startsWith('무료') ? FREE_PRICE : null;
  }
  if (amount.value === 0) return FREE_PRICE;
  const isPlaceholder = amount.currency === 'KRW' && amount.value <= MAX_PLACEHOLDER_PRICE;
  return amount.value === null || isPlaceholder ? null : amount;
}

/** 무료 means shipping after an amount and a slash, and at the end of a marketplace deal's bracket. */
function isFreeShipping(title, mallName) {
  if (/\d[^()]*\/ ?무료 ?\)/.test(title)) return true;
  return findMarketplace(mallName ?? '') !== null && /[(/] ?무료 ?\)/.test(title);
}

function findNetPrice(title) {
  const [, textAfterNetPrefix = ''] = title.split(NET_PRICE);
  const [amount] = findAmounts(textAfterNetPrefix);
  return amount?.hasUnit ? { ...amount, form: 'net' } : null;
}

function findFreePrice(title, mallName) {
  return LONE_FREE_WORD.test(title) && !isFreeShipping(title, mallName) ? FREE_PRICE : null;
}

function isTitleMoreReliable(titlePrice, columnPrice) {
  // A numeric column cannot say that its price is only the lowest of several.
  if (titlePrice.form === 'varied') return true;
  if (titlePrice.form === 'from') return titlePrice.currency === columnPrice.currency;
  if (titlePrice.form !== 'exact' || !titlePrice.value) return false;
  if (titlePrice.currency !== columnPrice.currency) {
    // The same figure in two currencies is a dollar price entered in a won column.
    return Math.abs(titlePrice.value - columnPrice.value) < 1;
  }
  const ratio = titlePrice.value / columnPrice.value;
  return titlePrice.hasShippingField && Math.max(ratio, 1 / ratio) >= TYPO_RATIO;
}

/**
 * Chooses between the title's price and the board's price column. Returns
 * `{ form, value, currency }`, or null when neither states a price. `form` is 'exact', 'from',
 * 'band', 'net', 'varied' or 'several'.
 */
export function resolvePrice({ title, titlePrice, columnPrice, mallName }) {
  // The amount beside a giveaway is its usual price.
  if (GIVEAWAY_PATTERN.test(title)) return FREE_PRICE;

  if (titlePrice && columnPrice?.value) {
    return isTitleMoreReliable(titlePrice, columnPrice) ? titlePrice : columnPrice;
  }
  if (titlePrice) return titlePrice;
  // Writers also enter 0 for a sale, which has no one price.
  if (columnPrice?.value === 0 && SALE_PATTERN.test(title)) return null;

  const netPrice = findNetPrice(title);
  // A column that repeats the net price would enter the history as a false low.
  if (netPrice && isSameAmount(netPrice.value, columnPrice?.value)) return netPrice;
  return columnPrice ?? netPrice ?? findFreePrice(title, mallName);
}
