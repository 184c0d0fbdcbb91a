import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import { pick, range } from 'es-toolkit';
import { createApiClient } from '../../test/api.js';
import { itRequiresUser } from '../../test/authentication.js';
import { createDeal } from '../../test/deals.js';
import { countConcurrentStatuses } from '../../test/rateLimits.js';
import { setUpTestContext } from '../../test/testContext.js';
import { createUser } from '../../test/users.js';
import { moveWishes } from './moveWishes.js';

const context = await setUpTestContext();
const api = createApiClient(context);
const { db, clock } = context;

const PRODUCT_FIELDS = { name: '무선 키보드', normalizedKey: '무선키보드', currentLowest: 50_000 };
const COLA_POST = { postId: '1', title: '[G마켓] 코카콜라 제로 (29,900원/무료)' };

let user;

beforeEach(async () => {
  user = await createUser(context);
});

const createProducts = (count) => db.Product.bulkCreate(range(count).map(() => PRODUCT_FIELDS));
const saveWish = (path, owner = user) => api.put(`/wishes/${path}`).set(owner.headers);
const removeWish = (path, owner = user) => api.delete(`/wishes/${path}`).set(owner.headers);
const getWishes = (query = {}) => api.get('/wishes').query(query).set(user.headers);
const getWishedIds = () => api.get('/wishes/ids').set(user.headers);

async function getPriceFields() {
  const { body } = await getWishes().expect(200);
  return pick(body.items[0], ['status', 'currentPrice', 'priceChange']);
}

describe('wish routes', () => {
  itRequiresUser(context, [
    'GET /wishes',
    'GET /wishes/ids',
    'PUT /wishes/deals/:id',
    'PUT /wishes/products/:id',
    'DELETE /wishes/deals/:id',
    'DELETE /wishes/products/:id',
  ]);
});

describe('saving a wish', () => {
  it('adds the deal or product to the saved ids', async () => {
    const deal = await createDeal(context);
    const [product] = await createProducts(1);
    await saveWish(`deals/${deal.id}`).expect(204);
    await saveWish(`products/${product.id}`).expect(204);

    await getWishedIds().expect({ dealIds: [deal.id], productIds: [product.id] });
  });

  it('stores one wish for simultaneous requests', async () => {
    const deal = await createDeal(context);
    const statuses = await countConcurrentStatuses(3, () => saveWish(`deals/${deal.id}`));

    assert.deepEqual(statuses, { 204: 3 });
    assert.equal(await db.Wish.count(), 1);
  });

  it('stops at 500 wishes under simultaneous requests', async () => {
    const toWish = ({ id }) => ({ userId: user.id, productId: id, createdAt: clock.now() });
    await db.Wish.bulkCreate((await createProducts(499)).map(toWish));
    const products = await createProducts(3);

    const statuses = await countConcurrentStatuses(3, (index) =>
      saveWish(`products/${products[index].id}`),
    );
    assert.deepEqual(statuses, { 204: 1, 409: 2 });
  });

  it('answers 404 for an unknown or malformed id', async () => {
    await saveWish(`deals/${randomUUID()}`).expect(404);
    await saveWish(`products/${randomUUID()}`).expect(404);
    await saveWish('products/nonsense').expect(404);
  });
});

describe('removing a wish', () => {
  it('can be repeated', async () => {
    const deal = await createDeal(context);
    await saveWish(`deals/${deal.id}`);
    await removeWish(`deals/${deal.id}`).expect(204);
    await removeWish(`deals/${deal.id}`).expect(204);

    await getWishedIds().expect({ dealIds: [], productIds: [] });
  });

  it("keeps another user's wish", async () => {
    const [product] = await createProducts(1);
    await saveWish(`products/${product.id}`);
    await removeWish(`products/${product.id}`, await createUser(context));

    await getWishedIds().expect({ dealIds: [], productIds: [product.id] });
  });
});

describe('GET /wishes', () => {
  it('shows a deal with the change since it was saved', async () => {
    const deal = await createDeal(context, COLA_POST);
    await saveWish(`deals/${deal.id}`);
    await createDeal(context, { ...COLA_POST, title: '[G마켓] 코카콜라 제로 (27,900원/무료)' });

    const [{ id, ...wish }] = (await getWishes()).body.items;
    assert.deepEqual(wish, {
      kind: 'deal',
      dealId: deal.id,
      productId: null,
      name: '코카콜라 제로',
      imageUrl: null,
      category: deal.category,
      mallName: 'G마켓',
      status: 'active',
      savedPrice: 29_900,
      currentPrice: 27_900,
      priceChange: -2000,
      createdAt: '2027-01-08T03:00:00.000Z',
    });
  });

  const dealCases = [
    { status: 'ended', currentPrice: 29_900, priceChange: null },
    { status: 'deleted', currentPrice: null, priceChange: null },
  ];
  for (const expected of dealCases) {
    it(`marks a deal that is ${expected.status}`, async () => {
      await saveWish(`deals/${(await createDeal(context, COLA_POST)).id}`);
      await createDeal(context, { ...COLA_POST, status: expected.status });
      assert.deepEqual(await getPriceFields(), expected);
    });
  }

  const productCases = [
    { status: 'active', currentPrice: 53_000, priceChange: 3000 },
    { status: 'unavailable', currentPrice: null, priceChange: null },
  ];
  for (const expected of productCases) {
    it(`follows a product whose lowest price becomes ${expected.currentPrice}`, async () => {
      const [product] = await createProducts(1);
      await saveWish(`products/${product.id}`);
      await product.update({ currentLowest: expected.currentPrice });
      assert.deepEqual(await getPriceFields(), expected);
    });
  }

  it('pages from the last saved to the first', async () => {
    const ids = (await createProducts(3)).map((product) => product.id);
    for (const id of ids) await saveWish(`products/${id}`);
    const { body: firstPage } = await getWishes({ limit: 2 });
    const { body: lastPage } = await getWishes({ limit: 2, cursor: firstPage.nextCursor });

    const actualIds = [...firstPage.items, ...lastPage.items].map((wish) => wish.productId);
    assert.deepEqual(actualIds, ids.toReversed());
    assert.deepEqual([lastPage.total, lastPage.nextCursor], [3, null]);
  });

  it("omits another user's wishes", async () => {
    await saveWish(`deals/${(await createDeal(context)).id}`, await createUser(context));
    await getWishes().expect({ items: [], nextCursor: null, total: 0 });
    await getWishedIds().expect({ dealIds: [], productIds: [] });
  });

  it('rejects a limit of 0', async () => {
    await getWishes({ limit: 0 }).expect(400);
  });
});

describe('moveWishes', () => {
  it('points a wish at the target product', async () => {
    const [source, target] = await createProducts(2);
    await saveWish(`products/${source.id}`);
    await moveWishes(context, { sourceId: source.id, targetId: target.id });

    await getWishedIds().expect({ dealIds: [], productIds: [target.id] });
  });

  it('leaves one wish to a user who saved both products', async () => {
    const [source, target] = await createProducts(2);
    await saveWish(`products/${source.id}`);
    await saveWish(`products/${target.id}`);
    await moveWishes(context, { sourceId: source.id, targetId: target.id });

    await getWishedIds().expect({ dealIds: [], productIds: [target.id] });
  });
});
