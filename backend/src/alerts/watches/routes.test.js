import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import { countBy, range } from 'es-toolkit';
import { postMallPrice } from '../../../test/alerts.js';
import { createApiClient } from '../../../test/api.js';
import { itRequiresUser } from '../../../test/authentication.js';
import { createObservedProduct, createProduct, observePrices } from '../../../test/prices.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { createUser } from '../../../test/users.js';
import { mergeProducts } from '../../collector/productCorrections.js';
import { saveWatch } from './watches.js';

const context = await setUpTestContext();
const api = createApiClient(context);

let user;
let product;
beforeEach(async () => {
  user = await createUser(context);
  product = await createObservedProduct(context, [100000]);
});

const putWatch = ({ id }, body, owner = user) =>
  api.put(`/watches/${id}`).set(owner.headers).send(body);
const resetWatch = ({ id }) => api.post(`/watches/${id}/reset`).set(user.headers);
const deleteWatch = ({ id }) => api.delete(`/watches/${id}`).set(user.headers);

async function listWatches(owner = user) {
  const { body } = await api.get('/watches').set(owner.headers).expect(200);
  return body.items;
}

describe('watch routes', () => {
  itRequiresUser(context, [
    'GET /watches',
    'PUT /watches/:productId',
    'POST /watches/:productId/reset',
    'DELETE /watches/:productId',
  ]);
});

describe('PUT /watches/:productId', () => {
  it('targets the current lowest price', async () => {
    const { body } = await putWatch(product).expect(200);
    assert.equal(body.baselinePrice, 100000);
  });

  it('targets the last known price when nobody sells the product', async () => {
    const staleProduct = await createProduct(context);
    await observePrices(context, staleProduct, [
      { price: 40000, daysAgo: 20 },
      { price: 42000, daysAgo: 10 },
    ]);
    const { body } = await putWatch(staleProduct).expect(200);
    assert.equal(body.baselinePrice, 42000);
  });

  it('asks for a target when the product has never had a price', async () => {
    const { body } = await putWatch(await createProduct(context)).expect(409);
    assert.equal(body.error.code, 'price_unknown');
  });

  it('leaves an existing watch unchanged when no target is given', async () => {
    const { body: watch } = await putWatch(product, { baselinePrice: 80000 });
    await putWatch(product).expect(200, watch);
  });

  it('creates one watch from simultaneous requests', async () => {
    await Promise.all(range(5).map(() => putWatch(product).expect(200)));
    assert.equal((await listWatches()).length, 1);
  });

  it('clears lastNotifiedPrice when the target is edited', async () => {
    await putWatch(product);
    await postMallPrice(context, product, { price: 95000 });
    const { body } = await putWatch(product, { baselinePrice: 90000 }).expect(200);
    assert.deepEqual([body.baselinePrice, body.lastNotifiedPrice], [90000, null]);
  });

  it('stops at 200 watches under simultaneous requests', async () => {
    const products = await Promise.all(
      range(205).map(() => createProduct(context, { currentLowest: 1000 })),
    );
    for (const watched of products.slice(0, 197)) {
      await saveWatch(context, { userId: user.id, product: watched });
    }
    const responses = await Promise.all(
      products.slice(197).map((unwatched) => putWatch(unwatched)),
    );
    const outcomes = countBy(responses, ({ body }) => body.error?.code ?? 'created');
    assert.deepEqual(outcomes, { created: 3, watch_limit: 5 });
  });

  it('rejects a target of zero', async () => {
    await putWatch(product, { baselinePrice: 0 }).expect(400);
  });

  it('answers 404 for an unknown product', async () => {
    await putWatch({ id: randomUUID() }).expect(404);
  });
});

describe('GET /watches', () => {
  it('lists the target, the current price and the last alert', async () => {
    await putWatch(product);
    await postMallPrice(context, product, { price: 95000 });
    await postMallPrice(context, product, { price: 98000 });
    const [watch] = await listWatches();
    assert.equal(watch.baselinePrice, 100000);
    assert.equal(watch.product.currentLowest, 98000);
    assert.equal(watch.lastNotifiedPrice, 95000);
  });
});

describe('POST /watches/:productId/reset', () => {
  it('clears lastNotifiedPrice and keeps the target', async () => {
    await putWatch(product);
    await postMallPrice(context, product, { price: 95000 });
    const { body } = await resetWatch(product).expect(200);
    assert.deepEqual([body.baselinePrice, body.lastNotifiedPrice], [100000, null]);
  });
});

describe('DELETE /watches/:productId', () => {
  it('deletes the watch, and can be repeated', async () => {
    await putWatch(product);
    await deleteWatch(product).expect(204);
    await deleteWatch(product).expect(204);
    assert.deepEqual(await listWatches(), []);
  });
});

describe("another user's watch", () => {
  let owner;
  let watch;
  beforeEach(async () => {
    owner = await createUser(context);
    watch = (await putWatch(product, {}, owner)).body;
  });

  it('is not listed', async () => {
    assert.deepEqual(await listWatches(), []);
  });

  it('is not edited', async () => {
    await putWatch(product, { baselinePrice: 1 });
    assert.deepEqual(await listWatches(owner), [watch]);
  });

  it('is not reset', async () => {
    await resetWatch(product).expect(404);
  });

  it('is not deleted', async () => {
    await deleteWatch(product);
    assert.deepEqual(await listWatches(owner), [watch]);
  });
});

describe('merging a watched product', () => {
  function mergeInto(target) {
    const ids = { sourceId: product.id, targetId: target.id };
    return context.db.runTransaction((transaction) => mergeProducts(context, ids, transaction));
  }

  const listTargets = async () =>
    (await listWatches()).map((watch) => [watch.product.id, watch.baselinePrice]);

  it('moves the watch to the remaining product', async () => {
    const target = await createProduct(context);
    await putWatch(product);
    await mergeInto(target);
    assert.deepEqual(await listTargets(), [[target.id, 100000]]);
  });

  it('keeps one watch for a user who watched both', async () => {
    const target = await createProduct(context);
    await putWatch(product);
    await putWatch(target, { baselinePrice: 70000 });
    await mergeInto(target);
    assert.deepEqual(await listTargets(), [[target.id, 70000]]);
  });
});
