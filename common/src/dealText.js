import { formatNumber, formatWon } from './money.js';

// Cards and pushes describe a deal in the same words.

export const VERDICT_LABELS = { good: '살 각', fair: '보통', wait: '기다릴 각' };
export const LOW_BADGE_LABELS = { new: '역대 최저', tie: '역대 최저 동률' };
export const USED_LABEL = '중고·리퍼';
export const UNKNOWN_PRICE_LABEL = '가격 미확인';

const CURRENCY_SYMBOLS = { USD: '$', EUR: '€', GBP: '£', JPY: '¥', CNY: 'CN¥' };

const decimalFormat = new Intl.NumberFormat('ko-KR', { minimumFractionDigits: 2 });

function formatForeignPrice({ currency, amount }) {
  const symbol = CURRENCY_SYMBOLS[currency] ?? `${currency} `;
  return symbol + (Number.isInteger(amount) ? formatNumber(amount) : decimalFormat.format(amount));
}

/** Returns "27,900원", "무료" or "$3.49", or null when the deal states no single price. */
export function formatDealPrice({ price, foreignPrice }) {
  if (price === 0) return '무료';
  if (price != null) return formatWon(price);
  return foreignPrice ? formatForeignPrice(foreignPrice) : null;
}

/** Returns null when shipping is unknown, which must never read as free. */
export function formatShipping({ shippingFee, shippingNote }) {
  if (shippingFee > 0) return `배송비 ${formatWon(shippingFee)}`;
  return shippingNote ?? (shippingFee === 0 ? '무료배송' : null);
}
