import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildDailyOffer,
  buildDeal,
  buildDealPricing,
  buildOffer,
  buildTestPricing,
} from '../../test/pricing.js';

const usualOffer = buildDailyOffer([40_000, 90_000, 50_000]);

function getExclusion(price, { deals, offers = [usualOffer] } = {}) {
  return buildDealPricing({ price }, { deals, offers }).listing.exclusion;
}

describe('outliers', () => {
  it('are under 40% of the median', () => {
    assert.equal(getExclusion(20_000), null);
    assert.equal(getExclusion(19_999), 'outlier');
  });

  it('are over 250% of the median', () => {
    assert.equal(getExclusion(125_000), null);
    assert.equal(getExclusion(125_001), 'outlier');
  });

  it('need three earlier points', () => {
    assert.equal(getExclusion(5900, { offers: [buildDailyOffer([59_000, 59_000])] }), null);
    assert.equal(
      getExclusion(5900, { offers: [buildDailyOffer([59_000, 59_000, 59_000])] }),
      'outlier',
    );
  });

  it('stay outliers however long one mall repeats them', () => {
    const offer = buildDailyOffer([59_000, 59_000, 59_000, ...Array(10).fill(5900)]);
    const { offerListings, lowestSeller } = buildTestPricing({ offers: [offer] });
    assert.deepEqual([offerListings[0].exclusion, lowestSeller], ['outlier', undefined]);
  });
});

describe('confirmation of an outlier', () => {
  const getExclusionWithDeal = (fields) =>
    getExclusion(10_000, { deals: [buildDeal({ price: 10_000, sourceId: 2, ...fields })] });

  it('comes from another community', () => {
    assert.equal(getExclusionWithDeal({ sourceId: 2 }), null);
    assert.equal(getExclusionWithDeal({ sourceId: 1 }), 'outlier');
  });

  it("comes from the mall's own page", () => {
    const mallPage = buildOffer([{ price: 10_000 }], { mallName: 'G마켓' });
    assert.equal(getExclusion(10_000, { offers: [usualOffer, mallPage] }), null);
  });

  it('needs a price within 10%', () => {
    assert.equal(getExclusionWithDeal({ price: 11_000 }), null);
    assert.equal(getExclusionWithDeal({ price: 11_001 }), 'outlier');
  });

  it('needs a second source within seven days', () => {
    const offers = [buildDailyOffer(Array(12).fill(50_000))];
    const getExclusionAfter = (ago) =>
      getExclusion(10_000, { offers, deals: [buildDeal({ price: 10_000, sourceId: 2, ago })] });
    assert.equal(getExclusionAfter({ days: 7 }), null);
    assert.equal(getExclusionAfter({ days: 7, minutes: 1 }), 'outlier');
  });

  it('does not come from a deleted post', () => {
    assert.equal(getExclusionWithDeal({ status: 'deleted' }), 'outlier');
  });

  it('holds while the mall keeps the confirmed price', () => {
    const { lowestSeller } = buildTestPricing({
      offers: [buildDailyOffer([...Array(60).fill(50_000), ...Array(20).fill(10_000)])],
      deals: [buildDeal({ price: 10_000, ago: { days: 20 } })],
    });
    assert.equal(lowestSeller.price, 10_000);
  });
});
