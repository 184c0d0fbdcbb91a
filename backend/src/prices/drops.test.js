import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildDeal, buildOffer, buildTestPricing } from '../../test/pricing.js';
import { findDrop } from './drops.js';

function findDropPrices(inputs) {
  const drop = findDrop(buildTestPricing(inputs));
  return drop && [drop.oldPrice, drop.newPrice];
}

/** The last of `prices` is today's. A null is a missed check. */
function buildOfferUntilToday(prices, fields) {
  const checks = prices.map((price, index) => ({
    price,
    ago: { days: prices.length - 1 - index },
  }));
  return buildOffer(
    checks.filter(({ price }) => price !== null),
    fields,
  );
}

const findDailyDrop = (prices) => findDropPrices({ offers: [buildOfferUntilToday(prices)] });

describe('findDrop', () => {
  it('needs 5%', () => {
    assert.deepEqual(findDailyDrop([100_000, 95_000]), [100_000, 95_000]);
    assert.equal(findDailyDrop([100_000, 95_001]), null);
  });

  it('accepts 10,000 won in place of 5%', () => {
    assert.deepEqual(findDailyDrop([1_000_000, 990_000]), [1_000_000, 990_000]);
    assert.equal(findDailyDrop([1_000_000, 990_001]), null);
  });

  it("compares with yesterday's lowest price across malls", () => {
    const offers = [
      buildOfferUntilToday([120_000, 99_000]),
      buildOfferUntilToday([100_000, 100_000], { mallName: '옥션' }),
    ];
    assert.equal(findDropPrices({ offers }), null);
  });

  it('lasts for 24 hours, across midnight', () => {
    const findDropAfter = (ago) =>
      findDropPrices({
        offers: [
          buildOffer([
            { price: 100_000, ago: { days: 2 } },
            { price: 90_000, ago },
            { price: 90_000 },
          ]),
        ],
      });
    assert.deepEqual(findDropAfter({ hours: 23, minutes: 59 }), [100_000, 90_000]);
    assert.equal(findDropAfter({ hours: 24 }), null);
  });

  it('ends when the price goes back', () => {
    const offer = buildOffer([
      { price: 100_000, ago: { days: 1 } },
      { price: 90_000, ago: { hours: 3 } },
      { price: 100_000 },
    ]);
    assert.equal(findDropPrices({ offers: [offer] }), null);
  });

  it('follows a deal until it ends', () => {
    const findDealDrop = (status) =>
      findDropPrices({
        offers: [buildOfferUntilToday([100_000, 100_000])],
        deals: [buildDeal({ price: 80_000, status })],
      });
    assert.deepEqual(findDealDrop('active'), [100_000, 80_000]);
    assert.equal(findDealDrop('ended'), null);
  });

  it('needs a price from yesterday', () => {
    assert.equal(findDailyDrop([100_000, null, 90_000]), null);
  });

  it('A1: finds no drop when the cheapest mall returns after a missed check', () => {
    const offers = [
      buildOfferUntilToday([95_000, null, 95_000]),
      buildOfferUntilToday([110_000, 110_000, 110_000], { mallName: '옥션' }),
    ];
    assert.equal(findDropPrices({ offers }), null);
  });
});
