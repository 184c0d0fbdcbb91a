import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { range } from 'es-toolkit';
import { createProduct } from '../../test/prices.js';
import { setUpTestContext } from '../../test/testContext.js';
import { createUser } from '../../test/users.js';
import { enqueueWatchChecks } from './enqueueChecks.js';
import { USERS_PER_TRANSACTION } from './lockUsers.js';

const WATCHES_PER_PRODUCT = 10;

const context = await setUpTestContext();
const { db, clock } = context;

async function createFiringProducts(count) {
  const users = await Promise.all(range(WATCHES_PER_PRODUCT).map(() => createUser(context)));
  const products = await Promise.all(
    range(count).map(() => createProduct(context, { currentLowest: 9000 })),
  );
  const fields = { baselinePrice: 10000, createdAt: clock.now() };
  const buildWatches = (product) =>
    users.map((user) => ({ userId: user.id, productId: product.id, ...fields }));
  await db.PriceWatch.bulkCreate(products.flatMap(buildWatches));
  return products.map((product) => product.id);
}

describe('enqueueWatchChecks', () => {
  it('starts another job once one has the watches of a whole transaction', async () => {
    const productsPerJob = USERS_PER_TRANSACTION / WATCHES_PER_PRODUCT;
    await enqueueWatchChecks(context, await createFiringProducts(productsPerJob + 1));

    const jobs = await db.select(
      `SELECT json_array_length(payload -> 'productIds') AS product_count
       FROM graphile_worker._private_jobs ORDER BY 1`,
    );
    assert.deepEqual(jobs, [{ productCount: 1 }, { productCount: productsPerJob }]);
  });
});
