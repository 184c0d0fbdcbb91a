import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { afterEach, describe, it } from 'node:test';
import { range, uniq } from 'es-toolkit';
import { AIRPODS_TITLE, createSubscriber, runAlertJobs } from '../../../test/alerts.js';
import { createDeal, createDeals } from '../../../test/deals.js';
import { withLockHeld } from '../../../test/locks.js';
import { createObservedProduct, observePrices } from '../../../test/prices.js';
import { setUpPushProviders } from '../../../test/pushProviders.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { waitUntil } from '../../../test/waitUntil.js';
import { saveWatch } from '../../alerts/watches/watches.js';
import { unlockOrphanedJobs } from '../../core/heartbeat.js';
import { startJobRunner } from '../../core/jobRunner.js';
import { POOL_CONCURRENCY } from '../../core/jobs.js';
import { alertJobs } from './jobs.js';
import { sendDealAlerts, sendWatchAlerts } from './sendAlerts.js';

const CRASHING_WORKER_URL = new URL('../../../test/crashingWorker.js', import.meta.url);

// A hanging request outlasts any wait in this file.
const context = await setUpTestContext({ PUSH_TIMEOUT_MS: '600000' });
const { db } = context;
const { apns, listPushes } = await setUpPushProviders(context);

const runners = [];
afterEach(async () => {
  const stopping = runners.splice(0).map((runner) => runner.stop());
  apns.dropConnections();
  await Promise.all(stopping);
});

async function startWorker() {
  runners.push(await startJobRunner(context, alertJobs));
}

const subscribe = (fields) => createSubscriber(context, { keywords: ['에어팟'], ...fields });
const subscribeMany = (count) => Promise.all(range(count).map(() => subscribe()));
const countPushes = (token) => listPushes().filter((push) => push.token === token).length;

function postManyDeals(count) {
  return createDeals(
    context,
    range(count).map((index) => ({ title: `에어팟 ${index + 1}세대` })),
  );
}

async function isQueueEmpty() {
  const jobs = await db.select(
    'SELECT id FROM graphile_worker.jobs WHERE task_identifier = ANY($names::text[])',
    { names: alertJobs.map(({ name }) => name) },
  );
  return jobs.length === 0;
}

describe('two workers', () => {
  it('push each of several deals to each user once', async () => {
    await subscribeMany(10);
    await Promise.all([startWorker(), startWorker()]);
    await postManyDeals(5);
    await waitUntil(isQueueEmpty);

    const deliveries = listPushes().map(({ token, data }) => `${token} ${data.url}`);
    assert.deepEqual([deliveries.length, uniq(deliveries).length], [50, 50]);
  });

  it('that match cross-posts at the same time log one alert per user', async () => {
    await subscribeMany(10);
    const posts = ['ppomppu', 'clien', 'arca'].map((board) => ({ board, title: AIRPODS_TITLE }));
    const deals = await createDeals(context, posts);
    await Promise.all(
      [...deals, ...deals].map(({ id }) => sendDealAlerts(context, { dealId: id })),
    );
    assert.equal(await db.AlertLog.count(), 10);
  });

  it('that check one product at the same time fire each watch once', async () => {
    const product = await createObservedProduct(context, [100000]);
    for (const user of await subscribeMany(10)) {
      await saveWatch(context, { userId: user.id, product, baselinePrice: 100000 });
    }
    await observePrices(context, product, [{ price: 95000 }]);
    await Promise.all(range(4).map(() => sendWatchAlerts(context, { productIds: [product.id] })));
    assert.equal(await db.AlertLog.count(), 10);
  });
});

describe('a watch job that waits for a user', () => {
  it('leaves a watch that has become due meanwhile to its own job', async () => {
    const products = [];
    for (const user of await subscribeMany(2)) {
      const product = await createObservedProduct(context, [100000]);
      await saveWatch(context, { userId: user.id, product, baselinePrice: 100000 });
      products.push(product);
    }
    await observePrices(context, products[0], [{ price: 95000 }]);

    let job;
    await withLockHeld(context, 'SELECT FROM users FOR UPDATE', async (waitForBlockedSession) => {
      job = sendWatchAlerts(context, { productIds: products.map(({ id }) => id) });
      await waitForBlockedSession();
      await observePrices(context, products[1], [{ price: 95000 }]);
    });
    await job;
    const alerts = await db.select('SELECT product_id FROM alert_logs');
    assert.deepEqual(alerts, [{ productId: products[0].id }]);
  });
});

describe('a worker that is killed between matching and sending', () => {
  it('leaves one logged alert, which another worker pushes', async () => {
    const user = await subscribe();
    const worker = fork(CRASHING_WORKER_URL, [
      context.config.DATABASE_URL,
      context.clock.now().toISOString(),
    ]);
    const exit = once(worker, 'exit');
    await Promise.race([once(worker, 'message'), exit]);
    await createDeal(context, { title: AIRPODS_TITLE });
    assert.deepEqual(await exit, [null, 'SIGKILL']);

    await db.WorkerHeartbeat.update({ updatedAt: new Date(0) }, { where: {} });
    await unlockOrphanedJobs(context);
    await runAlertJobs(context);
    assert.deepEqual([await db.AlertLog.count(), countPushes(user.token)], [1, 1]);
  });
});

describe('a failure to enqueue the push', () => {
  it('rolls the alert back, so that the retry is not taken for a duplicate', async () => {
    const user = await subscribe();
    const deal = await createDeal(context, { title: AIRPODS_TITLE });
    const failingDb = { ...db, execute: () => Promise.reject(new Error('connection lost')) };
    await assert.rejects(
      sendDealAlerts({ ...context, db: failingDb }, { dealId: deal.id }),
      /connection lost/,
    );

    await runAlertJobs(context);
    assert.equal(countPushes(user.token), 1);
  });
});

describe('a request that hangs', () => {
  it('delays no other device, in its own batch or a later one', async () => {
    await subscribe({ token: 'hanging' });
    await subscribe({ token: 'healthy' });
    apns.failNext('hanging', { hangs: true }, { hangs: true });
    await startWorker();
    await postManyDeals(2);
    await waitUntil(() => countPushes('hanging') === 2 && countPushes('healthy') === 2);
  });

  it("in every slot of one provider delays none of the other provider's pushes", async () => {
    const slotCount = POOL_CONCURRENCY.iosPushes;
    await subscribe({ token: 'hanging' });
    await subscribe({ token: 'healthy', platform: 'android', keywords: ['기저귀'] });
    apns.failNext('hanging', ...range(slotCount).map(() => ({ hangs: true })));
    await startWorker();
    await postManyDeals(slotCount);
    await waitUntil(() => countPushes('hanging') === slotCount);

    await createDeal(context, { title: '하기스 기저귀' });
    await waitUntil(() => countPushes('healthy') === 1);
  });
});
