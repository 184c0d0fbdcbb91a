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
    'same mall item',
    ['가람솔 밴딩 반바지', 20_000, 'mall:1'],
    ['코튼 밴딩 반바지', 23_000, 'mall:1'],
  ],
  ['same model code', ['가람솔 선풍기 GS14572RW', 40_000], ['초미풍 선풍기 GS14572RW', 49_000]],
  ['small addition', ['별빛기사단 잊혀진 왕국의 노래'], ['명작 별빛기사단 잊혀진 왕국의 노래']],
  [
    'surrounding words',
    ['가람솔 누리봄 스텝퍼', 90_000],
    ['스포틀러 가람솔 누리봄 스텝퍼', 109_000],
  ],
  ['same model name', ['가람솔 X50 가습기', 170_000], ['가람솔 X50 저온가열 가습기', 190_000]],
  ['generic words added', ['다진마늘 2kg', 11_500], ['냉장 다진마늘 2kg', 12_500]],
  ['inserted words', ['가람솔 누리봄 제습기', 40_000], ['가람솔 누리봄 펠티어 제습기', 42_000]],
  ['same price', ['불고기 만두 4팩', 8300], ['가람솔 불고기 만두 4팩', 8300]],
  [
    'same odd price',
    ['대장 가람솔 고어텍스 구스다운', 354_430],
    ['가람솔 헝가리 고어텍스 구스다운', 354_430],
  ],
];

const SAME_PRODUCT_CASES = [
  ['a loanword with another vowel', ['가람솔 시그니처 물티슈'], ['가람솔 시그니쳐 물티슈']],
  ['an acronym spelled in Hangul', ['GRS 발열 내의'], ['지알에스 발열 내의']],
  ['a name that contains a filler', ['맑다수 2L 12병'], ['맑다수 2리터 12개']],
  [
    'a number that counts something',
    ['가람솔 누리봄 양말', 9900],
    ['2중쿠션 가람솔 누리봄 양말', 9900],
  ],
  ['a stated sugar content', ['13브릭스 타이벡 감귤 5kg'], ['타이벡 감귤 5kg']],
  ['two colours of a style code', ['가람솔 러너 GS1895-101'], ['가람솔 러너 GS1895-001']],
  [
    'a remark after the quantity',
    ['가람솔 곰탕 600g 5팩', 15_000],
    ['가람솔 곰탕 600g 5팩 푹 끓인 한끼', 18_000],
  ],
  [
    'examples of flavours',
    ['가람솔 호빵 10봉 골라담기', 9000],
    ['가람솔 호빵 10봉 골라담기 단팥 치즈 등', 9500],
  ],
  ['a default flavour', ['가람솔 떡볶이 7팩', 9900], ['가람솔 떡볶이 보통맛 7팩', 9900]],
  ['a console without a price', ['스위치2 예약구매'], ['스위치 2', 648_000]],
];

const MISMATCH_CASES = [
  ['the same words at twice the price', ['가람솔 캠핑 의자', 20_000], ['캠핑 의자 가람솔', 40_000]],
  ['a replaced word', ['가람솔 누리봄 팬츠', 18_600], ['가람솔 다온결 팬츠', 18_500]],
  ['common words alone', ['포기김치 10kg', 20_000], ['가람솔 포기김치 10kg', 22_000]],
  [
    'an inserted line at another price',
    ['가람솔 누리봄 클로그', 32_900],
    ['가람솔 누리봄 라인드 클로그', 36_900],
  ],
  ['an appended subtitle at another price', ['별빛기사단', 8250], ['별빛기사단 겨울노래', 9500]],
  [
    'a list of other products at a close price',
    ['가람솔 40개', 27_000],
    ['가람솔 누리봄 다온결 은하수 40개', 28_000],
  ],
  [
    'two flavours of one mall item',
    ['가람솔 스포츠 에너지 은하수 24캔', 19_000, 'mall:1'],
    ['가람솔 스포츠 에너지 노을빛 24캔', 19_000, 'mall:1'],
  ],
  [
    'two flavours at one odd price',
    ['가람솔 스포츠 에너지 24캔 은하수', 15_210],
    ['가람솔 스포츠 에너지 24캔 노을빛', 15_210],
  ],
  [
    'a syllable with other consonants',
    ['가람솔 누리봄 물만두 4봉', 12_900],
    ['가람솔 누리봄 군만두 4봉', 13_900],
  ],
  ['a brand alone', ['메가커피', 2000], ['메가커피 아메리카노', 2000]],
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
  for (const [subject, first, second] of SAME_PRODUCT_CASES) {
    it(`accepts ${subject}`, () => assert.ok(scoreMatch(buildKey(first), buildKey(second)) > 0));
  }

  for (const [subject, first, second] of MISMATCH_CASES) {
    it(`rejects ${subject}`, () => assert.equal(scoreMatch(buildKey(first), buildKey(second)), 0));
  }

  it('rejects a conflict whatever the evidence', () => {
    const first = buildKey(['가람솔 생수 2L 12병', 9870, 'mall:1']);
    const second = buildKey(['가람솔 생수 2L 24병', 9870, 'mall:1']);
    assert.equal(scoreMatch(first, second), 0);
  });
});
