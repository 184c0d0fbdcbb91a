import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setUpTestContext } from '../../test/testContext.js';
import { offloadTask, selectRows } from '../../test/threadTasks.js';
import { waitUntil } from '../../test/waitUntil.js';
import { enqueueJob } from './jobs.js';
import { URGENT_PRIORITY, yieldToUrgentJobs } from './urgentJobs.js';

const context = await setUpTestContext();
const { db } = context;

async function addRunningJob({ priority, age = '0 seconds' }) {
  await enqueueJob(context, { name: 'sample', priority });
  await db.execute(
    "UPDATE graphile_worker._private_jobs SET locked_by = 'pool', locked_at = now() - $age::interval",
    { age },
  );
}

async function countQueueChecks(test) {
  const { mock } = test.mock.method(db, 'select');
  await yieldToUrgentJobs(context);
  return mock.callCount();
}

describe('yieldToUrgentJobs', () => {
  it('delays an offloaded function until a running urgent job has ended', async (test) => {
    await addRunningJob({ priority: URGENT_PRIORITY });
    const { mock } = test.mock.method(db, 'select');
    const visibleJobs = offloadTask(selectRows)(context, 'SELECT id FROM graphile_worker.jobs');
    await waitUntil(() => mock.callCount() > 1);

    await db.execute('DELETE FROM graphile_worker._private_jobs');
    assert.deepEqual(await visibleJobs, []);
  });

  it('does not wait for an ordinary job', async (test) => {
    await addRunningJob({ priority: 0 });
    assert.equal(await countQueueChecks(test), 1);
  });

  it('does not wait for an urgent job that no worker has started', async (test) => {
    await enqueueJob(context, { name: 'sample', priority: URGENT_PRIORITY });
    assert.equal(await countQueueChecks(test), 1);
  });

  it('does not wait for an urgent job that hangs', async (test) => {
    await addRunningJob({ priority: URGENT_PRIORITY, age: '11 seconds' });
    assert.equal(await countQueueChecks(test), 1);
  });
});
