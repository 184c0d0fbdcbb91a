import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildDailyOffer, buildDeal, buildDealPricing } from '../../test/pricing.js';

const EXCLUDED_DEALS = {
  card: { price: 45_000, priceCondition: 'card' },
  membership: { price: 45_000, priceCondition: 'membership' },
  no_price: { price: null },
  foreign_currency: { price: null, foreignPrice: { currency: 'USD', amount: 30 } },
  zero: { price: 0 },
  used: { price: 45_000, isUsed: true },
  voided: { price: 45_000, isPriceVoided: true },
};

describe('price exclusions', () => {
  for (const [exclusion, fields] of Object.entries(EXCLUDED_DEALS)) {
    it(`keeps a deal with the exclusion "${exclusion}" out of the lows`, () => {
      const { pricing, listing } = buildDealPricing(fields, {
        offers: [buildDailyOffer([50_000])],
      });
      assert.equal(listing.exclusion, exclusion);
      assert.equal(pricing.history.allTimeLow.price, 50_000);
      assert.equal(pricing.lowestSeller.price, 50_000);
    });
  }

  it('applies a condition that only a cross-post states', () => {
    const fields = { price: 45_000, crossPostGroupId: 'group' };
    const deals = [buildDeal({ ...fields, sourceId: 2, priceCondition: 'membership' })];
    assert.equal(buildDealPricing(fields, { deals }).listing.exclusion, 'membership');
  });

  it('applies it also to a cross-post that names no mall', () => {
    const deals = [buildDeal({ price: 45_000, sourceId: 2, priceCondition: 'card' })];
    const { listing } = buildDealPricing({ price: 45_000, mallName: null }, { deals });
    assert.equal(listing.exclusion, 'card');
  });

  it('does not apply the condition of an unrelated deal', () => {
    const deals = [buildDeal({ price: 45_000, priceCondition: 'membership' })];
    assert.equal(buildDealPricing({ price: 45_000 }, { deals }).listing.exclusion, null);
  });
});
