import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { differenceInMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import { createProxiedContext } from '../../test/proxiedContext.js';
import { setUpTestContext } from '../../test/testContext.js';
import {
  exitThread,
  getTime,
  isOnMainThread,
  offloadTask,
  selectRows,
} from '../../test/threadTasks.js';
import { waitUntil } from '../../test/waitUntil.js';
import { createThreadPool, THREAD_POOL_CAPACITY } from './threadPool.js';

const context = await setUpTestContext();

describe('an offloaded function', () => {
  it('runs outside the main thread', async () => {
    assert.equal(await offloadTask(isOnMainThread)(context), false);
  });

  it("has the caller's time", async () => {
    context.clock.advance({ days: 400 });
    assert.equal(differenceInMinutes(await offloadTask(getTime)(context), context.clock.now()), 0);
  });

  it("queries the caller's database", async () => {
    const sql = 'SELECT current_database()';
    assert.deepEqual(await offloadTask(selectRows)(context, sql), await context.db.select(sql));
  });

  it('rejects with the message and code of a database error', async () => {
    await assert.rejects(offloadTask(selectRows)(context, 'SELECT 1 / 0'), {
      message: 'division by zero (code=22012)',
    });
  });

  it('runs for each call beyond the capacity of the pool', async () => {
    const values = range(2 * THREAD_POOL_CAPACITY);
    const results = await Promise.all(
      values.map((value) => offloadTask(selectRows)(context, `SELECT ${value} AS value`)),
    );
    assert.deepEqual(
      results.map(([row]) => row.value),
      values,
    );
  });

  it('runs in a new thread after one has died', async () => {
    await assert.rejects(offloadTask(exitThread)(context), /exited/);
    assert.equal(await offloadTask(isOnMainThread)(context), false);
  });

  it('rejects each call while no thread can start', async () => {
    const threadPool = createThreadPool(context, new URL('./missing.js', import.meta.url));
    const runTask = () => offloadTask(isOnMainThread)({ ...context, threadPool });
    await assert.rejects(runTask());
    await assert.rejects(runTask());
  });

  it('reconnects after a database outage', async (test) => {
    const { proxiedContext, proxy, close } = await createProxiedContext(context);
    test.after(close);
    const selectOne = () => offloadTask(selectRows)(proxiedContext, 'SELECT 1 AS value');
    await selectOne();

    proxy.dropConnections();
    proxy.restore();
    assert.deepEqual(await waitUntil(() => selectOne().catch(() => null)), [{ value: 1 }]);
  });
});
