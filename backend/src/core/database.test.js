import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setUpTestContext } from '../../test/testContext.js';
import { waitUntil } from '../../test/waitUntil.js';
import { acquireLock } from './locks.js';

const context = await setUpTestContext();
const { db } = context;

describe('database', () => {
  it('returns rows with camelCase keys', async () => {
    const rows = await db.select('SELECT $text::text AS mall_name', { text: "$1 ' ;" });
    assert.deepEqual(rows, [{ mallName: "$1 ' ;" }]);
  });

  it('repeats a transaction that was aborted to break a deadlock', async () => {
    const heldLocks = new Set();
    const lockInOrder = (first, second) =>
      db.runTransaction(async (transaction) => {
        await acquireLock(context, first, transaction);
        heldLocks.add(first);
        await waitUntil(() => heldLocks.size === 2);
        await acquireLock(context, second, transaction);
        return 'committed';
      });
    const results = await Promise.all([lockInOrder('a', 'b'), lockInOrder('b', 'a')]);
    assert.deepEqual(results, ['committed', 'committed']);
  });
});
