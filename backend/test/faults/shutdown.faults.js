import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { range, sum } from 'es-toolkit';
import { withLockHeld } from '../locks.js';
import { createUser } from '../users.js';
import { waitUntil } from '../waitUntil.js';
import { startCluster } from './support/cluster.js';
import { interruptPhase, PHASES } from './support/phases.js';
import { assertRecovered } from './support/recovery.js';
import { collectSecondDay } from './support/workload.js';

const CLIENT_COUNT = 20;
const REQUESTS_PER_CLIENT = 30;

/** Sends SIGTERM and waits until the shutdown has begun. `exitCode` is a promise. */
async function beginShutdown(service) {
  const exitCode = service.kill('SIGTERM');
  await service.waitForLog('stopping');
  return { exitCode };
}

/** Adds keywords until a connection fails, and returns the number that were acknowledged. */
async function addKeywords({ client }, user) {
  for (const index of range(REQUESTS_PER_CLIENT)) {
    const request = client.post('/keywords').set(user.headers);
    const response = await request.send({ text: `라면 ${index}` }).catch(() => null);
    if (!response) return index;
    assert.equal(response.status, 201);
  }
  return REQUESTS_PER_CLIENT;
}

describe('SIGTERM to an API under load', () => {
  it('answers every write that it stores, and exits with 0', async (test) => {
    const { apis, context } = await startCluster(test, { subscriberCount: 0 });
    const users = await Promise.all(range(CLIENT_COUNT).map(() => createUser(context)));
    const load = Promise.all(users.map((user, index) => addKeywords(apis[index % 2], user)));
    await waitUntil(async () => (await context.db.Keyword.count()) > CLIENT_COUNT);

    const { exitCode } = await withLockHeld(context, 'LOCK keywords', async (waitForBlocked) => {
      await waitForBlocked();
      return beginShutdown(apis[0]);
    });
    assert.equal(await exitCode, 0);
    assert.equal(sum(await load), await context.db.Keyword.count());
  });
});

describe('SIGTERM to a worker', () => {
  for (const phase of PHASES) {
    it(`repeats no push during ${phase.name}, and exits with 0`, async (test) => {
      const cluster = await startCluster(test, phase.clusterOptions);
      const { exitCode } = await interruptPhase(cluster, phase, beginShutdown);
      assert.equal(await exitCode, 0);

      await assertRecovered(cluster);
      const alertCount = await cluster.context.db.AlertLog.count();
      assert.equal(cluster.providers.listPushes().length, alertCount);
    });
  }

  it('does not wait for a board, a feed or a push that hangs', async (test) => {
    const cluster = await startCluster(test, {
      environment: { PUSH_TIMEOUT_MS: '600000' },
      fetcherOptions: { timeoutMs: 600_000 },
    });
    const { simulator, providers } = cluster;
    simulator.boards.breakBoard('clien', 'hang');
    simulator.malls.setFault('하이마트', 'drip');
    providers.fcm.failNext('token-1', { hangs: true });
    await collectSecondDay(cluster);
    await waitUntil(() => providers.listPushes().length === 120);

    const exitCodes = await Promise.all(cluster.workers.map((worker) => worker.kill('SIGTERM')));
    assert.deepEqual(exitCodes, [0, 0]);

    simulator.boards.repairBoard('clien');
    simulator.malls.setFault('하이마트', null);
    await cluster.startService('worker');
    await assertRecovered(cluster);
  });
});
