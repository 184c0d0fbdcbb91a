import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { subMinutes } from 'date-fns';
import { AIRPODS_TITLE, createSubscriber, postDeal, runAlertJobs } from '../../test/alerts.js';
import { skipJobDelays } from '../../test/jobs.js';
import { setUpPushProviders } from '../../test/pushProviders.js';
import { setUpTestContext } from '../../test/testContext.js';

const context = await setUpTestContext();
const { db, clock } = context;
const { apns, fcm } = await setUpPushProviders(context);

const subscribe = (platform, token, fields) =>
  createSubscriber(context, { keywords: ['에어팟'], platform, token, ...fields });

const listQueuedJobs = () =>
  db.select(`SELECT extract(epoch FROM run_at - created_at)::float AS delay_seconds
    FROM graphile_worker.jobs WHERE task_identifier LIKE '%pushes' AND attempts = 0`);

async function runRetries() {
  await skipJobDelays(context);
  await runAlertJobs(context);
}

describe('a temporary failure', () => {
  it('is retried for the failed device only', async () => {
    await subscribe('android', 'failing');
    await subscribe('android', 'healthy');
    fcm.failNext('failing', { status: 503 });
    await postDeal(context, { title: AIRPODS_TITLE });
    await runRetries();
    assert.deepEqual(fcm.requests.map(({ token }) => token).sort(), [
      'failing',
      'failing',
      'healthy',
    ]);
  });

  it("is retried with the alert's id as the collapse id", async () => {
    await subscribe('ios', 'a1');
    apns.failNext('a1', { status: 429, reason: 'TooManyRequests' });
    await postDeal(context, { title: AIRPODS_TITLE });
    await runRetries();
    const { id } = await db.AlertLog.findOne();
    assert.deepEqual(
      apns.requests.map(({ headers }) => headers['apns-collapse-id']),
      [id, id],
    );
  });

  it('is scheduled no earlier than Retry-After', async () => {
    await subscribe('android', 'a1');
    fcm.failNext('a1', { status: 429, headers: { 'Retry-After': '300' } });
    await postDeal(context, { title: AIRPODS_TITLE });
    const [{ delaySeconds }] = await listQueuedJobs();
    assert.ok(delaySeconds >= 300, `delaySeconds=${delaySeconds}`);
  });

  it('is not retried when the provider asks to wait over an hour', async () => {
    await subscribe('android', 'a1');
    fcm.failNext('a1', { status: 503, headers: { 'Retry-After': '7200' } });
    await postDeal(context, { title: AIRPODS_TITLE });
    assert.deepEqual(await listQueuedJobs(), []);
  });
});

describe('a token', () => {
  it('is deleted when either provider reports it as unregistered', async () => {
    await subscribe('ios', 'a1');
    await subscribe('android', 'b2');
    await subscribe('android', 'healthy');
    apns.failNext('a1', { status: 410, reason: 'Unregistered', timestamp: clock.now().getTime() });
    fcm.failNext('b2', { status: 404, reason: 'UNREGISTERED' });
    await postDeal(context, { title: AIRPODS_TITLE });
    const devices = await db.Device.findAll();
    assert.deepEqual(
      devices.map(({ pushInterestId }) => pushInterestId),
      ['healthy'],
    );
  });

  it('is kept when it was registered after APNs found it invalid', async () => {
    await subscribe('ios', 'a1');
    const timestamp = subMinutes(clock.now(), 1).getTime();
    apns.failNext('a1', { status: 410, reason: 'Unregistered', timestamp });
    await postDeal(context, { title: AIRPODS_TITLE });
    assert.equal(await db.Device.count(), 1);
  });

  it('is kept, and not retried, after BadDeviceToken', async () => {
    await subscribe('ios', 'a1');
    apns.failNext('a1', { status: 400, reason: 'BadDeviceToken' });
    await postDeal(context, { title: AIRPODS_TITLE });
    assert.equal(await db.Device.count(), 1);
    assert.deepEqual(await listQueuedJobs(), []);
  });
});

describe('the time to live', () => {
  it('ends when quiet hours begin', async () => {
    await subscribe('android', 'a1', { quietStart: '23:00', quietEnd: '07:00' });
    clock.set('2027-01-08T22:50+09:00');
    await postDeal(context, { title: AIRPODS_TITLE });
    assert.equal(fcm.requests[0].message.android.ttl, '600s');
  });
});
