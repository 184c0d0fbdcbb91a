import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import { range } from 'es-toolkit';
import { setUpObservationTest } from '../../../test/observations.js';
import { waitUntil } from '../../../test/waitUntil.js';
import { LEASE_MINUTES } from '../../observations/targetQueue.js';
import { FEED_BATCH_SIZE } from './observeFeed.js';

const { context, simulator, malls, observeMalls, configureFeed } = await setUpObservationTest();
const { config, db, clock } = context;

const ITEM_COUNT = FEED_BATCH_SIZE + 20;

const countSecondDayPoints = () => db.PricePoint.count({ where: { observedAt: '2027-01-09' } });

function startWorker() {
  const env = {
    ...process.env,
    DATABASE_URL: config.DATABASE_URL,
    MALL_FEEDS: JSON.stringify(config.MALL_FEEDS),
    MALL_LISTING_URLS: 'none',
    SIMULATOR_ORIGIN: simulator.origin,
    CLOCK_TIME: clock.now().toISOString(),
  };
  return fork(new URL('../../../test/observationWorker.js', import.meta.url), { env });
}

/** Locks the feed's last item, which stops the worker inside its second batch, and kills it. */
async function killWorkerHalfway(transaction) {
  await db.ObservedItem.findOne({ order: [['itemKey', 'DESC']], lock: true, transaction });
  const worker = startWorker();
  const exited = once(worker, 'exit');
  try {
    await waitUntil(async () => (await countSecondDayPoints()) === FEED_BATCH_SIZE);
  } finally {
    worker.kill('SIGKILL');
    await exited;
  }
}

describe('a worker that is killed during a feed', () => {
  it('is followed by one that completes the day with one point per product', async () => {
    configureFeed('하이마트');
    for (const index of range(ITEM_COUNT)) {
      malls.addItem({ mallName: '하이마트', name: `신일 선풍기 SIF${1000 + index}`, price: 59000 });
    }
    await observeMalls();
    clock.advance({ days: 1 });

    await db.runTransaction(killWorkerHalfway);
    // The fetcher's host lease expires on the database's clock, which a test cannot advance.
    await db.execute('UPDATE hosts SET available_at = now()');
    await observeMalls({ minutes: LEASE_MINUTES });

    assert.equal(await countSecondDayPoints(), ITEM_COUNT);
  });
});
