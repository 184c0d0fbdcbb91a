import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseTitle } from './parseTitle.js';

function parseShippingFields(post) {
  const { shippingFee, shippingNote } = parseTitle(post);
  return [shippingFee, shippingNote];
}

describe('shipping in a title', () => {
  it('T1: parses the amount after the slash as the fee', () => {
    assert.deepEqual(parseShippingFields({ title: '키보드 (12,900/3,000원)' }), [3000, null]);
  });

  for (const [title, ...expected] of [
    ['양말 (9,900원/무료)', 0, null],
    ['양말 (9,900원/무베)', 0, null],
    ['양말 (9,900원/0)', 0, null],
    ['양말 10개 무배 (9,900원)', 0, null],
    ['양말 3.3만원 무배', 0, null],
    ['양말 (네멤 9,900원/무료)', 0, null],
    ['양말 9,900원 배송비 2,500원', 2500, null],
    ['양말 9,900원 배송비 3천원', 3000, null],
    ['양말 (9,900원/3,000원) 2장 이상 무료', 3000, '2장 이상 무료배송'],
    ['양말 (9,900원/네멤무배)', null, '멤버십 무료배송'],
    ['양말 (9,900원)(와우무료)', null, '멤버십 무료배송'],
    ['양말 (9,900원/3만무배)', null, '3만원 이상 무료배송'],
    ['양말 (9,900원/19800원 이상 무료)', null, '19,800원 이상 무료배송'],
    ['양말 (9,900원/2개무배)', null, '2개 이상 무료배송'],
    ['양말 (9,900원/조건부무료)', null, '조건부 무료배송'],
    ['양말 (9,900원/30,000원↑무료)', null, '30,000원 이상 무료배송'],
    ['양말 (9,900원/무료(3만원 이상))', null, '조건부 무료배송'],
    ['양말 9,900원 (2개 사면 무료배송)', null, '조건부 무료배송'],
    ['헤드폰 ($248/미국내 무료)', null, '조건부 무료배송'],
    ['헤드폰 ($248/직배 $8.5)', null, '배송비 별도'],
    ['양말 (9,900원/무배아님)', null, '배송비 별도'],
    ['달빛 정원 번들 9,450원, 9,090원', null, null],
    ['양말 (9,900원/픽업)', null, '매장 픽업'],
    ['양말 (9,900원/유배)', null, '배송비 별도'],
    ['양말 9,900원 (무료반품)', null, null],
    ['양말 9,900원, 모자 15,900원', null, null],
    ['양말 (9,900원/300...', null, null],
    ['요금제 (9,900원/12개월간)', null, null],
  ]) {
    it(`parses "${title}"`, () => {
      assert.deepEqual(parseShippingFields({ title }), expected);
    });
  }
});

describe("a board's shipping column", () => {
  for (const [boardShipping, ...expected] of [
    ['무료', 0, null],
    ['배송비 무', 0, null],
    ['배송비 0', 0, null],
    ['배송비 2,500', 2500, null],
    ['네맴무배', null, '멤버십 무료배송'],
    ['배송비 별도', null, '배송비 별도'],
    ['-', null, null],
  ]) {
    it(`parses "${boardShipping}"`, () => {
      assert.deepEqual(parseShippingFields({ title: '양말', boardShipping }), expected);
    });
  }

  it('wins over the title', () => {
    const post = { title: '양말 (9,900원/무료)', boardShipping: '3,000원' };

    assert.deepEqual(parseShippingFields(post), [3000, null]);
  });

  it('loses to a title that states the condition of free shipping', () => {
    const post = { title: '양말 네멤무배', boardShipping: '무료' };

    assert.deepEqual(parseShippingFields(post), [null, '멤버십 무료배송']);
  });
});
