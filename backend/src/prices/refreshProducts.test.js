import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createLinkedDeal, createObservedProduct, observePrices } from '../../test/prices.js';
import { setUpTestContext } from '../../test/testContext.js';
import { relinkDeal } from '../collector/productCorrections.js';
import { refreshProducts } from './refreshProducts.js';

const context = await setUpTestContext();
const { db, clock } = context;

/** `xmin` is the transaction that last wrote a row. */
async function listRowVersions(tables) {
  const sql = tables.map((table) => `SELECT xmin::text FROM ${table}`).join(' UNION ALL ');
  return (await db.select(sql)).map(({ xmin }) => xmin).sort();
}

describe('refreshProducts', () => {
  it('writes nothing when nothing has changed', async () => {
    const tables = [
      'products',
      'deals',
      'price_points',
      'verdicts',
      'price_drops',
      'price_refreshes',
    ];
    const product = await createObservedProduct(context, Array(15).fill(50_000));
    await createLinkedDeal(context, product, { price: 45_000 });
    const expected = await listRowVersions(tables);

    clock.advance({ minutes: 5 });
    await db.runTransaction((transaction) => refreshProducts(context, [product.id], transaction));
    assert.deepEqual(await listRowVersions(tables), expected);
  });

  it('writes only the new point when one arrives in the middle of the history', async () => {
    const product = await createObservedProduct(context, Array(5).fill(50_000));
    const before = await listRowVersions(['price_points']);
    await observePrices(context, product, [{ price: 48_000, mallName: '옥션', daysAgo: 3 }]);
    const after = await listRowVersions(['price_points']);
    assert.equal(after.filter((version) => !before.includes(version)).length, 1);
  });

  it('clears the badges of a deal that loses its product', async () => {
    const product = await createObservedProduct(context, Array(15).fill(50_000));
    const deal = await createLinkedDeal(context, product, { price: 45_000 });
    await db.runTransaction((transaction) =>
      relinkDeal(context, { dealId: deal.id, productId: null }, transaction),
    );
    const { verdictLevel, lowBadge } = await db.Deal.findByPk(deal.id);
    assert.deepEqual([verdictLevel, lowBadge], [null, null]);
  });
});
