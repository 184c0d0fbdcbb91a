import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { describeProduct } from './describeProduct.js';

const describeNames = (...names) =>
  describeProduct(names.map((name) => ({ name, normalizedKey: name })));

describe('describeProduct', () => {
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
