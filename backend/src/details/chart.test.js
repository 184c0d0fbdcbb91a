import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildDailyOffer, buildDeal, buildTestPricing } from '../../test/pricing.js';
import { buildChart } from './chart.js';

const buildDailyChart = (prices, range) =>
  buildChart(buildTestPricing({ offers: [buildDailyOffer(prices)] }), range);

describe('buildChart', () => {
  for (const [range, dayCount] of Object.entries({ '1m': 30, '3m': 90, '1y': 365, all: 400 })) {
    it(`goes back ${dayCount} of 400 days for the range "${range}"`, () => {
      assert.equal(buildDailyChart(Array(400).fill(50_000), range).points.length, dayCount);
    });
  }

  it('keeps one-day lows when it thins a long series', () => {
    const prices = Array(2000).fill(50_000).with(333, 41_000).with(1501, 43_000);
    const { points } = buildDailyChart(prices, 'all');
    assert.ok(points.length <= 400);
    assert.deepEqual(
      points.map(({ price }) => price).filter((price) => price < 50_000),
      [41_000, 43_000],
    );
  });

  it('marks a deal that equals the price at a mall', () => {
    const deal = buildDeal({ price: 50_000, ago: { hours: 20 } });
    const pricing = buildTestPricing({ deals: [deal], offers: [buildDailyOffer([50_000])] });
    assert.equal(buildChart(pricing, '1m').points[0].deal, deal);
  });
});
