import assert from 'node:assert/strict';
import { after, afterEach, beforeEach, describe, it } from 'node:test';
import { range, uniq } from 'es-toolkit';
import { createFakeClock } from '../../../dev/fakes/fakeClock.js';
import { startFakeFcm } from '../../../dev/fakes/pushProviders/fakeFcm.js';
import { createFcmSender } from './fcmSender.js';

const TOKEN = 'instance:APA91b';
const MESSAGE = {
  title: '에어팟',
  body: '259,000원',
  url: '/deals/7',
  collapseId: 'alert-1',
  ttlSeconds: 60,
};

const clock = createFakeClock('2027-01-08T03:00:00Z');
const fcm = await startFakeFcm();

function createSender({ timeoutMs = 10_000, credentials = fcm.credentials } = {}) {
  return createFcmSender(
    { config: { PUSH_TIMEOUT_MS: timeoutMs }, clock },
    credentials,
    fcm.endpoint,
  );
}

let sender;
beforeEach(() => {
  fcm.reset();
  sender = createSender();
});
afterEach(() => sender.close());
after(() => fcm.stop());

const sendConcurrently = (count) =>
  Promise.all(range(count).map(() => sender.send(TOKEN, MESSAGE)));
const countAccessTokens = () => uniq(fcm.requests.map(({ accessToken }) => accessToken)).length;

describe('createFcmSender', () => {
  it('repeats the content in the data keys that expo-notifications reads', async () => {
    assert.deepEqual(await sender.send(TOKEN, MESSAGE), { outcome: 'sent' });
    assert.deepEqual(fcm.requests[0].message, {
      token: TOKEN,
      notification: { title: '에어팟', body: '259,000원' },
      data: {
        title: '에어팟',
        message: '259,000원',
        body: '{"url":"/deals/7"}',
        channelId: 'deals',
        tag: 'alert-1',
      },
      android: {
        priority: 'HIGH',
        ttl: '60s',
        notification: { channel_id: 'deals', tag: 'alert-1' },
      },
    });
  });

  it('shares one access token between concurrent requests', async () => {
    await sendConcurrently(5);
    assert.equal(countAccessTokens(), 1);
  });

  it('renews a revoked access token once and resends', async () => {
    await sender.send(TOKEN, MESSAGE);
    fcm.revokeAccessTokens();
    await sendConcurrently(5);
    assert.deepEqual([fcm.requests.length, countAccessTokens()], [6, 2]);
  });

  const failureCases = [
    [
      { status: 404, reason: 'UNREGISTERED' },
      { outcome: 'unregistered', unregisteredAt: clock.now() },
    ],
    [{ status: 404 }, { outcome: 'rejected' }],
    [{ status: 400, reason: 'INVALID_ARGUMENT' }, { outcome: 'rejected' }],
    [{ status: 403, reason: 'SENDER_ID_MISMATCH' }, { outcome: 'rejected' }],
    [
      { status: 429, reason: 'QUOTA_EXCEEDED' },
      { outcome: 'retry', retryAfterMs: 60_000 },
    ],
    [
      { status: 500, reason: 'INTERNAL' },
      { outcome: 'retry', retryAfterMs: 10_000 },
    ],
    [
      { status: 503, headers: { 'Retry-After': '120' } },
      { outcome: 'retry', retryAfterMs: 120_000 },
    ],
    [
      { status: 503, headers: { 'Retry-After': '1' } },
      { outcome: 'retry', retryAfterMs: 10_000 },
    ],
  ];
  for (const [failure, expected] of failureCases) {
    it(`reports ${JSON.stringify(failure)} as ${expected.outcome}`, async () => {
      fcm.failNext(TOKEN, failure);
      const { reason, ...result } = await sender.send(TOKEN, MESSAGE);
      assert.deepEqual(result, expected);
      assert.equal(fcm.requests.length, 1);
    });
  }

  it('reports an error page that is not JSON by its status', async () => {
    sender = createSender({ credentials: { ...fcm.credentials, projectId: 'other' } });
    assert.deepEqual(await sender.send(TOKEN, MESSAGE), {
      outcome: 'rejected',
      reason: 'HTTP 404',
    });
  });

  it('asks for a retry when no access token is issued', async () => {
    sender = createSender({ credentials: { ...fcm.credentials, email: 'other@example.com' } });
    const { outcome, reason } = await sender.send(TOKEN, MESSAGE);
    assert.equal(outcome, 'retry');
    assert.match(reason, /^invalid_grant/);
  });

  it('asks for a retry after a timeout', async () => {
    sender = createSender({ timeoutMs: 1000 });
    fcm.failNext(TOKEN, { hangs: true });
    assert.equal((await sender.send(TOKEN, MESSAGE)).outcome, 'retry');
  });
});
