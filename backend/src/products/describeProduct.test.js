import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { describeProduct } from './describeProduct.js';

const describeNames = (...names) =>
  describeProduct(names.map((name) => ({ name, normalizedKey: name })));

const PROMOTION_CASES = [
  ['a discount rate', '15%+5% 가람솔 두유 24팩'],
  ['promotional words', '초특가 가람솔 두유 24팩 모음전'],
  ['a delivery note', '가람솔 두유 24팩 (도착보장/박스포장)'],
  ['a slogan', '가람솔 두유 24팩 / 마지막까지 고소하다'],
];

describe('describeProduct', () => {
  for (const [subject, name] of PROMOTION_CASES) {
    it(`leaves ${subject} out of the name`, () => {
      assert.equal(describeNames(name).name, '가람솔 두유 24팩');
    });
  }

  it('keeps a percentage of content', () => {
    assert.equal(describeNames('100% 착즙 주스').name, '100% 착즙 주스');
  });

  it('keeps a word that only starts with a promotional word', () => {
    assert.equal(describeNames('가람솔 세일러 양산').name, '가람솔 세일러 양산');
  });

  it('leaves gifts out of the name', () => {
    assert.equal(describeNames('가람솔 샴푸 1L 2개 + 빗 증정').name, '가람솔 샴푸 1L 2개');
  });

  it('leaves other products out of the name', () => {
    assert.equal(describeNames('가람솔 샴푸 1L 2개 외 린스').name, '가람솔 샴푸 1L 2개');
  });

  it('takes the pack from the name that states a size', () => {
    const { pack } = describeNames('가람솔 두유 24팩', '가람솔 두유 190ml 24팩');
    assert.deepEqual(pack, { unit: 'ml', unitSize: 190, count: 24 });
  });

  it('prefers a name without sales talk', () => {
    const { name } = describeNames(
      '인기 가람솔 두유 24팩 골라담기',
      '가람솔 두유 24팩',
      '가람솔 두유 24팩 풀렸어요',
    );
    assert.equal(name, '가람솔 두유 24팩');
  });
});
