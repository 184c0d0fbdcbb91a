import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { waitUntil } from '../waitUntil.js';
import { startCluster } from './support/cluster.js';
import { interruptPhase, PHASES } from './support/phases.js';
import { assertRecovered } from './support/recovery.js';
import { collectSecondDay, publishSecondDay, SECOND_DAY_PRICE } from './support/workload.js';

const killWorkers = ({ workers }) => Promise.all(workers.map((worker) => worker.kill('SIGKILL')));

describe('one killed worker', () => {
  for (const phase of PHASES) {
    it(`loses nothing during ${phase.name}`, async (test) => {
      const cluster = await startCluster(test, phase.clusterOptions);
      await interruptPhase(cluster, phase, (worker) => worker.kill('SIGKILL'));
      await assertRecovered(cluster);
    });
  }
});

describe('a worker that starts after all were killed', () => {
  it('repeats a push that had no answer', async (test) => {
    const cluster = await startCluster(test);
    const { apns } = cluster.providers;
    const countRequests = () => apns.requests.filter(({ token }) => token === 'token-0').length;
    apns.failNext('token-0', { hangs: true });
    await collectSecondDay(cluster);
    await waitUntil(() => countRequests() > 0);

    await killWorkers(cluster);
    await cluster.startService('worker');
    await assertRecovered(cluster);
    assert.ok(countRequests() > 7);
  });

  it('polls a board whose host was leased', async (test) => {
    const cluster = await startCluster(test);
    const { boards, requests } = cluster.simulator;
    requests.length = 0;
    boards.breakBoard('clien', 'hang');
    await collectSecondDay(cluster);
    await waitUntil(() => requests.some(({ hostname }) => hostname === 'www.clien.net'));

    await killWorkers(cluster);
    boards.repairBoard('clien');
    await cluster.startService('worker');
    await assertRecovered(cluster);
  });

  it('runs the daily observation that was missed', async (test) => {
    const cluster = await startCluster(test);
    const { db } = cluster.context;
    await killWorkers(cluster);
    await publishSecondDay(cluster);

    await cluster.startService('worker');
    await waitUntil(() => db.PricePoint.count({ where: { price: SECOND_DAY_PRICE } }));
    await assertRecovered(cluster);
  });

  it('sends the digests that were missed', async (test) => {
    const subscriberFields = { quietStart: '12:00', quietEnd: '18:00' };
    const cluster = await startCluster(test, { subscriberCount: 20, subscriberFields });
    await collectSecondDay(cluster);
    await assertRecovered(cluster, { notificationCount: 1 });
    await killWorkers(cluster);
    await cluster.advanceClock({ hours: 8 });

    await cluster.startService('worker');
    await waitUntil(() => cluster.providers.listPushes().length > 1);
    await assertRecovered(cluster, { notificationCount: 21 });
  });
});
