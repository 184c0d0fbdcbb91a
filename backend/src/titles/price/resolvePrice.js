import { formatWon } from '@salgak/common/money';
import { regex } from '../regex.js';
import { GIVEAWAY, VARIED_PRICE } from '../vocabulary/amounts.js';
import { findAmounts } from './amounts.js';
import { getPriceForm } from './candidates.js';

/** Writers fill a mandatory price column with 1 or 10 when there is no price. */
const MAX_PLACEHOLDER_PRICE = 10;
/** A column this many times above or below the title's price has a missing or extra digit. */
const TYPO_RATIO = 5;

const FREE_PRICE = { form: 'free' };
const VARIED_PATTERN = regex`${VARIED_PRICE}`;
const GIVEAWAY_PATTERN = regex`${GIVEAWAY}|(?<!(?:배송비?|택배비|픽업|설치|반품|이상|멤|십|와우) ?)무료(?: ?[)\]]| ?\(|[ !.]*$)`;

function parsePriceColumn(column) {
  const [amount] = findAmounts(column);
  if (!amount) {
    if (VARIED_PATTERN.test(column)) return { form: 'varied' };
    return column.startsWith('무료') ? FREE_PRICE : null;
  }
  if (amount.value === 0) return FREE_PRICE;
  const isPlaceholder = amount.currency === 'KRW' && amount.value <= MAX_PLACEHOLDER_PRICE;
  if (amount.value === null || isPlaceholder) return null;
  return { ...amount, form: getPriceForm(column.slice(amount.end)) };
}

function isTitleMoreReliable(titlePrice, columnPrice) {
  if (!columnPrice.value) return true;
  // A numeric column cannot say that its price is only the lowest of several.
  if (titlePrice.form === 'varied') return true;
  if (titlePrice.form === 'from') return titlePrice.currency === columnPrice.currency;
  if (titlePrice.form !== 'exact' || !titlePrice.value) return false;
  if (titlePrice.currency !== columnPrice.currency) {
    return Math.abs(titlePrice.value - columnPrice.value) < 1;
  }
  const ratio = titlePrice.value / columnPrice.value;
  return titlePrice.hasShippingField && Math.max(ratio, 1 / ratio) >= TYPO_RATIO;
}

/**
 * Chooses between the title's price and the board's price column. Returns
 * `{ form, value?, currency?, text? }`, or null when neither states a price.
 */
export function resolvePrice({ title, titlePrice, column }) {
  const columnPrice = parsePriceColumn(column);
  if (titlePrice && columnPrice) {
    return isTitleMoreReliable(titlePrice, columnPrice) ? titlePrice : columnPrice;
  }
  return columnPrice ?? titlePrice ?? (GIVEAWAY_PATTERN.test(title) ? FREE_PRICE : null);
}

/** Converts a resolved price to a deal's `price`, `foreignPrice` and `priceNote`. */
export function buildPriceFields(resolvedPrice) {
  const fields = { price: null, foreignPrice: null, priceNote: null };
  const { form, value, currency, text } = resolvedPrice ?? {};

  if (form === 'free') return { ...fields, price: 0 };
  if (form === 'varied' || form === 'several') return { ...fields, priceNote: '가격 다양' };
  if (value == null) return fields;
  if (currency !== 'KRW') {
    const priceNote = form === 'exact' ? null : '옵션별 가격 다양';
    return { ...fields, foreignPrice: { currency, amount: value }, priceNote };
  }
  if (form === 'from') return { ...fields, priceNote: `${formatWon(value)}부터` };
  if (form === 'band') return { ...fields, priceNote: formatBand(value, text) };
  return { ...fields, price: value };
}

function formatBand(value, text) {
  return /[만발콩]/.test(text) ? `${value / 10_000}만원대` : `${formatWon(value)}대`;
}
