import assert from 'node:assert/strict';
import { after, afterEach, beforeEach, describe, it } from 'node:test';
import { pickBy } from 'es-toolkit';
import { createFakeClock } from '../../../dev/fakes/fakeClock.js';
import { startFakeApns } from '../../../dev/fakes/pushProviders/fakeApns.js';
import { waitUntil } from '../../test/waitUntil.js';
import { createApnsSender } from './apnsSender.js';

const TOKEN = 'a1b2c3';
const MESSAGE = {
  title: '에어팟',
  body: '259,000원',
  url: '/deals/7',
  collapseId: 'alert-1',
  ttlSeconds: 60,
};

const clock = createFakeClock(1_800_000_000_000);
const apns = await startFakeApns();

function createSender({ timeoutMs = 10_000, credentials = apns.credentials } = {}) {
  return createApnsSender(
    { config: { PUSH_TIMEOUT_MS: timeoutMs }, clock },
    credentials,
    apns.endpoint,
  );
}

let sender;
beforeEach(() => {
  apns.reset();
  sender = createSender();
});
afterEach(() => sender.close());
after(() => apns.stop());

describe('createApnsSender', () => {
  it('puts the data in the top-level body object', async () => {
    assert.deepEqual(await sender.send(TOKEN, MESSAGE), { outcome: 'sent' });
    assert.deepEqual(apns.requests[0].payload, {
      aps: { alert: { title: '에어팟', body: '259,000원' }, sound: 'default' },
      body: { url: '/deals/7' },
    });
  });

  it('sends an immediate alert with a collapse id and an expiration', async () => {
    await sender.send(TOKEN, MESSAGE);
    const apnsHeaders = pickBy(apns.requests[0].headers, (value, name) => name.startsWith('apns-'));
    assert.deepEqual(apnsHeaders, {
      'apns-topic': 'example.salgak',
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-collapse-id': 'alert-1',
      'apns-expiration': '1800000060',
    });
  });

  it('reuses its connection', async () => {
    await sender.send(TOKEN, MESSAGE);
    await sender.send(TOKEN, MESSAGE);
    assert.equal(apns.requests[0].clientPort, apns.requests[1].clientPort);
  });

  const failureCases = [
    [
      { status: 410, reason: 'Unregistered', timestamp: 5000 },
      { outcome: 'unregistered', unregisteredAt: new Date(5000) },
    ],
    [{ status: 400, reason: 'BadDeviceToken' }, { outcome: 'rejected' }],
    [
      { status: 400, reason: 'IdleTimeout' },
      { outcome: 'retry', retryAfterMs: 10_000 },
    ],
    [
      { status: 429, reason: 'TooManyRequests' },
      { outcome: 'retry', retryAfterMs: 60_000 },
    ],
    [
      { status: 500, reason: 'InternalServerError' },
      { outcome: 'retry', retryAfterMs: 900_000 },
    ],
    [
      { status: 503, reason: 'ServiceUnavailable' },
      { outcome: 'retry', retryAfterMs: 900_000 },
    ],
  ];
  for (const [failure, expected] of failureCases) {
    it(`reports ${failure.status} ${failure.reason} as ${expected.outcome} after one request`, async () => {
      apns.failNext(TOKEN, failure);
      const { reason, ...result } = await sender.send(TOKEN, MESSAGE);
      assert.deepEqual(result, expected);
      assert.equal(apns.requests.length, 1);
    });
  }

  it('resends with a new provider token after ExpiredProviderToken', async () => {
    apns.failNext(TOKEN, { status: 403, reason: 'ExpiredProviderToken' });
    assert.deepEqual(await sender.send(TOKEN, MESSAGE), { outcome: 'sent' });
    const [first, second] = apns.requests;
    assert.notEqual(first.headers.authorization, second.headers.authorization);
  });

  it('reports wrong credentials as rejected', async () => {
    sender = createSender({ credentials: { ...apns.credentials, teamId: 'OTHERTEAM0' } });
    assert.deepEqual(await sender.send(TOKEN, MESSAGE), {
      outcome: 'rejected',
      reason: 'InvalidProviderToken',
    });
  });

  it('opens a new connection after a timeout', async () => {
    sender = createSender({ timeoutMs: 1000 });
    apns.failNext(TOKEN, { hangs: true });
    assert.equal((await sender.send(TOKEN, MESSAGE)).outcome, 'retry');
    assert.equal((await sender.send(TOKEN, MESSAGE)).outcome, 'sent');
    assert.notEqual(apns.requests[0].clientPort, apns.requests[1].clientPort);
  });

  it('recovers from a connection that drops during a request', async () => {
    apns.failNext(TOKEN, { hangs: true });
    const pendingResult = sender.send(TOKEN, MESSAGE);
    await waitUntil(() => apns.requests.length === 1);
    apns.dropConnections();
    assert.equal((await pendingResult).outcome, 'retry');
    assert.equal((await sender.send(TOKEN, MESSAGE)).outcome, 'sent');
  });
});
