import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { range } from 'es-toolkit';
import {
  createSimulatorFetcher,
  createSimulatorTransport,
} from '../../../../dev/simulator/transport.js';
import { createDeals } from '../../../test/deals.js';
import { runPendingJobs, skipJobDelays } from '../../../test/jobs.js';
import { setUpObservationTest } from '../../../test/observations.js';
import { waitUntil } from '../../../test/waitUntil.js';
import { startJobRunner } from '../../core/jobRunner.js';
import { POOL_CONCURRENCY } from '../../core/jobs.js';
import { mallJobs } from './jobs.js';
import { planObservations } from './planObservations.js';

const { context, simulator, malls, observeMalls, findOffers, countOutcomes, listRequestedUrls } =
  await setUpObservationTest();

const WATER = '제주 삼다수 2L 12병';

function addLinkedItems(mallName, itemCount = 1) {
  const urls = range(itemCount).map(() => malls.addItem({ mallName, name: WATER, price: 11900 }));
  return createDeals(
    context,
    urls.map((shopUrl) => ({ shopUrl })),
  );
}

describe('observeHost', () => {
  const outcomesByFault = {
    challenge: 'blocked',
    forbidden: 'blocked',
    disallowed: 'disallowed',
    unavailable: 'failed',
    'redirect-loop': 'failed',
  };
  for (const [fault, outcome] of Object.entries(outcomesByFault)) {
    it(`counts the fault "${fault}" as ${outcome} and keeps the offer`, async () => {
      await addLinkedItems('쿠팡');
      await observeMalls();
      malls.setFault('쿠팡', fault);
      await observeMalls({ days: 1 });
      assert.deepEqual(await countOutcomes('쿠팡'), { ok: 1, [outcome]: 1 });
      assert.deepEqual(await findOffers(), [[WATER, '쿠팡', 11900]]);
    });
  }

  it('stops requesting a mall that blocks it', async () => {
    await addLinkedItems('쿠팡', 5);
    malls.blockMall('쿠팡');
    await observeMalls();
    assert.equal(listRequestedUrls().length, 1);
  });

  it('checks the remaining pages once the back-off ends', async () => {
    await addLinkedItems('쿠팡', 5);
    malls.blockMall('쿠팡');
    await observeMalls();
    malls.setFault('쿠팡', null);
    await observeMalls({ minutes: 5 });
    assert.deepEqual(await countOutcomes('쿠팡'), { blocked: 1, ok: 4 });
  });

  it('postpones a page without counting it while its host is busy', async () => {
    await addLinkedItems('쿠팡');
    await observeMalls();
    await context.db.execute("UPDATE hosts SET available_at = now() + interval '1 hour'");
    await observeMalls({ days: 1 });

    await context.db.execute('UPDATE hosts SET available_at = now()');
    await skipJobDelays(context);
    await runPendingJobs(context, { pools: ['observations'] });

    assert.deepEqual(await countOutcomes('쿠팡'), { ok: 2 });
  });

  it('checks each page once when several workers share the day', async () => {
    await addLinkedItems('쿠팡', 5);
    await addLinkedItems('SSG', 5);
    await Promise.all([observeMalls(), observeMalls(), observeMalls()]);
    assert.equal(listRequestedUrls().length, 10);
  });

  it('observes other malls while one hangs', async (test) => {
    const transport = createSimulatorTransport(simulator.origin);
    context.fetcher = createSimulatorFetcher(context, transport, { timeoutMs: 600_000 });
    malls.setFault('쿠팡', 'hang');
    await addLinkedItems('쿠팡', POOL_CONCURRENCY.observations * 2);
    await addLinkedItems('SSG', 3);
    const runner = await startJobRunner(
      context,
      mallJobs.filter((job) => !job.cron),
    );
    test.after(() => Promise.all([runner.stop(), transport.close()]));

    await waitUntil(async () => {
      await planObservations(context);
      return (await findOffers()).length === 3;
    });

    assert.deepEqual(await countOutcomes('쿠팡'), {});
  });
});
