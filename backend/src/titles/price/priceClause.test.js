import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseTitle } from '../parseTitle.js';

function parsePrice(title, board = 'ppomppu') {
  return parseTitle({ board, title }).price;
}

describe('the price in a title', () => {
  for (const [behavior, title, expected] of [
    ['T1: parses a dot as a thousands separator', '키보드 (19.900원/무료)', 19_900],
    ['T1: parses a price without 원', '키보드 (109,000/무료)', 109_000],
    ['T1: parses Korean numerals', '키보드 (12만 9천원/무배)', 129_000],
    ['T1: takes the amount before the slash', '키보드 (12,900/3,000원)', 12_900],
    ['T2: parses a price attached to a card', '키보드 현대카드52,300', 52_300],
    ['T3: skips a unit price', '탄산수 40병 개당 300원 (12,000원/무료)', 12_000],
    ['T3: skips a coupon amount', '5,000원 쿠폰 적용 키보드 (39,000원/무료)', 39_000],
    ['parses bare digits before shipping', '냉감 패드 18700 무배', 18_700],
    ['parses a price in square brackets', '[스팀] 달빛 정원[5,480]', 5480],
    ['parses a price in an unclosed bracket', '양말 5켤레 (7,900원 / 무배', 7900],
    ['parses a price that precedes the name', '(5,900원 + 무료배송) 양말', 5900],
    ['skips a face value', '편의점 상품권 5만원 46,000원', 46_000],
    ['skips a former price', '양말 30,000원 -> 15,000원', 15_000],
    ['skips a shipping fee', '양말 9,900원 배송비 3,000원', 9900],
    ['skips a free shipping threshold', '양말 9,900원 (3만 무배)', 9900],
    ['skips a net price', '노트북 체감가 89만 (990,000원/무료)', 990_000],
    ['prefers the price for anyone to a later card price', '양말 9,900원 (카드 9,400원)', 9900],
    ['prefers the first price in a bracket', '양말 (9,900원/카드 9,400원/무배)', 9900],
    ['keeps a price that a deadline follows', '버거 세트 5,900원 ~6/30', 5900],
    ['keeps a whole price in a truncated title', '양말 (9,900원/무료배...', 9900],
    ['does not complete a truncated number', '노트북 (1,290...', null],
    ['does not complete truncated Korean numerals', '노트북 (12만...', null],
    ['does not guess at a misplaced comma', '양말 (1,2900/무료)', null],
    ['does not take a model number as a price', 'RTX 5070 무료배송', null],
    ['does not take a round number in a name as a price', 'Galaxy War 40,000 Remastered', null],
    ['parses 무료 before the slash as zero', '달빛 정원 (무료/무료)', 0],
    ['parses a lone 무료 at a game store as zero', '[에픽게임즈] 달빛 정원 (무료)', 0],
    ['does not parse a lone 무료 at a marketplace as zero', '[11번가] 니트 (무료)', null],
    ['does not parse free shipping as zero', '니트 배송비 무료', null],
  ]) {
    it(behavior, () => {
      assert.equal(parsePrice(title), expected);
    });
  }

  for (const [behavior, title, priceNote] of [
    ['T2: gives no price when it varies', '양말 (가격다양/무료)', '가격 다양'],
    ['gives no price for a lower bound', '냉감 패드 (37,320원~/무료)', '37,320원부터'],
    ['gives no price for a range', '양말 (10,000~15,000원/무료)', '10,000원부터'],
    ['gives no price for the top of a range', '양말 1~2만원', '가격 다양'],
    ['gives no price for a band', '운동화 3만원대', '3만원대'],
    ['gives no price when only the net price is stated', '노트북 체감가 89만', '체감가 89만원'],
    ['gives no price when products have their own', '버거 3900원, 콜라 1500원', '가격 다양'],
  ]) {
    it(behavior, () => {
      const deal = parseTitle({ title });

      assert.deepEqual([deal.price, deal.priceNote], [null, priceNote]);
    });
  }

  it('T2: shows a dollar price in dollars, with no won price', () => {
    const { price, foreignPrice } = parseTitle({ title: '충전 케이블 $3.49' });

    assert.deepEqual([price, foreignPrice], [null, { currency: 'USD', amount: 3.49 }]);
  });

  it('parses a bare decimal on 어미새 in units of 10,000 won', () => {
    assert.equal(parsePrice('메신저백 2.9', 'eomisae'), 29_000);
  });

  it('ignores a bare decimal on other boards', () => {
    assert.equal(parsePrice('메신저백 2.9', 'clien'), null);
  });

  it('ignores a version number on 어미새', () => {
    assert.equal(parsePrice('이어폰 블루투스 5.3', 'eomisae'), null);
  });
});
