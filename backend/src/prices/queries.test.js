import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { difference } from 'es-toolkit';
import { setUpTestContext } from '../../test/testContext.js';
import { PRICING_DEAL_COLUMNS } from './queries.js';

const { db } = await setUpTestContext();

describe('the index deals_by_product', () => {
  it('covers every column that pricing reads', async () => {
    const [{ indexedColumns }] = await db.select(
      `SELECT json_agg(attname) AS indexed_columns FROM pg_attribute
       WHERE attrelid = 'deals_by_product'::regclass`,
    );
    assert.deepEqual(difference(PRICING_DEAL_COLUMNS.match(/\w+/g), indexedColumns), []);
  });
});
