import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import { noop } from 'es-toolkit';
import { runOnce } from 'graphile-worker';
import { setUpTestContext } from '../../test/testContext.js';
import { waitUntil } from '../../test/waitUntil.js';
import { createStreakTimer, startHeartbeat, unlockOrphanedJobs } from './heartbeat.js';
import { createQueueOptions, enqueueJob } from './jobs.js';

const context = await setUpTestContext();
const { db, config } = context;

function withHeartbeatTimeout(timeoutMs) {
  return { ...context, config: { ...config, HEARTBEAT_TIMEOUT_MS: timeoutMs } };
}

async function findLockHolder() {
  const [job] = await db.select('SELECT locked_by FROM graphile_worker.jobs');
  return job.lockedBy;
}

const isJobLocked = async () => (await findLockHolder()) !== null;

/** Locks a job for the rest of `test`, in a pool whose only heartbeat is at `heartbeatAt`. */
async function createLockedJob(test, { heartbeatAt }) {
  await enqueueJob(context, { name: 'sample' });
  const controller = new AbortController();
  const aborted = once(controller.signal, 'abort');
  const pool = runOnce({ ...createQueueOptions(context), taskList: { sample: () => aborted } });
  test.after(() => {
    controller.abort();
    return pool;
  });

  const poolId = await waitUntil(findLockHolder);
  if (heartbeatAt) await db.WorkerHeartbeat.create({ poolId, updatedAt: heartbeatAt });
}

describe('heartbeat', () => {
  it('unlocks the job of a pool once its heartbeat expires', async (test) => {
    await createLockedJob(test, { heartbeatAt: new Date() });
    const onUnlock = test.mock.fn();
    test.after(startHeartbeat(withHeartbeatTimeout(1000), onUnlock).stop);
    await waitUntil(() => onUnlock.mock.callCount());
    assert.equal(await isJobLocked(), false);
  });

  it('leaves the job of a pool with a recent heartbeat locked', async (test) => {
    await createLockedJob(test, { heartbeatAt: new Date() });
    await unlockOrphanedJobs(context);
    assert.equal(await isJobLocked(), true);
  });

  it('unlocks the job of a pool that died before its first heartbeat', async (test) => {
    await createLockedJob(test, { heartbeatAt: null });
    await unlockOrphanedJobs(withHeartbeatTimeout(0));
    assert.equal(await isJobLocked(), false);
  });

  it('unlocks nothing until it has itself been connected for the timeout', async (test) => {
    await createLockedJob(test, { heartbeatAt: new Date(0) });
    const heartbeat = startHeartbeat(context, noop);
    test.after(heartbeat.stop);
    await heartbeat.addPools(['pool-new']);
    assert.equal(await isJobLocked(), true);
  });
});

describe('createStreakTimer', () => {
  it('starts again from zero after a gap', () => {
    const measureStreakMs = createStreakTimer(30);
    assert.deepEqual([100, 110, 140, 171, 181].map(measureStreakMs), [0, 10, 40, 0, 10]);
  });
});
