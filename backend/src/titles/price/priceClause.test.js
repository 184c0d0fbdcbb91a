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
    ['keeps a truncated number that is complete', '양말 (18,360...', 18_360],
    ['joins a price that has a space after its comma', '양말 (25, 900원/무료)', 25_900],
    ['skips a face value directly before the price', '햇살게임 1만원 9,100원', 9100],
    ['skips a remark in brackets', '즉석밥 36개 25,900원 (1개 719원)', 25_900],
    ['skips a conversion to dollars', '외장하드 129,000원($89)', 129_000],
    ['skips a conversion to won', '외장하드 $89 (약 12만원)', null],
    ['skips the usual price', '양말 9,000원 (평소 12,000원)', 9000],
    ['skips a regional surcharge', '감귤 5kg (19,900원/무료, 제주 3,000원)', 19_900],
    ['skips a fee after a plus sign', '양말 9,900원 + 배송 3,000원', 9900],
    ['skips a purchase limit', '지역 상품권 10% (1인 100만원 한도)', null],
    ['skips a discount that another adds to', '햇살치킨 6천원+추가 할인', null],
    ['skips the first of several discounts', '햇살피자 8천원, 햇살치킨 7천원 할인', null],
    ['takes a large fee on a costly item as the fee', '원목 식탁 (605,000/55,000)', 605_000],
    ['takes a small second amount as the fee', '우표첩 (25,390원/2990원)', 25_390],
    ['parses plain digits after a pack count', '탄산수 20개 8000', 8000],
    ['parses plain digits that end like a price', '무선 컨트롤러 69750', 69_750],
    ['parses whole thousands at the end', '린넨 셔츠 29,000', 29_000],
    ['does not take a trailing model number as a price', '조립 컴퓨터 인텔 14400', null],
    ['does not take a trailing capacity as a price', '휴대용 손난로 10000', null],
    ['parses 무료 before a deadline as zero', '[스팀] 달빛 정원 무료 1월 12일까지', 0],
    ['parses a full discount as zero', '[스팀] 달빛 정원 100% 할인', 0],
    ['does not parse a shipping field as zero', '[옥션] 니트 (만원/무료)', null],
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
    ['gives no price when editions have their own', '달빛 정원 (59,800원/82,800원)', '가격 다양'],
    ['gives no price when sizes have their own', '제습기 (22L 33만 / 16L 29만/무료)', '가격 다양'],
    [
      'gives no price when each product has a bracket',
      '로봇청소기(129,000원) 무선청소기(73,000원)',
      '가격 다양',
    ],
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
