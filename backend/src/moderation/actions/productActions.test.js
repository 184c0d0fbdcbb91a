import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createApiClient } from '../../../test/api.js';
import { createDeals } from '../../../test/deals.js';
import { setUpAdminClient } from '../../../test/moderation.js';
import { createObservedProduct } from '../../../test/prices.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { createUser } from '../../../test/users.js';

const context = await setUpTestContext();
const api = createApiClient(context);
const admin = setUpAdminClient(context);
const { db } = context;

/** A product is created when a second deal names the same thing. */
async function createTwoProducts() {
  const keyboardPost = { title: '[G마켓] 로지텍 K380 키보드 (30,000원/무료)' };
  const mousePost = { title: '[G마켓] 로지텍 M331 마우스 (20,000원/무료)' };
  const deals = await createDeals(context, [keyboardPost, mousePost, keyboardPost, mousePost]);
  return { targetId: deals[0].productId, sourceId: deals[1].productId };
}

const mergeProducts = ({ sourceId, targetId }) =>
  admin.post(`/products/${sourceId}/merge`, { intoProductId: targetId });
const getLowestEver = async (productId) => (await db.Product.findByPk(productId)).lowestEver;

describe('POST /admin/products/:id/merge', () => {
  it("gives the target the source's prices", async () => {
    const ids = await createTwoProducts();
    await mergeProducts(ids).expect(200);
    assert.equal(await getLowestEver(ids.targetId), 20_000);
  });

  it('points wishes for the source at the target, whether saved before or after', async () => {
    const ids = await createTwoProducts();
    const users = [await createUser(context), await createUser(context)];
    await api.put(`/wishes/products/${ids.sourceId}`).set(users[0].headers);
    await mergeProducts(ids);
    await api.put(`/wishes/products/${ids.sourceId}`).set(users[1].headers);

    const expected = { dealIds: [], productIds: [ids.targetId] };
    for (const user of users) await api.get('/wishes/ids').set(user.headers).expect(expected);
  });

  it('refuses to merge a product into itself', async () => {
    const { sourceId } = await createTwoProducts();
    await mergeProducts({ sourceId, targetId: sourceId }).expect(409);
  });
});

describe('POST /admin/products/:id/split', () => {
  it('moves a listed key and its prices to a new product', async () => {
    const { sourceId, targetId } = await createTwoProducts();
    await mergeProducts({ sourceId, targetId });
    const { body: keys } = await admin.get(`/products/${targetId}/keys`);
    const { normalizedKey } = keys.items.find((key) => key.name.includes('마우스'));

    const { body } = await admin.post(`/products/${targetId}/split`, { normalizedKey }).expect(200);
    const lows = await Promise.all(body.details.productIds.map(getLowestEver));
    assert.deepEqual(lows, [30_000, 20_000]);
  });
});

describe('GET /admin/products/:id/keys', () => {
  it('answers 404 for an unknown product', async () => {
    await admin.get(`/products/${randomUUID()}/keys`).expect(404);
  });
});

describe('POST /admin/products/:id/void-price', () => {
  it("removes a mall's price from the all-time low", async () => {
    const { id } = await createObservedProduct(context, [50_000, 35_000, 48_000]);
    await admin.post(`/products/${id}/void-price`, { mallName: '11번가', price: 35_000 });
    assert.equal(await getLowestEver(id), 48_000);
  });
});
