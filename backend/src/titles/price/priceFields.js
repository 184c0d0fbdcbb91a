import { formatWon } from '@salgak/common/money';

function formatRoundedWon(value) {
  return value >= 10_000 && value % 1000 === 0 ? `${value / 10_000}만원` : formatWon(value);
}

/** Says what is known about a price that is not one exact amount, or returns null. */
function describePrice({ form, value, currency }) {
  if (form === 'varied' || form === 'several') return '가격 다양';
  if (form === 'exact' || !value) return null;
  if (currency !== 'KRW') return '가격 다양';
  if (form === 'from') return `${formatWon(value)}부터`;
  return form === 'band' ? `${formatRoundedWon(value)}대` : `체감가 ${formatRoundedWon(value)}`;
}

/** Converts a resolved price and its condition, either of which may be null, to a deal's fields. */
export function buildPriceFields(resolvedPrice, condition) {
  const { form, value = null, currency } = resolvedPrice ?? {};
  const isExact = form === 'exact' && value !== null;
  return {
    price: isExact && currency === 'KRW' ? value : null,
    foreignPrice: isExact && currency !== 'KRW' ? { currency, amount: value } : null,
    priceCondition: condition?.type ?? null,
    priceNote: describePrice({ form, value, currency }) ?? condition?.note ?? null,
  };
}
