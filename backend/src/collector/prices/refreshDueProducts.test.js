import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { runPendingJobs } from '../../../test/jobs.js';
import { createLinkedDeal, createObservedProduct, observePrices } from '../../../test/prices.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { enqueueJob } from '../../core/jobs.js';

const context = await setUpTestContext();
const { db, clock } = context;

async function runSweepAfter(duration) {
  clock.advance(duration);
  await enqueueJob(context, { name: 'refresh_due_products' });
  await runPendingJobs(context, { pools: ['maintenance'] });
}

describe('refresh_due_products', () => {
  it('clears the current lowest price and the verdict when the last offer goes stale', async () => {
    const { id } = await createObservedProduct(context, Array(5).fill(50_000));
    assert.equal((await db.Verdict.findByPk(id)).level, 'good');
    await runSweepAfter({ hours: 24 });
    assert.equal((await db.Product.findByPk(id)).currentLowest, null);
    assert.equal(await db.Verdict.findByPk(id), null);
  });

  it('falls back to the mall price when a deal is a day old', async () => {
    const product = await createObservedProduct(context, Array(5).fill(60_000));
    await observePrices(context, product, [{ price: 60_000 }]);
    await createLinkedDeal(context, product, { price: 50_000 });
    await runSweepAfter({ hours: 24 });
    assert.equal((await db.Product.findByPk(product.id)).currentLowest, 60_000);
    assert.equal((await db.Verdict.findByPk(product.id)).level, 'wait');
  });

  it('deletes a drop after 24 hours', async () => {
    const product = await createObservedProduct(context, [60_000]);
    await observePrices(context, product, [{ price: 50_000 }]);
    await runSweepAfter({ hours: 23 });
    assert.equal(await db.PriceDrop.count(), 1);
    await runSweepAfter({ hours: 1 });
    assert.equal(await db.PriceDrop.count(), 0);
  });

  it("updates a deal's verdict when the low leaves the last 365 days", async () => {
    const product = await createObservedProduct(context, Array(5).fill(60_000));
    await observePrices(context, product, [{ price: 40_000, daysAgo: 365 }]);
    const deal = await createLinkedDeal(context, product, { price: 55_000 });
    assert.equal(deal.verdictLevel, 'wait');
    await runSweepAfter({ hours: 12 });
    assert.equal((await db.Deal.findByPk(deal.id)).verdictLevel, 'good');
  });
});
