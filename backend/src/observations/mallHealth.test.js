import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setUpObservationTest } from '../../test/observations.js';
import { findMallHealth, recordOutcomes } from './mallHealth.js';

const { context, malls, observeMalls, configureFeed } = await setUpObservationTest();

const recordCounts = (counts) => recordOutcomes(context, { mallName: 'SSG', counts });

describe('findMallHealth', () => {
  it('sums the outcomes of a mall over a day', async () => {
    await recordCounts({ ok: 2, 'sold-out': 1 });
    await recordCounts({ ok: 3, blocked: 1 });
    const { items } = await findMallHealth(context, { dayCount: 1 });
    assert.deepEqual(items, [
      {
        day: '2027-01-08',
        mallName: 'SSG',
        ok: 5,
        soldOut: 1,
        noPrice: 0,
        unmatched: 0,
        invalidRow: 0,
        blocked: 1,
        disallowed: 0,
        failed: 0,
      },
    ]);
  });

  it('lists the last dayCount days, newest first', async () => {
    for (const day of ['2027-01-08', '2027-01-09', '2027-01-10']) {
      context.clock.set(`${day}T00:30:00+09:00`);
      await recordCounts({ ok: 1 });
    }
    const { items } = await findMallHealth(context, { dayCount: 2 });
    assert.deepEqual(
      items.map((item) => item.day),
      ['2027-01-10', '2027-01-09'],
    );
  });

  it('reports why a feed failed, without its URL', async () => {
    configureFeed('SSG');
    malls.setFault('SSG', 'not-found');
    await observeMalls();
    const { targets } = await findMallHealth(context, { dayCount: 1 });
    assert.deepEqual(targets, [
      {
        mallName: 'SSG',
        kind: 'feed',
        host: 'www.ssg.com',
        lastCheckedAt: new Date('2027-01-08T12:00:00+09:00'),
        lastOutcome: 'failed',
        lastError: 'www.ssg.com answered status=404',
        dueAt: new Date('2027-01-08T12:30:00+09:00'),
      },
    ]);
  });
});
