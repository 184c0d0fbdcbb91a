const numberFormat = new Intl.NumberFormat('ko-KR');

export function formatNumber(value) {
  return numberFormat.format(value);
}

export function formatWon(amount) {
  return `${formatNumber(amount)}원`;
}
