/** Returns the median price point. Where most points are deals, that is no everyday price. */
export function getUsualPrice({ points, series }) {
  const isMostlyDeals = points.filter(({ deal }) => deal).length * 2 > points.length;
  return { price: series.getMedianPrice(), label: isMostlyDeals ? '평소 핫딜가' : '평소 가격' };
}
