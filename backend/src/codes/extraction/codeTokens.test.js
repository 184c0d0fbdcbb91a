import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { containsCode, findStatedCodes } from './codeTokens.js';

describe('findStatedCodes', () => {
  const statements = [
    ['일본 호텔 8% 할인코드 JAPAN8', ['JAPAN8']],
    ['전제품 20% (코드: WINTER)', ['WINTER']],
    ['프로모션 코드 [KR-SALE-04]', ['KR-SALE-04']],
    ['쿠폰코드는 2027HOTEL입니다', ['2027HOTEL']],
    ['코드는 META20 입니다', ['META20']],
    ['결제할 때 코드 KRCD03 입력', ['KRCD03']],
    ['할인코드:\nsave10', ['save10']],
    ['Use code "GOLD60" at checkout', ['GOLD60']],
    ['판매자 코드 STORE5 + 할인코드 KR08', ['STORE5', 'KR08']],
    ['할인코드 KRWS04, KRWS09,KRWS15 입력', ['KRWS04', 'KRWS09', 'KRWS15']],
    ['할인코드 KRWS04, B850M 메인보드도 됩니다', ['KRWS04']],
  ];
  for (const [text, expected] of statements) {
    it(`finds ${expected} in ${JSON.stringify(text)}`, () => {
      assert.deepEqual(findStatedCodes(text), expected);
    });
  }

  const otherTexts = {
    'a model number before the label': '도킹스테이션 UD410X 할인코드 적용',
    'a model number after a bracketed label': '[알리 할인코드] FAN190 선풍기',
    'a model number that starts a name': '할인코드 B850M 메인보드',
    'a brand on the line after the label': '할인 코드\nASUS 보드도 됩니다',
    'a graphics card': '할인코드 (RTX5070)',
    'a processor': '할인코드 9800X3D 45만',
    'a power cord': '전원 코드 AC220V 3m',
    'a game title': 'CODE VEIN',
    'a gift code': '구글플레이 기프트코드: GP5000',
    'an item number': '상품 코드: AB1234',
    'a referral code': '추천인 코드: ABC1234',
    'a referral code that is called a discount': '추천인 할인코드 ABC1234',
    'a card brand': '할인코드 VISA 카드 전용',
    'an amount': '할인코드 5000원',
    'a link': '할인코드: shop24.example/event',
    'an ordinary word': 'No promo code needed',
  };
  for (const [description, text] of Object.entries(otherTexts)) {
    it(`ignores ${description}`, () => {
      assert.deepEqual(findStatedCodes(text), []);
    });
  }
});

describe('containsCode', () => {
  it('finds a code in a link', () => {
    assert.equal(containsCode('/cart?pcode=SAVE10&lang=ko', 'SAVE10'), true);
  });

  it('does not find a code inside a longer one', () => {
    assert.equal(containsCode('할인코드 SAVE100', 'SAVE10'), false);
  });
});
