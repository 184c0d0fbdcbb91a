import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseTitle } from '../parseTitle.js';

function parseCondition(post) {
  const { priceCondition, priceNote } = parseTitle(post);
  return [priceCondition, priceNote];
}

describe('the condition of a price', () => {
  it('T2: is the card attached to the price', () => {
    assert.deepEqual(parseCondition({ title: '키보드 현대카드52,300' }), [
      'card',
      '현대카드 할인가',
    ]);
  });

  for (const [title, ...expected] of [
    ['양말 (삼성 9,900원/무료)', 'card', '삼성카드 할인가'],
    ['양말 (특정 결제 수단 적용가 9,900원/무료)', 'card', '결제 할인가'],
    ['양말 카카오페이결제 (9,900원)', 'card', '카카오페이 결제가'],
    ['양말 (9,900원/무료) (삼성카드)', 'card', '삼성카드 할인가'],
    ['모니터 (하나/롯데) 199,000원', 'card', '롯데카드 할인가'],
    ['양말 (9,900원/카드/무료)', 'card', '카드 할인가'],
    ['회원) 양말 9,900원', 'membership', '멤버십 회원가'],
    ['(타겟?) 햇살커피 라떼 1100원', 'membership', '일부 계정 한정가'],
    ['티멤) 양말 9,900원', 'membership', 'T멤버십가'],
    ['양말 (네멤 9,900원/무료)', 'membership', '네이버 멤버십가'],
    ['양말 (첫구매가 9,900원/무료)', 'membership', '첫 구매 혜택가'],
    ['양말 (쿠폰가 9,900원/무료)', null, '쿠폰 적용가'],
  ]) {
    it(`is found in "${title}"`, () => {
      assert.deepEqual(parseCondition({ title }), expected);
    });
  }

  for (const [behavior, title] of [
    ['a card that has a price of its own', '양말 (9,900원/무료) 삼카 9,400원'],
    ['a membership that only makes shipping free', '양말 (9,900원/네이버멤버십 무료)'],
    ['a payment method that only earns points', '양말 네페 15% 적립 (9,900원/무료)'],
    ['points that come as a gift', '요금제 + 네이버페이 2만 (9,900원/무료)'],
    ['points without a unit', '화장지 30롤 + 네페1000 증정 (9,900원/무료)'],
    ['a card that the price does not need', '양말 (카드할인 없이 9,900원/무료)'],
    ['a card discount that comes on top', '양말 (9,900원/무료) 카드할인 별도'],
    ['a price for non-members', '양말 (비회원 9,900원/무료)'],
    ['a brand that shares its name with a card', '삼성 카드리더기 (9,900원/무료)'],
    ['a product whose name ends in 카드', '마이크로 SD 카드 9,900원'],
    ['a membership that is the product', '오디오북 멤버십 6개월권 59,400원'],
  ]) {
    it(`is not ${behavior}`, () => {
      assert.deepEqual(parseCondition({ title }), [null, null]);
    });
  }

  it('is implied by a mall column that names a membership', () => {
    const post = { title: '양말', boardMall: '쿠팡와우', boardPrice: '9,900원' };

    assert.deepEqual(parseCondition(post), ['membership', '와우 회원가']);
  });

  it('is found in the price column', () => {
    const post = { title: '양말', boardPrice: '토스9,900' };

    assert.deepEqual(parseCondition(post), ['card', '토스페이 결제가']);
  });

  it("is not taken from a title's card price that differs from the column", () => {
    const post = { title: '그래픽카드 (삼카 164만)', boardPrice: '1,966,000원' };

    assert.deepEqual(parseCondition(post), [null, null]);
  });
});
