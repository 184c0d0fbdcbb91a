import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { setUpTestContext } from '../../test/testContext.js';
import { waitUntil } from '../../test/waitUntil.js';
import { unlockOrphanedJobs } from './heartbeat.js';
import { startJobRunner } from './jobRunner.js';
import { enqueueJob } from './jobs.js';

const context = await setUpTestContext();
const { db, config } = context;

const BLOCKING_WORKER_PATH = fileURLToPath(
  new URL('../../test/blockingWorker.js', import.meta.url),
);

const listJobs = () => db.select('SELECT locked_by FROM graphile_worker.jobs');

async function startRecordingRunner(test) {
  const payloads = [];
  const run = async (jobContext, payload) => payloads.push(payload);
  const runner = await startJobRunner(context, [{ name: 'sample', pool: 'maintenance', run }]);
  test.after(() => runner.stop());
  return payloads;
}

async function startBlockedWorker(test) {
  await enqueueJob(context, { name: 'sample', payload: { value: 7 } });
  const worker = spawn(process.execPath, [BLOCKING_WORKER_PATH, config.DATABASE_URL]);
  test.after(() => worker.kill('SIGKILL'));
  await once(worker.stdout, 'data');
  await waitUntil(async () => (await listJobs()).every((job) => job.lockedBy));
  return worker;
}

describe('job runner', () => {
  it('passes the payload to the job', async (test) => {
    const payloads = await startRecordingRunner(test);
    await enqueueJob(context, { name: 'sample', payload: { value: 7 } });
    assert.deepEqual(await waitUntil(() => payloads[0]), { value: 7 });
  });

  it('discards a job whose transaction rolls back', async () => {
    const attempt = db.runTransaction(async (transaction) => {
      await enqueueJob(context, { name: 'sample' }, transaction);
      throw new Error('rollback');
    });
    await assert.rejects(attempt, /rollback/);
    assert.deepEqual(await listJobs(), []);
  });

  it('takes over the job of a killed worker once its heartbeat expires', async (test) => {
    const worker = await startBlockedWorker(test);
    worker.kill('SIGKILL');
    await once(worker, 'exit');
    await db.execute("UPDATE worker_heartbeats SET updated_at = now() - interval '91 seconds'");

    const payloads = await startRecordingRunner(test);
    assert.deepEqual(await waitUntil(() => payloads[0]), { value: 7 });
  });

  it('leaves the job of a live worker locked', async (test) => {
    await startBlockedWorker(test);
    await unlockOrphanedJobs(context);
    const [job] = await listJobs();
    assert.match(job.lockedBy, /^pool-/);
  });
});
