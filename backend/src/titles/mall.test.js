import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findKnownMall } from './mall.js';
import { parseTitle } from './parseTitle.js';

describe('findKnownMall', () => {
  for (const [behavior, label, expected] of [
    ['maps an alias to the canonical name', '지마켓', 'G마켓'],
    ['ignores case and spaces', 'Lotte ON', '롯데온'],
    ['ignores what follows a distinctive name', '11번가티멤버십', '11번가'],
    ['accepts a storefront word after a short name', '쿠팡로켓프레시', '쿠팡'],
    ['rejects another word that starts with a short name', '토스트', null],
    ['prefers the longest name', '네이버페이 앱', '네이버페이'],
    ['takes the first of several malls', '옥션, 지마켓', '옥션'],
    ['accepts one mistyped letter', '지마캣', 'G마켓'],
    ['accepts one mistyped letter in a long name', '전자렌드', '전자랜드'],
    ['rejects two mistyped letters', '자마캣', null],
  ]) {
    it(behavior, () => {
      assert.equal(findKnownMall(label), expected);
    });
  }
});

describe('the mall of a post', () => {
  for (const [behavior, title, expected] of [
    ['is found after a status label', '[품절][네이버] 양말', '네이버'],
    ['is found before a lone closing bracket', '토스)양말', '토스쇼핑'],
    ['is found in a mistyped bracket', '[오늘의집[ 양말', '오늘의집'],
    ['is found before a slash', '쿠팡/양말', '쿠팡'],
    ['is found in the first word', '무신사 양말 9,900원', '무신사'],
    ['is found in a second label after a placeholder', '[기타] (토스쇼핑) 양말', '토스쇼핑'],
    ['is the label itself when it is not listed', '[햇살 상회 공식몰] 양말', '햇살상회'],
    ['is not a placeholder', '[자사몰] 양말', null],
    ['is not a category', '[게임H/W] 컨트롤러', null],
    ['is not a product kind', '[PS5] 달빛 정원', null],
    ['is not a sale season', '[광군제] 양말', null],
    ['is not a payment service', '[햇살페이] 양말', null],
    ['is not a slip of the keyboard', '[햇살ㅇ] 양말', null],
    ["is a brand's own store when the label is the brand", '[CUCKOO] 밥솥', '쿠쿠공식몰'],
    ["has one name however a brand's store is spelled", '[쿠쿠몰] 밥솥', '쿠쿠공식몰'],
    ['is a restaurant chain where the mall belongs', '[베라] 파인트', '배스킨라빈스'],
    ['is not a restaurant chain elsewhere', '(맘스터치) 버거 세트 교환권', null],
    ['is not a notice', '[예약판매] 양말', null],
  ]) {
    it(behavior, () => {
      assert.equal(parseTitle({ board: 'ruliweb', title }).mallName, expected);
    });
  }

  it('is not an unlisted label on a board where labels are brands', () => {
    assert.equal(parseTitle({ board: 'arca', title: '[햇살상회] 양말' }).mallName, null);
  });

  it('comes from the link when the title names none', () => {
    const post = { board: 'quasarzone', title: '[기타] 양말', linkMallName: '무신사' };

    assert.equal(parseTitle(post).mallName, '무신사');
  });

  it('comes from the title when the link disagrees', () => {
    const post = { board: 'ppomppu', title: '[옥션] 양말', linkMallName: 'G마켓' };

    assert.equal(parseTitle(post).mallName, '옥션');
  });
});
