import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createDeal } from '../../test/deals.js';
import {
  buildTitle,
  createNamedDeals,
  getProductId,
  listProductGroups,
} from '../../test/products.js';
import { setUpTestContext } from '../../test/testContext.js';
import { findProduct, searchProducts } from '../products/queries.js';
import { mergeProducts, relinkDeal, splitProductKey } from './productCorrections.js';

const context = await setUpTestContext();
const { db } = context;

const SOY_MILK = '가람솔 두유 24팩';
const REWORDED_SOY_MILK = '두유 가람솔 24개';
const SHAMPOO = '누리봄 샴푸 2개';

const runCorrection = (correct, parameters) =>
  db.runTransaction((transaction) => correct(context, parameters, transaction));

async function createProductId(name) {
  const [deal] = await createNamedDeals(context, [name, name]);
  return deal.productId;
}

describe('relinkDeal', () => {
  it('keeps the new link when the post is edited', async () => {
    const productId = await createProductId(SHAMPOO);
    const [deal] = await createNamedDeals(context, [SOY_MILK, SOY_MILK]);

    await runCorrection(relinkDeal, { dealId: deal.id, productId });
    await createDeal(context, { postId: deal.sourcePostId, title: buildTitle(SOY_MILK, 9000) });

    assert.equal(await getProductId(context, deal), productId);
  });

  it('keeps an unlinked deal out of a product that is created later', async () => {
    const [deal] = await createNamedDeals(context, [SOY_MILK]);

    await runCorrection(relinkDeal, { dealId: deal.id, productId: null });
    await createProductId(SOY_MILK);

    assert.equal(await getProductId(context, deal), null);
  });

  it("removes the deal's price from its old product", async () => {
    const productId = await createProductId(SOY_MILK);
    const deal = await createDeal(context, { title: buildTitle(SOY_MILK, 7000) });

    await runCorrection(relinkDeal, { dealId: deal.id, productId: null });

    assert.equal((await findProduct(context, productId)).lowestEver, 10_000);
  });

  it('rejects an unknown product', async () => {
    const [deal] = await createNamedDeals(context, [SOY_MILK]);
    await assert.rejects(runCorrection(relinkDeal, { dealId: deal.id, productId: randomUUID() }), {
      status: 404,
    });
  });
});

describe('mergeProducts', () => {
  async function createMerge() {
    const ids = {
      sourceId: await createProductId(SOY_MILK),
      targetId: await createProductId(SHAMPOO),
    };
    await runCorrection(mergeProducts, ids);
    return ids;
  }

  it('moves the deals', async () => {
    await createMerge();
    assert.deepEqual(await listProductGroups(context), [[SOY_MILK, SOY_MILK, SHAMPOO, SHAMPOO]]);
  });

  it("links a new wording of the source's name to the target", async () => {
    const { targetId } = await createMerge();
    const [deal] = await createNamedDeals(context, [REWORDED_SOY_MILK]);
    assert.equal(deal.productId, targetId);
  });

  it('opens the last target from an id that was merged twice', async () => {
    const { sourceId, targetId } = await createMerge();
    const lastId = await createProductId('다온결 치약 3개');

    await runCorrection(mergeProducts, { sourceId: targetId, targetId: lastId });

    assert.equal((await findProduct(context, sourceId)).id, lastId);
  });

  it('hides the source from search', async () => {
    await createMerge();
    assert.deepEqual(await searchProducts(context, { query: '두유', limit: 10 }), []);
  });

  it('rejects a merge that would form a cycle', async () => {
    const { sourceId, targetId } = await createMerge();
    await assert.rejects(runCorrection(mergeProducts, { sourceId: targetId, targetId: sourceId }), {
      status: 409,
    });
  });

  it('accounts for every table that references products', async () => {
    const movedTables = [
      'deals',
      'observed_items',
      'price_watches',
      'product_keys',
      'products',
      'seller_offers',
      'wishes',
    ];
    const rebuiltTables = ['price_drops', 'price_points', 'price_refreshes', 'verdicts'];
    const redirectedTables = ['alert_logs'];

    const rows = await db.select(`
      SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint
      WHERE confrelid = 'products'::regclass`);

    assert.deepEqual(
      rows.map(({ name }) => name).sort(),
      [...movedTables, ...rebuiltTables, ...redirectedTables].sort(),
    );
  });
});

describe('splitProductKey', () => {
  async function createSplit() {
    const [{ productId }] = await createNamedDeals(context, [SOY_MILK, REWORDED_SOY_MILK]);
    return runCorrection(splitProductKey, { productId, normalizedKey: '가람솔두유24팩' });
  }

  it('sends past and later deals of the key to the new product', async () => {
    await createSplit();
    await createNamedDeals(context, [SOY_MILK]);
    assert.deepEqual(await listProductGroups(context), [[SOY_MILK, SOY_MILK], [REWORDED_SOY_MILK]]);
  });

  it('renames a product that was named after the key', async () => {
    const [oldId] = await createSplit();
    assert.equal((await findProduct(context, oldId)).name, REWORDED_SOY_MILK);
  });

  it("rejects a product's only key", async () => {
    const parameters = {
      productId: await createProductId(SOY_MILK),
      normalizedKey: '가람솔두유24팩',
    };
    await assert.rejects(runCorrection(splitProductKey, parameters), { status: 409 });
  });

  it('rejects a key that the product does not have', async () => {
    const parameters = { productId: await createProductId(SOY_MILK), normalizedKey: '샴푸' };
    await assert.rejects(runCorrection(splitProductKey, parameters), { status: 404 });
  });
});
