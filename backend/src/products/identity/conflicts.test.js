import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findConflict } from './conflicts.js';
import { buildSignature } from './signature.js';

const CONFLICT_CASES = [
  ['counts', 'amount', '소다워터 325ml 24병', '소다워터 325ml 48병'],
  ['unit sizes', 'amount', '백미밥 200g 24개', '백미밥 210g 24개'],
  ['two splits of one total', 'amount', '목살 500g 4팩', '목살 1kg 2팩'],
  ['bundle ratios', 'itemCounts', '라면 15입 + 우동 5입', '라면 10입 + 우동 10입'],
  ['capacities', 'measure', 'SN850X 2TB', 'SN850X 4TB'],
  ['face values', 'measure', '문화상품권 30,000원', '문화상품권 5만원권'],
  ['face values after a voucher brand', 'measure', '컬쳐랜드 3만', '컬쳐랜드 5만'],
  ['fish sizes', 'measure', '활전복 1kg 10미', '활전복 1kg 5미'],
  ['bottle sizes', 'measure', '루테인 90정 4통', '루테인 180정 2통'],
  ['known brands', 'brand', '나이키 러닝화', '아디다스 러닝화'],
  ['a known and an unknown brand', 'brand', '필립스 전기면도기', '가람솔 전기면도기'],
  ['a tier and none', 'variant', '갤럭시 버즈4', '갤럭시 버즈4 Pro'],
  ['a plus sign and none', 'variant', '갤럭시 S25', '갤럭시 S25+'],
  ['a choice of tiers and one tier', 'variant', '갤럭시 버즈4/버즈4 프로', '갤럭시 버즈4 프로'],
  ['flavours', 'variant', '탄산수 레몬 20병', '탄산수 자몽 20병'],
  ['an unknown flavour and none', 'variant', '가람칩 160g 4봉', '가람칩 은하수맛 160g 4봉'],
  ['a jacket and its vest', 'variant', '가람솔 누리봄 다운', '가람솔 누리봄 다운 베스트'],
  ['lined and unlined trousers', 'variant', '가람솔 슬랙스', '가람솔 기모 슬랙스'],
  ['a doubled variant and a single one', 'variant', '콜라 제로 24캔', '콜라 제로제로 24캔'],
  ['a food with a colour and without', 'variant', '신라면 20봉', '신라면 블랙 20봉'],
  ['a device and its accessory', 'variant', '아이폰 17', '아이폰 17 케이스'],
  ['sequels', 'model', '별빛기사단 7', '별빛기사단 8'],
  ['a sequel and the original', 'model', '별빛기사단', '별빛기사단 II'],
  ['a generation and none', 'model', '가람솔 이어폰', '가람솔 이어폰 3세대'],
  ['model codes', 'model', '도어락 TD-P2102F', '도어락 TD-P1102F'],
  ['a code with a suffix and without', 'model', 'WD SN850', 'WD SN850X'],
  ['kinds', 'kind', '가람솔 유기농 우유', '가람솔 유기농 주스'],
  ['grades', 'detail', '햇감자 5kg 중', '햇감자 5kg 대'],
  ['platforms', 'choice', 'PS5 별빛기사단', '스위치 별빛기사단'],
  ['origins', 'choice', '국산 삼겹살 1kg', '미국산 삼겹살 1kg'],
  ['fillings', 'choice', '가람솔 구스다운 코트', '가람솔 덕다운 코트'],
  ['a bundle and its last part', 'bundle', '가람칩 10개 + 누리봄 10개', '누리봄 20개'],
  ['a bundle and its first part', 'bundle', '참기름 350ml + 들기름 350ml', '참기름 350ml 2병'],
  [
    'two flavours and one',
    'assortment',
    '콜라 라임 24캔 + 디카페인 24캔',
    '콜라 라임 디카페인 48캔',
  ],
  ['a console and its game bundle', 'game', '스위치2 본체', '스위치2 본체 별빛기사단 세트'],
];

const COMPATIBLE_CASES = [
  ['an omitted unit size', '사발면 24입', '사발면 86g x 24개'],
  ['a total without its split', '비엔나 2kg', '비엔나 1kg+1kg'],
  ['an omitted model code', '삼성 제습기 18L', '삼성 제습기 18L AY70H18100'],
  ['a model code in another spacing', 'RTX5070Ti 그래픽카드', 'RTX 5070 Ti 그래픽카드'],
  ['a volume number in another spacing', '별빛기사단 Vol.6', '별빛기사단 Vol. 6'],
  ['a word that only contains a flavour', '가람솔 제습기', '가람솔 인버터 제습기'],
  ['an omitted model number', '가람솔 다리미', '가람솔 다리미 GSD-100'],
  ['one capacity in two units', '외장 SSD 1TB', '외장 SSD 1024GB'],
  ['one face value in two notations', '기프트카드 50,000원', '기프트카드 5만원권'],
  ['colours of a device', '무선 마우스 블랙', '무선 마우스 화이트'],
  ['flavours offered as options', '갈비찜 2kg', '갈비찜(간장/매콤) 2kg'],
  ['a word that only contains a tier', '밸런스 드링크', '밸런스 프로틴 드링크'],
  ['an extra without a quantity', '우유 200ml 48팩', '우유 200ml 48팩 + 전용홀더'],
];

function findConflictsBothWays(firstName, secondName) {
  const [first, second] = [firstName, secondName].map((name) => buildSignature({ name }));
  return [findConflict(first, second), findConflict(second, first)];
}

describe('findConflict', () => {
  for (const [subject, expected, ...names] of CONFLICT_CASES) {
    it(`separates ${subject}`, () => {
      assert.deepEqual(findConflictsBothWays(...names), [expected, expected]);
    });
  }

  for (const [subject, ...names] of COMPATIBLE_CASES) {
    it(`allows ${subject}`, () => {
      assert.deepEqual(findConflictsBothWays(...names), [null, null]);
    });
  }

  it('separates used goods from new ones', () => {
    const [used, unused] = [true, false].map((isUsed) =>
      buildSignature({ name: '모니터', isUsed }),
    );
    assert.equal(findConflict(used, unused), 'qualifier');
  });
});
