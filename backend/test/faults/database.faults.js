import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { withLockHeld } from '../locks.js';
import { waitUntil } from '../waitUntil.js';
import { HEARTBEAT_TIMEOUT_MS, startCluster } from './support/cluster.js';
import { OUTAGES } from './support/outages.js';
import { interruptPhase, PHASES } from './support/phases.js';
import { assertRecovered } from './support/recovery.js';
import { collectSecondDay } from './support/workload.js';

function waitForQueueFailures({ workers }) {
  return Promise.all(workers.map((worker) => worker.waitForLog('job queue failed, restarting')));
}

for (const { adjective, startOutage } of OUTAGES) {
  describe(`a ${adjective} database connection`, () => {
    for (const phase of PHASES) {
      it(`loses nothing during ${phase.name}`, async (test) => {
        const cluster = await startCluster(test, phase.clusterOptions);
        await interruptPhase(cluster, phase, () => startOutage(cluster.proxies.database));
        await waitForQueueFailures(cluster);

        cluster.proxies.database.restore();
        await assertRecovered(cluster);
      });
    }

    it('makes the API answer 503 until it is restored', async (test) => {
      const { apis, context, proxies } = await startCluster(test);
      const getStatus = async ({ client }) => (await client.get('/deals')).status;
      const statuses = await withLockHeld(context, 'LOCK deals', async (waitForBlockedSession) => {
        const interruptedRequest = getStatus(apis[0]);
        await waitForBlockedSession();
        startOutage(proxies.database);
        return Promise.all([interruptedRequest, getStatus(apis[1])]);
      });
      assert.deepEqual(statuses, [503, 503]);

      proxies.database.restore();
      for (const api of apis) await waitUntil(async () => (await getStatus(api)) === 200);
    });
  });
}

describe('a database connection that is cut again and again', () => {
  it('loses nothing', async (test) => {
    const cluster = await startCluster(test);
    await collectSecondDay(cluster);
    for (const uptimeMs of range(50, 1500, 50)) {
      await sleep(uptimeMs);
      cluster.proxies.database.dropConnections();
      cluster.proxies.database.restore();
    }
    await assertRecovered(cluster);
  });
});

describe('an outage that outlasts the heartbeat timeout', () => {
  it('leaves the running job of a live worker locked', async (test) => {
    const cluster = await startCluster(test, { environment: { PUSH_TIMEOUT_MS: '600000' } });
    const { apns } = cluster.providers;
    apns.failNext('token-0', { hangs: true });
    await collectSecondDay(cluster);
    await assertRecovered(cluster, { remainingJobs: ['send_ios_pushes'] });

    cluster.proxies.database.dropConnections();
    await sleep(1.5 * HEARTBEAT_TIMEOUT_MS);
    cluster.proxies.database.restore();
    await sleep(2 * HEARTBEAT_TIMEOUT_MS);

    const jobs = await cluster.context.db.select(
      `SELECT attempts, locked_at IS NOT NULL AS is_locked FROM graphile_worker.jobs
       WHERE task_identifier = 'send_ios_pushes'`,
    );
    assert.deepEqual(jobs, [{ attempts: 1, isLocked: true }]);
  });
});
