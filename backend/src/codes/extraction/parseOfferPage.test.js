import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseOfferPage } from './parseOfferPage.js';

const NOTICE = `<p>${'결제 단계에서 혜택을 확인해 주세요. '.repeat(10)}</p>`;

const parseHtml = (html) => parseOfferPage({ body: Buffer.from(html) }, '2027-01-08');

describe('parseOfferPage', () => {
  it('parses a card whose code is the value of an input, and skips one without a code', () => {
    const { offers } = parseHtml(`<ul>
      <li class="promotion-card"><h3>비타민 20% 할인</h3><input class="code" value="VITA20">
        <p class="promo-expires-at">만료일: 2027년 1월 14일</p></li>
      <li class="promotion-card"><h3>간식 10% 할인</h3><p class="no-promo-code">AUTO</p></li>
    </ul>`);
    assert.deepEqual(offers, [
      {
        code: 'VITA20',
        benefit: '비타민 20% 할인',
        startsAt: null,
        expiresAt: '2027-01-14',
        isEnded: false,
      },
    ]);
  });

  it('keeps the terms of adjacent offers apart', () => {
    const { offers } = parseHtml(`
      <div><h3>일본 호텔</h3><p>8% 할인</p><p>코드: <b>JAPAN8</b></p><p>~1/20</p></div>
      <div><h3>제주 5% 할인</h3><button data-clipboard-text="JEJU5">Copy</button></div>`);
    assert.deepEqual(offers, [
      { code: 'JEJU5', benefit: '제주 5% 할인', startsAt: null, expiresAt: null, isEnded: false },
      {
        code: 'JAPAN8',
        benefit: '일본 호텔 8% 할인',
        startsAt: null,
        expiresAt: '2027-01-20',
        isEnded: false,
      },
    ]);
  });

  const endingCases = [
    ['선착순 소진', true],
    ['[종료] 성원에 감사드립니다', true],
    ['소진 시 조기 종료될 수 있습니다.', false],
  ];
  for (const [text, expected] of endingCases) {
    it(`sets isEnded=${expected} for "${text}"`, () => {
      const { offers } = parseHtml(`<li><p>${text}</p><h3>8% 할인</h3><p>코드: JAPAN8</p></li>`);
      assert.equal(offers[0].isEnded, expected);
    });
  }

  it('parses a page with a thousand blocks', () => {
    const { offers } = parseHtml(`${'<div>메뉴</div>'.repeat(1000)}<p>8% 할인 코드: JAPAN8</p>`);
    assert.equal(offers[0].code, 'JAPAN8');
  });

  it('includes links but not scripts in the search text', () => {
    const { searchText } = parseHtml(
      `${NOTICE}<a href="/cart?pcode=LINK10">담기</a><script>old = 'STALE10'</script>`,
    );
    assert.match(searchText, /LINK10/);
    assert.doesNotMatch(searchText, /STALE10/);
  });

  it('returns null for a page that only scripts would fill in', () => {
    assert.equal(parseHtml(`<div id="app"></div><footer>${NOTICE}</footer>`), null);
  });
});
