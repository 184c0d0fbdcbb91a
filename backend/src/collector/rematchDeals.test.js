import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { runCli } from '../../test/cli.js';
import {
  buildTitle,
  createNamedDeals,
  getProductId,
  listProductGroups,
  matchItems,
} from '../../test/products.js';
import { setUpTestContext } from '../../test/testContext.js';
import { createUser } from '../../test/users.js';
import { findProduct } from '../products/queries.js';
import { mergeProducts, relinkDeal, splitProductKey } from './productCorrections.js';
import { rematchDeals } from './rematchDeals.js';

const context = await setUpTestContext();
const { db, clock } = context;

const SOY_MILK = '가람솔 두유 24팩';
const REWORDED_SOY_MILK = '두유 가람솔 24개';
const SHAMPOO = '누리봄 샴푸 2개';

const runCorrection = (correct, parameters) =>
  db.runTransaction((transaction) => correct(context, parameters, transaction));

/** Simulates a change of rules: the stored title now parses to another name. */
function changeStoredTitles(deals, name) {
  return db.Deal.update({ title: buildTitle(name) }, { where: { id: deals.map(({ id }) => id) } });
}

/** Creates two products that the present rules take for one. Returns a deal of each. */
async function createDuplicates() {
  const [deal] = await createNamedDeals(context, [SOY_MILK, SOY_MILK]);
  const duplicates = await createNamedDeals(context, [SHAMPOO, SHAMPOO]);
  await changeStoredTitles(duplicates, REWORDED_SOY_MILK);
  return [deal, duplicates[0]];
}

describe('rematchDeals', () => {
  it('keeps product ids when the rules have not changed', async () => {
    const deals = await createNamedDeals(context, [SOY_MILK, REWORDED_SOY_MILK, SHAMPOO]);

    await rematchDeals(context);

    const actual = await Promise.all(deals.map((deal) => getProductId(context, deal)));
    assert.deepEqual(actual, [deals[0].productId, deals[0].productId, null]);
  });

  it('does not let an unlinked deal displace a linked one', async () => {
    const linked = ['가람솔 젤리 12봉', '가람솔 젤리 12봉 은하수'];
    await createNamedDeals(context, [...linked, '가람솔 젤리 12봉 노을빛']);

    await rematchDeals(context);

    assert.deepEqual(await listProductGroups(context), [linked]);
  });

  it('renames a product whose deals now parse differently', async () => {
    const deals = await createNamedDeals(context, [SOY_MILK, SOY_MILK]);
    await changeStoredTitles(deals, SHAMPOO);

    await rematchDeals(context);

    assert.equal((await findProduct(context, deals[0].productId)).name, SHAMPOO);
  });

  it('links deals that now match', async () => {
    const [, deal] = await createNamedDeals(context, [SOY_MILK, SHAMPOO]);
    await changeStoredTitles([deal], REWORDED_SOY_MILK);

    await rematchDeals(context);

    assert.deepEqual(await listProductGroups(context), [[SOY_MILK, REWORDED_SOY_MILK]]);
  });

  it('unlinks a deal that no longer matches', async () => {
    const [, deal] = await createNamedDeals(context, [SOY_MILK, REWORDED_SOY_MILK]);
    await changeStoredTitles([deal], SHAMPOO);

    await rematchDeals(context);

    assert.deepEqual(await listProductGroups(context), [[SOY_MILK]]);
  });

  it('does not break a product up when only its first deal fits another', async () => {
    const vagueFirst = ['갤럭시 S25', '갤럭시 S25 256GB'];
    const larger = ['갤럭시 S25 512GB', '갤럭시 S25 512GB'];
    await createNamedDeals(context, [...vagueFirst, ...larger]);
    await matchItems(context, [{ name: larger[0] }]);

    await rematchDeals(context);

    assert.deepEqual(await listProductGroups(context), [vagueFirst, larger]);
  });

  it('redirects a product whose deals all joined another', async () => {
    const [deal, duplicate] = await createDuplicates();

    await rematchDeals(context);

    assert.equal((await findProduct(context, duplicate.productId)).id, deal.productId);
  });

  it('moves watches and wishes along with a redirected product', async () => {
    const [deal, duplicate] = await createDuplicates();
    const user = await createUser(context);
    const row = { userId: user.id, productId: duplicate.productId, createdAt: clock.now() };
    const watch = await db.PriceWatch.create({ ...row, baselinePrice: 9000 });
    const wish = await db.Wish.create(row);

    await rematchDeals(context);

    await Promise.all([watch.reload(), wish.reload()]);
    assert.deepEqual([watch.productId, wish.productId], [deal.productId, deal.productId]);
  });

  it("keeps a moderator's unlinking", async () => {
    const [deal] = await createNamedDeals(context, [SOY_MILK, SOY_MILK]);
    await runCorrection(relinkDeal, { dealId: deal.id, productId: null });

    await rematchDeals(context);

    assert.equal(await getProductId(context, deal), null);
  });

  it("keeps a moderator's merge, even when the keys change", async () => {
    const [target] = await createNamedDeals(context, [SHAMPOO, SHAMPOO]);
    const sources = await createNamedDeals(context, [SOY_MILK, SOY_MILK]);
    await runCorrection(mergeProducts, {
      sourceId: sources[0].productId,
      targetId: target.productId,
    });
    await changeStoredTitles(sources, '다온결 치약 3개');

    await rematchDeals(context);

    assert.equal(await getProductId(context, sources[0]), target.productId);
  });

  it("keeps a moderator's split", async () => {
    const [{ productId }] = await createNamedDeals(context, [SOY_MILK, REWORDED_SOY_MILK]);
    await runCorrection(splitProductKey, { productId, normalizedKey: '두유가람솔24개' });

    await rematchDeals(context);

    assert.deepEqual(await listProductGroups(context), [[SOY_MILK], [REWORDED_SOY_MILK]]);
  });

  it('leaves the id with the mall item when the deals depart', async () => {
    const [productId] = await matchItems(context, [{ name: SOY_MILK }]);
    await changeStoredTitles(await createNamedDeals(context, [REWORDED_SOY_MILK]), SHAMPOO);

    await rematchDeals(context);

    assert.equal((await findProduct(context, productId)).name, SOY_MILK);
  });

  it('keeps the batches that were committed before an interruption', async () => {
    const [deal, duplicate] = await createDuplicates();

    await assert.rejects(rematchDeals(context, () => assert.fail('interrupted')));

    assert.equal(await getProductId(context, duplicate), deal.productId);
  });
});

describe('rematch command', () => {
  it('prints the counts before and after', async () => {
    await createDuplicates();

    const { stdout } = await runCli(['rematch'], { DATABASE_URL: context.config.DATABASE_URL });

    assert.deepEqual(JSON.parse(stdout), {
      before: { linkedDeals: 4, products: 2 },
      after: { linkedDeals: 4, products: 1 },
    });
  });
});
