import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findDealSite, parsePostOffers } from './parsePostOffers.js';

const buildDeal = (title, fields) => ({ title, postedAt: '2027-01-08T03:00:00Z', ...fields });

describe('parsePostOffers', () => {
  it('takes the code, benefit and expiry from a title', () => {
    assert.deepEqual(parsePostOffers(buildDeal('[아고다] 일본 호텔 8% 할인코드 JAPAN8 (~1/31)')), [
      {
        code: 'JAPAN8',
        benefit: '일본 호텔 8% 할인',
        startsAt: null,
        expiresAt: '2027-01-31',
        isEnded: false,
      },
    ]);
  });

  it("takes a code from the body without quoting the writer's words", () => {
    const bodyText = '제가 써 보니 잘 되네요 코드: META20\n기간은 1월 14일까지래요';
    assert.deepEqual(parsePostOffers(buildDeal('[아이허브] 전제품 20% 할인코드'), { bodyText }), [
      {
        code: 'META20',
        benefit: '전제품 20% 할인',
        startsAt: null,
        expiresAt: '2027-01-14',
        isEnded: false,
      },
    ]);
  });

  it("gives each row of a sale's table its own benefit", () => {
    const bodyText = '$29 이상 구매 시 $4 할인 : KRWS04\n- KRWS09 : $69 이상 $9 할인 (~1/12)';
    assert.deepEqual(parsePostOffers(buildDeal('[알리] 겨울 세일 코드 (1/8~14)'), { bodyText }), [
      {
        code: 'KRWS04',
        benefit: '$29 이상 $4 할인',
        startsAt: null,
        expiresAt: '2027-01-14',
        isEnded: false,
      },
      {
        code: 'KRWS09',
        benefit: '$69 이상 $9 할인',
        startsAt: null,
        expiresAt: '2027-01-12',
        isEnded: false,
      },
    ]);
  });

  it("names the product for a code in the board's code field", () => {
    const deal = buildDeal('[알리] 10인치 태블릿', { isSingleProduct: true, price: 154_000 });
    assert.deepEqual(parsePostOffers(deal, { discountCode: 'ZQTW9ADC + 토스 + 코인할인' }), [
      {
        code: 'ZQTW9ADC',
        benefit: '10인치 태블릿 구매 시 할인',
        startsAt: null,
        expiresAt: null,
        isEnded: false,
      },
    ]);
  });

  it('expands the shorthand of a table row', () => {
    const [offer] = parsePostOffers(buildDeal('[알리] 신년 코드'), { bodyText: '$29-$4 KRNY04' });
    assert.equal(offer.benefit, '$29 이상 $4 할인');
  });

  it('takes a benefit that follows the code in a title', () => {
    const [offer] = parsePostOffers(buildDeal('[트립닷컴] 할인코드: TRIP10 항공권 10% 할인'));
    assert.equal(offer.benefit, '항공권 10% 할인');
  });

  it('refers to the post when it states no benefit', () => {
    const [offer] = parsePostOffers(buildDeal('[클룩] 1월 쿠폰'), { bodyText: '코드: TOUR5' });
    assert.equal(offer.benefit, '할인 조건은 원문에서 확인해 주세요');
  });

  it('notices a code that the writer marked as ended', () => {
    const [offer] = parsePostOffers(buildDeal('[클룩] 쿠폰'), { bodyText: '코드: TOUR5 (마감)' });
    assert.equal(offer.isEnded, true);
  });

  it('lists a repeated code once', () => {
    const postPage = { bodyText: '할인코드 tour5', discountCode: 'TOUR5' };
    assert.equal(parsePostOffers(buildDeal('[클룩] 5% 할인코드 TOUR5'), postPage).length, 1);
  });

  it('does not take a model number in the body for a row of a table', () => {
    const deal = buildDeal('[알리] 도킹스테이션 UD410X (코드+코인할인)');
    assert.deepEqual(parsePostOffers(deal, { bodyText: 'UD410X $50 이상 $5 할인 돼요' }), []);
  });
});

describe('findDealSite', () => {
  const cases = [
    [{ mallName: '알리익스프레스', title: '겨울 세일' }, '알리익스프레스'],
    [{ mallName: null, title: '샵밥 10% 추가 할인' }, '샵밥'],
    [{ mallName: null, title: '호텔 할인', shopUrl: 'https://kr.hotels.com/a' }, '호텔스닷컴'],
    [{ mallName: null, title: '호텔 할인', shopUrl: 'https://besthotels.com/a' }, undefined],
    [{ mallName: 'G마켓', title: '[G마켓] 아마존 킨들' }, undefined],
  ];
  for (const [deal, expected] of cases) {
    it(`finds ${expected} for ${JSON.stringify(deal)}`, () => {
      assert.equal(findDealSite(deal)?.name, expected);
    });
  }
});
