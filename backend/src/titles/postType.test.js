import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseTitle } from './parseTitle.js';

describe('isSingleProduct', () => {
  for (const [description, title] of [
    ['a points event', '[네이버페이] 일일적립, 클릭 31원'],
    ['a coupon', '배달 5000원 할인 쿠폰'],
    ['a payment discount', '편의점 1만원 이상 결제시 30% 할인'],
    ['a mobile plan', '알뜰폰 100GB 4개월 (월 1,900원)'],
    ['a voucher without a face value', '게임 기프트카드 7% 할인 (93,000원/무료)'],
    ['a voucher with several face values', '문화상품권 5만원/3만원 (46,500원/무료)'],
    ['a voucher with a range of face values', '기프트코드 1~10만원권'],
    ['a sale without a price', '햇살상회 여름 세일'],
    ['a roundup at one price', '여름 반팔티 모음전 (9,900원/무료)'],
    ['a list of products', '샌들/운동화/모자 외 (9,900원/무료)'],
    ['a post whose price varies', '냉동 만두 (다양/무료)'],
    ['a post with a price for each product', '버거 3900원, 콜라 1500원'],
  ]) {
    it(`is false for ${description}`, () => {
      assert.equal(parseTitle({ title }).isSingleProduct, false);
    });
  }

  for (const [description, title] of [
    ['a product without a price', '애플 에어팟 프로 2세대 특가'],
    ['a product on sale', '[스팀] 달빛 정원 90% 세일 2,000원'],
    ['a product with a coupon', '5,000원 쿠폰 적용 키보드 (39,000원/무료)'],
    ['a product that earns points', '커피머신 15% 적립 79,000원'],
    ['a sized product that stands for its variants', '감자칩 110g 6개 외 3종 (9,900원/무료)'],
    ['a box that lists its contents', '아이스크림 30개 (초코/딸기/멜론 등) 14,900원'],
    ['a name with a percentage', '100% 착즙 주스'],
  ]) {
    it(`is true for ${description}`, () => {
      assert.equal(parseTitle({ title }).isSingleProduct, true);
    });
  }
});

describe('the price of a promotion', () => {
  it('is not the reward', () => {
    assert.equal(parseTitle({ title: '[네이버페이] 방송 시청 5원' }).price, null);
  });

  it('is not the spending limit of a carrier billing discount', () => {
    const post = { title: '휴대폰결제 최대 30% 할인', boardPrice: '500,000원' };

    assert.equal(parseTitle(post).price, null);
  });

  it("is not the coupon's amount in the price column", () => {
    assert.equal(parseTitle({ title: '배달 5000원 쿠폰', boardPrice: '5,000원' }).price, null);
  });
});
