import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { differenceInMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import { createProxiedContext } from '../../test/proxiedContext.js';
import { setUpTestContext } from '../../test/testContext.js';
import { exitThread, getTime, isOnMainThread, selectRows } from '../../test/threadTasks.js';
import { waitUntil } from '../../test/waitUntil.js';
import { offloadToThread, THREAD_POOL_CAPACITY } from './threadPool.js';

const context = await setUpTestContext();

const offload = (task) => offloadToThread(import.meta.resolve('../../test/threadTasks.js'), task);

describe('an offloaded function', () => {
  it('runs outside the main thread', async () => {
    assert.equal(await offload(isOnMainThread)(context), false);
  });

  it("has the caller's time", async () => {
    context.clock.advance({ days: 400 });
    assert.equal(differenceInMinutes(await offload(getTime)(context), context.clock.now()), 0);
  });

  it("queries the caller's database", async () => {
    const sql = 'SELECT current_database()';
    assert.deepEqual(await offload(selectRows)(context, sql), await context.db.select(sql));
  });

  it('rejects with the message of a database error', async () => {
    await assert.rejects(offload(selectRows)(context, 'SELECT 1 / 0'), {
      message: 'division by zero',
    });
  });

  it('runs for each call beyond the capacity of the pool', async () => {
    const values = range(2 * THREAD_POOL_CAPACITY);
    const results = await Promise.all(
      values.map((value) => offload(selectRows)(context, `SELECT ${value} AS value`)),
    );
    assert.deepEqual(
      results.map(([row]) => row.value),
      values,
    );
  });

  it('runs in a new thread after one has died', async () => {
    await assert.rejects(offload(exitThread)(context), /exited/);
    assert.equal(await offload(isOnMainThread)(context), false);
  });

  it('reconnects after a database outage', async (test) => {
    const { proxiedContext, proxy, close } = await createProxiedContext(context);
    test.after(close);
    const selectOne = () => offload(selectRows)(proxiedContext, 'SELECT 1 AS value');
    await selectOne();

    proxy.dropConnections();
    proxy.restore();
    assert.deepEqual(await waitUntil(() => selectOne().catch(() => null)), [{ value: 1 }]);
  });
});
