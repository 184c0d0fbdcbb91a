import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildDailyOffer, buildDeal, buildOffer, NOW } from '../../test/pricing.js';
import { deriveProductState } from './deriveProductState.js';

const deriveState = (inputs) =>
  deriveProductState({ deals: [], offers: [], tracked: true, ...inputs }, NOW);
const deriveOfferState = (ago) => deriveState({ offers: [buildOffer([{ price: 50_000, ago }])] });
const deriveDealLows = (fields) =>
  deriveState({ deals: [buildDeal({ price: 50_000, ...fields })] }).lows;

describe('the current lowest price', () => {
  it('includes a mall offer for 48 hours', () => {
    assert.equal(deriveOfferState({ hours: 47, minutes: 59 }).lows.currentLowest, 50_000);
    assert.equal(deriveOfferState({ hours: 48 }).lows.currentLowest, null);
  });

  it('includes an active deal for 24 hours', () => {
    assert.equal(deriveDealLows({ ago: { hours: 23, minutes: 59 } }).currentLowest, 50_000);
    assert.equal(deriveDealLows({ ago: { hours: 24 } }).currentLowest, null);
  });

  it('leaves shipping apart', () => {
    const deals = [buildDeal({ price: 49_000, shippingFee: 3000 }), buildDeal({ price: 50_000 })];
    assert.equal(deriveState({ deals }).lows.currentLowest, 49_000);
  });
});

describe('the all-time low', () => {
  it('keeps the price of an ended deal', () => {
    assert.deepEqual(deriveDealLows({ status: 'ended' }), {
      lowestEver: 50_000,
      lowestEverAt: '2027-01-08',
      currentLowest: null,
    });
  });

  it('omits the price of a deleted deal', () => {
    assert.equal(deriveDealLows({ status: 'deleted' }).lowestEver, null);
  });

  it('includes a price from years ago', () => {
    assert.equal(deriveOfferState({ days: 1000 }).lows.lowestEver, 50_000);
  });

  it('is dated the first day at that price', () => {
    const offers = [buildDailyOffer([52_000, 50_000, 51_000, 50_000])];
    assert.equal(deriveState({ offers }).lows.lowestEverAt, '2027-01-05');
  });
});

describe('the next refresh', () => {
  it('is when a fresh offer goes stale', () => {
    assert.deepEqual(
      deriveOfferState({ hours: 1 }).nextRefreshAt,
      new Date('2027-01-10T11:00+09:00'),
    );
  });

  it("is when the year's low leaves the window, if no seller is fresh", () => {
    assert.deepEqual(
      deriveOfferState({ days: 365 }).nextRefreshAt,
      new Date('2027-01-09T00:00+09:00'),
    );
  });

  it('is not scheduled when time changes nothing', () => {
    assert.equal(deriveOfferState({ days: 366 }).nextRefreshAt, null);
  });
});
