const MIN_GAP_PERCENT = 3;

/**
 * Compares `price` with the median price point. `gapPercent` is 0 when the gap is too small to
 * mention. Where most points are deals the median is no everyday price, and `label` says so.
 */
export function compareWithUsualPrice({ points, series }, price) {
  const usualPrice = series.getMedianPrice();
  const percent = Math.round((Math.abs(price - usualPrice) * 100) / usualPrice);
  const isMostlyDeals = points.filter(({ deal }) => deal).length * 2 > points.length;
  return {
    usualPrice,
    gapPercent: percent < MIN_GAP_PERCENT ? 0 : percent,
    label: isMostlyDeals ? '평소 핫딜가' : '평소 가격',
  };
}
