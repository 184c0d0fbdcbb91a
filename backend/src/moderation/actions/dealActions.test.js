import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import { createApiClient } from '../../../test/api.js';
import { createDeal } from '../../../test/deals.js';
import { createReport, setUpAdminClient } from '../../../test/moderation.js';
import { createLinkedDeal, createObservedProduct } from '../../../test/prices.js';
import { setUpTestContext } from '../../../test/testContext.js';

const context = await setUpTestContext();
const admin = setUpAdminClient(context);
const { db } = context;

let product;
let deal;

beforeEach(async () => {
  product = await createObservedProduct(context, [50_000]);
  deal = await createLinkedDeal(context, product, { price: 40_000 });
});

const postAction = (name, body) => admin.post(`/deals/${deal.id}/${name}`, body);
const getDealStatus = async () => (await db.Deal.findByPk(deal.id)).status;
const reloadProduct = ({ id }) => db.Product.findByPk(id);

describe('POST /admin/deals/:id/end', () => {
  it("takes the deal out of the product's current prices", async () => {
    await postAction('end').expect(200);
    assert.equal((await reloadProduct(product)).currentLowest, 50_000);
  });

  it('outlasts a poll that still finds the post active', async () => {
    await postAction('end');
    await createDeal(context, { postId: deal.sourcePostId, title: deal.title, status: 'active' });
    assert.equal(await getDealStatus(), 'ended');
  });

  it('ends the cross-posts of the deal too', async () => {
    await createLinkedDeal(context, product, { price: 40_000, board: 'clien' });
    await postAction('end');
    assert.equal((await reloadProduct(product)).currentLowest, 50_000);
  });

  it('can be undone', async () => {
    await postAction('end');
    await postAction('end', { isEnded: false });
    assert.equal(await getDealStatus(), 'active');
  });
});

describe('POST /admin/deals/:id/relink', () => {
  it("moves the deal's price to the other product", async () => {
    const otherProduct = await createObservedProduct(context, [45_000]);
    await postAction('relink', { productId: otherProduct.id }).expect(200);

    assert.equal((await reloadProduct(product)).lowestEver, 50_000);
    assert.equal((await reloadProduct(otherProduct)).lowestEver, 40_000);
  });

  it('requires productId, even to unlink', async () => {
    await postAction('relink', {}).expect(400);
  });

  it('answers 404 for an unknown product', async () => {
    await postAction('relink', { productId: randomUUID() }).expect(404);
  });
});

describe('POST /admin/deals/:id/void-price', () => {
  it('removes the price from the all-time low', async () => {
    await postAction('void-price').expect(200);
    assert.equal((await reloadProduct(product)).lowestEver, 50_000);
  });

  it('marks the card of a deal that has no product', async () => {
    deal = await createDeal(context);
    await postAction('void-price');

    const { body } = await createApiClient(context).get('/deals');
    assert.equal(body.items[0].priceNote, '잘못된 가격');
  });

  it('can be undone', async () => {
    await postAction('void-price');
    await postAction('void-price', { isVoided: false });
    assert.equal((await reloadProduct(product)).lowestEver, 40_000);
  });
});

describe('a correction', () => {
  const cases = [
    { name: 'end', reason: 'ended' },
    { name: 'void-price', reason: 'wrong_price' },
    { name: 'relink', reason: 'wrong_match', body: { productId: null } },
  ];
  for (const { name, reason, body } of cases) {
    it(`by ${name} resolves only the reports with reason=${reason}`, async () => {
      for (const other of cases) {
        await createReport(context, { dealId: deal.id, reason: other.reason });
      }
      await postAction(name, body);

      const { body: page } = await admin.get('/reports?status=resolved');
      const resolvedReasons = page.items.map((report) => report.reason);
      assert.deepEqual(resolvedReasons, [reason]);
    });
  }
});
