import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import {
  AIRPODS_TITLE,
  createSubscriber,
  postDeal,
  postMallPrice,
  runAlertJobs,
  runMatchingJobs,
  setUpFakePushSender,
} from '../../../test/alerts.js';
import { createDeal } from '../../../test/deals.js';
import { createObservedProduct } from '../../../test/prices.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { updateAlertPreferences } from '../../alerts/preferences.js';
import { saveWatch } from '../../alerts/watches/watches.js';
import { sendDueDigests } from './sendAlerts.js';

const context = await setUpTestContext();
const { db, clock } = context;
const pushes = setUpFakePushSender(context);

const QUIET_END = '2027-01-09T07:00+09:00';

let user;
beforeEach(async () => {
  user = await createSubscriber(context, {
    keywords: ['에어팟'],
    quietStart: '23:00',
    quietEnd: '07:00',
  });
  clock.set('2027-01-08T23:30+09:00');
});

async function sweepAt(time) {
  clock.set(time);
  await sendDueDigests(context);
  await runAlertJobs(context);
}

describe('an alert in quiet hours', () => {
  beforeEach(() => postDeal(context, { title: AIRPODS_TITLE }));

  it('is logged as deferred and is not pushed before they end', async () => {
    await sweepAt('2027-01-09T06:59:59+09:00');
    assert.equal((await db.AlertLog.findOne()).deferred, true);
    assert.deepEqual(pushes, []);
  });

  it('is sent once, in a digest that opens the history', async () => {
    await sweepAt(QUIET_END);
    await sweepAt('2027-01-09T07:01+09:00');
    assert.deepEqual(
      pushes.map(({ data }) => data),
      [{ url: '/alerts' }],
    );
  });

  it('is sent once by two simultaneous sweeps', async () => {
    clock.set(QUIET_END);
    await Promise.all([sendDueDigests(context), sendDueDigests(context)]);
    await runAlertJobs(context);
    assert.equal(pushes.length, 1);
  });

  it('waits for the new end when quiet hours are extended', async () => {
    await updateAlertPreferences(context, user.id, { quietStart: '23:00', quietEnd: '09:00' });
    await sweepAt('2027-01-09T08:59+09:00');
    assert.equal(pushes.length, 0);
    await sweepAt('2027-01-09T09:00+09:00');
    assert.equal(pushes.length, 1);
  });

  it('is sent at the new end when quiet hours are shortened', async () => {
    await updateAlertPreferences(context, user.id, { quietStart: '23:00', quietEnd: '05:00' });
    await sweepAt('2027-01-09T05:00+09:00');
    assert.equal(pushes.length, 1);
  });

  it('is sent at the next sweep when quiet hours are switched off', async () => {
    await updateAlertPreferences(context, user.id, { quietStart: null, quietEnd: null });
    await sweepAt('2027-01-08T23:31+09:00');
    assert.equal(pushes.length, 1);
  });

  it('waits another night when the worker was down until the next quiet hours', async () => {
    await sweepAt('2027-01-09T23:10+09:00');
    assert.equal(pushes.length, 0);
    await sweepAt('2027-01-10T07:00+09:00');
    assert.equal(pushes.length, 1);
  });
});

describe('a push that is still queued when quiet hours begin', () => {
  it('moves to the digest', async () => {
    clock.set('2027-01-08T22:59+09:00');
    await createDeal(context, { title: AIRPODS_TITLE });
    await runMatchingJobs(context);

    await sweepAt('2027-01-08T23:00+09:00');
    await sweepAt(QUIET_END);
    assert.deepEqual(
      pushes.map(({ data }) => data),
      [{ url: '/alerts' }],
    );
  });
});

describe('the digest', () => {
  it('leads with the newest deals on sale and counts those that ended', async () => {
    const titles = [
      '에어팟 키링',
      '에어팟 4 (149,000원)',
      '에어팟 맥스',
      AIRPODS_TITLE,
      '에어팟 3',
    ];
    for (const title of titles) {
      clock.advance({ minutes: 1 });
      await postDeal(context, { postId: title, title });
    }
    await postDeal(context, { postId: '에어팟 3', title: '에어팟 3', status: 'ended' });

    await sweepAt(QUIET_END);
    assert.equal(pushes[0].title, '아직 살 수 있는 핫딜 4건');
    assert.deepEqual(pushes[0].body.split('\n'), [
      '애플 에어팟 프로 2세대 259,000원',
      '에어팟 맥스',
      '에어팟 4 149,000원',
      '외 1건',
      '1건은 그사이 종료됐어요',
    ]);
  });

  it('states the price that a post was corrected to overnight', async () => {
    await postDeal(context, { postId: '7', title: '에어팟 4 (14,900원)' });
    await postDeal(context, { postId: '7', title: '에어팟 4 (149,000원)' });

    await sweepAt(QUIET_END);
    assert.equal(pushes[0].body, '에어팟 4 149,000원');
  });

  it('names the condition of a price', async () => {
    await postDeal(context, { title: '에어팟 4 (삼성카드 139,000원)' });
    await sweepAt(QUIET_END);
    assert.equal(pushes[0].body, '에어팟 4 139,000원 (삼성카드 할인가)');
  });

  it("counts a mall's price that went back up as ended", async () => {
    const product = await createObservedProduct(context, [100000]);
    await saveWatch(context, { userId: user.id, product, baselinePrice: 100000 });
    await postMallPrice(context, product, { price: 95000 });
    await postMallPrice(context, product, { price: 100000 });

    await sweepAt(QUIET_END);
    assert.deepEqual(
      [pushes[0].title, pushes[0].body],
      ['모아 둔 알림이 있어요', '1건은 그사이 종료됐어요'],
    );
  });
});
