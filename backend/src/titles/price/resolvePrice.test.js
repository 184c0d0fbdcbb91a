import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseTitle } from '../parseTitle.js';

describe("a board's price column", () => {
  for (const [behavior, title, boardPrice, expected] of [
    ['T2: is parsed with a full-width won sign', '키보드', '￦ 7,450 (KRW)', 7450],
    ['wins over a slightly different title', '키보드 (39,000원/무료)', '38,500원', 38_500],
    [
      'loses to the title when it has an extra digit',
      '키보드 (39,000원/무료)',
      '390,000원',
      39_000,
    ],
    ['loses to a title that calls it a lower bound', '양말 (5,300원~/무료)', '5,300원', null],
    ['loses to a title that announces a giveaway', '달빛 정원 (일시무료)', '5,500원', 0],
    ["loses to the title's price when it is zero", '키보드 39,000원', '0원', 39_000],
    ['means free when it is zero', '달빛 정원', '0원', 0],
    ['is ignored when it is zero on a sale', '여름 의류 최대 70% 세일', '0원', null],
    ['is ignored when it repeats the net price', '노트북 체감 88만원', '882,140원', null],
    ['is ignored when it is a placeholder', '키보드', '1원', null],
    ['is ignored when it holds dollars under a won sign', '키보드', '￦ 52.69 (KRW)', null],
    ['is ignored when it says that prices vary', '키보드', '가격별상이', null],
  ]) {
    it(behavior, () => {
      assert.equal(parseTitle({ board: 'quasarzone', title, boardPrice }).price, expected);
    });
  }

  it('keeps its currency', () => {
    const deal = parseTitle({ board: 'quasarzone', title: '키보드', boardPrice: '$ 15.51 (USD)' });

    assert.deepEqual(deal.foreignPrice, { currency: 'USD', amount: 15.51 });
  });
});
