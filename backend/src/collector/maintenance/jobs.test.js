import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createCode } from '../../../test/codes.js';
import { findDealOfPost, pollAndVisit } from '../../../test/collecting.js';
import { setUpSimulator } from '../../../test/simulator.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { enqueueJob } from '../../core/jobs.js';
import { deleteDeadJobs } from './deleteDeadJobs.js';
import { deleteExpiredCrawlState } from './deleteExpiredCrawlState.js';

const context = await setUpTestContext();
const simulator = await setUpSimulator(context);
const { db, clock, logger } = context;

const listJobs = () => db.select('SELECT task_identifier FROM graphile_worker.jobs');

async function createDeadJob() {
  await enqueueJob(context, { name: 'dead' });
  await db.execute(
    "SELECT graphile_worker.permanently_fail_jobs(array_agg(id), 'defect') FROM graphile_worker.jobs",
  );
}

/** Collects a post, and makes its last visit when it is `days` old. */
async function collectAgedPost(days) {
  const post = simulator.boards.addPost({ board: 'clien', title: '[쿠팡] 햇반 24개 (19,900원)' });
  await pollAndVisit(context, 'clien');
  clock.advance({ days });
  await pollAndVisit(context, 'clien');
  return findDealOfPost(context, post);
}

async function createHostWithPage(name, availableAt) {
  await db.Host.create({ name, availableAt });
  await db.CachedPage.create({ url: `https://${name}/list?page=1`, body: Buffer.from('page') });
}

describe('deleteDeadJobs', () => {
  it('deletes only the jobs that have no attempt left', async () => {
    await createDeadJob();
    await enqueueJob(context, { name: 'waiting' });
    await deleteDeadJobs(context);
    assert.deepEqual(await listJobs(), [{ taskIdentifier: 'waiting' }]);
  });

  it('logs what it deleted', async (test) => {
    const { mock } = test.mock.method(logger, 'warn');
    await createDeadJob();
    await deleteDeadJobs(context);
    assert.deepEqual(mock.calls[0].arguments[0], {
      task: 'dead',
      jobCount: 1,
      lastError: 'defect',
    });
  });
});

describe('deleteExpiredCrawlState', () => {
  it('deletes the snapshots of a post over 30 days old, and keeps its deal', async () => {
    await collectAgedPost(31);
    await deleteExpiredCrawlState(context);
    assert.deepEqual([await db.TrackedPost.count(), await db.Deal.count()], [0, 1]);
  });

  it('keeps the snapshots of a newer post', async () => {
    await collectAgedPost(29);
    await deleteExpiredCrawlState(context);
    assert.equal(await db.TrackedPost.count(), 1);
  });

  it('keeps the snapshots of a post that publishes a valid code', async () => {
    const deal = await collectAgedPost(31);
    await createCode(context, { sourceType: 'community', dealId: deal.id });
    await deleteExpiredCrawlState(context);
    assert.equal(await db.TrackedPost.count(), 1);
  });

  it('leaves a deal unchanged when its post is listed again', async () => {
    const deal = await collectAgedPost(31);
    await deleteExpiredCrawlState(context);
    await pollAndVisit(context, 'clien');
    assert.deepEqual(await db.Deal.findAll({ raw: true }), [deal]);
  });

  it('deletes a host that has been idle for 30 days, with its cached pages', async () => {
    await createHostWithPage('idle.example', new Date(0));
    await createHostWithPage('active.example', new Date());
    await deleteExpiredCrawlState(context);
    const rows = await db.select('SELECT name, url FROM hosts, cached_pages');
    assert.deepEqual(rows, [{ name: 'active.example', url: 'https://active.example/list?page=1' }]);
  });
});
