import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  buildDailyOffer,
  buildDeal,
  buildDealPricing,
  buildOffer,
  buildTestPricing,
} from '../../test/pricing.js';
import { assessDeal, assessProduct } from './verdict.js';
import { buildVerdictLine } from './verdictLine.js';

const usualOffer = buildDailyOffer([65_000, 50_000, 65_000, 65_000, 65_000]);

function buildLine(fields, { deals, offers = [usualOffer] } = {}) {
  const { pricing, listing } = buildDealPricing(fields, { deals, offers });
  return buildVerdictLine(pricing, assessDeal(pricing, listing));
}

describe('buildVerdictLine', () => {
  it('calls a tie a tie', () => {
    assert.equal(buildLine({ price: 50_000 }), '이전 최저가 50,000원과 같아요');
  });

  it('gives the percentage over the low', () => {
    assert.equal(buildLine({ price: 65_000 }), '최저가 50,000원보다 30% 비싸요');
  });

  it('says when a price far over the low is still better than usual', () => {
    assert.equal(
      buildLine({ price: 60_000 }),
      '최저가 50,000원보다 20% 비싸요. 평소 가격보다는 8% 싸요',
    );
  });

  it('does not call the first of equal prices the cheapest', () => {
    const deals = ['옥션', '쿠팡', 'SSG', '11번가'].map((mallName) =>
      buildDeal({ price: 50_000, mallName }),
    );
    assert.equal(
      buildLine({ price: 50_000, ago: { hours: 1 } }, { deals, offers: [] }),
      '평소 핫딜가 50,000원과 같아요',
    );
  });

  it('does not present a price that never moves as a low', () => {
    const offers = [buildDailyOffer(Array(5).fill(50_000))];
    assert.equal(buildLine({ price: 50_000 }, { offers }), '평소 가격 50,000원과 같아요');
  });

  it("says that the low is the year's when the history is longer", () => {
    const deals = [buildDeal({ price: 40_000, ago: { days: 400 } })];
    assert.equal(
      buildLine({ price: 45_000 }, { deals }),
      '지난 1년 최저가 50,000원보다 5,000원 싸요',
    );
  });

  it('mentions a clearly good reaction', () => {
    assert.equal(
      buildLine({ price: 49_000, upvotes: 31 }),
      '이전 최저가 50,000원보다 1,000원 싸고 반응도 좋아요',
    );
  });

  it('gives a bad reaction as the reason', () => {
    assert.equal(
      buildLine({ price: 49_000, downvotes: 9 }),
      '이전 최저가 50,000원보다 1,000원 싸지만 반응이 좋지 않아요',
    );
  });

  it('names a condition', () => {
    assert.equal(
      buildLine({ price: 45_000, priceCondition: 'card' }),
      '카드 할인가로는 최저가 50,000원보다 5,000원 싸요',
    );
  });

  it('mentions a card price that was under the low', () => {
    const deals = [buildDeal({ price: 42_000, priceCondition: 'card', ago: { days: 9 } })];
    assert.equal(
      buildLine({ price: 49_000 }, { deals }),
      '이전 최저가 50,000원보다 1,000원 싸요. 카드 할인가는 42,000원도 있었어요',
    );
  });

  it('mentions shipping that the low did not have', () => {
    assert.equal(
      buildLine({ price: 49_000, shippingFee: 3000 }),
      '이전 최저가 50,000원보다 1,000원 싸지만 배송비 3,000원이 붙어요',
    );
  });

  it('says when the shipping of the low reverses the comparison', () => {
    const offers = [
      buildOffer([9, 8, 7, 6].map((days) => ({ price: 3890, shippingFee: 3900, ago: { days } }))),
    ];
    assert.equal(
      buildLine({ price: 7360 }, { offers }),
      '최저가 3,890원보다 89% 비싸지만 배송비까지 치면 430원 싸요',
    );
  });

  it('names a cheaper seller', () => {
    const deals = [buildDeal({ price: 52_000, mallName: '쿠팡' })];
    assert.equal(
      buildLine({ price: 55_000 }, { deals }),
      '최저가 50,000원보다 10% 비싸요. 쿠팡에서 3,000원 더 싸요',
    );
  });

  it('claims no saving at a seller whose shipping is unknown', () => {
    const deals = [buildDeal({ price: 52_000, mallName: '쿠팡', shippingFee: null })];
    assert.equal(
      buildLine({ price: 55_000 }, { deals }),
      '최저가 50,000원보다 10% 비싸요. 쿠팡에 52,000원짜리도 있어요',
    );
  });

  it('does not name a seller that costs more with shipping', () => {
    const deals = [buildDeal({ price: 53_000, mallName: '쿠팡', shippingFee: 3000 })];
    assert.equal(buildLine({ price: 55_000 }, { deals }), '최저가 50,000원보다 10% 비싸요');
  });

  it('dates the price of an old post', () => {
    assert.equal(
      buildLine({ price: 45_000, ago: { days: 12 } }),
      '가격 기록 6개 중 가장 싸요. 12일 전 가격이에요',
    );
  });

  it("names the mall and price of a product's verdict", () => {
    const pricing = buildTestPricing({ offers: [usualOffer] });
    assert.equal(
      buildVerdictLine(pricing, assessProduct(pricing)),
      '11번가 65,000원은 최저가 50,000원보다 30% 비싸요',
    );
  });

  it('never exceeds 60 characters', () => {
    const dealArbitrary = fc.record({
      price: fc.integer({ min: 50_000_000, max: 120_000_000 }),
      mallName: fc.string({ minLength: 1, maxLength: 70, size: 'max' }),
      shippingFee: fc.constantFrom(null, 0, 150_000),
      priceCondition: fc.constantFrom(null, 'card', 'membership'),
      upvotes: fc.nat(30),
      downvotes: fc.nat(30),
      ago: fc.record({ days: fc.constantFrom(0, 3, 400) }),
    });
    const offers = [buildDailyOffer(Array(5).fill(99_999_999))];
    const isShortEnough = (fields, other) =>
      buildLine(fields, { offers, deals: [buildDeal(other)] }).length <= 60;
    fc.assert(fc.property(dealArbitrary, dealArbitrary, isShortEnough), {
      seed: 60,
      numRuns: 1000,
    });
  });
});
