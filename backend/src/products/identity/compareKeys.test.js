import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { scoreMatch } from './compareKeys.js';
import { collectEvidence } from './evidence.js';
import { findMatchRule } from './matchRules.js';
import { buildSignature } from './signature.js';

function buildKey([name, price, itemKey]) {
  return {
    signature: buildSignature({ name, price }),
    prices: price ? [price] : [],
    itemKeys: itemKey ? [itemKey] : [],
  };
}

const MATCH_CASES = [
  [
    'same words',
    ['펩시제로라임 310ml 24캔', 12_000],
    ['펩시콜라 라임향 제로슈거 310ml x 24', 19_000],
  ],
  ['same words', ['Tattoo Tycoon'], ['타투 타이쿤 Tattoo Tycoon 일시 무료']],
  ['same rare words', ['가람솔 누리봄 청소기', 90_000], ['가람솔 누리봄 무선 청소기', 119_000]],
  [
    'same long name',
    ['가람솔 누리봄 다온결 24개', 20_000],
    ['가람솔 누리봄 다온결 두유 24개', 30_000],
  ],
  [
    'same mall item',
    ['가람솔 밴딩 반바지', 20_000, 'mall:1'],
    ['마실 밴딩 반바지', 23_000, 'mall:1'],
  ],
  ['same model code', ['가람솔 선풍기 GS14572RW', 40_000], ['초미풍 선풍기 GS14572RW', 49_000]],
  ['small addition', ['별빛기사단 잊혀진 왕국의 노래'], ['별빛기사단 잊혀진 왕국의 노래 한글판']],
  ['added words', ['가람솔 누리봄 제습기', 40_000], ['가람솔 누리봄 펠티어 제습기', 46_000]],
  [
    'misspelling',
    ['가람솔 리얼실키 미용티슈 12팩', 20_000],
    ['가람솔 리얼실키 미용티규 12팩', 22_000],
  ],
  [
    'contained name',
    ['가람솔 누리봄 스텝퍼', 90_000],
    ['스포틀러 가람솔 누리봄 유압식 스텝퍼', 94_000],
  ],
  [
    'close price',
    ['가람솔 누리봄 다온결 무선 청소기', 90_000],
    ['스포틀러 가람솔 누리봄 다온결 핸디 청소기', 94_000],
  ],
  ['same price', ['연탄불고기 250g 4팩', 8300], ['랜선식당 연탄불고기 250g 4팩', 8300]],
  [
    'same odd price',
    ['가람솔 대장 고어텍스 구스다운', 354_430],
    ['가람솔 헝가리 고어텍스 구스다운', 354_430],
  ],
];

const MISMATCH_CASES = [
  ['the same words at twice the price', ['가람솔 캠핑 의자', 20_000], ['캠핑 의자 가람솔', 40_000]],
  ['a replaced word', ['가람솔 누리봄 팬츠', 18_600], ['가람솔 다온결 팬츠', 18_500]],
  ['common words alone', ['포기김치 10kg', 20_000], ['가람솔 포기김치 10kg', 22_000]],
  ['added words without a price', ['가람솔 누리봄 제습기'], ['가람솔 누리봄 펠티어 제습기']],
  [
    'an omitted capacity at another price',
    ['갤럭시 S25', 900_000],
    ['갤럭시 S25 512GB', 1_200_000],
  ],
  ['a truncated title without a price', ['가람솔 누리봄 두유…'], ['가람솔 누리봄 두유', 2000]],
  [
    'options of one mall item',
    ['에너지 선라이즈', 9000, 'mall:1'],
    ['에너지 파이프라인', 9000, 'mall:1'],
  ],
];

describe('findMatchRule', () => {
  for (const [expected, first, second] of MATCH_CASES) {
    it(`matches "${first[0]}" by ${expected}`, () => {
      assert.equal(findMatchRule(collectEvidence(buildKey(first), buildKey(second))), expected);
    });
  }
});

describe('scoreMatch', () => {
  for (const [subject, first, second] of MISMATCH_CASES) {
    it(`rejects ${subject}`, () => assert.equal(scoreMatch(buildKey(first), buildKey(second)), 0));
  }

  it('rejects a conflict whatever the evidence', () => {
    const first = buildKey(['가람솔 생수 2L 12병', 9870, 'mall:1']);
    const second = buildKey(['가람솔 생수 2L 24병', 9870, 'mall:1']);
    assert.equal(scoreMatch(first, second), 0);
  });
});
