const MIN_FURTHER_DROP_PERCENT = 1;

/** A watch fires under its baseline, and after that only at 1% or more under its last alert. */
export function shouldFireWatch({ baselinePrice, lastNotifiedPrice }, price) {
  if (price === null || price >= baselinePrice) return false;
  if (lastNotifiedPrice === null) return true;
  return (lastNotifiedPrice - price) * 100 >= lastNotifiedPrice * MIN_FURTHER_DROP_PERCENT;
}
