import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseTitle } from './parseTitle.js';

describe('parseTitle', () => {
  it('parses every field of a textbook title', () => {
    const title = '[지마켓]농심 신라면 120g 20봉 (삼카 13,500원/무배)';

    assert.deepEqual(parseTitle({ board: 'ppomppu', title }), {
      name: '농심 신라면 120g 20봉',
      normalizedKey: '농심신라면120g20봉',
      mallName: 'G마켓',
      price: 13_500,
      foreignPrice: null,
      priceCondition: 'card',
      priceNote: '삼성카드 할인가',
      shippingFee: 0,
      shippingNote: null,
      isUsed: false,
      isEnded: false,
      isSingleProduct: true,
      pack: { unit: 'g', unitSize: 120, count: 20 },
      category: 'food',
      tags: ['농심', '신라면', '라면'],
    });
  });

  it("takes the mall, price and shipping from the board's columns", () => {
    const { mallName, price, shippingFee } = parseTitle({
      board: 'arca',
      title: '무선 마우스',
      boardMall: '오집',
      boardPrice: '18,400원',
      boardShipping: '2,500원',
    });

    assert.deepEqual([mallName, price, shippingFee], ['오늘의집', 18_400, 2500]);
  });

  it("keeps the bracketed brand of a mall's product name", () => {
    const { name, mallName } = parseTitle({ title: '[햇살농원] 100% 착즙 사과즙 100ml 30포' });

    assert.deepEqual([name, mallName], ['햇살농원 100% 착즙 사과즙 100ml 30포', null]);
  });

  it('gives no pack when the name is truncated, since more of it may follow', () => {
    assert.equal(parseTitle({ title: '탄산수 500ml 20병 + 레몬맛 탄산...' }).pack, null);
  });

  it('gives a pack when only the price is truncated', () => {
    assert.deepEqual(parseTitle({ title: '탄산수 500ml 20병 (9,9...' }).pack, {
      unit: 'ml',
      unitSize: 500,
      count: 20,
    });
  });

  it('gives no pack to a post of several products', () => {
    assert.equal(parseTitle({ title: '쌀 10kg 26,000원, 닭갈비 17,500원' }).pack, null);
  });
});
