import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { setUpStubSite } from '../../../test/stubSite.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { waitUntil } from '../../../test/waitUntil.js';
import { createFetcher } from './fetcher.js';
import { withHostLease } from './hostLease.js';

const context = await setUpTestContext();
const site = await setUpStubSite();
const { db } = context;

const LEASE_OPTIONS = {
  hostname: 'shop.example',
  intervalMs: 0,
  hasPriority: false,
  leaseTimeoutMs: 30_000,
};

const withLease = (options, callback) =>
  withHostLease(context, { ...LEASE_OPTIONS, ...options }, callback);

const tryLease = (options) =>
  withLease({ leaseTimeoutMs: 0, ...options }, () => 'acquired').catch((error) => error.code);

describe('withHostLease', () => {
  it('runs one callback at a time for a host', async () => {
    const events = [];
    async function recordRequest() {
      events.push('start');
      await sleep(20);
      events.push('end');
    }
    await Promise.all([withLease({}, recordRequest), withLease({}, recordRequest)]);
    assert.deepEqual(events, ['start', 'end', 'start', 'end']);
  });

  it('does not delay another host', async () => {
    assert.equal(await withLease({}, () => tryLease({ hostname: 'other.example' })), 'acquired');
  });

  it('keeps the host idle for intervalMs afterwards', async () => {
    await tryLease({ intervalMs: 600_000 });
    assert.equal(await tryLease(), 'host_busy');
  });

  it('releases the lease when the callback throws', async () => {
    await assert.rejects(withLease({}, assert.fail));
    assert.equal(await tryLease(), 'acquired');
  });

  it('takes over the expired lease of a killed worker', async () => {
    await db.execute(`INSERT INTO hosts (name, lease_id, available_at)
      VALUES ('shop.example', gen_random_uuid(), now() - interval '1 second')`);
    assert.equal(await tryLease(), 'acquired');
  });

  it('reserves the host while a caller with priority waits', async () => {
    let waitingRequest;
    await withLease({}, async () => {
      waitingRequest = withLease({ hasPriority: true }, () => 'acquired');
      await waitUntil(async () => (await db.Host.findByPk('shop.example')).reservedUntil);
    });
    assert.equal(await waitingRequest, 'acquired');
  });

  it('gives a reserved host only to a caller with priority', async () => {
    await db.execute(`INSERT INTO hosts (name, available_at, reserved_until)
      VALUES ('shop.example', now(), now() + interval '10 minutes')`);
    assert.equal(await tryLease(), 'host_busy');
    assert.equal(await tryLease({ hasPriority: true }), 'acquired');
  });
});

describe('fetcher pacing', () => {
  it('waits for the crawl delay of robots.txt', async () => {
    const robots = 'User-agent: *\nCrawl-delay: 600';
    site.router.get('/robots.txt', (request, response) => response.send(robots));
    const fetcher = createFetcher(context, site.transport, { minIntervalMs: 0, leaseTimeoutMs: 0 });
    await fetcher.fetchPage('https://shop.example/1');
    await assert.rejects(fetcher.fetchPage('https://shop.example/2'), { code: 'host_busy' });
  });
});
