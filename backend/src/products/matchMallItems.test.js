import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createNamedDeals, getProductId, matchItems } from '../../test/products.js';
import { setUpTestContext } from '../../test/testContext.js';
import { findProduct } from './queries.js';

const context = await setUpTestContext();

const WATER = '가람솔 생수 2L 24병';

describe('matchMallItems', () => {
  it('creates a product from one item', async () => {
    const [productId] = await matchItems(context, [
      { name: WATER, imageUrl: 'https://img.example/1' },
    ]);
    const { name, category, imageUrl } = await findProduct(context, productId);
    assert.deepEqual([name, category, imageUrl], [WATER, 'food', 'https://img.example/1']);
  });

  it('finds the product that deals created', async () => {
    const [deal] = await createNamedDeals(context, [WATER, WATER]);
    assert.deepEqual(await matchItems(context, [{ name: '가람솔 생수, 2L, 24개' }]), [
      deal.productId,
    ]);
  });

  it('links a deal that was waiting for a second listing', async () => {
    const [deal] = await createNamedDeals(context, [WATER]);
    const [productId] = await matchItems(context, [{ name: '가람솔 생수, 2L, 24개' }]);
    assert.equal(await getProductId(context, deal), productId);
  });

  it('gives a used item a product of its own', async () => {
    const [newId, usedId] = await matchItems(context, [
      { name: WATER },
      { name: WATER, isUsed: true },
    ]);
    assert.notEqual(usedId, newId);
  });

  it('says in its name that a product is used', async () => {
    const [productId] = await matchItems(context, [{ name: '가람솔 모니터', isUsed: true }]);
    assert.equal((await findProduct(context, productId)).name, '가람솔 모니터 (중고·리퍼)');
  });

  it('returns null at the index of an item that names no product', async () => {
    const productIds = await matchItems(context, [{ name: '---' }, { name: WATER }]);
    assert.deepEqual(productIds.map(Boolean), [false, true]);
  });
});
