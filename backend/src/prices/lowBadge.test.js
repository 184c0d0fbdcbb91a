import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildDeal, buildDealPricing, buildOffer } from '../../test/pricing.js';
import { getLowBadge } from './lowBadge.js';

/** The first check is the low of 50,000; the others are at `usualPrice`. */
function buildHistoryOffer({
  daysAgo = [20, 15, 10, 8, 6],
  usualPrice = 55_000,
  shippingFee,
} = {}) {
  return buildOffer(
    daysAgo.map((days, index) => ({
      ago: { days },
      price: index === 0 ? 50_000 : usualPrice,
      shippingFee,
    })),
  );
}

function getBadge(fields, { deals, offers = [buildHistoryOffer()] } = {}) {
  const { pricing, listing } = buildDealPricing(fields, { deals, offers });
  return getLowBadge(pricing.history, listing.sample);
}

const getBadgeAfter = (history, fields) =>
  getBadge(fields, { offers: [buildHistoryOffer(history)] });

describe('getLowBadge', () => {
  it('is new under the earlier low, a tie at it, and absent over it', () => {
    assert.equal(getBadge({ price: 49_999 }), 'new');
    assert.equal(getBadge({ price: 50_000 }), 'tie');
    assert.equal(getBadge({ price: 50_001 }), null);
  });

  it('needs five earlier points', () => {
    assert.equal(getBadgeAfter({ daysAgo: [20, 15, 10, 8, 6] }, { price: 45_000 }), 'new');
    assert.equal(getBadgeAfter({ daysAgo: [20, 15, 10, 6] }, { price: 45_000 }), null);
  });

  it('needs earlier points that span 14 days', () => {
    assert.equal(getBadgeAfter({ daysAgo: [15, 4, 3, 2, 1] }, { price: 45_000 }), 'new');
    assert.equal(getBadgeAfter({ daysAgo: [14, 4, 3, 2, 1] }, { price: 45_000 }), null);
  });

  it('needs a price under the median', () => {
    assert.equal(getBadgeAfter({ usualPrice: 50_001 }, { price: 50_000 }), 'tie');
    assert.equal(getBadgeAfter({ usualPrice: 50_000 }, { price: 50_000 }), null);
  });

  it("is absent when shipping makes the total higher than the earlier low's", () => {
    assert.equal(getBadge({ price: 47_000, shippingFee: 3000 }), 'new');
    assert.equal(getBadge({ price: 47_001, shippingFee: 3000 }), null);
  });

  it('applies the shipping that only a cross-post states', () => {
    const fields = { price: 49_000, crossPostGroupId: 'group' };
    const deals = [buildDeal({ ...fields, sourceId: 2, shippingFee: 3000 })];
    assert.equal(getBadge({ ...fields, shippingFee: null }), 'new');
    assert.equal(getBadge({ ...fields, shippingFee: null }, { deals }), null);
  });

  it('allows for the shipping of the earlier low', () => {
    assert.equal(getBadgeAfter({ shippingFee: 3000 }, { price: 49_000, shippingFee: 3000 }), 'new');
  });

  it('is absent from a card price', () => {
    assert.equal(getBadge({ price: 45_000, priceCondition: 'card' }), null);
  });

  it('does not call a cross-post from before midnight a tie', () => {
    const fields = { price: 45_000, crossPostGroupId: 'group' };
    const deals = [buildDeal({ ...fields, sourceId: 2, ago: { hours: 13 } })];
    assert.equal(getBadge(fields, { deals }), 'new');
  });

  it('does not tie with its own cross-post that names no mall', () => {
    const deals = [buildDeal({ price: 45_000, sourceId: 2, mallName: null, ago: { hours: 1 } })];
    assert.equal(getBadge({ price: 45_000 }, { deals }), 'new');
  });

  it("does not call the same morning's check of the same mall a tie", () => {
    const mallPage = buildOffer([{ price: 45_000, ago: { hours: 6 } }], { mallName: 'G마켓' });
    assert.equal(getBadge({ price: 45_000 }, { offers: [buildHistoryOffer(), mallPage] }), 'new');
  });

  it('is withdrawn once a later price is lower', () => {
    const deals = [buildDeal({ price: 44_000 })];
    assert.equal(getBadge({ price: 45_000, ago: { hours: 2 } }, { deals }), null);
  });
});
