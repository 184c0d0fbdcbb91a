export const CONDITION_LABELS = { card: '카드 할인가', membership: '멤버십가' };

export const PRICE_WARNINGS = { outlier: '가격 확인 필요', voided: '잘못된 가격' };

/**
 * Returns the text to show beside a price, or null. A title's own note ("삼성카드 할인가") says more
 * than the label of a condition, which may come from a cross-post.
 */
export function getPriceNote(exclusion, titleNote) {
  return PRICE_WARNINGS[exclusion] ?? titleNote ?? CONDITION_LABELS[exclusion] ?? null;
}
