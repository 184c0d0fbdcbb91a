import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { summarizeComments } from './summarizeComments.js';

const POSITIVE_COMMENTS = [
  '역대가네요',
  '탑승합니다 ㄱㅅ',
  '와 싸다',
  '쿠팡보다 더 싸네요',
  '여기가 더 싸네요',
  '안 비싸네요',
  '별로 안 비싸요',
  '가격 나쁘지 않네요',
  '사고 후회 없습니다',
  '고민 안 하고 샀어요',
  '이 가격 맞나요? 일단 질렀습니다',
];

const NEGATIVE_COMMENTS = [
  '비싸요',
  '안 싸요',
  '안싼데',
  '싸지는 않네요',
  '싼 건 아님',
  '역대가는 아니네요',
  '핫딜 아닌 듯',
  '바이럴이네',
  '비추천합니다',
  '추천 안 합니다',
  '쿠팡이 더 싸요',
  '지난주에 더 쌌는데',
  '이거 별로예요',
  '맛없어요',
  '전 패스합니다',
  '이 가격엔 안 삽니다',
];

const NEUTRAL_COMMENTS = [
  '이거 싼가요',
  '역대가인가요?',
  '늦어서 못 샀어요',
  '바이럴 아닙니다',
  '싸이버거 먹고 싶다',
  '종류별로 있네요',
  '게임패스에 있어요',
  '다른 모델 추천 부탁드려요',
  '더 내려가면 좋겠네요',
  '사업자 회원 전용이네요',
];

function countSentiment(text) {
  const { positive, negative } = summarizeComments([text]);
  return { positive, negative };
}

describe('summarizeComments', () => {
  for (const text of POSITIVE_COMMENTS) {
    it(`counts "${text}" as positive`, () => {
      assert.deepEqual(countSentiment(text), { positive: 1, negative: 0 });
    });
  }

  for (const text of NEGATIVE_COMMENTS) {
    it(`counts "${text}" as negative`, () => {
      assert.deepEqual(countSentiment(text), { positive: 0, negative: 1 });
    });
  }

  for (const text of NEUTRAL_COMMENTS) {
    it(`counts "${text}" as neutral`, () => {
      assert.deepEqual(countSentiment(text), { positive: 0, negative: 0 });
    });
  }

  it('counts a topic once per comment and keeps no text', () => {
    const texts = ['유통기한 언제까지예요? 소비기한이요', '소비 기한 3월이래요', 'A/S 되나요'];
    assert.deepEqual(summarizeComments(texts), {
      count: 3,
      positive: 0,
      negative: 0,
      topics: { expiry: 2, warranty: 1 },
    });
  });

  it('ignores blank comments', () => {
    assert.equal(summarizeComments(['', ' \n ']).count, 0);
  });
});
