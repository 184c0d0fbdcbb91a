import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { classifyProduct } from './classifyProduct.js';

describe('the category of a deal', () => {
  for (const [name, expected] of [
    ['저소음 무선 마우스', 'digital'],
    ['신비복숭아 2kg', 'food'],
    ['남성 린넨 셔츠', 'fashion'],
    ['3겹 화장지 30롤', 'home'],
    ['탈모 샴푸 1L', 'beauty'],
    ['워터파크 종일권', 'travel'],
    ['PS5 달빛 정원', 'game'],
    ['문화상품권 5만원권', 'etc'],
  ]) {
    it(`is ${expected} for "${name}"`, () => {
      assert.equal(classifyProduct({ name }).category, expected);
    });
  }

  for (const [behavior, deal, expected] of [
    ['follows the last noun', { name: '김치 냉장고' }, 'digital'],
    ['follows the end of a compound', { name: '캡슐커피머신' }, 'digital'],
    ['ignores a gift', { name: '치약 5개 + 스타벅스 아메리카노' }, 'home'],
    ['ignores a scent after the size', { name: '섬유유연제 1L 복숭아' }, 'home'],
    ['follows the brand when no kind is named', { name: '나이키 보메로 18' }, 'fashion'],
    ['follows a specialist mall', { name: '달빛 01', mallName: '무신사' }, 'fashion'],
    ['is game at a game store', { name: '커피 토크', mallName: '스팀' }, 'game'],
    ["follows the board's category", { name: '달빛 01', boardCategory: '식품/건강' }, 'food'],
    ["narrows a board's mixed category", { name: '의자', boardCategory: '가전/가구' }, 'home'],
    ["looks past a board's 기타", { name: '생수', boardCategory: '기타' }, 'food'],
    ['is etc without evidence', { name: '달빛 01', boardCategory: '새 분류' }, 'etc'],
  ]) {
    it(behavior, () => {
      assert.equal(classifyProduct(deal).category, expected);
    });
  }
});

describe('the tags of a deal', () => {
  for (const [behavior, name, expected] of [
    [
      'are the brand, the product line and the kind',
      '삼성 비스포크 냉장고',
      ['삼성', '비스포크', '냉장고'],
    ],
    ['use canonical names', 'Anker 파워뱅크', ['앤커', '보조배터리']],
    ['split a compound of brand and kind', '동원참치', ['동원', '참치']],
    ['join a kind written with a space', '로봇 청소기', ['로봇청소기']],
    ['look past a packaging suffix', '과자세트', ['과자']],
    ['prefer a kind to a flavor', '사이다 파인애플', ['사이다']],
    ['prefer a machine to its parts', '게이밍 노트북 RTX5060 SSD', ['노트북']],
    ['omit a brand that only starts a word', '애플망고', ['망고']],
    ['omit a brand of another category', '하리보 애플 젤리', ['하리보', '젤리']],
    ['omit a leading brand that is also a word', '애플 비니거 샴푸', ['샴푸']],
    ['look past a memory size', 'RTX5070 32G 1TB 완본체', ['데스크탑']],
    ['name the venue of a ticket', '햇살 찜질스파 이용권', ['스파']],
    ['fall back to a ticket of any venue', '햇살 목장 주중 이용권', ['이용권']],
    ['tell a subscription from a ticket', '햇살뮤직 3개월 이용권', ['구독']],
    ['tell a heated mat from a rug', '카본 매트 싱글', ['온열매트']],
    ['omit a kind that only ends a word', '듀얼인버터', []],
    ['omit a one-syllable kind inside a word', '모둠튀김', []],
  ]) {
    it(behavior, () => {
      assert.deepEqual(classifyProduct({ name }).tags, expected);
    });
  }

  it("include the brand of a brand's own store", () => {
    assert.deepEqual(classifyProduct({ name: '와퍼', mallName: '버거킹' }).tags, [
      '버거킹',
      '햄버거',
    ]);
  });

  it('name a flight by its store', () => {
    assert.deepEqual(classifyProduct({ name: '부산-나리타', mallName: '네이버항공권' }).tags, [
      '항공권',
    ]);
  });

  it("ignore the words of a game's name", () => {
    assert.deepEqual(classifyProduct({ name: '커피 토크', mallName: '스팀' }).tags, ['PC게임']);
  });
});
