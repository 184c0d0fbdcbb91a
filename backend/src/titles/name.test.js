import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseTitle } from './parseTitle.js';

describe('the name of a deal', () => {
  for (const [behavior, title, expected] of [
    ['drops the mall and the price', '[쿠팡]양말 5켤레(9,900원/무료)', '양말 5켤레'],
    ['drops a price after a slash', '[쿠팡] 양말 / 카드9,900원 무배', '양말'],
    ['drops remarks after the price', '[쿠팡] 양말 (9,900원/무료) 역대급이네요', '양말'],
    ['drops condition and date labels', '네멤, ~6/30) 양말', '양말'],
    ['drops a gift label', '[쿠팡][파우치 증정] 드라이기', '드라이기'],
    ['drops payment words', '삼성카드 열라면 40개 네멤무배', '열라면 40개'],
    ['drops a discount rate', '[스팀] 달빛 정원 75% 할인 (2,300원)', '달빛 정원'],
    ['drops a unit price', '탄산수 40병 개당 300원 (12,000원/무료)', '탄산수 40병'],
    ['drops a net price', '노트북 체감가 89만 (990,000원/무료)', '노트북'],
    ['drops a coupon amount', '5,000원 쿠폰 적용 키보드 (39,000원/무료)', '키보드'],
    ['drops a bracket about the deal', '키보드 (오늘 8시 선착순)', '키보드'],
    ['drops decorations', '★ 키보드 특가 🔥', '키보드'],
    ['drops a leading marketplace', '지마켓 양말 5켤레', '양말 5켤레'],
    ['drops a list of card issuers', '노트북 16GB 농협 신한', '노트북 16GB'],
    ['drops a sale season', '[알리]광군제 태블릿 ($199/무료)', '태블릿'],
    [
      'keeps a marketplace that is part of a brand',
      '무신사 스탠다드 슬랙스',
      '무신사 스탠다드 슬랙스',
    ],
    ['keeps a restaurant chain at another mall', '[11번가][버거킹] 와퍼', '버거킹 와퍼'],
    ['keeps a bracket about the product', '[쿠팡] 아이패드 (128GB)', '아이패드 (128GB)'],
    ['keeps the total count of a dropped bracket', '생수 (총 24병, 쿠폰 필요)', '생수 (총 24병)'],
    ['keeps a plus that is part of a model', '갤럭시 S25+ (900,000원/무료)', '갤럭시 S25+'],
    ['keeps a weight per piece', '멜론 2수 개당 1.5kg', '멜론 2수 개당 1.5kg'],
    ['keeps sizes that follow the price', '노트북 219만 32GB 1TB', '노트북 32GB 1TB'],
    ['keeps a brand label', '[11번가][햇살농원] 사과즙', '햇살농원 사과즙'],
    ['does not repeat a brand label', '[11번가][햇살농원] 햇살농원 사과즙', '햇살농원 사과즙'],
    ['keeps the bonus count of a dropped label', '[옥션](1+1 행사) 치약', '1+1 치약'],
    ['keeps a sign of more products after the price', '양말 (9,900원/무료) 외 다수', '양말 외'],
    ['keeps the terms of a sale', '여름 의류 최대 70% 세일', '여름 의류 최대 70% 세일'],
    ['keeps the amount of a reward', '[네이버페이] 클릭 12원', '클릭 12원'],
    ['marks a truncated name', '접이식 빨래 건조대 스테인리...', '접이식 빨래 건조대 스테인리…'],
    ['falls back to the title', '(9,900원/무료)', '(9,900원/무료)'],
    ['is never empty', '  ', '제목 없음'],
  ]) {
    it(behavior, () => {
      assert.equal(parseTitle({ board: 'ppomppu', title }).name, expected);
    });
  }

  it('keeps a face value that differs from the price column', () => {
    const post = { board: 'arca', title: '햇살분식 2만원', boardPrice: '17,000원' };

    assert.equal(parseTitle(post).name, '햇살분식 2만원');
  });

  it("keeps a voucher's face value in brackets", () => {
    const post = { board: 'arca', title: '문화상품권 (5만원)', boardPrice: '46,500원' };

    assert.equal(parseTitle(post).name, '문화상품권 (5만원)');
  });

  it('is the key once lowercased and stripped of spaces and brackets', () => {
    assert.equal(parseTitle({ title: 'iPad Air (128GB)' }).normalizedKey, 'ipadair128gb');
  });
});
