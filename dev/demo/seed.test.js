import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';
import { createDeal } from '../../backend/test/deals.js';
import { setUpTestContext } from '../../backend/test/testContext.js';
import { CATALOG } from './catalog/index.js';
import { seedDemoData } from './seed.js';

const context = await setUpTestContext();
const { db } = context;

describe('seedDemoData', () => {
  afterEach(() => db.execute('DROP SCHEMA IF EXISTS demo'));

  it('creates one product with deals for each catalog item, in all eight categories', async () => {
    await seedDemoData(context);
    const [counts] = await db.select(
      `SELECT count(DISTINCT product_id)::integer AS products,
         count(DISTINCT category)::integer AS categories
       FROM deals`,
    );
    assert.deepEqual(counts, { products: CATALOG.length, categories: 8 });
  });

  it('refuses a database that holds real data', async () => {
    await createDeal(context);
    await assert.rejects(seedDemoData(context), /Refusing to seed a database that holds real data/);
    assert.equal(await db.Deal.count(), 1);
  });
});
