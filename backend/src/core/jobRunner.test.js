import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import pg from 'pg';
import { withLockHeld } from '../../test/locks.js';
import { createProxiedContext } from '../../test/proxiedContext.js';
import { setUpTestContext } from '../../test/testContext.js';
import { waitUntil } from '../../test/waitUntil.js';
import { startJobRunner } from './jobRunner.js';
import { enqueueJob, enqueueJobs, POOL_CONCURRENCY } from './jobs.js';

const LEAP_DAY_CRON = '0 0 29 2 *';

const context = await setUpTestContext();
const { db } = context;

const listJobs = () => db.select('SELECT id FROM graphile_worker.jobs');
const waitForEmptyQueue = () => waitUntil(async () => (await listJobs()).length === 0);
const waitForRuns = (job, count) => waitUntil(() => job.run.mock.callCount() >= count);

function createJob(test, fields) {
  return { name: 'sample', pool: 'maintenance', run: test.mock.fn(), ...fields };
}

async function startProxiedRunner(test, jobs, configOverrides) {
  const { proxiedContext, proxy, close } = await createProxiedContext(context, configOverrides);
  const runner = await startJobRunner(proxiedContext, jobs);
  test.after(() => runner.stop().then(close));
  return proxy;
}

async function countQueueRestarts() {
  const { values } = await context.metrics.queueRestarts.get();
  return values[0].value;
}

/** Finishes a job while its row is locked, so that recording its completion times out. */
async function finishWithFailedCompletion({ id, finish }) {
  const restartCount = await countQueueRestarts();
  const lockSql = `SELECT FROM graphile_worker._private_jobs WHERE id = ${id} FOR UPDATE`;
  await withLockHeld(context, lockSql, () => {
    finish();
    return waitUntil(async () => (await countQueueRestarts()) > restartCount);
  });
}

describe('job runner', () => {
  it('passes the payload to the job', async (test) => {
    const job = createJob(test);
    await startProxiedRunner(test, [job]);
    await enqueueJob(context, { name: 'sample', payload: { value: 7 } });
    await waitForRuns(job, 1);
    assert.deepEqual(job.run.mock.calls[0].arguments[1], { value: 7 });
  });

  it('discards a job whose transaction rolls back', async () => {
    const attempt = db.runTransaction(async (transaction) => {
      await enqueueJob(context, { name: 'sample' }, transaction);
      throw new Error('rollback');
    });
    await assert.rejects(attempt, /rollback/);
    assert.deepEqual(await listJobs(), []);
  });

  it('leaves no heartbeat when it stops', async (test) => {
    const runner = await startJobRunner(context, [createJob(test)]);
    await runner.stop();
    assert.equal(await db.WorkerHeartbeat.count(), 0);
  });

  it('leaves no heartbeat when its connections never finish closing', async (test) => {
    const { end } = pg.Pool.prototype;
    test.mock.method(pg.Pool.prototype, 'end', function endWithoutSettling() {
      return new Promise(() => end.call(this));
    });
    const config = { ...context.config, HEARTBEAT_TIMEOUT_MS: 9000 };
    const runner = await startJobRunner({ ...context, config }, [createJob(test)]);
    await runner.stop();
    assert.equal(await db.WorkerHeartbeat.count(), 0);
  });

  it('stops without an unhandled rejection while its LISTEN is unanswered', async (test) => {
    const config = { HEARTBEAT_TIMEOUT_MS: 3000 };
    const { proxiedContext, proxy, close } = await createProxiedContext(context, config);
    test.after(close);
    const listenRequest = proxy.blackHoleOnRequest('LISTEN');
    const runner = await startJobRunner(proxiedContext, [createJob(test)]);
    await listenRequest;
    await runner.stop();
  });

  it('runs an alert job while observations hold every connection', async (test) => {
    const jobs = [
      { name: 'observe', pool: 'observations', run: (jobContext) => jobContext.db.Product.count() },
      { name: 'alert', pool: 'alerts', run: (jobContext) => jobContext.db.Keyword.count() },
    ];
    await startProxiedRunner(test, jobs, { DATABASE_POOL_SIZE: 1 });
    await withLockHeld(context, 'LOCK products', async (waitForBlockedSession) => {
      await enqueueJob(context, { name: 'observe' });
      await waitForBlockedSession();
      await enqueueJob(context, { name: 'alert' });
      await waitUntil(async () => (await listJobs()).length === 1);
    });
  });
});

describe('job runner after a database outage', () => {
  it('releases a job whose completion was lost', async (test) => {
    const job = createJob(test);
    const proxy = await startProxiedRunner(test, [job], { HEARTBEAT_TIMEOUT_MS: 3000 });
    job.run.mock.mockImplementationOnce(proxy.blackHole);
    await enqueueJob(context, { name: 'sample' });
    await waitForRuns(job, 1);

    proxy.restore();
    await waitForEmptyQueue();
  });

  it('releases a job whose completion failed before others of its pool succeeded', async (test) => {
    const runningJobs = [];
    const run = (jobContext, payload, { job }) =>
      job.attempts === 1 && new Promise((finish) => runningJobs.push({ id: job.id, finish }));
    const job = { name: 'sample', pool: 'alerts', run };
    await startProxiedRunner(test, [job], { HEARTBEAT_TIMEOUT_MS: 3000 });
    await enqueueJobs(context, Array(POOL_CONCURRENCY.alerts).fill({ name: 'sample' }));
    await waitUntil(() => runningJobs.length === POOL_CONCURRENCY.alerts);

    const [failingJob, ...otherJobs] = runningJobs;
    await finishWithFailedCompletion(failingJob);
    for (const { id, finish } of otherJobs) {
      finish();
      await waitUntil(async () => (await listJobs()).every((other) => other.id !== id));
    }
    await waitForEmptyQueue();
  });

  it('runs a job that was claimed but never received', async (test) => {
    const job = createJob(test);
    const proxy = await startProxiedRunner(test, [job], { HEARTBEAT_TIMEOUT_MS: 6000 });
    // The job is committed, and so becomes claimable, only once replies are being dropped.
    const lockSql =
      "LOCK graphile_worker.jobs IN SHARE MODE; SELECT graphile_worker.add_job('sample')";
    await enqueueJob(context, { name: 'sample' });
    await waitForEmptyQueue();
    await withLockHeld(context, lockSql, (waitForBlocked) =>
      waitForBlocked().then(proxy.dropReplies),
    );
    await waitForRuns(job, 2);
  });

  it('runs the scheduled jobs again', async (test) => {
    const job = createJob(test, { cron: LEAP_DAY_CRON });
    const proxy = await startProxiedRunner(test, [job], { HEARTBEAT_TIMEOUT_MS: 3000 });
    await waitForEmptyQueue();

    proxy.blackHole();
    proxy.restore();
    await waitForRuns(job, 2);
  });
});
