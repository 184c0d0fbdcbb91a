import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildDailyOffer,
  buildDeal,
  buildDealPricing,
  buildOffer,
  buildTestPricing,
} from '../../test/pricing.js';
import { assessDeal, assessProduct, getVerdictLevel } from './verdict.js';

const usualOffer = buildDailyOffer(Array(5).fill(50_000));

/** Returns the level of a deal's verdict, or the reason why it has none. */
function getOutcome(fields, { deals, offers = [usualOffer] } = {}) {
  const { pricing, listing } = buildDealPricing(fields, { deals, offers });
  const { level, reason } = assessDeal(pricing, listing);
  return level ?? reason;
}

describe('getVerdictLevel', () => {
  const getLevel = (price, reactionScore) =>
    getVerdictLevel({ price, yearLow: 50_000, reactionScore });

  it('is good up to 103% of the low', () => {
    assert.equal(getLevel(51_500, 0), 'good');
    assert.equal(getLevel(51_501, 1), 'fair');
  });

  it('is wait over 115% of the low', () => {
    assert.equal(getLevel(57_500, 0), 'fair');
    assert.equal(getLevel(57_501, 1), 'wait');
  });

  it('is good only with a reaction of 0 or more', () => {
    assert.equal(getLevel(50_000, 0), 'good');
    assert.equal(getLevel(50_000, -0.01), 'fair');
  });

  it('is wait with a reaction under -0.3', () => {
    assert.equal(getLevel(50_000, -0.3), 'fair');
    assert.equal(getLevel(50_000, -0.31), 'wait');
  });
});

describe('assessDeal', () => {
  it('needs five price points, its own included', () => {
    const getOutcomeAfter = (dayCount) =>
      getOutcome({ price: 45_000 }, { offers: [buildDailyOffer(Array(dayCount).fill(50_000))] });
    assert.equal(getOutcomeAfter(4), 'good');
    assert.equal(getOutcomeAfter(3), 'few_points');
  });

  it('takes the low from the last 365 days', () => {
    const getOutcomeWithLow = (days) =>
      getOutcome({ price: 50_000 }, { deals: [buildDeal({ price: 40_000, ago: { days } })] });
    assert.equal(getOutcomeWithLow(365), 'wait');
    assert.equal(getOutcomeWithLow(366), 'good');
  });

  it("uses the deal's own price, not the current lowest", () => {
    assert.equal(getOutcome({ price: 60_000 }), 'wait');
  });

  it('gives a card or membership price a verdict', () => {
    assert.equal(getOutcome({ price: 45_000, priceCondition: 'card' }), 'good');
    assert.equal(getOutcome({ price: 55_000, priceCondition: 'membership' }), 'fair');
  });

  it('gives other excluded prices none', () => {
    assert.equal(getOutcome({ price: 45_000, isUsed: true, priceCondition: 'card' }), 'used');
    assert.equal(getOutcome({ price: 0 }), 'zero');
    assert.equal(getOutcome({ price: null }), 'no_price');
  });

  it('gives an implausible card price none', () => {
    assert.equal(getOutcome({ price: 5000, priceCondition: 'card' }), 'outlier');
  });

  it('gives a card price none when all points are over a year old', () => {
    const offer = buildOffer(
      [404, 403, 402, 401, 400].map((days) => ({ price: 50_000, ago: { days } })),
    );
    assert.equal(
      getOutcome({ price: 45_000, priceCondition: 'card' }, { offers: [offer] }),
      'no_recent_points',
    );
  });

  it('includes the reaction to its cross-posts, and to no other deal', () => {
    const getOutcomeBeside = (crossPostGroupId) =>
      getOutcome(
        { price: 45_000, crossPostGroupId: 'group' },
        { deals: [buildDeal({ price: 45_000, downvotes: 20, crossPostGroupId })] },
      );
    assert.equal(getOutcomeBeside('group'), 'wait');
    assert.equal(getOutcomeBeside(null), 'good');
  });
});

describe('assessProduct', () => {
  const getLevel = (fields) =>
    assessProduct(buildTestPricing({ offers: [usualOffer], deals: [buildDeal(fields)] })).level;

  it('includes the reaction to the deal at the current lowest price', () => {
    assert.equal(getLevel({ price: 45_000, downvotes: 20 }), 'wait');
  });

  it('ignores the reaction to a more expensive deal', () => {
    assert.equal(getLevel({ price: 60_000, downvotes: 20 }), 'good');
  });
});
