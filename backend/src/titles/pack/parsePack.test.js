import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { parsePack } from './parsePack.js';

const buildGramPack = (unitSize, count) => ({ unit: 'g', unitSize, count });
const buildMilliliterPack = (unitSize, count) => ({ unit: 'ml', unitSize, count });
const buildPiecePack = (count) => ({ unit: 'piece', unitSize: null, count });

const PACK_CASES = [
  ['a size and a count', '보리차 500ml 20병', buildMilliliterPack(500, 20)],
  ['a multiplication sign', '보리차 1.5L×12', buildMilliliterPack(1500, 12)],
  ['a multiplier with no spaces', '두유 190mlx48팩', buildMilliliterPack(190, 48)],
  ['a size and a count run together', '제육볶음 300g5팩', buildGramPack(300, 5)],
  ['a count before the size', '딸기잼, 3개, 280g', buildGramPack(280, 3)],
  ['a count without a count word', '보리차 340ml / 24', buildMilliliterPack(340, 24)],
  ['a can size without a unit', '식혜 340CAN 24개', buildMilliliterPack(340, 24)],
  ['a size alone', '현미 1,500g', buildGramPack(1500, 1)],
  ['a unit in Hangul', '고구마 3키로', buildGramPack(3000, 1)],
  ['a two-level count', '화장지 30롤 2팩', buildPiecePack(60)],
  ['two equal levels', '마스크 10개입 10팩', buildPiecePack(100)],
  ['a count inside one box', '식혜 238ml 1박스 (24입)', buildMilliliterPack(238, 24)],
  ['a total after its boxes', '식혜 238ml 2박스 48캔', buildMilliliterPack(238, 48)],
  ['boxes after the total', '식혜 238ml 48캔 (2박스)', buildMilliliterPack(238, 48)],
  ['a total before its factors', '라면 120g, 15개, (5개입 X 3팩)', buildGramPack(120, 15)],
  ['a total before its terms', '라면 120g 20입 (매운맛 15입 + 5입)', buildGramPack(120, 20)],
  ['a stated total', '사이다 190ml 30입 2박스 (총 60캔)', buildMilliliterPack(190, 60)],
  ['a stated total of packages', '미용티슈 200매 3입 2팩 총 6개', buildPiecePack(1200)],
  ['a stated total size', '목살 4팩 (총 2kg)', buildGramPack(500, 4)],
  ['a rounded total size', '떡갈비 170g 6팩 (총 1kg)', buildGramPack(170, 6)],
  ['an unmarked total size', '닭갈비 500g 4팩 2kg', buildGramPack(500, 4)],
  ['N+N', '치약 120g 2+1', buildGramPack(120, 3)],
  ['N+N with its sum', '떡볶이 400g 1+1 2팩', buildGramPack(400, 2)],
  ['N+N before the name', '1+1 반바지 2장', buildPiecePack(2)],
  ['N+N of multipacks', '커피믹스 100개입 1+1', buildPiecePack(200)],
  ['N+N before its items', '1+1 쥐포 200g+200g', buildGramPack(200, 2)],
  ['a sum without its last count word', '핫팩 20개+20', buildPiecePack(40)],
  ['a sum of sizes', '주물럭 600g+600g', buildGramPack(600, 2)],
  ['a sum of counts', '두유 190ml 24팩+24팩', buildMilliliterPack(190, 48)],
  ['a bundle of one size', '콜라 355ml 24캔 + 사이다 355ml 12캔', buildMilliliterPack(355, 36)],
  ['a bundle without count words', '참치 100gx6+100gx4', buildGramPack(100, 10)],
  ['a gift', '샴푸 500ml 3개 + 린스 500ml 1개 증정', buildMilliliterPack(500, 3)],
  ['a gift in parentheses', '곱창전골 1kg 2팩 (우동사리 2개 증정)', buildGramPack(1000, 2)],
  [
    'a gift marked after its size',
    '올리브유 1L 2병 + 토마토 400g(증정)',
    buildMilliliterPack(1000, 2),
  ],
  [
    'an item before a gift',
    '콜라 355ml 24캔 + 사이다 24캔 키링 증정',
    buildMilliliterPack(355, 48),
  ],
  ['sachets of sauce', '막창 400g 3팩 + 소스3팩', buildGramPack(400, 3)],
  ['a bundle of sauces', '굴소스 200g 2팩 + 칠리소스 1팩', buildGramPack(200, 3)],
  ['sheets added to another product', '화장지 24롤 2팩 + 물티슈 30매', buildPiecePack(48)],
  ['an unmarked sample', '가글 750ml 4개 + 100ml', buildMilliliterPack(750, 4)],
  ['an unmarked extra', '치약 180g 5개 + 칫솔 1개', buildGramPack(180, 5)],
  ['other products after 외', '우유 200ml 24팩 외 두유 1L', buildMilliliterPack(200, 24)],
  ['a pack after 외', '우유 외 3종 200ml 24팩', buildMilliliterPack(200, 24)],
  ['a count that describes a weight', '활전복 1kg 10-12미', buildGramPack(1000, 1)],
  ['a range of pieces in a weight', '사과 9kg 50~60개', buildGramPack(9000, 1)],
  ['a weight after cleaning', '방어 2kg 손질후 900g', buildGramPack(2000, 1)],
  ['a count that describes a package', '초코과자 12개입 468g x 2개', buildGramPack(468, 2)],
  ['an approximate count', '곡물과자 660g(약 66개입)', buildGramPack(660, 1)],
  ['a count of each kind', '아이스크림 10종x5개', buildPiecePack(50)],
  ['a beef grade', '한우 1++ 등심 600g', buildGramPack(600, 1)],
  ['a fabric weight', '물티슈 70g 100매 10팩', buildPiecePack(1000)],
  ['a nutrient', '단백질 20g 드링크 250ml 18팩', buildMilliliterPack(250, 18)],
  ['a purchase condition', '맥주 500ml 6캔 (2개 구매시)', buildMilliliterPack(500, 6)],
  ['containers by the piece', '밀폐용기 500ml 4개', buildPiecePack(4)],
  ['a consumable named after an appliance', '세탁기 클리너 450ml 3개', buildMilliliterPack(450, 3)],
];

const NO_PACK_CASES = [
  ['no quantity', '기계식 키보드'],
  ['a single piece', '샤워기 헤드 1개'],
  ['a model code', '모니터 27G2 XG270L'],
  ['storage', '태블릿 8+256G'],
  ['a network generation', '갤럭시 A36 5G'],
  ['a capacity', '인버터 제습기 18L'],
  ['a range of weights', '수박 7~8kg'],
  ['a range with two units', '수박 7kg-8kg'],
  ['a choice of sizes', '감자 3kg/5kg'],
  ['a bundle of two sizes', '콜라 210ml 30캔 + 355ml 24캔'],
  ['a bundle of different things', '면도기 1개 + 면도날 8개'],
  ['a weight that may be of all pieces', '쿠키 300g 20p'],
  ['a weight with its pieces in parentheses', '초코과자 468g (12개입)'],
  ['a model that looks like a multiplier', 'FROG X3 컨트롤러'],
  ['such a model after a Korean name', '가람솔 X50 가습기'],
  ['the size of a side order', '후라이드 치킨+콜라 1.25L'],
  ['a number of other products', '운동화 외 13개'],
  ['an impossible total', '커피믹스 1.2kg 100개입'],
];

describe('parsePack', () => {
  for (const [form, name, expected] of PACK_CASES) {
    it(`parses ${form}`, () => assert.deepEqual(parsePack(name), expected));
  }

  for (const [form, name] of NO_PACK_CASES) {
    it(`returns null for ${form}`, () => assert.equal(parsePack(name), null));
  }

  it('returns null or a positive pack for any text', () => {
    const fragment = fc.constantFrom(
      ...'0 1 24 99999 . , + x * ~ ( ) 총 외 증정 g kg ml 개 입 매 박스 미'.split(' '),
      ' ',
    );
    const text = fc.string({
      unit: fc.oneof(fragment, fragment, fc.string({ unit: 'binary' })),
      maxLength: 30,
    });
    const isValid = (pack) =>
      pack === null ||
      (Number.isSafeInteger(pack.count) && pack.count > 0 && (pack.unitSize ?? 1) > 0);

    fc.assert(
      fc.property(text, (name) => isValid(parsePack(name))),
      { seed: 1, numRuns: 5000 },
    );
  });
});
