import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildDailyOffer, buildDeal, buildDealPricing } from '../../../test/pricing.js';
import { assessDeal } from '../verdict.js';
import { buildAnalysis } from './buildAnalysis.js';

const CANS = { unit: 'ml', unitSize: 355, count: 48 };

function analyzeDeal(fields, { pack = null, otherPacks = [], ...inputs } = {}) {
  const { pricing, listing } = buildDealPricing({ price: 40_000, ...fields }, inputs);
  const { level } = assessDeal(pricing, listing);
  const item = { pack, category: 'food' };
  return buildAnalysis({ pricing, listing, level, posts: [listing.deal], item, otherPacks });
}

describe('buildAnalysis', () => {
  it('says nothing without evidence', () => {
    assert.deepEqual(analyzeDeal({}), {
      suitedFor: null,
      notable: [],
      checkPoints: [],
      reaction: null,
    });
  });
});

describe('suitedFor', () => {
  it('follows the pack size', () => {
    assert.equal(
      analyzeDeal({}, { pack: CANS }).suitedFor,
      '48개 묶음이라 쟁여 두고 드시는 분께 맞아요',
    );
  });

  it('puts a condition first', () => {
    assert.equal(
      analyzeDeal({ priceCondition: 'membership' }, { pack: CANS }).suitedFor,
      '멤버십을 이미 쓰고 있는 분께 맞아요',
    );
  });
});

describe('notable', () => {
  const buildEarlierDeals = (daysAgo) =>
    daysAgo.map((days) => buildDeal({ price: 50_000, ago: { days } }));

  it('gives the gap to the usual price, and the range', () => {
    const offers = [buildDailyOffer([50_000, 52_000, 50_000, 50_000])];
    assert.deepEqual(analyzeDeal({}, { offers }).notable, [
      '평소 가격 50,000원보다 20% 싸요',
      '지난 4일 동안 확인한 가격은 40,000원~52,000원이었어요',
    ]);
  });

  it('does not call the median of deals an everyday price', () => {
    const deals = buildEarlierDeals([40, 30, 20, 10]);
    assert.equal(analyzeDeal({}, { deals }).notable[0], '평소 핫딜가 50,000원보다 20% 싸요');
  });

  it('says how often deals recur', () => {
    const deals = buildEarlierDeals([120, 50]);
    assert.equal(
      analyzeDeal({}, { deals }).notable.at(-1),
      '핫딜은 지금까지 3번, 2개월에 한 번꼴로 올라왔어요',
    );
  });

  it('sees no pattern in the posts of one week', () => {
    assert.doesNotMatch(
      analyzeDeal({}, { deals: buildEarlierDeals([3, 2, 1]) }).notable.join(),
      /한 번꼴/,
    );
  });
});

describe('checkPoints', () => {
  it('adds up the price with shipping', () => {
    assert.deepEqual(analyzeDeal({ shippingFee: 3000 }).checkPoints, [
      '배송비 3,000원을 더하면 43,000원이에요',
    ]);
  });

  it('lists the topics of two or more comments, the most mentioned first', () => {
    const commentSummary = { topics: { shippingFee: 2, expiry: 4, defect: 1 } };
    assert.deepEqual(analyzeDeal({ commentSummary }).checkPoints, [
      '댓글 4개가 소비기한을 언급했어요',
      '댓글 2개가 배송비를 언급했어요',
    ]);
  });

  it('points to another pack on sale at a lower unit price', () => {
    const otherPacks = [
      { pack: { ...CANS, count: 24 }, currentLowest: 18_000 },
      { pack: { ...CANS, count: 96 }, currentLowest: null },
    ];
    assert.deepEqual(analyzeDeal({}, { pack: CANS, otherPacks }).checkPoints, [
      '단가가 10% 더 싼 다른 구성이 있어요',
    ]);
  });
});

describe('reaction', () => {
  it('gives the votes and the majority of comments', () => {
    const { reaction } = analyzeDeal({ upvotes: 31, commentSummary: { positive: 8, negative: 1 } });
    assert.equal(reaction, '추천 31 · 비추천 0, 좋다는 댓글이 더 많아요');
  });

  it('does not report zero downvotes for a board that has none', () => {
    assert.equal(
      analyzeDeal({ upvotes: 5, downvotes: null }).reaction,
      '추천 5, 댓글 분위기는 아직 알 수 없어요',
    );
  });

  it('says when comments are divided', () => {
    assert.equal(
      analyzeDeal({ commentSummary: { positive: 3, negative: 4 } }).reaction,
      '댓글 의견이 갈려요',
    );
  });
});
