import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createDeal } from '../../test/deals.js';
import { setUpObservationTest } from '../../test/observations.js';
import { deleteExpiredRows } from './deleteExpiredRows.js';

const { context, malls, observeMalls } = await setUpObservationTest();
const { db, clock } = context;

async function countRowsAfter(elapsed) {
  const shopUrl = malls.addItem({ mallName: 'SSG', name: '제주 삼다수 2L 12병', price: 11900 });
  await createDeal(context, { shopUrl });
  await observeMalls();
  clock.advance(elapsed);
  await deleteExpiredRows(context);
  return {
    targets: await db.ObservationTarget.count(),
    items: await db.ObservedItem.count(),
    outcomes: await db.MallOutcome.count(),
    offers: await db.SellerOffer.count(),
  };
}

describe('deleteExpiredRows', () => {
  it('keeps everything for 90 days after the last price', async () => {
    assert.deepEqual(await countRowsAfter({ days: 90 }), {
      targets: 1,
      items: 1,
      outcomes: 1,
      offers: 1,
    });
  });

  it('then deletes all but the offer and its history', async () => {
    assert.deepEqual(await countRowsAfter({ days: 91 }), {
      targets: 0,
      items: 0,
      outcomes: 0,
      offers: 1,
    });
  });
});
