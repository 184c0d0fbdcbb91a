import sortedIndex from 'es-toolkit/compat/sortedIndex';

/** Reduces samples, added oldest first, to price points: the lowest per mall and day. */
export class PointSeries {
  /** @type {import('./samples.js').Sample[]} */
  points = [];
  #sortedPrices = [];

  constructor(samples = []) {
    for (const sample of samples) this.addSample(sample);
  }

  addSample(sample) {
    const index = this.#findPointIndex(sample);
    const previous = this.points[index];
    if (previous && previous.price <= sample.price) return;

    const prices = this.#sortedPrices;
    if (previous) prices.splice(sortedIndex(prices, previous.price), 1);
    prices.splice(sortedIndex(prices, sample.price), 0, sample.price);
    this.points[index] = sample;
  }

  getMedianPrice() {
    const prices = this.#sortedPrices;
    const middle = (prices.length - 1) / 2;
    return (prices[Math.floor(middle)] + prices[Math.ceil(middle)]) / 2;
  }

  /** Returns the index of the point for the mall and day, or the next free index. */
  #findPointIndex({ day, mallName }) {
    const { points } = this;
    for (let index = points.length - 1; index >= 0 && points[index].day === day; index -= 1) {
      if (points[index].mallName === mallName) return index;
    }
    return points.length;
  }
}
