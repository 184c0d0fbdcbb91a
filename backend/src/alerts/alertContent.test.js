import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { describeDeal } from './alertContent.js';

describe('describeDeal', () => {
  const cases = [
    [
      'price, shipping, mall, verdict and low',
      { price: 259000, shippingFee: 0, mallName: '11번가', verdictLevel: 'good', lowBadge: 'new' },
      '259,000원 · 무료배송 · 11번가 · 살 각 · 역대 최저',
    ],
    ['a shipping fee', { price: 12900, shippingFee: 3000 }, '12,900원 · 배송비 3,000원'],
    ['unknown shipping without calling it free', { price: 12900, shippingFee: null }, '12,900원'],
    ['a price condition', { price: 52300, priceNote: '카드 할인가' }, '52,300원 · 카드 할인가'],
    ['used goods', { price: 210000, isUsed: true }, '210,000원 · 중고·리퍼'],
    ['a missing price', { price: null, mallName: '쿠팡' }, '가격 미확인 · 쿠팡'],
    ['a foreign price', { price: null, foreignPrice: { currency: 'USD', amount: 3.49 } }, '$3.49'],
    ['an outlier', { price: 5900, priceExclusion: 'outlier' }, '가격 확인 필요 · 5,900원'],
  ];
  for (const [description, deal, expectedSummary] of cases) {
    it(`summarizes ${description}`, () => {
      assert.equal(describeDeal(deal).summary, expectedSummary);
    });
  }
});
