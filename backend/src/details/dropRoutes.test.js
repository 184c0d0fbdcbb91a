import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient } from '../../test/api.js';
import { createObservedProduct, observePrices } from '../../test/prices.js';
import { setUpTestContext } from '../../test/testContext.js';

const context = await setUpTestContext();
const api = createApiClient(context);

const getDrops = async (query) => (await api.get('/drops').query(query).expect(200)).body;

async function createDrop(oldPrice, newPrice, fields) {
  const product = await createObservedProduct(context, Array(15).fill(oldPrice), fields);
  await observePrices(context, product, [{ price: newPrice }]);
  return product;
}

describe('GET /drops', () => {
  it('gives the old price, the new price and the percentage', async () => {
    const { id } = await createDrop(24_900, 16_900);
    const [{ product, ...drop }] = (await getDrops()).items;
    assert.equal(product.id, id);
    assert.deepEqual(drop, {
      oldPrice: 24_900,
      newPrice: 16_900,
      percent: 32.1,
      mallName: '11번가',
      lowBadge: 'new',
      droppedAt: '2027-01-08T03:00:00.000Z',
    });
  });

  it('pages by percentage, the largest first, with the total', async () => {
    for (const newPrice of [9000, 7000, 9000]) await createDrop(10_000, newPrice);
    const first = await getDrops({ limit: 2 });
    const second = await getDrops({ limit: 2, cursor: first.nextCursor });
    assert.deepEqual(
      [...first.items, ...second.items].map(({ percent }) => percent),
      [30, 10, 10],
    );
    assert.deepEqual([first.total, second.nextCursor], [3, null]);
  });

  it('leaves out a product that is not tracked', async () => {
    await createDrop(10_000, 9000, { tracked: false });
    assert.equal((await getDrops()).total, 0);
  });

  it('leaves out an expired drop before its product is refreshed', async () => {
    await createDrop(10_000, 9000);
    context.clock.advance({ hours: 24 });
    assert.deepEqual(await getDrops(), { items: [], nextCursor: null, total: 0 });
  });

  it('rejects a malformed cursor', async () => {
    await api.get('/drops?cursor=abc').expect(400);
  });
});
